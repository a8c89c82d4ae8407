import { calendarFeed, type CalendarFeed } from '@buurtbaken/schemas/events';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { showError } from '@/store/toast';

const PATH = '/me/calendar-feed';
const feedKey = ['calendar-feed'];

/** The address is a secret, so it is not written to the device's cache. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({
    queryKey: feedKey,
    queryFn: ({ signal }) => api.get(PATH, calendarFeed, { signal }),
    meta: { persist: false },
  });
}

export function useChangeCalendarFeed(): UseMutationResult<
  CalendarFeed,
  Error,
  'create' | 'revoke'
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => (action === 'create' ? api.post : api.delete)(PATH, calendarFeed),
    onSuccess: (feed) => queryClient.setQueryData(feedKey, feed),
    onError: showError,
  });
}
