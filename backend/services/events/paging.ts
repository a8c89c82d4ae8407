import { id, instant } from '@buurtbaken/schemas/common';
import type { EventList } from '@buurtbaken/schemas/events';
import * as z from 'zod';
import { toPage } from '../../core/paging.ts';
import type { SummaryRow } from './summaries.ts';

export const dateCursor = z.tuple([instant, id]);

/** The cursor holds the last event's start and id, and then whatever `rest` adds. */
export function pageByDate<Extra>(
  rows: readonly SummaryRow<Extra>[],
  limit: number,
  rest: (extra: Extra) => number[] = () => [],
): EventList {
  return toPage(
    rows,
    limit,
    ({ summary, extra }) => [summary.startsAt, summary.id, ...rest(extra)],
    ({ summary }) => summary,
  );
}
