import type { DayRange } from '@buurtbaken/schemas/event-rules';
import type { EventScope } from '@buurtbaken/schemas/events';
import { addDays, instantAt } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';

/*
 * A prepared statement has one plan for a village and for Amsterdam, made for the average. So these
 * queries leave the planner one way to go: along an index in order of start, looking up each date's
 * series, until the page is full. `offset 0` keeps a subquery from being merged into a join.
 */

/** A limit that the planner cannot read makes it prefer the plan that starts fastest. */
const LAZILY = sql.raw('limit (select null::int)');
/** All of these are in the index, so the table itself is not read. */
const COLUMNS = sql.raw('id, series_id, starts_at, ends_at, state, going_count, pin_lat, pin_lng');

export const BY_START: RawBuilder<unknown> = sql.raw('e.starts_at, e.id');

export interface Offer {
  /** A condition on the area's columns, which a date and a series both have. */
  inScope: RawBuilder<SqlBool>;
  /** Set where a search has narrowed the offer down to a few series. */
  seriesIds?: string[];
}

/** Two instants, as SQL. The first is never in the past: what has ended is not on offer. */
export interface Window {
  from: RawBuilder<unknown>;
  until: RawBuilder<unknown>;
}

/** The municipality's id or the province's name. */
export function areaOf(scope: EventScope, { neighborhood }: Resident): string {
  return scope === 'local' ? neighborhood.municipalityId : neighborhood.province;
}

export function offerIn(scope: EventScope, area: string | RawBuilder<string>): Offer {
  return {
    inScope:
      scope === 'local'
        ? sql`municipality_id = ${area}`
        : sql`scope = 'regional' and province = ${area}`,
  };
}

type Days = Partial<DayRange>;

/** A range of days as the text of two timestamps. */
export function instantsOf(ctx: Context, { from, to }: Days): Record<keyof Window, string> {
  const now = ctx.clock.now();
  const start = from ? instantAt(from) : now;
  const end = to && instantAt(addDays(to, 1));
  return {
    from: (start > now ? start : now).toISOString(),
    // Days gone by hold nothing, not even what is still under way.
    until: !end ? 'infinity' : end > now ? end.toISOString() : '-infinity',
  };
}

export function windowOf(ctx: Context, days: Days): Window {
  const { from, until } = instantsOf(ctx, days);
  return { from: sql`${from}::timestamptz`, until: sql`${until}::timestamptz` };
}

/** The dates that run at some time in the window, soonest first. */
export function datesOnOffer(
  { inScope, seriesIds }: Offer,
  { from, until }: Window,
  also: RawBuilder<SqlBool> = sql`true`,
): RawBuilder<unknown> {
  const runs = sql`state = 'scheduled' and ends_at > ${from} and starts_at < ${until} and ${also}`;
  if (seriesIds) {
    return sql`(
      select * from (
        select dates.* from unnest(${seriesIds}::uuid[]) found (id), lateral (
          select ${COLUMNS} from events where series_id = found.id offset 0) dates) e
      where ${runs} order by ${BY_START})`;
  }
  // A date of a day at most is found by its start alone. The few long ones are kept apart.
  return sql`(
    (select ${COLUMNS} from events e where ${inScope} and ${runs}
      and not is_long and starts_at > ${from} - interval '24 hours' order by ${BY_START} ${LAZILY})
    union all
    (select ${COLUMNS} from events e where ${inScope} and ${runs}
      and is_long order by ${BY_START} ${LAZILY})
    order by starts_at, id ${LAZILY})`;
}

/** A `from` clause: each date `e`, in its order, with its series `s` if that meets the condition. */
export function withSeries(
  dates: RawBuilder<unknown>,
  condition: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  return sql`${dates} e, lateral (
    select *, xmin from event_series s where s.id = e.series_id and ${condition} offset 0) s`;
}
