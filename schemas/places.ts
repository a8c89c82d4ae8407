import * as z from 'zod';
import { pageQuery } from './common.ts';
import { problem } from './errors.ts';
import { latitude, longitude, point } from './geo.ts';
import { neighborhood, neighborhoodId, postcode } from './neighborhoods.ts';
import { line } from './text.ts';

const PLACE_SEARCH_LENGTH = { min: 2, max: 80 } as const;

const bounds = z.tuple([z.number(), z.number(), z.number(), z.number()]);

// An empty parameter would otherwise be read as zero.
const degrees = z.string().trim().min(1).transform(Number);

/** Either `lat` and `lng`, or `postcode`. */
export const lookupQuery = z
  .object({
    lat: degrees.pipe(latitude).optional(),
    lng: degrees.pipe(longitude).optional(),
    postcode: postcode.optional(),
  })
  .transform(({ lat, lng, postcode }, context) => {
    if (postcode !== undefined) return { postcode };
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    const path = [lat === undefined ? 'lat' : 'lng'];
    context.addIssue({ code: 'custom', path, ...problem('required') });
    return z.NEVER;
  });
export type LookupQuery = z.infer<typeof lookupQuery>;

export const lookupResult = neighborhood.extend({
  point,
  /** True where the postcode itself is unknown, so the neighbourhood is a guess. */
  approximate: z.boolean(),
  /** For "Which place?": the guess and the places around it. Empty unless approximate. */
  candidates: z.array(neighborhood),
});
export type LookupResult = z.infer<typeof lookupResult>;

export const placeSearchQuery = pageQuery.extend({ q: line(PLACE_SEARCH_LENGTH) });
export type PlaceSearchQuery = z.infer<typeof placeSearchQuery>;

export const neighborhoodParams = z.object({ id: neighborhoodId });

export const neighborhoodDetail = neighborhood.extend({
  bounds,
  outline: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(z.array(z.number())))),
  }),
});
export type NeighborhoodDetail = z.infer<typeof neighborhoodDetail>;

export const regionInfo = z.object({
  id: z.string(),
  kind: z.enum(['starter', 'installed']),
  /** A path on this server with `{z}`, `{x}` and `{y}`. It changes whenever the tiles do. */
  tileUrl: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
  /** Where the tiles hold streets. Elsewhere they hold only coast, borders and place names. */
  streetBounds: bounds,
  /** Credits that the map and the app must show, as plain text. */
  attribution: z.array(z.object({ text: z.string(), url: z.string() })),
  /** The centre of the fictional town, where the server offers it. */
  sampleTown: neighborhood.nullable(),
});
export type RegionInfo = z.infer<typeof regionInfo>;

const MAX_TILE_ZOOM = 22;
const tileNumber = z.coerce.number().int().min(0);

export const tileParams = z
  .object({ z: tileNumber.max(MAX_TILE_ZOOM), x: tileNumber, y: tileNumber })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, problem('invalid'));
