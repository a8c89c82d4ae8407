import { placesLeft } from '@buurtbaken/schemas/event-rules';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import type { Resident } from '../accounts/viewer.ts';
import { lockSeries, openEvent, refuseIfClosed } from './access.ts';

async function recordChange(tx: Context, eventId: string, change: 1 | -1): Promise<void> {
  await tx.db
    .insertInto('eventCountChanges')
    .values({ eventId, change, createdAt: tx.clock.now() })
    .execute();
}

export function attendEvent(ctx: Context, resident: Resident, eventId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const event = await openEvent(tx, resident, eventId);
    refuseIfClosed(tx, event);
    const joined = await tx.db
      .insertInto('eventAttendances')
      .values({
        eventId,
        userId: resident.id,
        neighborhoodId: resident.neighborhood.id,
        createdAt: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('eventId')
      .executeTakeFirst();
    // Someone who has a place keeps it on asking again, also when the event is full.
    if (!joined) return;
    if (placesLeft(event) === 0) throw new Refusal('event_full', 'This event is full.');
    await recordChange(tx, eventId, 1);
  });
}

export function leaveEvent(ctx: Context, resident: Resident, eventId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await openEvent(tx, resident, eventId);
    const left = await tx.db
      .deleteFrom('eventAttendances')
      .where((eb) => eb.and({ eventId, userId: resident.id }))
      .returning('eventId')
      .executeTakeFirst();
    if (left) await recordChange(tx, eventId, -1);
  });
}

/** Whoever blocks an organiser can no longer open their events, so their places go to others. */
export async function leaveEventsOf(
  tx: Context,
  userId: string,
  organizerId: string,
): Promise<void> {
  await lockSeries(tx, sql`s.author_id = ${organizerId}`);
  const { rows } = await sql<{ eventId: string }>`
    delete from event_attendances going using events e join event_series s on s.id = e.series_id
    where going.event_id = e.id and going.user_id = ${userId}
      and s.author_id = ${organizerId} and e.ends_at > ${tx.clock.now()}
    returning going.event_id`.execute(tx.db);
  for (const { eventId } of rows) await recordChange(tx, eventId, -1);
}
