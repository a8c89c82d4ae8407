import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Job } from '../../core/jobs.ts';

/** Keeps the indexes that discovery reads as small as what is still to come. */
export const retireEventsJob: Job = {
  name: 'retire-events',
  schedule: '*/15 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await sql`update events set state = 'past', pin_lat = null, pin_lng = null
      where state = 'scheduled' and ends_at <= ${now}`.execute(db);
    await sql`
      update event_attendances going set neighborhood_id = null from events e
      where e.id = going.event_id and going.neighborhood_id is not null and e.ends_at <= ${now}
    `.execute(db);
    await db.deleteFrom('eventCountChanges').where('createdAt', '<', addMs(now, -DAY_MS)).execute();
  },
};
