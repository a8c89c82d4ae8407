import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { findEvents, lockSeries } from './access.ts';
import { cancelDates } from './dates.ts';

/** Before an account is erased: nobody is left to hold its events, or to take their pages down. */
export async function releaseEventsOf(tx: Context, userId: string): Promise<void> {
  const isTheirs = sql<boolean>`s.author_id = ${userId}`;
  await lockSeries(tx, isTheirs);
  await cancelDates(tx, await findEvents(tx, isTheirs));
  await sql`update events e set pin_lat = null, pin_lng = null
    from event_series s where s.id = e.series_id and ${isTheirs}`.execute(tx.db);
  await tx.db
    .updateTable('eventSeries')
    .set({ authorId: null, isPublic: false })
    .where('authorId', '=', userId)
    .execute();
}
