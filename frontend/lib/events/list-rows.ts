import type { EventSort, EventSummary } from '@buurtbaken/schemas/events';
import { dayOf, type Day } from '@buurtbaken/schemas/time';
import { groupByDay, type DayGroup } from './day-groups';
import { rangeOf, type EventFilters } from './filters';
import { stillToCome } from './status';

/** Whatever is not an event waits for a few rows, so that events have the first screen. */
const EXTRA_ROWS = { popular: { first: 3, last: 4 }, ad: { first: 7, last: 10 } };

export type ListRow = { key: string } & (
  | { type: 'day'; day: Day }
  | { type: 'event'; event: EventSummary }
  | { type: 'continuing'; day: Day; events: EventSummary[] }
  | { type: keyof typeof EXTRA_ROWS }
);

function eventRows(events: EventSummary[]): ListRow[] {
  return events.map((event) => ({ type: 'event', key: event.id, event }));
}

function dayRows(groups: DayGroup[]): ListRow[] {
  return groups.flatMap(({ day, events, continuing }): ListRow[] => [
    { type: 'day', key: day, day },
    ...eventRows(events),
    ...(continuing.length > 0
      ? [{ type: 'continuing', key: `continuing ${day}`, day, events: continuing } as const]
      : []),
  ]);
}

/** The row goes between two days where that comes soon enough, and never right under a heading. */
export function withExtraRow(rows: ListRow[], type: keyof typeof EXTRA_ROWS): ListRow[] {
  if (rows.length === 0) return rows;
  const { first, last } = EXTRA_ROWS[type];
  const place = rows.findIndex((row, index) => index >= (row.type === 'day' ? first : last));
  const cut = place === -1 ? rows.length : place;
  return [...rows.slice(0, cut), { type, key: type }, ...rows.slice(cut)];
}

function firstOfEach(events: EventSummary[], key: 'id' | 'seriesId'): EventSummary[] {
  const seen = new Set<string>();
  return events.filter((event) => !seen.has(event[key]) && seen.add(event[key]));
}

/**
 * By date, an event that moved between two page loads can come twice. In another order, the dates
 * of one series would follow each other by the dozen, so the first stands for them all.
 */
export function distinctResults(
  listed: EventSummary[],
  sort: EventSort,
  now: Date,
): EventSummary[] {
  return firstOfEach(stillToCome(listed, now), sort === 'date' ? 'id' : 'seriesId');
}

export function resultRows(
  events: EventSummary[],
  filters: EventFilters,
  now: Date,
  hasMore: boolean,
): ListRow[] {
  if (filters.sort !== 'date') return eventRows(events);
  const today = dayOf(now);
  const range = rangeOf(filters.dates, now);
  const from = range && range.from > today ? range.from : today;
  return dayRows(groupByDay(events, { from, to: range?.to }, hasMore));
}
