import { blockedPeople } from '@buurtbaken/schemas/blocks';
import type { List } from '@buurtbaken/schemas/common';
import type { Person } from '@buurtbaken/schemas/users';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { translate } from '@/lib/i18n';
import { api, noContent } from '@/services/api';
import { applyBlockChange } from '@/services/blocking';
import { showError, showToast } from '@/store/toast';

const blockKeys = { list: ['blocks'] as const };

export function useBlockedPeople(): UseQueryResult<List<Person>> {
  return useQuery({
    queryKey: blockKeys.list,
    queryFn: ({ signal }) => api.get('/blocks', blockedPeople, { signal }),
  });
}

/** `onBlocked` is no callback of `mutate`, since emptying the cache unmounts its caller. */
export function useBlock(onBlocked: () => void): UseMutationResult<void, Error, Person> {
  return useMutation({
    mutationFn: ({ id }) => api.put(`/blocks/${id}`, noContent),
    onSuccess(_, { displayName: name }) {
      onBlocked();
      showToast(translate('blocks.blocked', { name }));
      void applyBlockChange({ isBlocked: true });
    },
    onError: showError,
  });
}

export function useUnblock(): UseMutationResult<void, Error, Person> {
  return useMutation({
    mutationFn: ({ id }) => api.delete(`/blocks/${id}`, noContent),
    async onSuccess(_, { displayName: name }) {
      showToast(translate('blocks.unblocked', { name }));
      await applyBlockChange({ isBlocked: false });
    },
    onError: showError,
  });
}
