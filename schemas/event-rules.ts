import { ACTIVE_EVENT_LIMIT } from './limits.ts';
import { searchForm } from './text.ts';
import { addDays, dayOf, HOUR_MS, inAmsterdam, mondayOf } from './time.ts';
import type { Day } from './time.ts';

export const PLACE_LENGTH = { min: 2, max: 120 } as const;
export const PRICE_LENGTH = { min: 0, max: 40 } as const;
export const EVENT_SEARCH_LENGTH = { min: 0, max: 80 } as const;
export const MAX_CAPACITY = 100_000;
export const MAX_EVENT_DAYS = 366;
export const EVENT_REMINDER_MS = 2 * HOUR_MS;

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface Period {
  startsAt: Date | string;
  endsAt: Date | string;
}

export const DATE_CHIPS = ['today', 'tomorrow', 'weekend', 'week'] as const;
export type DateChip = (typeof DATE_CHIPS)[number];

/** The weekend and the week both end on the coming Sunday, and leave out the days gone by. */
export function rangeOfChip(chip: DateChip, now: Date): DayRange {
  const today = dayOf(now);
  const tomorrow = addDays(today, 1);
  const saturday = addDays(mondayOf(today), 5);
  const sunday = addDays(saturday, 1);
  return {
    today: { from: today, to: today },
    tomorrow: { from: tomorrow, to: tomorrow },
    weekend: { from: today === sunday ? sunday : saturday, to: sunday },
    week: { from: today, to: sunday },
  }[chip];
}

/** The days on which an event runs. One that ends at midnight does not run on the next day. */
export function daysOfEvent({ startsAt, endsAt }: Period): DayRange {
  return { from: dayOf(startsAt), to: dayOf(new Date(new Date(endsAt).getTime() - 1)) };
}

export function isUnderWay({ startsAt, endsAt }: Period, now: Date): boolean {
  return new Date(startsAt) <= now && now < new Date(endsAt);
}

export function lastRepeatDay(firstStartsAt: Date | string): Day {
  return inAmsterdam(firstStartsAt).plus({ years: 1 }).toFormat('yyyy-MM-dd');
}

/** No price, or one that only says that there is none, such as "Gratis" or "€ 0,00". */
export function isFreeEntry(price: string | null): boolean {
  return (
    !price ||
    /^(((entree|toegang) )?(gratis|free|vrije?)( (entree|toegang|entry))?|(eur )?0( 0+)?( euro?)?)$/.test(
      searchForm(price),
    )
  );
}

export function activeEventLimit(isSubscriber: boolean): number {
  return isSubscriber ? ACTIVE_EVENT_LIMIT.subscriber : ACTIVE_EVENT_LIMIT.free;
}

/** Null where there is no capacity. */
export function placesLeft(event: { capacity: number | null; goingCount: number }): number | null {
  return event.capacity === null ? null : Math.max(0, event.capacity - event.goingCount);
}
