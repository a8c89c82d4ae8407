import type { List } from '@buurtbaken/schemas/common';
import {
  helpPost,
  helpPosts,
  type HelpEnding,
  type HelpPost,
  type HelpType,
  type NewHelpPost,
} from '@buurtbaken/schemas/help';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasCode } from '@/lib/api-error';
import { translate } from '@/lib/i18n';
import { api, noContent } from '@/services/api';
import { applyHelpPost, forgetHelpPost, helpKeys, unlistHelpPost } from '@/services/help-cache';
import { showError, showToast } from '@/store/toast';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function useHelpPosts(type: HelpType): PagedQuery<List<HelpPost>> {
  return usePagedQuery({
    queryKey: helpKeys.list(type),
    path: '/help-posts',
    schema: helpPosts,
    query: { type },
  });
}

export function useMyHelpPosts(): PagedQuery<List<HelpPost>> {
  return usePagedQuery({
    queryKey: helpKeys.list('mine'),
    path: '/help-posts/mine',
    schema: helpPosts,
  });
}

export function useHelpPost(id: string): UseQueryResult<HelpPost> {
  return useQuery({
    queryKey: helpKeys.post(id),
    queryFn: ({ signal }) =>
      api
        .get(`/help-posts/${encodeURIComponent(id)}`, helpPost, { signal })
        .catch((error: unknown) => {
          if (hasCode(error, 'not_found')) void unlistHelpPost(id);
          throw error;
        }),
  });
}

export function useCreateHelpPost(): UseMutationResult<HelpPost, Error, NewHelpPost> {
  return useMutation({
    mutationFn: (draft) => api.post('/help-posts', helpPost, draft),
    onSuccess: applyHelpPost,
  });
}

export function useEndHelpPost(id: string): UseMutationResult<HelpPost, Error, HelpEnding> {
  return useMutation({
    mutationFn: (status) => api.patch(`/help-posts/${id}`, helpPost, { status }),
    onSuccess: applyHelpPost,
    onError: showError,
  });
}

/** `onDeleted` is no callback of `mutate`, since the post's controls unmount as it goes. */
export function useDeleteHelpPost(
  id: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/help-posts/${id}`, noContent),
    onSuccess() {
      onDeleted();
      forgetHelpPost({ id });
      showToast(translate('help.deleted'));
    },
    onError: showError,
  });
}
