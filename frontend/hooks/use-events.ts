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
  notifyManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { hasCode } from '@/lib/api-error';
import { filterQuery, rangeOf, type EventFilters } from '@/lib/events/filters';
import { api, type Query } from '@/services/api';
import { eventKeys, findListed, forgetEvent, updateListed } from '@/services/event-cache';
import { queryClient } from '@/services/query-client';
import { useNow } from './use-now';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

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

async function fetchEvent(id: string, signal: AbortSignal): Promise<EventDetail> {
  try {
    const event = await api.get(`/events/${encodeURIComponent(id)}`, eventDetail, { signal });
    updateListed(event);
    return event;
  } catch (error) {
    if (hasCode(error, 'not_found')) forgetEvent(id);
    throw error;
  }
}

export function useEvent(id: string, { enabled = true } = {}): UseQueryResult<EventDetail> {
  return useQuery({
    enabled,
    queryKey: eventKeys.detail(id),
    queryFn: ({ signal }) => fetchEvent(id, signal),
  });
}

const onCacheChange = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** What a list already knows of an event, to show at once and offline. */
export function useListedEvent(id: string): EventSummary | undefined {
  return useSyncExternalStore(onCacheChange, () => findListed(id));
}
