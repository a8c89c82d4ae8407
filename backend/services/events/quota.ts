import { activeEventLimit } from '@buurtbaken/schemas/event-rules';
import type { EventQuota } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { isSubscriber } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { whereUpcoming } from './access.ts';

/** A series counts as one. So does an event under review, since it may come back. */
async function activeSeriesIds(ctx: Context, resident: Resident): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select s.id from event_series s
    where s.author_id = ${resident.id} and s.visibility in ('visible', 'under_review')
      and exists (select from events e where e.series_id = s.id and ${whereUpcoming(ctx)})
  `.execute(ctx.db);
  return rows.map(({ id }) => id);
}

export async function getQuota(ctx: Context, resident: Resident): Promise<EventQuota> {
  const { length: used } = await activeSeriesIds(ctx, resident);
  return { used, limit: activeEventLimit(isSubscriber(ctx, resident)) };
}

/** Refuses to make this series active when all places are taken. Lock the user first. */
export async function refuseIfOverLimit(
  tx: Context,
  resident: Resident,
  seriesId: string,
): Promise<void> {
  const active = await activeSeriesIds(tx, resident);
  const limit = activeEventLimit(isSubscriber(tx, resident));
  if (active.length >= limit && !active.includes(seriesId)) {
    throw new Refusal('event_limit', `You can have ${limit} upcoming events at a time.`);
  }
}
