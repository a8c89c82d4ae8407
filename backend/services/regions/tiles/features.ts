import type { Feature, Geometry } from 'geojson';
import type { Position, Shape } from '../geometry.ts';

/** The layers of the Protomaps v4 schema that we draw in. */
export type LayerName =
  'earth' | 'water' | 'landuse' | 'roads' | 'buildings' | 'boundaries' | 'places' | 'pois';

/** Protomaps properties. A feature is left out of tiles below its `min_zoom`. */
export interface Tags {
  kind: string;
  min_zoom?: number;
  [name: string]: string | number | undefined;
}

export interface MapFeature extends Feature<Geometry, Tags> {
  layer: LayerName;
}

function mapFeature(layer: LayerName, geometry: Geometry, properties: Tags): MapFeature {
  return { type: 'Feature', layer, geometry, properties };
}

export const areaFeature = (layer: LayerName, coordinates: Shape, tags: Tags): MapFeature =>
  mapFeature(layer, { type: 'MultiPolygon', coordinates }, tags);

export const lineFeature = (layer: LayerName, coordinates: Position[][], tags: Tags): MapFeature =>
  mapFeature(layer, { type: 'MultiLineString', coordinates }, tags);

export const pointFeature = (layer: LayerName, coordinates: Position, tags: Tags): MapFeature =>
  mapFeature(layer, { type: 'Point', coordinates }, tags);
