import type { MyEventsQuery, MyEventsView } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { readCursor, timeCursor } from '../../core/paging.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { BY_START } from './dates-on-offer.ts';
import { pageByDate } from './paging.ts';
import { eventsWhere, readSummaries } from './summaries.ts';

/** The ids of the dates that a view holds. */
function datesIn(ctx: Context, { id }: Resident, view: MyEventsView): RawBuilder<string> {
  const now = ctx.clock.now();
  const attended = sql`events e join event_attendances going
    on going.event_id = e.id and going.user_id = ${id}`;
  const organized = sql`events e join event_series s on s.id = e.series_id and s.author_id = ${id}`;
  const views: Record<MyEventsView, RawBuilder<string>> = {
    going: sql`select e.id from ${attended} where e.ends_at > ${now}`,
    // A cancelled event stays until its time has passed, so that it can be duplicated.
    organizing: sql`select distinct on (s.id) e.id from ${organized} where e.ends_at > ${now}
      order by s.id, e.state <> 'scheduled', e.starts_at`,
    past: sql`select e.id from ${attended} where e.ends_at <= ${now}
      union select e.id from ${organized} where e.ends_at <= ${now} and e.state <> 'skipped'`,
  };
  return views[view];
}

/** An `EventList` as JSON text. The past runs newest first; `organizing` has each series once. */
export async function listMyEvents(
  ctx: Context,
  resident: Resident,
  { view, cursor, limit }: MyEventsQuery,
): Promise<string> {
  const after = readCursor(timeCursor, cursor);
  const isPast = view === 'past';
  const conditions: RawBuilder<SqlBool>[] = [
    sql`e.id = any(array(${datesIn(ctx, resident, view)}))`,
    sql`(s.author_id = ${resident.id} or ${isListedFor(resident, 's')})`,
  ];
  if (after)
    conditions.push(sql`(${BY_START}) ${sql.raw(isPast ? '<' : '>')} (${sql.join(after)})`);
  const rows = await readSummaries(ctx, resident, {
    from: eventsWhere(sql`${sql.join(conditions, sql` and `)}`),
    orderBy: isPast ? sql`e.starts_at desc, e.id desc` : BY_START,
    limit: limit + 1,
  });
  return pageByDate(rows, limit);
}
