import {
  calendarLink,
  eventDetail,
  type EventChange,
  type EventDetail,
  type NewEvent,
} from '@buurtbaken/schemas/events';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { openCalendarFile } from '@/services/calendar-file';
import { showError } from '@/store/toast';
import { eventKeys } from './use-events';

type EventWrite<Input> = UseMutationResult<EventDetail, Error, Input>;

function useEventWrite<Input>(
  mutationFn: (input: Input) => Promise<EventDetail>,
): EventWrite<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(saved) {
      queryClient.setQueryData(eventKeys.detail(saved.id), saved);
      void queryClient.invalidateQueries({ queryKey: eventKeys.all });
    },
  });
}

export function useCreateEvent(): EventWrite<NewEvent> {
  return useEventWrite((event) => api.post('/events', eventDetail, event));
}

export function useChangeEvent(id: string): EventWrite<EventChange> {
  return useEventWrite((change) => api.patch(`/events/${id}`, eventDetail, change));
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
