import { METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';

/** A number or text, or the SQL that gives it. */
export type Given<Value> = Value | Expression<Value>;
export type GivenPoint = Record<keyof Point, Given<number>>;

function haversine(a: GivenPoint, b: GivenPoint): RawBuilder<number> {
  return sql`(sin(radians(${a.lat} - ${b.lat}) / 2) ^ 2
    + cos(radians(${a.lat})) * cos(radians(${b.lat})) * sin(radians(${a.lng} - ${b.lng}) / 2) ^ 2)`;
}

/** `distanceMeters(a, b)` in SQL, in whole metres. */
export function metersBetween(a: GivenPoint, b: GivenPoint): RawBuilder<number> {
  return sql`round(${sql.lit(2 * METERS_PER_DEGREE)} * degrees(asin(sqrt(${haversine(a, b)}))))::int`;
}

/** `distanceMeters(a, b) <= meters` in SQL. */
export function isWithinMeters(a: GivenPoint, b: GivenPoint, meters: number): RawBuilder<SqlBool> {
  const limit = Math.sin(((meters / METERS_PER_DEGREE / 2) * Math.PI) / 180) ** 2;
  return sql`(${haversine(a, b)} <= ${sql.lit(limit)}::float8)`;
}
