import {
  calendarLink,
  eventDetail,
  type EventChange,
  type EventDetail,
  type NewEvent,
} from '@buurtbaken/schemas/events';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { changesOf, valuesOf } from '@/lib/events/form';
import { api } from '@/services/api';
import { openCalendarFile } from '@/services/calendar-file';
import { eventKeys, storeEvent } from '@/services/event-cache';
import { showError } from '@/store/toast';

type EventWrite<Input> = UseMutationResult<EventDetail, Error, Input>;

function useEventWrite<Input>(
  mutationFn: (input: Input) => Promise<EventDetail>,
): EventWrite<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(saved) {
      await storeEvent(saved);
      void queryClient.invalidateQueries({ queryKey: eventKeys.all });
    },
  });
}

const changeEvent = (id: string, change: EventChange): Promise<EventDetail> =>
  api.patch(`/events/${id}`, eventDetail, change);

/** A draft that was sent before may be saved already, without what has been changed in it since. */
export function useCreateEvent(): EventWrite<{ id: string; event: NewEvent; wasSent: boolean }> {
  return useEventWrite(async ({ id, event, wasSent }) => {
    const saved = await api.post('/events', eventDetail, { ...event, id });
    const change = wasSent ? changesOf(valuesOf(saved), event) : {};
    return Object.keys(change).length > 0 ? changeEvent(id, change) : saved;
  });
}

export function useChangeEvent(id: string): EventWrite<EventChange> {
  return useEventWrite((change) => changeEvent(id, change));
}

/** Cancels every date that is still to come. */
export function useCancelEvent(id: string): EventWrite<void> {
  return useEventWrite(() => api.post(`/events/${id}/cancel`, eventDetail));
}

/** Skips one date of a series, or with `false` brings it back. */
export function useSkipDate(id: string): EventWrite<boolean> {
  return useEventWrite((isSkipped) =>
    (isSkipped ? api.put : api.delete)(`/events/${id}/skip`, eventDetail),
  );
}

export function useAddToCalendar(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const { url } = await api.post(`/events/${id}/calendar-link`, calendarLink);
      await openCalendarFile(url);
    },
    onError: showError,
  });
}
