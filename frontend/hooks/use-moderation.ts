import type { List } from '@buurtbaken/schemas/common';
import {
  decision,
  flag,
  pastDecisions,
  queue,
  type Decision,
  type Flag,
  type NewDecision,
  type NewFlag,
  type PastDecision,
  type QueueItem,
  type UndoAction,
} from '@buurtbaken/schemas/moderation';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { translate } from '@/lib/i18n';
import { api, noContent } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { showError, showToast } from '@/store/toast';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

const moderationKeys = { queue: ['moderation', 'queue'], past: ['moderation', 'past'] } as const;

/** A flag or a decision can hide or restore something in any list. */
const refreshEverything = (): void => void queryClient.invalidateQueries();

export function useRaiseFlag(): UseMutationResult<Flag, Error, NewFlag> {
  return useMutation({
    mutationFn: (draft) => api.post('/flags', flag, draft),
    onSuccess: refreshEverything,
  });
}

export function useModerationQueue(): PagedQuery<List<QueueItem>> {
  return usePagedQuery({
    queryKey: moderationKeys.queue,
    path: '/moderation/queue',
    schema: queue,
  });
}

export function useDecide(): UseMutationResult<Decision, Error, NewDecision> {
  return useMutation({
    mutationFn: (draft) => api.post('/moderation/decisions', decision, draft),
    onSuccess: ({ action }) => showToast(translate(`moderation.done.${action}`)),
    onError: showError,
    // After a refusal too: another moderator may have been first.
    onSettled: refreshEverything,
  });
}

export function usePastDecisions(): PagedQuery<List<PastDecision>> {
  return usePagedQuery({
    queryKey: moderationKeys.past,
    path: '/moderation/decisions',
    schema: pastDecisions,
  });
}

export function useUndoDecision(id: string): UseMutationResult<void, Error, UndoAction> {
  return useMutation({
    mutationFn: (action) => api.post(`/moderation/decisions/${id}/undo`, noContent, { action }),
    onSuccess: (_, action) => showToast(translate(`moderation.done.${action}`)),
    onError: showError,
    onSettled: refreshEverything,
  });
}
