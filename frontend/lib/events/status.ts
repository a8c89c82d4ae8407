import type { EventStatus, EventSummary } from '@buurtbaken/schemas/events';

/** The status by the device's clock, since a cached event may have ended meanwhile. */
export function statusAt(
  { status, endsAt }: Pick<EventSummary, 'status' | 'endsAt'>,
  now: Date,
): EventStatus {
  return status === 'upcoming' && new Date(endsAt) <= now ? 'past' : status;
}

export function stillToCome<Event extends EventSummary>(events: Event[], now: Date): Event[] {
  return events.filter((event) => statusAt(event, now) === 'upcoming');
}
