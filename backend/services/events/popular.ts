import { POPULAR_EVENTS } from '@buurtbaken/schemas/events';
import type { PopularEvents } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { isInAreaOf, whereUpcoming } from './access.ts';
import { BY_START, withSeries } from './dates-on-offer.ts';
import { readSummaries, summaryOf } from './summaries.ts';

/** What people in the resident's own and the adjacent neighbourhoods go to: one date per series. */
export async function listPopularEvents(ctx: Context, resident: Resident): Promise<PopularEvents> {
  const { id } = resident.neighborhood;
  const nearby = [id, ...ctx.region.adjacentIds(id)];
  const dates = sql`(
    select distinct on (e.series_id) e.*, going.neighbors
    from (
      select event_id, count(*) as neighbors from event_attendances
      where neighborhood_id = any(${nearby}::text[]) and user_id <> ${resident.id}
      group by event_id) going,
      lateral (select * from events where id = going.event_id offset 0) e
    where ${whereUpcoming(ctx)}
    order by e.series_id, going.neighbors desc, e.starts_at)`;
  const rows = await readSummaries<number>(ctx, resident, {
    from: withSeries(
      sql`(select * from ${dates} e order by e.neighbors desc, ${BY_START})`,
      sql`${isListedFor(resident, 's')} and ${isInAreaOf(resident)}`,
    ),
    orderBy: sql`e.neighbors desc, ${BY_START}`,
    limit: POPULAR_EVENTS,
    extra: sql`e.neighbors`,
  });
  return {
    items: rows.map((row) => ({ ...summaryOf(row), neighborCount: row.extra })),
    nextCursor: null,
  };
}
