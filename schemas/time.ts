import { DateTime } from 'luxon';

/** Days and clock times are Amsterdam's, whatever zone the phone or the server is in. */
export const TIME_ZONE = 'Europe/Amsterdam';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day as `YYYY-MM-DD`. */
export type Day = string;

export function inAmsterdam(instant: Date | string): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: TIME_ZONE });
}

export function dayOf(instant: Date | string): Day {
  return inAmsterdam(instant).toFormat('yyyy-MM-dd');
}

/** The instant at which Amsterdam's clocks show `time` (`HH:mm`) on `day`. */
export function instantAt(day: Day, time = '00:00'): Date {
  return DateTime.fromISO(`${day}T${time}`, { zone: TIME_ZONE }).toJSDate();
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The Monday of the week that holds `day`. */
export function mondayOf(day: Day): Day {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function addMs(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}
