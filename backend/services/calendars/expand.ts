import { MAX_EVENT_DAYS } from '@buurtbaken/schemas/event-rules';
import { addDays, addMs, DAY_MS, dayOf, HOUR_MS, instantAt } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import { DateTime, IANAZone } from 'luxon';
import ical from 'node-ical';
import type { DateWithTimeZone, EventInstance, RRule, VEvent } from 'node-ical';
import type { Times } from '../events/recurrence.ts';
import { extraDatesOf } from './parse.ts';
import { plainLine } from './text.ts';

const LENGTH_WITHOUT_END_MS = HOUR_MS;
const MAX_TIMES_A_DAY = 4;

export interface Occurrence extends Times {
  allDay: boolean;
  /** In a series, the day that the rule gave it, wherever it was moved since. */
  slot: Day | undefined;
  /** The entry that describes it: the event, or an exception to it. */
  entry: VEvent;
}

/** The parser gives a day without a time as midnight in the server's own zone. */
function dayIn(date: DateWithTimeZone, isWholeDay = date.dateOnly === true): Day {
  return isWholeDay ? DateTime.fromJSDate(date).toFormat('yyyy-MM-dd') : dayOf(date);
}

function refuseIfUnreadable({ start, end, 'BAD-DATE': badDate }: VEvent): void {
  if (badDate) throw new Error(`"${plainLine(badDate, 80)}" is not a valid date`);
  for (const date of [start, end]) {
    if (!(date instanceof Date)) throw new Error('it has no start or an empty end');
    if (date.tz && !IANAZone.create(date.tz).isValid) {
      throw new Error(`the time zone "${date.tz.slice(0, 60)}" is unknown`);
    }
  }
  if (end && end < start) throw new Error('it ends before it starts');
  if (end && +end - +start > MAX_EVENT_DAYS * DAY_MS) throw new Error('it lasts over a year');
}

/** Checked before expanding, since a rule for every second would hold the server up. */
function refuseIfTooFrequent({ options }: RRule): void {
  const timesADay = [options.byHour, options.byMinute, options.bySecond]
    .map((values) => (Array.isArray(values) ? values.length : 1))
    .reduce((product, count) => product * count);
  if (/HOURLY|MINUTELY|SECONDLY/.test(String(options.freq)) || timesADay > MAX_TIMES_A_DAY) {
    throw new Error(`it repeats by the hour, or more than ${MAX_TIMES_A_DAY} times a day`);
  }
}

/** The library expands only a rule, so added dates and lone exceptions are handed to it as one. */
async function withAllDates(event: VEvent): Promise<VEvent> {
  const { rrule, recurrenceid, start } = event;
  const extraDates = await extraDatesOf(event);
  if (!rrule && !event.recurrences && extraDates.length === 0) return event;
  const between: RRule['between'] = (...range) => {
    const ruled = rrule?.between(...range) ?? (recurrenceid ? [] : [start]);
    return [...new Map([...ruled, ...extraDates].map((date) => [+date, date])).values()];
  };
  return { ...event, rrule: { between } as RRule };
}

function toOccurrence({ start, end, event: entry, ...instance }: EventInstance): Occurrence {
  // The library takes an exception to be whole days, or not, as its series is.
  const isException = instance.isOverride;
  const allDay = isException ? entry.start.dateOnly === true : instance.isFullDay;
  const [from, until = from] = isException ? [entry.start, entry.end] : [start, end];
  const startsAt = allDay ? instantAt(dayIn(from, true)) : new Date(from);
  const endsAt = allDay ? instantAt(dayIn(until, true)) : new Date(until);
  const fallbackEnd = (): Date =>
    allDay ? instantAt(addDays(dayOf(startsAt), 1)) : addMs(startsAt, LENGTH_WITHOUT_END_MS);
  const slot = entry.recurrenceid ? dayIn(entry.recurrenceid) : dayOf(startsAt);
  return {
    startsAt,
    endsAt: endsAt > startsAt ? endsAt : fallbackEnd(),
    allDay,
    slot: instance.isRecurring ? slot : undefined,
    entry,
  };
}

/** The event's dates that run between two instants. Throws, naming the cause, if it cannot tell. */
export async function expandEvent(event: VEvent, from: Date, to: Date): Promise<Occurrence[]> {
  for (const entry of [event, ...Object.values(event.recurrences ?? {})]) {
    refuseIfUnreadable(entry as VEvent);
  }
  if (event.rrule) refuseIfTooFrequent(event.rrule);
  else if (event['HAD-RULE']) throw new Error('its repeat rule is not valid');

  // A day wider, as the library counts whole days in the server's zone and an absent end as none.
  const range = { from: addMs(from, -DAY_MS), to: addMs(to, DAY_MS), expandOngoing: true };
  return ical
    .expandRecurringEvent(await withAllDates(event), range)
    .map(toOccurrence)
    .filter(({ startsAt, endsAt }) => endsAt > from && startsAt <= to);
}
