import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { lockUser } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { findEvents, isUpcoming, openOwnEvent, refuseIfClosed } from './access.ts';
import { cancelDates, setState } from './dates.ts';
import { notifyAttendees } from './notices.ts';
import { refuseIfOverLimit } from './quota.ts';

/** Calls off every date of the series that is still to come. Doing so twice changes nothing. */
export function cancelEvent(ctx: Context, organizer: Resident, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { seriesId, state } = await openOwnEvent(tx, organizer, id);
    const dates = await findEvents(tx, sql`s.id = ${seriesId} and e.ends_at > ${tx.clock.now()}`);
    if (dates.length === 0 && state !== 'cancelled') {
      throw new Refusal('event_closed', 'This event is over.');
    }
    await cancelDates(tx, dates);
  });
}

export function skipDate(ctx: Context, organizer: Resident, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const event = await openOwnEvent(tx, organizer, id);
    if (!event.repeatEvery) {
      throw new Refusal('conflict', 'This event does not repeat. Cancel it instead.');
    }
    if (event.state === 'skipped') return;
    refuseIfClosed(tx, event);
    await setState(tx, [event], 'skipped');
    await notifyAttendees(tx, 'event_cancelled', [event]);
  });
}

export function restoreDate(ctx: Context, organizer: Resident, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await lockUser(tx, organizer.id);
    const event = await openOwnEvent(tx, organizer, id);
    if (isUpcoming(tx, event)) return;
    refuseIfClosed(tx, event.state === 'skipped' ? { ...event, state: 'scheduled' } : event);
    // With all its dates skipped, a series had given up its place under the limit.
    await refuseIfOverLimit(tx, organizer, event.seriesId);
    await setState(tx, [event], 'scheduled');
    await notifyAttendees(tx, 'event_changed', [event]);
  });
}
