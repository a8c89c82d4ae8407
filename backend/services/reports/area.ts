import { boundsAround, distanceMeters, METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';
import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { OFFSHORE_METERS } from '../regions/locator.ts';

/** A resident's area is a circle around their neighbourhood's centre, plus the neighbourhood. */

export interface Spot extends Point {
  neighborhoodId: string | null;
}

export function isInArea(home: Neighborhood, spot: Spot): boolean {
  return (
    spot.neighborhoodId === home.id || distanceMeters(home.center, spot) <= VISIBLE_RADIUS_METERS
  );
}

/** `distanceMeters(...) <= meters` in SQL, for the point in the columns `lat` and `lng`. */
export function isWithinMeters(
  lat: Expression<unknown>,
  lng: Expression<unknown>,
  center: Point,
  meters: number,
): RawBuilder<SqlBool> {
  const haversine = Math.sin(((meters / METERS_PER_DEGREE / 2) * Math.PI) / 180) ** 2;
  return sql`(sin(radians(${lat} - ${center.lat}) / 2) ^ 2
    + cos(radians(${lat})) * ${Math.cos((center.lat * Math.PI) / 180)}
    * sin(radians(${lng} - ${center.lng}) / 2) ^ 2 <= ${haversine})`;
}

/** `isInArea` in SQL, for a row of `reports`. */
export function reportIsInArea(home: Neighborhood): RawBuilder<SqlBool> {
  return sql`(reports.neighborhood_id = ${home.id}
    or ${isWithinMeters(sql`reports.lat`, sql`reports.lng`, home.center, VISIBLE_RADIUS_METERS)})`;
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
