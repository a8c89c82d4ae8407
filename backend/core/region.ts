import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { RegionInfo } from '@buurtbaken/schemas/places';
import type { MultiPolygon } from 'geojson';

export interface PostcodeMatch {
  point: Point;
  neighborhood: Neighborhood;
  /** True where only the digits were known, so the point may be well off. */
  approximate: boolean;
}

export interface Basemap extends Pick<
  RegionInfo,
  'minZoom' | 'maxZoom' | 'streetBounds' | 'attribution'
> {
  /** Changes whenever the tiles do, so that clients may keep them for good. */
  version: string;
}

/** The server's geography: the starter region, or one that the operator installed. */
export interface Region {
  /** Changes whenever the areas do, which tells the server to place everything again. */
  readonly id: string;
  readonly kind: 'starter' | 'installed';
  readonly basemap: Basemap;
  neighborhood(id: string): Neighborhood | undefined;
  neighborhoods(): readonly Neighborhood[];
  /** The neighbourhood at a point, or the nearest one just offshore. Undefined abroad. */
  locate(point: Point): Neighborhood | undefined;
  /** Takes a postcode in its clean form, "3511 AB". */
  postcode(postcode: string): PostcodeMatch | undefined;
  adjacentIds(id: string): readonly string[];
  bounds(id: string): Bounds | undefined;
  outline(id: string): MultiPolygon | undefined;
  /** A gzipped vector tile. */
  tile(z: number, x: number, y: number): Promise<Uint8Array | undefined>;
}
