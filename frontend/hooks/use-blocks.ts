import { blockedPeople } from '@buurtbaken/schemas/blocks';
import type { List } from '@buurtbaken/schemas/common';
import type { Person } from '@buurtbaken/schemas/users';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { translate } from '@/lib/i18n';
import { api, noContent } from '@/services/api';
import { showError, showToast } from '@/store/toast';

const blockKeys = { list: ['blocks'] as const };

export function useBlockedPeople(): UseQueryResult<List<Person>> {
  return useQuery({
    queryKey: blockKeys.list,
    queryFn: ({ signal }) => api.get('/blocks', blockedPeople, { signal }),
  });
}

/** Any cached list may hold this person's posts, so they are all dropped. */
export function useBlock(): UseMutationResult<void, Error, Person> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => api.put(`/blocks/${id}`, noContent),
    onSuccess(_, { displayName: name }) {
      showToast(translate('blocks.blocked', { name }));
      void queryClient.resetQueries();
    },
    onError: showError,
  });
}

export function useUnblock(): UseMutationResult<void, Error, Person> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => api.delete(`/blocks/${id}`, noContent),
    async onSuccess(_, { displayName: name }) {
      showToast(translate('blocks.unblocked', { name }));
      await queryClient.invalidateQueries();
    },
    onError: showError,
  });
}
