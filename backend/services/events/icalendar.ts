import { dayOf } from '@buurtbaken/schemas/time';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { ICalCalendarData, ICalEventData } from 'ical-generator';
import { isCalledOff } from './access.ts';
import type { EventRow } from './access.ts';
import { shareLink } from './detail.ts';

function toCalendarEvent(origin: string, event: EventRow): ICalEventData {
  // Times go out in UTC, which every calendar app reads alike. Whole days are Amsterdam's.
  const written = (instant: Date): Date => (event.allDay ? new Date(dayOf(instant)) : instant);
  return {
    id: `${event.id}@buurtbaken`,
    sequence: event.revision,
    stamp: event.editedAt ?? event.createdAt,
    start: written(event.startsAt),
    end: written(event.endsAt),
    allDay: event.allDay,
    summary: event.title,
    description: event.description || null,
    location: {
      title: event.place,
      ...(event.hasPin && { geo: { lat: event.lat, lon: event.lng } }),
    },
    url: shareLink(origin, event),
    status: isCalledOff(event) ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

export function writeCalendar(
  origin: string,
  events: readonly EventRow[],
  feed: Pick<ICalCalendarData, 'name' | 'ttl'> = {},
): string {
  const calendar = new ICalCalendar({
    ...feed,
    prodId: { company: 'Buurtbaken', product: 'Buurtbaken', language: 'NL' },
    method: ICalCalendarMethod.PUBLISH,
    events: events.map((event) => toCalendarEvent(origin, event)),
  });
  return `${calendar.toString()}\r\n`;
}
