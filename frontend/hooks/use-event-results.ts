import type { EventList } from '@buurtbaken/schemas/events';
import { hasCode } from '@/lib/api-error';
import { narrowed, type EventFilters } from '@/lib/events/filters';
import { distinctResults, resultRows, type ListRow } from '@/lib/events/list-rows';
import { savedEvents } from '@/services/event-cache';
import { useEventList } from './use-events';
import { useNow } from './use-now';
import { itemsOf, type PagedQuery } from './use-paged-query';
import { useSettled } from './use-settled';

export interface EventResults {
  query: PagedQuery<EventList>;
  /** The filters that the rows answer. They lag behind while new results load. */
  shown: EventFilters;
  rows: ListRow[];
  count: number;
}

export function useEventResults(filters: EventFilters): EventResults {
  const now = useNow();
  const query = useEventList(filters);
  const shown = useSettled(filters, !query.isPlaceholderData);
  const isOutOfReach = !query.data && hasCode(query.error, 'offline') && shown.sort === 'date';
  const listed = isOutOfReach
    ? narrowed(savedEvents(shown.scope), shown, now)
    : itemsOf(query.data);
  const events = distinctResults(listed, shown.sort, now);
  return {
    query,
    shown,
    rows: resultRows(events, shown, now, query.hasNextPage),
    count: events.length,
  };
}
