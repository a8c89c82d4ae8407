import type { Bounds } from '@buurtbaken/schemas/geo';
import type { Position } from '../geometry.ts';

/** The European Netherlands, with room for territorial waters. */
const [WEST, SOUTH, EAST, NORTH]: Bounds = [2.5, 50.5, 7.5, 54];

const CONVERT_FROM_RD =
  'projected coordinates, probably Rijksdriehoek (RD, EPSG:28992). Convert it to WGS 84 degrees, for instance with ogr2ogr -t_srs EPSG:4326';

const isDutch = (lng: number, lat: number): boolean =>
  lng >= WEST && lng <= EAST && lat >= SOUTH && lat <= NORTH;

/** Why a position cannot be in the Netherlands, worded to follow "it has". */
export function coordinateProblem([lng, lat]: Position): string | undefined {
  if (isDutch(lng, lat)) return undefined;
  if (!Number.isFinite(lng) || !Number.isFinite(lat)) return 'coordinates that are not numbers';
  if (isDutch(lat, lng)) return 'latitude and longitude the wrong way round';
  if (Math.abs(lng) > 360 && Math.abs(lat) > 360) return CONVERT_FROM_RD;
  return `coordinates outside the Netherlands (${lat}, ${lng})`;
}
