import type { EventScope } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Resident } from '../accounts/viewer.ts';
import type { Given } from '../distance.ts';

/*
 * A prepared statement has one plan for a village and for Amsterdam, made for the average. So these
 * queries leave the planner one way to go: along an index in the list's order, looking up each
 * date's series, until the page is full. `offset 0` keeps a subquery from being merged into a join.
 */

/** A limit that the planner cannot read makes it prefer the plan that starts fastest. */
export const LAZILY: RawBuilder<unknown> = sql.raw('limit (select null::int)');
export const BY_START: RawBuilder<unknown> = sql.raw('e.starts_at, e.id');

/** Each index for lists holds all of these, so the table itself is not read. */
export const DATE_COLUMNS: RawBuilder<unknown> = sql.raw(
  'id, series_id, starts_at, ends_at, state, going_count, pin_lat, pin_lng',
);

export interface Offer {
  /** A condition on the area's columns, which a date and a series both have. */
  inScope: RawBuilder<SqlBool>;
  /** Set where a search has narrowed the offer down to a few series. */
  seriesIds?: string[];
}

/** Where to look, and what the series there must meet. */
export interface Selection {
  offer: Offer;
  matches: RawBuilder<SqlBool>;
}

/** Instants, as SQL. `from` is never in the past: what has ended is not on offer. */
export interface Window {
  from: RawBuilder<unknown>;
  until: RawBuilder<unknown>;
  /** Leaves out what starts before this. */
  earliestStart?: RawBuilder<unknown>;
}

/** The municipality's id or the province's name. */
export function areaOf(scope: EventScope, { neighborhood }: Resident): string {
  return scope === 'local' ? neighborhood.municipalityId : neighborhood.province;
}

export function offerIn(scope: EventScope, area: Given<string>): Offer {
  return {
    inScope:
      scope === 'local'
        ? sql`municipality_id = ${area}`
        : sql`scope = 'regional' and province = ${area}`,
  };
}

/** A `from` and a `where` clause: the dates `e` that run at some time in the window. */
export function runningIn(
  { inScope, seriesIds }: Offer,
  { from, until }: Window,
): RawBuilder<unknown> {
  const dates = seriesIds
    ? sql`(select dates.* from unnest(${seriesIds}::uuid[]) found (id),
        lateral (select * from events where series_id = found.id offset 0) dates) e`
    : sql`events e`;
  return sql`${dates}
    where ${inScope} and state = 'scheduled' and ends_at > ${from} and starts_at < ${until}`;
}

/** The dates that run at some time in the window, soonest first. */
export function datesOnOffer(
  offer: Offer,
  window: Window,
  also: RawBuilder<SqlBool> = sql`true`,
): RawBuilder<unknown> {
  const { from, earliestStart = sql`'-infinity'` } = window;
  const datesWhere = (condition: RawBuilder<SqlBool>): RawBuilder<unknown> => sql`(
    select ${DATE_COLUMNS} from ${runningIn(offer, window)} and ${condition} and ${also}
    order by ${BY_START} ${LAZILY})`;
  if (offer.seriesIds) return datesWhere(sql`starts_at >= ${earliestStart}`);
  // A date of a day at most is found by its start alone. The few long ones are kept apart.
  const shortStart = sql`greatest(${from} - interval '24 hours', ${earliestStart})`;
  return sql`(${datesWhere(sql`not is_long and starts_at >= ${shortStart}`)}
    union all ${datesWhere(sql`is_long and starts_at >= ${earliestStart}`)}
    order by starts_at, id ${LAZILY})`;
}

/** A `from` clause: each date `e`, in its order, with its series `s` if that meets the condition. */
export function withSeries(
  dates: RawBuilder<unknown>,
  condition: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  return sql`${dates} e, lateral (
    select * from event_series s where s.id = e.series_id and ${condition} offset 0) s`;
}
