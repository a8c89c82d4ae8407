import {
  eventDetail,
  type EventDetail,
  type EventList,
  type EventSummary,
} from '@buurtbaken/schemas/events';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { api } from '@/services/api';
import { setWish, useWishes } from '@/store/attendance';
import { showError } from '@/store/toast';
import { eventKeys } from './use-events';
import type { Pages } from './use-paged-query';

type Attended = Pick<EventSummary, 'id' | 'isGoing' | 'goingCount'>;

/** The event as it will be once the server has heard the user's last tap. */
export function useWithAttendance<Event extends Attended>(event: Event): Event {
  const isGoing = useWishes((wishes) => wishes[event.id]) ?? event.isGoing;
  if (isGoing === event.isGoing) return event;
  return { ...event, isGoing, goingCount: event.goingCount + (isGoing ? 1 : -1) };
}

/** Long lists are patched, which spares fetching each of their pages again. */
async function remember(queryClient: QueryClient, saved: EventDetail): Promise<void> {
  const { id, isGoing, goingCount } = saved;
  // A read that began before the write would put the old answer back.
  await queryClient.cancelQueries({ queryKey: eventKeys.detail(id) });
  queryClient.setQueryData(eventKeys.detail(id), saved);
  queryClient.setQueriesData<Pages<EventList>>(
    { queryKey: eventKeys.paged },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) =>
            item.id === id ? { ...item, isGoing, goingCount } : item,
          ),
        })),
      },
  );
}

/** One request at a time; the taps made meanwhile collapse into at most one more. */
async function sendWishes(queryClient: QueryClient, id: string): Promise<void> {
  const wish = (): boolean | undefined => useWishes.getState()[id];
  let outdated: (readonly unknown[])[] = [
    eventKeys.mine(),
    eventKeys.popular,
    eventKeys.pins(),
    eventKeys.details,
  ];
  try {
    let sent: boolean | undefined;
    do {
      sent = wish();
      const send = sent ? api.put : api.delete;
      await remember(queryClient, await send(`/events/${id}/attendance`, eventDetail));
    } while (wish() !== sent);
  } catch (error) {
    showError(error);
    outdated = [eventKeys.all];
  }
  setWish(id, undefined);
  for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey });
}

export function useToggleAttendance(event: Attended): () => void {
  const queryClient = useQueryClient();
  return () => {
    const pending = useWishes.getState()[event.id];
    setWish(event.id, !(pending ?? event.isGoing));
    if (pending === undefined) void sendWishes(queryClient, event.id);
  };
}
