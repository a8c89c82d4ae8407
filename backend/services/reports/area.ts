import { boundsAround } from '@buurtbaken/schemas/geo';
import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { isInArea } from '@buurtbaken/schemas/report-rules';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { isWithinMeters } from '../distance.ts';
import type { Given, GivenPoint } from '../distance.ts';
import { OFFSHORE_METERS } from '../regions/locator.ts';

export interface Spot extends Point {
  neighborhoodId: string | null;
}

/** `isInArea` in SQL, for a row of `reports`. */
export function reportIsInArea(home: {
  id: Given<string>;
  center: GivenPoint;
}): RawBuilder<SqlBool> {
  const pin: GivenPoint = { lat: sql`reports.lat`, lng: sql`reports.lng` };
  return sql`(reports.neighborhood_id = ${home.id}
    or ${isWithinMeters(pin, home.center, VISIBLE_RADIUS_METERS)})`;
}

export function areaBounds(ctx: Context, home: Neighborhood): Bounds {
  const circle = boundsAround(home.center, VISIBLE_RADIUS_METERS);
  const [west, south, east, north] = ctx.region.bounds(home.id) ?? circle;
  // A spot just offshore belongs to the nearest neighbourhood, though it lies outside its bounds.
  const [, , margin] = boundsAround({ lat: north, lng: 0 }, OFFSHORE_METERS);
  return [
    Math.min(circle[0], west - margin),
    Math.min(circle[1], south - margin),
    Math.max(circle[2], east + margin),
    Math.max(circle[3], north + margin),
  ];
}

/** The ids of the neighbourhoods whose residents have this spot in their area. */
export function neighborhoodsSeeing(ctx: Context, spot: Spot): string[] {
  const [, south, , north] = boundsAround(spot, VISIBLE_RADIUS_METERS);
  const couldSee = ({ id, center }: Neighborhood): boolean =>
    id === spot.neighborhoodId || (center.lat >= south && center.lat <= north);
  return ctx.region
    .neighborhoods()
    .filter((home) => couldSee(home) && isInArea(home, spot))
    .map(({ id }) => id);
}
