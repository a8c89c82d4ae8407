import type { EventSummary } from '@buurtbaken/schemas/events';
import type { Day } from '@buurtbaken/schemas/time';
import type { DayGroup } from './day-groups';

/** The banner comes after a few events, so that they have the first screen. */
const ROWS_BEFORE_AD = 4;

export type ListRow = { key: string } & (
  | { type: 'day'; day: Day }
  | { type: 'event'; event: EventSummary }
  | { type: 'continuing'; day: Day; events: EventSummary[] }
  | { type: 'ad' }
);

export function eventRows(events: EventSummary[]): ListRow[] {
  return events.map((event) => ({ type: 'event', key: event.id, event }));
}

export function dayRows(groups: DayGroup[]): ListRow[] {
  return groups.flatMap(({ day, events, continuing }): ListRow[] => [
    { type: 'day', key: day, day },
    ...eventRows(events),
    ...(continuing.length > 0
      ? [{ type: 'continuing', key: `continuing ${day}`, day, events: continuing } as const]
      : []),
  ]);
}

/** Never between a heading and its first event. */
export function withAd(rows: ListRow[]): ListRow[] {
  if (rows.length === 0) return rows;
  const place = rows.findIndex(
    (_, index) => index >= ROWS_BEFORE_AD && rows[index - 1]?.type !== 'day',
  );
  const cut = place === -1 ? rows.length : place;
  return [...rows.slice(0, cut), { type: 'ad', key: 'ad' }, ...rows.slice(cut)];
}
