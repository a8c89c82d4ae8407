import { eventDetail, type EventSummary } from '@buurtbaken/schemas/events';
import { api } from '@/services/api';
import { eventKeys, storeEvent } from '@/services/event-cache';
import { queryClient } from '@/services/query-client';
import { setWish, useWishes } from '@/store/attendance';
import { showError } from '@/store/toast';

type Attended = Pick<EventSummary, 'id' | 'isGoing' | 'goingCount'>;

/** The event as it will be once the server has heard the user's last tap. */
export function useWithAttendance<Event extends Attended>(event: Event): Event {
  const isGoing = useWishes((wishes) => wishes[event.id]) ?? event.isGoing;
  if (isGoing === event.isGoing) return event;
  return { ...event, isGoing, goingCount: event.goingCount + (isGoing ? 1 : -1) };
}

/** One request at a time; the taps made meanwhile collapse into at most one more. */
async function sendWishes(id: string): Promise<void> {
  const wish = (): boolean | undefined => useWishes.getState()[id];
  let outdated: (readonly unknown[])[] = [eventKeys.mine(), eventKeys.popular, eventKeys.details];
  try {
    let sent: boolean | undefined;
    do {
      sent = wish();
      const send = sent ? api.put : api.delete;
      await storeEvent(await send(`/events/${id}/attendance`, eventDetail));
    } while (wish() !== sent);
  } catch (error) {
    showError(error);
    outdated = [eventKeys.all];
  }
  setWish(id, undefined);
  for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey });
}

export function toggleAttendance({ id, isGoing }: Attended): void {
  const pending = useWishes.getState()[id];
  setWish(id, !(pending ?? isGoing));
  if (pending === undefined) void sendWishes(id);
}
