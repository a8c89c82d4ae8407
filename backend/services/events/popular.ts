import { POPULAR_EVENTS } from '@buurtbaken/schemas/events';
import type { PopularEvents } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { ASKED_WINDOW, ASKER, discoveryQuery } from './asking.ts';
import { BY_START, LAZILY, offerIn, runningIn, withSeries } from './dates-on-offer.ts';
import { completeSummaries, selectSummaries, summaryOf } from './summaries.ts';
import type { StoredSummaries } from './summaries.ts';

const BY_NEIGHBORS = sql`e.neighbors desc, ${BY_START}`;

const readPopular = discoveryQuery<{ nearby: string[]; region: string }, StoredSummaries<number>>(
  { nearby: 'text[]', region: 'text' },
  ({ offer, matches }) => {
    const inScope = sql<boolean>`(${offer.inScope} or ${offerIn('regional', sql`ask.region`).inScope})`;
    const onOffer = runningIn({ inScope }, ASKED_WINDOW);
    // The dates are looked up from the highest count down, until the list is full.
    const dates = sql`(select * from (
      select e.*, neighbors from (select * from going order by neighbors desc ${LAZILY}) going,
        lateral (select * from ${onOffer} and id = going.event_id offset 0) e) e
      order by ${BY_NEIGHBORS} ${LAZILY})`;
    const isBestOfSeries = sql`e.id = (
      select e.id from (select * from events where series_id = s.id offset 0) e
        join going on going.event_id = e.id
      where state = 'scheduled' and ends_at > ${ASKER.now}
      order by going.neighbors desc, ${BY_START} limit 1)`;
    return sql`
      with going as materialized (
        select event_id, count(*) as neighbors from event_attendances
        where neighborhood_id = any(ask.nearby) and user_id <> ${ASKER.id} group by event_id)
      ${selectSummaries(ASKER, {
        from: withSeries(dates, sql`${matches} and ${isBestOfSeries}`),
        orderBy: BY_NEIGHBORS,
        limit: POPULAR_EVENTS,
        extra: sql`e.neighbors`,
      })}`;
  },
);

/** What people in the resident's own and the adjacent neighbourhoods go to: one date per series. */
export async function listPopularEvents(ctx: Context, resident: Resident): Promise<PopularEvents> {
  const { id, province } = resident.neighborhood;
  const around = { nearby: [id, ...ctx.region.adjacentIds(id)], region: province };
  const rows = completeSummaries(ctx, await readPopular(ctx, resident, { scope: 'local' }, around));
  return {
    items: rows.map((row) => ({
      ...summaryOf(row),
      neighborCount: row.extra,
    })),
    nextCursor: null,
  };
}
