import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { layers as groundLayers } from '@protomaps/basemaps';
import { COUNTRY_OVERVIEW } from './country-overview';
import { flavorOf } from './flavor';
import { labelLayer, labelLayers, type Lettering } from './labels';
import { MAP_PALETTES, type MapPalette, type MapScheme } from './palette';

export interface TileSource {
  url: string;
  minZoom: number;
  maxZoom: number;
}

export const TILE_SOURCE = 'basemap';
const OVERVIEW_MAX_ZOOM = 10;

/** Tiles paint over these, so they show only where tiles are missing. */
function overviewLayers(palette: MapPalette, lettering: Lettering): LayerSpecification[] {
  const far = { maxzoom: OVERVIEW_MAX_ZOOM };
  return [
    { id: 'blank', type: 'background', paint: { 'background-color': palette.land } },
    { ...far, id: 'sea', type: 'background', paint: { 'background-color': palette.water } },
    {
      ...far,
      id: 'overview-land',
      type: 'fill',
      source: 'overview',
      paint: { 'fill-color': palette.land },
    },
    labelLayer(
      { ...far, id: 'overview-cities', layout: { 'text-size': 12 }, color: 'placeLabel' },
      'overview',
      palette,
      lettering,
    ),
  ];
}

/** The one style of phones and the web. Its only address is our own server's. */
export function mapStyle(
  scheme: MapScheme,
  tiles: TileSource | null,
  lettering: Lettering,
): StyleSpecification {
  const palette = MAP_PALETTES[scheme];
  const overview: StyleSpecification = {
    version: 8,
    ...(lettering.glyphs && { glyphs: lettering.glyphs }),
    sources: { overview: { type: 'geojson', data: COUNTRY_OVERVIEW } },
    layers: overviewLayers(palette, lettering),
  };
  if (!tiles) return overview;
  return {
    ...overview,
    sources: {
      ...overview.sources,
      [TILE_SOURCE]: {
        type: 'vector',
        tiles: [tiles.url],
        minzoom: tiles.minZoom,
        maxzoom: tiles.maxZoom,
      },
    },
    layers: [
      ...overview.layers,
      ...groundLayers(TILE_SOURCE, flavorOf(scheme)).filter(({ type }) => type !== 'background'),
      ...labelLayers(TILE_SOURCE, palette, lettering),
    ],
  };
}
