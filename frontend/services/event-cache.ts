import type {
  EventDetail,
  EventList,
  EventScope,
  EventSummary,
  MyEventsView,
} from '@buurtbaken/schemas/events';
import type { InfiniteData } from '@tanstack/react-query';
import type { Query } from './api';
import { queryClient } from './query-client';

export const eventKeys = {
  all: ['events'],
  lists: ['events', 'paged', 'list'],
  list: (query: Query) => ['events', 'paged', 'list', query],
  mine: (view?: MyEventsView) => ['events', 'paged', 'mine', ...(view ? [view] : [])],
  pins: (query: Query = {}) => ['events', 'pins', query],
  days: (query: Query = {}) => ['events', 'days', query],
  popular: ['events', 'popular'],
  quota: ['events', 'quota'],
  details: ['events', 'detail'],
  detail: (id: string) => ['events', 'detail', id],
} as const;

const LIST_KEYS = [eventKeys.lists, eventKeys.mine(), eventKeys.pins(), eventKeys.popular];

type CachedList = EventList | InfiniteData<EventList>;

function eventsIn(list: CachedList | undefined): EventSummary[] {
  if (!list) return [];
  return 'pages' in list ? list.pages.flatMap(({ items }) => items) : list.items;
}

/** Changes the matching events in every cached list, or drops those for which `change` gives null. */
function changeListed(
  matches: (event: EventSummary) => boolean,
  change: (event: EventSummary) => EventSummary | null,
): void {
  const changePage = (page: EventList): EventList => ({
    ...page,
    items: page.items.flatMap((event) => (matches(event) ? (change(event) ?? []) : event)),
  });
  for (const queryKey of LIST_KEYS) {
    queryClient.setQueriesData<CachedList>({ queryKey }, (list) => {
      if (!list || !eventsIn(list).some(matches)) return undefined;
      return 'pages' in list ? { ...list, pages: list.pages.map(changePage) } : changePage(list);
    });
  }
}

/** What any cached list knows of an event. */
export function findListed(id: string): EventSummary | undefined {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueriesData<CachedList>({ queryKey }))
    .flatMap(([, list]) => eventsIn(list))
    .find((event) => event.id === id);
}

/** As much of a scope's plain list as has been fetched. */
export function savedEvents(scope: EventScope): EventSummary[] {
  return eventsIn(queryClient.getQueryData(eventKeys.list({ scope, sort: 'date' })));
}

/** Lists follow what an event itself says, which spares fetching each of their pages again. */
export function updateListed({ id, seriesId, status, isGoing, goingCount }: EventDetail): void {
  changeListed(
    (event) => event.id === id || (status === 'hidden' && event.seriesId === seriesId),
    (event) => (event.id === id ? { ...event, status, isGoing, goingCount } : { ...event, status }),
  );
}

/** The reply to one of the user's own writes. */
export async function storeEvent(saved: EventDetail): Promise<void> {
  const queryKey = eventKeys.detail(saved.id);
  // A read that began before the write would put the old answer back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, saved);
  updateListed(saved);
}

/** Takes every date of an event out of the cache. A detail that is on screen is fetched again. */
export function forgetSeries(seriesId: string): void {
  changeListed(
    (event) => event.seriesId === seriesId,
    () => null,
  );
  // A reply that is under way may be older than this news, and would undo it.
  for (const queryKey of LIST_KEYS) {
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  }
  for (const [queryKey, detail] of queryClient.getQueriesData<EventDetail>({
    queryKey: eventKeys.details,
  })) {
    if (detail?.seriesId === seriesId) void queryClient.resetQueries({ queryKey });
  }
  // An organiser still has their hidden event there.
  void queryClient.invalidateQueries({ queryKey: eventKeys.mine() });
}

/** For a date that the server no longer shows. Its other dates are then gone too. */
export function forgetEvent(id: string): void {
  const known = queryClient.getQueryData<EventDetail>(eventKeys.detail(id)) ?? findListed(id);
  if (known) forgetSeries(known.seriesId);
}

/**
 * After a gap in the live news. What is on screen is fetched again, and results of earlier filters
 * go, since they could hold something that was hidden meanwhile. The plain lists stay for offline.
 */
export function catchUpOnEvents(): void {
  for (const queryKey of [eventKeys.lists, eventKeys.pins()]) {
    queryClient.removeQueries({
      queryKey,
      type: 'inactive',
      predicate: (query) => isFiltered(query.queryKey.at(-1) as Query),
    });
  }
  void queryClient.invalidateQueries({ queryKey: eventKeys.all }, { cancelRefetch: false });
}

function isFiltered({ q, category, free, from, sort = 'date' }: Query): boolean {
  return Boolean(q ?? category ?? free ?? from) || sort !== 'date';
}
