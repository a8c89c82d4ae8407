import { id } from '@buurtbaken/schemas/common';
import { EVENT_PINS_PER_REPLY } from '@buurtbaken/schemas/events';
import type {
  EventDays,
  EventFilter,
  EventMonthQuery,
  EventPinQuery,
  EventQuery,
} from '@buurtbaken/schemas/events';
import { METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';
import { TIME_ZONE } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../core/context.ts';
import { cursorTime, readCursor, timeCursor } from '../../core/paging.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaOf, BY_START, datesOnOffer, offerIn, windowOf, withSeries } from './dates-on-offer.ts';
import { recallFirstPage, rememberCards, VERSION } from './first-page.ts';
import { listJson, pageByDate } from './paging.ts';
import { narrowBySearch } from './search-plan.ts';
import type { Selection } from './search-plan.ts';
import { readSummaries } from './summaries.ts';

/** Events without a pin come after all others. */
const NO_DISTANCE = 2 ** 30;

/** A date cursor with the rank, and the last change in attendance that the first page knew of. */
const rankCursor = z.tuple([cursorTime, id, z.int32(), z.int()]);

async function select(
  ctx: Context,
  resident: Resident,
  { scope, category, free, q }: EventFilter,
): Promise<Selection> {
  const listed = {
    offer: offerIn(scope, areaOf(scope, resident)),
    matches: isListedFor(resident, 's'),
  };
  const found = q ? await narrowBySearch(ctx, listed, q) : listed;
  let { matches } = found;
  if (category) matches = sql`${matches} and s.category = any(${category}::text[])`;
  if (free) matches = sql`${matches} and s.is_free`;
  return { ...found, matches };
}

async function listByDate(ctx: Context, resident: Resident, query: EventQuery): Promise<string> {
  const isFirstPage = !query.q && !query.category && !query.free && query.cursor === undefined;
  const recalled = isFirstPage && (await recallFirstPage(ctx, resident, query));
  if (recalled) return pageByDate(recalled, query.limit);

  const after = readCursor(timeCursor, query.cursor);
  const { offer, matches } = await select(ctx, resident, query);
  const isAfter = after && sql<boolean>`(${BY_START}) > (${sql.join(after)})`;
  const rows = await readSummaries<string>(ctx, resident, {
    from: withSeries(datesOnOffer(offer, windowOf(ctx, query), isAfter), matches),
    orderBy: BY_START,
    limit: query.limit + 1,
    extra: VERSION,
  });
  if (isFirstPage) rememberCards(ctx, rows);
  return pageByDate(rows, query.limit);
}

/** Later pages rank by the counts as the first page saw them, so nothing repeats or is passed over. */
function popularityRank(asOf: number | undefined): RawBuilder<number> {
  if (asOf === undefined) return sql`-e.going_count`;
  const since = sql`event_count_changes where id > ${asOf}`;
  return sql`case when e.id in (select event_id from ${since})
    then (select sum(change)::int from ${since} and event_id = e.id) else 0 end - e.going_count`;
}

/** `distanceMeters` in SQL, in whole metres. */
function distanceRank({ home: { lat, lng } }: Resident): RawBuilder<number> {
  return sql`coalesce(round(2 * ${sql.lit(METERS_PER_DEGREE)} * degrees(asin(sqrt(
    sin(radians(pin_lat - ${lat}) / 2) ^ 2 + cos(radians(${lat})) * cos(radians(pin_lat))
      * sin(radians(pin_lng - ${lng}) / 2) ^ 2))))::int, ${sql.lit(NO_DISTANCE)})`;
}

async function listByRank(ctx: Context, resident: Resident, query: EventQuery): Promise<string> {
  const after = readCursor(rankCursor, query.cursor);
  const [startsAt, lastId, lastRank, asOf] = after ?? [];
  const { offer, matches } = await select(ctx, resident, query);
  const rank = query.sort === 'popular' ? popularityRank(asOf) : distanceRank(resident);
  const orderBy = sql`e.rank, ${BY_START}`;
  const ranked = sql`(
    select * from (select *, ${rank} as rank from ${datesOnOffer(offer, windowOf(ctx, query))} e) e
    where ${after ? sql`(${orderBy}) > (${lastRank}, ${startsAt}, ${lastId})` : sql`true`}
    order by ${orderBy})`;
  const rows = await readSummaries<[rank: number, lastChange: number]>(ctx, resident, {
    from: withSeries(ranked, matches),
    orderBy,
    limit: query.limit + 1,
    extra: sql`json_build_array(e.rank, (select coalesce(max(id), 0) from event_count_changes))`,
  });
  return pageByDate(rows, query.limit, ([itsRank, lastChange]) => [itsRank, asOf ?? lastChange]);
}

/** An `EventList` as JSON text. */
export function listEvents(ctx: Context, resident: Resident, query: EventQuery): Promise<string> {
  return (query.sort === 'date' ? listByDate : listByRank)(ctx, resident, query);
}

/** `EventPins` as JSON text. */
export async function listEventPins(
  ctx: Context,
  resident: Resident,
  query: EventPinQuery,
): Promise<string> {
  const { offer, matches } = await select(ctx, resident, query);
  const window = windowOf(ctx, query);
  const isSoonest = sql`e.id = (
    select id from (select * from events where series_id = s.id order by starts_at offset 0) own
    where state = 'scheduled' and ends_at > ${window.from} limit 1)`;
  const rows = await readSummaries(ctx, resident, {
    from: withSeries(datesOnOffer(offer, window), sql`s.has_pin and ${matches} and ${isSoonest}`),
    orderBy: BY_START,
    limit: EVENT_PINS_PER_REPLY + 1,
  });
  return listJson(rows.slice(0, EVENT_PINS_PER_REPLY), {
    nextCursor: null,
    capped: rows.length > EVENT_PINS_PER_REPLY,
  });
}

/** Asks of each day only whether it has one event, so a busy city costs no more than a village. */
export async function listEventDays(
  ctx: Context,
  resident: Resident,
  query: EventMonthQuery,
): Promise<EventDays> {
  const { offer, matches } = await select(ctx, resident, query);
  const now = ctx.clock.now();
  const zone = sql.lit(TIME_ZONE);
  const midnight = sql`((day + interval '1 day') at time zone ${zone})`;
  const dates = datesOnOffer(offer, {
    from: sql`greatest(day at time zone ${zone}, ${now})`,
    until: midnight,
  });
  const first = `${query.month}-01`;
  const { rows } = await sql<EventDays>`select array(
    select to_char(day, 'YYYY-MM-DD')
    from generate_series(0, 30) offset_days,
      lateral (select (${first}::date + offset_days)::timestamp as day) days
    where to_char(day, 'YYYY-MM') = ${query.month} and ${midnight} > ${now}
      and (select true from ${withSeries(dates, matches)} limit 1)
    order by day) as days`.execute(ctx.db);
  return { days: rows[0]?.days ?? [] };
}
