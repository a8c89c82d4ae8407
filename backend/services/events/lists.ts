import { id } from '@buurtbaken/schemas/common';
import type { EventQuery } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../core/context.ts';
import { cursorTime, readCursor, timeCursor } from '../../core/paging.ts';
import type { Resident } from '../accounts/viewer.ts';
import { ASKED_WINDOW, ASKER, discoveryQuery } from './asking.ts';
import { BY_START, datesOnOffer, withSeries } from './dates-on-offer.ts';
import type { Offer } from './dates-on-offer.ts';
import { pageByDate } from './paging.ts';
import { BY_RANK, mostPopularFirst, nearestFirst, ringsAround } from './rankings.ts';
import type { Ring } from './rankings.ts';
import { completeSummaries, selectSummaries } from './summaries.ts';
import type { StoredSummaries, SummaryQuery } from './summaries.ts';

/** A date cursor with the rank, and the last change in attendance that the first page knew of. */
const rankCursor = z.tuple([cursorTime, id, z.int32(), z.int()]);

/** Where the page before this one ended. */
interface Page {
  size: number;
  lastStart: string;
  lastId: string;
  lastRank: number;
  lastChange?: number;
  rings?: Ring[];
}

const PAGE_TYPES: Record<keyof Page, string> = {
  size: 'int',
  lastStart: 'timestamptz',
  lastId: 'uuid',
  lastRank: 'int',
  lastChange: 'bigint',
  rings: 'json',
};
const BEFORE_ALL = {
  start: '-infinity',
  id: '00000000-0000-0000-0000-000000000000',
  rank: -(2 ** 31),
};

const LAST_START = sql`ask."lastStart"`;
const LAST_CHANGE = sql<number>`ask."lastChange"`;
const LAST_DATE = sql`${LAST_START}, ask."lastId"`;
const FOLLOWS_IN_RANK = sql<SqlBool>`(${BY_RANK}) > (ask."lastRank", ${LAST_DATE})`;

function listOf(
  dates: (offer: Offer) => RawBuilder<unknown>,
  order: Pick<SummaryQuery, 'orderBy' | 'extra'>,
) {
  return discoveryQuery<Page, StoredSummaries<number[] | null>>(PAGE_TYPES, ({ offer, matches }) =>
    selectSummaries(ASKER, {
      from: withSeries(dates(offer), matches),
      limit: sql`ask.size`,
      ...order,
    }),
  );
}

const LISTS = {
  date: listOf(
    (offer) =>
      datesOnOffer(
        offer,
        { ...ASKED_WINDOW, earliestStart: LAST_START },
        // `is true` keeps this out of the index, which must start at the later of the two bounds.
        sql`((${BY_START}) > (${LAST_DATE})) is true`,
      ),
    { orderBy: BY_START },
  ),
  popular: listOf((offer) => mostPopularFirst(offer, ASKED_WINDOW, LAST_CHANGE, FOLLOWS_IN_RANK), {
    orderBy: BY_RANK,
    extra: sql`json_build_array(e.rank,
      coalesce(${LAST_CHANGE}, (select max(id) from event_count_changes), 0))`,
  }),
  distance: listOf(
    (offer) => nearestFirst(offer, ASKED_WINDOW, ASKER.home, sql`ask.rings`, FOLLOWS_IN_RANK),
    { extra: sql`json_build_array(e.rank, 0)` },
  ),
};

/** An `EventList` as JSON text. */
export async function listEvents(
  ctx: Context,
  resident: Resident,
  query: EventQuery,
): Promise<string> {
  const { sort, cursor, limit } = query;
  const [
    lastStart = BEFORE_ALL.start,
    lastId = BEFORE_ALL.id,
    lastRank = BEFORE_ALL.rank,
    lastChange,
  ] = readCursor(sort === 'date' ? timeCursor : rankCursor, cursor) ?? [];
  const stored = await LISTS[sort](ctx, resident, query, {
    size: limit + 1,
    lastStart,
    lastId,
    lastRank,
    lastChange,
    rings: sort === 'distance' ? ringsAround(resident.home, lastRank) : undefined,
  });
  return pageByDate(completeSummaries(ctx, stored), limit);
}
