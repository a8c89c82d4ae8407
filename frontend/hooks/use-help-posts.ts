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
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { showError } from '@/store/toast';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

const helpKeys = {
  lists: ['help', 'list'] as const,
  list: (name: HelpType | 'mine') => ['help', 'list', name] as const,
  post: (id: string) => ['help', 'post', id] as const,
};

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
    queryFn: ({ signal }) => api.get(`/help-posts/${encodeURIComponent(id)}`, helpPost, { signal }),
  });
}

function showSaved(post: HelpPost): void {
  queryClient.setQueryData(helpKeys.post(post.id), post);
  void queryClient.invalidateQueries({ queryKey: helpKeys.lists });
}

export function useCreateHelpPost(): UseMutationResult<HelpPost, Error, NewHelpPost> {
  return useMutation({
    mutationFn: (draft) => api.post('/help-posts', helpPost, draft),
    onSuccess: showSaved,
  });
}

export function useEndHelpPost(id: string): UseMutationResult<HelpPost, Error, HelpEnding> {
  return useMutation({
    mutationFn: (status) => api.patch(`/help-posts/${id}`, helpPost, { status }),
    onSuccess: showSaved,
    onError: showError,
  });
}
