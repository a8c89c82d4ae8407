import {
  eventDays,
  eventDetail,
  eventList,
  eventPins,
  eventQuota,
  popularEvents,
  type EventDays,
  type EventDetail,
  type EventList,
  type EventPins,
  type EventQuota,
  type EventSummary,
  type MyEventsView,
  type PopularEvents,
} from '@buurtbaken/schemas/events';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { filterQuery, rangeOf, type EventFilters } from '@/lib/events/filters';
import { api, type Query } from '@/services/api';
import { useNow } from './use-now';
import { itemsOf, usePagedQuery, type PagedQuery, type Pages } from './use-paged-query';

export const eventKeys = {
  all: ['events'],
  paged: ['events', 'paged'],
  list: (query: Query) => ['events', 'paged', 'list', query],
  mine: (view?: MyEventsView) => ['events', 'paged', 'mine', ...(view ? [view] : [])],
  pins: (query: Query = {}) => ['events', 'pins', query],
  days: (query: Query) => ['events', 'days', query],
  popular: ['events', 'popular'],
  quota: ['events', 'quota'],
  details: ['events', 'detail'],
  detail: (id: string) => ['events', 'detail', id],
} as const;

function useResultQuery(filters: EventFilters): Query {
  return { ...filterQuery(filters), ...rangeOf(filters.dates, useNow()) };
}

export function useEventList(filters: EventFilters): PagedQuery<EventList> {
  const query = { ...useResultQuery(filters), sort: filters.sort };
  return usePagedQuery({
    queryKey: eventKeys.list(query),
    path: '/events',
    schema: eventList,
    query,
    keepPrevious: true,
  });
}

export function useEventPins(filters: EventFilters): UseQueryResult<EventPins> {
  const query = useResultQuery(filters);
  return useQuery({
    queryKey: eventKeys.pins(query),
    queryFn: ({ signal }) => api.get('/events/pins', eventPins, { query, signal }),
    placeholderData: keepPreviousData,
  });
}

/** The days of a month (`YYYY-MM`) on which something matches the other filters. */
export function useEventDays(filters: EventFilters, month: string): UseQueryResult<EventDays> {
  const query = { ...filterQuery(filters), month };
  return useQuery({
    queryKey: eventKeys.days(query),
    queryFn: ({ signal }) => api.get('/events/days', eventDays, { query, signal }),
  });
}

export function usePopularEvents(): UseQueryResult<PopularEvents> {
  return useQuery({
    queryKey: eventKeys.popular,
    queryFn: ({ signal }) => api.get('/events/popular', popularEvents, { signal }),
  });
}

export function useMyEvents(view: MyEventsView): PagedQuery<EventList> {
  return usePagedQuery({
    queryKey: eventKeys.mine(view),
    path: '/events/mine',
    schema: eventList,
    query: { view },
  });
}

/** Never kept, since an old count could open the form or the upgrade prompt wrongly. */
export function useEventQuota(): UseQueryResult<EventQuota> {
  return useQuery({
    queryKey: eventKeys.quota,
    queryFn: ({ signal }) => api.get('/events/quota', eventQuota, { signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: eventKeys.detail(id),
    queryFn: ({ signal }) => api.get(`/events/${encodeURIComponent(id)}`, eventDetail, { signal }),
  });
}

/** What a list already knows of an event, to show at once and offline. */
export function useListedEvent(id: string): EventSummary | undefined {
  return useQueryClient()
    .getQueriesData<Pages<EventList>>({ queryKey: eventKeys.paged })
    .flatMap(([, pages]) => itemsOf(pages))
    .find((event) => event.id === id);
}
