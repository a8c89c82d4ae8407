import { randomUUID } from 'node:crypto';
import { EVENT_REMINDER_MS } from '@buurtbaken/schemas/event-rules';
import { addMs } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { enqueue } from '../../core/jobs.ts';
import type { Job } from '../../core/jobs.ts';
import { deliverAlerts } from '../alerts/delivery.ts';
import { lockSeriesOf } from './access.ts';
import type { EventRow } from './access.ts';

interface Notice {
  type: 'event_changed' | 'event_cancelled';
  eventIds: string[];
  /** Tells a job that runs again from a second change. */
  key: string;
}

interface Recipients {
  eventId: string;
  userIds: string[];
}

/**
 * Someone going to several dates of a series hears once, about the soonest. A date that has been
 * put back in the meantime is not reported as cancelled.
 */
export const eventNoticeJob: Job<Notice> = {
  name: 'event-notice',
  async run(ctx, { type, eventIds, key }) {
    const { rows } = await sql<Recipients>`
      select event_id, array_agg(user_id::text) as user_ids from (
        select distinct on (going.user_id, s.id) going.user_id, going.event_id
        from event_attendances going join events e on e.id = going.event_id
        join event_series s on s.id = e.series_id
        where e.id = any(${eventIds}::uuid[]) and going.user_id is distinct from s.author_id
          and (${type === 'event_changed'} or e.state in ('cancelled', 'skipped')
            or s.visibility = 'hidden')
        order by going.user_id, s.id, e.starts_at) soonest
      group by event_id`.execute(ctx.db);
    for (const { eventId, userIds } of rows) {
      await deliverAlerts(ctx, { type, eventId, key }, userIds);
    }
  },
};

export async function notifyAttendees(
  tx: Context,
  type: Notice['type'],
  dates: readonly EventRow[],
): Promise<void> {
  const eventIds = dates.filter(({ goingCount }) => goingCount > 0).map(({ id }) => id);
  if (eventIds.length > 0) await enqueue(tx, eventNoticeJob, { type, eventIds, key: randomUUID() });
}

async function remindAttendees(tx: Context, eventId: string): Promise<void> {
  // The lock makes a cancellation either come first, and stop the reminder, or come after it.
  await lockSeriesOf(tx, eventId);
  const event = await tx.db
    .selectFrom('events')
    .select('startsAt')
    .where('id', '=', eventId)
    .where('state', '=', 'scheduled')
    .where('startsAt', '<=', addMs(tx.clock.now(), EVENT_REMINDER_MS))
    .executeTakeFirst();
  if (!event) return;
  const attendees = await tx.db
    .updateTable('eventAttendances')
    .set({ reminded: true })
    .where((eb) => eb.and({ eventId, reminded: false }))
    .returning('userId')
    .execute();
  await deliverAlerts(
    tx,
    { type: 'event_reminder', eventId, key: event.startsAt.toISOString() },
    attendees.map(({ userId }) => userId),
  );
}

export const eventRemindersJob: Job = {
  name: 'event-reminders',
  schedule: '* * * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    const { rows } = await sql<{ id: string }>`
      select e.id from events e join event_series s on s.id = e.series_id
      where e.state = 'scheduled' and e.going_count > 0 and s.visibility = 'visible'
        and e.starts_at > ${now} and e.starts_at <= ${addMs(now, EVENT_REMINDER_MS)}
        and exists (select from event_attendances where event_id = e.id and not reminded)
      order by e.starts_at`.execute(ctx.db);
    for (const { id } of rows) await transaction(ctx, (tx) => remindAttendees(tx, id));
  },
};
