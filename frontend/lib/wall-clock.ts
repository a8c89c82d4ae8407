import { day as validDay } from '@buurtbaken/schemas/common';
import { dayOf, inAmsterdam, instantAt, type Day } from '@buurtbaken/schemas/time';

/** As on Amsterdam's clocks. Either part is empty while it is being typed. */
export interface WallClock {
  day: Day;
  time: string;
}

export function wallClockOf(instant: Date | string): WallClock {
  return { day: dayOf(instant), time: inAmsterdam(instant).toFormat('HH:mm') };
}

/** A year that is still being typed, such as 0020, does not count. */
export function isComplete(clock: WallClock): boolean {
  return validDay.safeParse(clock.day).success && clock.time !== '';
}

/** Empty for as long as the clock is incomplete. */
export function instantOf(clock: WallClock): string {
  return isComplete(clock) ? instantAt(clock.day, clock.time).toISOString() : '';
}
