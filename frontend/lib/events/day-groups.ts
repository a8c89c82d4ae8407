import { daysOfEvent, type DayRange } from '@buurtbaken/schemas/event-rules';
import type { EventSummary } from '@buurtbaken/schemas/events';
import { addDays, type Day } from '@buurtbaken/schemas/time';

/** A fair gets a heading for each of its days; a year-long exhibition must not fill the list. */
const OWN_HEADINGS = 7;

export interface DayGroup {
  day: Day;
  /** Those listed for the first time: first what starts on this day, then what began before. */
  events: EventSummary[];
  /** Those listed on an earlier day that are still running. */
  continuing: EventSummary[];
}

// A list is grouped anew for each page that it gains, and time zones are slow to work out.
const knownDays = new WeakMap<EventSummary, DayRange>();

function daysOf(event: EventSummary): DayRange {
  const days = knownDays.get(event) ?? daysOfEvent(event);
  knownDays.set(event, days);
  return days;
}

/** Groups events that are sorted by their start, from `window.from` up to any `window.to`. */
export function groupByDay(
  events: EventSummary[],
  window: Pick<DayRange, 'from'> & Partial<DayRange>,
  hasMore: boolean,
): DayGroup[] {
  const runs = events.map((event) => {
    const { from, to } = daysOf(event);
    const hasBegun = from < window.from;
    return { event, from: hasBegun ? window.from : from, to, hasBegun };
  });
  // Later days wait for the next page, which may still add to them.
  const lastDay = hasMore ? runs.at(-1)?.from : window.to;

  const days = new Set<Day>();
  for (const { from, to } of runs) {
    days.add(from);
    for (let offset = 1; offset < OWN_HEADINGS; offset++) {
      const day = addDays(from, offset);
      if (day > to || (lastDay && day > lastDay)) break;
      days.add(day);
    }
  }

  return [...days].sort().map((day) => ({
    day,
    events: runs
      .filter(({ from }) => from === day)
      .sort((a, b) => Number(a.hasBegun) - Number(b.hasBegun))
      .map(({ event }) => event),
    continuing: runs.filter(({ from, to }) => from < day && day <= to).map(({ event }) => event),
  }));
}
