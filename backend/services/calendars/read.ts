import { setImmediate as letOthersRun } from 'node:timers/promises';
import { PLACE_LENGTH } from '@buurtbaken/schemas/event-rules';
import { point } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
import { DESCRIPTION_LENGTH, TITLE_LENGTH } from '@buurtbaken/schemas/limits';
import { addMs, DAY_MS, dayOf } from '@buurtbaken/schemas/time';
import type { VEvent } from 'node-ical';
import { OperatorError } from '../../core/errors.ts';
import type { Times } from '../events/recurrence.ts';
import { expandEvent } from './expand.ts';
import type { Occurrence } from './expand.ts';
import { parseCalendar } from './parse.ts';
import { webUrl } from './sources.ts';
import { plainLine, plainParagraph, valueOf } from './text.ts';

const IMPORT_DAYS = 365;
export const MAX_DATES_PER_SOURCE = 2000;
/** Past this many, expanding stops and the source is refused. */
const MAX_DATES_EXPANDED = 50_000;
const MAX_UID_LENGTH = 500;

export interface Content {
  title: string;
  description: string;
  place: string;
  pin: Point | undefined;
  url: string | undefined;
  allDay: boolean;
}

export interface CalendarDate extends Times {
  /** The event's UID, or for want of one its title. */
  uid: string;
  /** Tells apart the dates of one UID, and stays the same when their times change. */
  slot: string;
  content: Content;
  /** True for a date of a series that has its own title, text or place. */
  standsAlone: boolean;
}

export interface Calendar {
  /** Soonest first. */
  dates: CalendarDate[];
  /** Of later dates, and of the events with these UIDs, the file has told nothing. */
  completeUntil: Date;
  unreadableUids: string[];
  /** For the operator: what was left out, and why. */
  notes: string[];
}

function contentOf(entry: VEvent, event: VEvent): Content {
  const geo = (entry.geo ?? event.geo) as { lat: number; lon: number } | undefined;
  return {
    title: plainLine(entry.summary ?? event.summary, TITLE_LENGTH.max),
    description: plainParagraph(entry.description ?? event.description, DESCRIPTION_LENGTH.max),
    place: plainLine(entry.location ?? event.location, PLACE_LENGTH.max),
    pin: point.safeParse({ lat: geo?.lat, lng: geo?.lon }).data,
    url: webUrl.safeParse(valueOf(entry.url ?? event.url)).data,
    allDay: entry.start.dateOnly === true,
  };
}

function isOnOffer(entry: VEvent): boolean {
  const marks = `${valueOf(entry.status)} ${valueOf(entry.class)}`;
  return !/CANCELLED|PRIVATE|CONFIDENTIAL/i.test(marks);
}

function toDates(event: VEvent, uid: string, occurrences: Occurrence[]): CalendarDate[] {
  const usual = contentOf(event, event);
  return occurrences
    .filter(({ entry }) => isOnOffer(entry))
    .map(({ startsAt, endsAt, slot, entry }) => {
      const content = entry.recurrenceid ? contentOf(entry, event) : usual;
      if (!content.title) throw new Error('it has no title');
      return {
        uid,
        slot: slot ?? (event.uid ? '' : dayOf(startsAt)),
        startsAt,
        endsAt,
        content,
        standsAlone: !event.uid || JSON.stringify(content) !== JSON.stringify(usual),
      };
    });
}

/** Two dates of one event on one day are told apart by their order. */
function withDistinctSlots(dates: CalendarDate[]): CalendarDate[] {
  const counts = new Map<string, number>();
  return dates.map((date) => {
    const key = `${date.uid} ${date.slot}`;
    const earlier = counts.get(key) ?? 0;
    counts.set(key, earlier + 1);
    return earlier === 0 ? date : { ...date, slot: `${date.slot} ${earlier}` };
  });
}

function soonestOnly(calendar: Calendar): Calendar {
  const { dates, notes } = calendar;
  const firstLeftOut = dates[MAX_DATES_PER_SOURCE];
  if (!firstLeftOut) return calendar;
  const note = `It has ${dates.length} dates. Only the first ${MAX_DATES_PER_SOURCE} are imported.`;
  return {
    ...calendar,
    dates: dates.slice(0, MAX_DATES_PER_SOURCE),
    completeUntil: addMs(firstLeftOut.startsAt, -1),
    notes: [note, ...notes],
  };
}

/** The public dates of an iCalendar file that have not ended, up to a year ahead. */
export async function readCalendar(bytes: Buffer, now: Date): Promise<Calendar> {
  const completeUntil = addMs(now, IMPORT_DAYS * DAY_MS);
  const dates: CalendarDate[] = [];
  const unreadableUids: string[] = [];
  const notes: string[] = [];
  for (const event of await parseCalendar(bytes)) {
    await letOthersRun();
    if (!isOnOffer(event) && !event.recurrenceid) continue;
    const title = plainLine(event.summary, TITLE_LENGTH.max);
    const uid = plainLine(event.uid, MAX_UID_LENGTH) || title;
    try {
      const found = toDates(event, uid, await expandEvent(event, now, completeUntil));
      dates.push(...found.slice(0, MAX_DATES_EXPANDED + 1));
      if (
        found.length > 0 &&
        event.rrule &&
        !event.rrule.options.until &&
        !event.rrule.options.count
      ) {
        notes.push(`"${title}" repeats without end. It is imported ${IMPORT_DAYS} days ahead.`);
      }
    } catch (error) {
      unreadableUids.push(uid);
      notes.push(`"${title || uid}" is left out: ${(error as Error).message}.`);
    }
    if (dates.length > MAX_DATES_EXPANDED) {
      throw new OperatorError(`It has more than ${MAX_DATES_EXPANDED} dates in the year ahead.`);
    }
  }
  dates.sort((a, b) => +a.startsAt - +b.startsAt);
  return soonestOnly({ dates: withDistinctSlots(dates), completeUntil, unreadableUids, notes });
}
