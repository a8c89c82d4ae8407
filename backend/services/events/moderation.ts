import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { publish, room } from '../../core/realtime.ts';
import type { Visibility } from '../../core/tables/platform.ts';
import { withholdPhotos } from '../photos/attachments.ts';
import { findEvents, isCalledOff, isUpcoming } from './access.ts';
import type { EventRow } from './access.ts';
import { notifyAttendees } from './notices.ts';

/** Tells the open apps that may have the event in a list: those in its area, and of its guests. */
async function announceRemoval(tx: Context, event: EventRow): Promise<void> {
  const { seriesId, scope, municipalityId, province } = event;
  const area = tx.region
    .neighborhoods()
    .filter((place) =>
      scope === 'regional' ? place.province === province : place.municipalityId === municipalityId,
    );
  const guests = await tx.db
    .selectFrom('eventAttendances')
    .innerJoin('events', 'events.id', 'eventId')
    .select('userId')
    .distinct()
    .where('seriesId', '=', seriesId)
    .execute();
  const to = [
    ...area.map(({ id }) => room.neighborhood(id)),
    ...guests.map(({ userId }) => room.user(userId)),
  ];
  publish(tx, { to }, 'event:removed', { seriesId });
}

/** The notice that these dates were off would now read as the organiser's cancellation. */
async function withdrawNotices(tx: Context, dates: readonly EventRow[]): Promise<void> {
  await tx.db
    .deleteFrom('alerts')
    .where('type', '=', 'event_cancelled')
    .where(sql<boolean>`event_id = any(${dates.map(({ id }) => id)}::uuid[])`)
    .execute();
}

/** Guests hear of a moderator's decision. They do not hear of a review, which may come to nothing. */
export async function setEventVisibility(
  tx: Context,
  seriesId: string,
  visibility: Visibility,
): Promise<void> {
  const dates = await findEvents(tx, sql`s.id = ${seriesId}`);
  await tx.db.updateTable('eventSeries').set({ visibility }).where('id', '=', seriesId).execute();
  await withholdPhotos(tx, { type: 'event', id: seriesId }, visibility !== 'visible');

  const [before] = dates;
  const toCome = dates.filter((date) => isUpcoming(tx, date));
  if (before && visibility !== 'visible') await announceRemoval(tx, before);
  if (visibility === 'hidden') await notifyAttendees(tx, 'event_cancelled', toCome);
  else if (before?.visibility === 'hidden') {
    await withdrawNotices(
      tx,
      dates.filter((date) => !isCalledOff(date)),
    );
    await notifyAttendees(tx, 'event_changed', toCome);
  }
}
