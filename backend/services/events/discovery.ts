import { id, instant } from '@buurtbaken/schemas/common';
import { EVENT_PINS_PER_REPLY } from '@buurtbaken/schemas/events';
import type {
  EventDays,
  EventList,
  EventMonthQuery,
  EventPinQuery,
  EventPins,
  EventQuery,
} from '@buurtbaken/schemas/events';
import { TIME_ZONE } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../core/context.ts';
import { readCursor } from '../../core/paging.ts';
import type { Resident } from '../accounts/viewer.ts';
import { datesOnOffer, holdsEvent, matchesFilter, windowOf } from './filters.ts';
import { dateCursor, pageByDate } from './paging.ts';
import { BY_START, distanceFrom, readSummaries } from './summaries.ts';

/** Events without a pin come after all others. */
const NO_DISTANCE = 2 ** 30;

/** A date cursor with the rank, and the last change in attendance that the first page knew of. */
const rankCursor = z.tuple([instant, id, z.int32(), z.int()]);

async function listByDate(ctx: Context, resident: Resident, query: EventQuery): Promise<EventList> {
  const after = readCursor(dateCursor, query.cursor);
  const rows = await readSummaries(ctx, resident, {
    dates: datesOnOffer(
      resident,
      query.scope,
      windowOf(ctx, query),
      after && sql`(${BY_START}) > (${sql.join(after)})`,
    ),
    where: await matchesFilter(ctx, resident, query),
    orderBy: BY_START,
    limit: query.limit + 1,
  });
  return pageByDate(rows, query.limit);
}

/** Later pages rank by the counts as the first page saw them, so nothing repeats or is passed over. */
function popularityRank(asOf: number | undefined): RawBuilder<number> {
  if (asOf === undefined) return sql`-e.going_count`;
  return sql`(select coalesce(sum(change), 0)::int from event_count_changes
    where event_id = e.id and id > ${asOf}) - e.going_count`;
}

async function listByRank(ctx: Context, resident: Resident, query: EventQuery): Promise<EventList> {
  const after = readCursor(rankCursor, query.cursor);
  const [startsAt, lastId, lastRank, asOf] = after ?? [];
  const rank =
    query.sort === 'popular'
      ? popularityRank(asOf)
      : sql`coalesce(${distanceFrom(resident)}, ${sql.lit(NO_DISTANCE)})`;
  const matches = await matchesFilter(ctx, resident, query);
  const rows = await readSummaries<[rank: number, lastChange: number]>(ctx, resident, {
    dates: datesOnOffer(resident, query.scope, windowOf(ctx, query)),
    where: after
      ? sql`${matches} and (${rank}, ${BY_START}) > (${lastRank}, ${startsAt}, ${lastId})`
      : matches,
    orderBy: sql`${rank}, ${BY_START}`,
    limit: query.limit + 1,
    extra: sql`array[${rank}, (select coalesce(max(id), 0) from event_count_changes)]`,
  });
  return pageByDate(rows, query.limit, ([itsRank, lastChange]) => [itsRank, asOf ?? lastChange]);
}

export function listEvents(
  ctx: Context,
  resident: Resident,
  query: EventQuery,
): Promise<EventList> {
  return (query.sort === 'date' ? listByDate : listByRank)(ctx, resident, query);
}

export async function listEventPins(
  ctx: Context,
  resident: Resident,
  query: EventPinQuery,
): Promise<EventPins> {
  const window = windowOf(ctx, query);
  const isSoonest = sql<boolean>`not exists (
    select from events earlier where earlier.series_id = e.series_id and earlier.state = 'scheduled'
      and earlier.starts_at < e.starts_at and earlier.ends_at > ${window.from})`;
  const rows = await readSummaries(ctx, resident, {
    dates: datesOnOffer(resident, query.scope, window, isSoonest),
    where: sql`s.has_pin and ${await matchesFilter(ctx, resident, query)}`,
    orderBy: BY_START,
    limit: EVENT_PINS_PER_REPLY + 1,
  });
  return {
    items: rows.slice(0, EVENT_PINS_PER_REPLY).map(({ summary }) => summary),
    nextCursor: null,
    capped: rows.length > EVENT_PINS_PER_REPLY,
  };
}

/** Asks of each day only whether it has one event, so a busy city costs no more than a village. */
export async function listEventDays(
  ctx: Context,
  resident: Resident,
  query: EventMonthQuery,
): Promise<EventDays> {
  const now = ctx.clock.now();
  const first = sql`${`${query.month}-01`}::timestamp`;
  const zone = sql.lit(TIME_ZONE);
  const midnight = sql`((day + interval '1 day') at time zone ${zone})`;
  const dates = datesOnOffer(resident, query.scope, {
    from: sql`greatest(day at time zone ${zone}, ${now})`,
    until: midnight,
  });
  const { rows } = await sql<EventDays>`select array(
    select to_char(day, 'YYYY-MM-DD')
    from generate_series(${first}, ${first} + interval '1 month - 1 day', '1 day') day
    where ${midnight} > ${now} and ${holdsEvent(dates, await matchesFilter(ctx, resident, query))}
    order by day) as days`.execute(ctx.db);
  return { days: rows[0]?.days ?? [] };
}
