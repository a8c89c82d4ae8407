import type { Repeat, RepeatInterval } from '@buurtbaken/schemas/events';
import { addDays, addMs, DAY_MS, dayOf, inAmsterdam, instantAt } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import { RRuleTemporal } from 'rrule-temporal';

export interface Times {
  startsAt: Date;
  endsAt: Date;
}

const RULES: Record<RepeatInterval, string> = {
  week: 'FREQ=WEEKLY',
  fortnight: 'FREQ=WEEKLY;INTERVAL=2',
  // A month that lacks the day takes its last one.
  month: 'FREQ=MONTHLY;RSCALE=GREGORIAN;SKIP=BACKWARD',
};

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function repeatDays(first: Day, { every, until }: Repeat): Day[] {
  const stamp = (day: Day): string => `${day.replaceAll('-', '')}T000000Z`;
  const rruleString = `DTSTART:${stamp(first)}\nRRULE:${RULES[every]};UNTIL=${stamp(until)}`;
  return new RRuleTemporal({ rruleString }).all().map((date) => date.toPlainDate().toString());
}

/** The same times on the clock, on another day, whatever daylight saving does in between. */
export function onDay(times: Times, day: Day): Times {
  const shift = daysBetween(dayOf(times.startsAt), day);
  if (shift === 0) return times;
  const move = (instant: Date): Date =>
    instantAt(addDays(dayOf(instant), shift), inAmsterdam(instant).toFormat('HH:mm:ss.SSS'));
  const startsAt = move(times.startsAt);
  const endsAt = move(times.endsAt);
  // A start in the hour that spring skips moves on an hour, and can pass the end.
  const length = times.endsAt.getTime() - times.startsAt.getTime();
  return { startsAt, endsAt: endsAt > startsAt ? endsAt : addMs(startsAt, length) };
}
