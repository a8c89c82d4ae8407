import { toPage } from '../../core/paging.ts';
import { summaryOf } from './summaries.ts';
import type { SummaryRow } from './summaries.ts';

/** A list as JSON text, from rows that are JSON text already. */
export function listJson(
  rows: readonly SummaryRow<unknown>[],
  rest: { nextCursor: string | null; capped?: boolean },
): string {
  return `{"items":[${rows.map(({ json }) => json).join()}],${JSON.stringify(rest).slice(1)}`;
}

/** The cursor holds the last event's start and id, and then its `extra`. */
export function pageByDate(rows: readonly SummaryRow<number[] | null>[], limit: number): string {
  const sortKey = (row: SummaryRow<number[] | null>): unknown[] => {
    const last = summaryOf(row);
    return [last.startsAt, last.id, ...(row.extra ?? [])];
  };
  const { items, nextCursor } = toPage(rows, limit, sortKey, (row) => row);
  return listJson(items, { nextCursor });
}
