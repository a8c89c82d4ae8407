import {
  conversation,
  conversations,
  unreadMessages,
  type Conversation,
  type NewConversation,
} from '@buurtbaken/schemas/chat';
import type { List } from '@buurtbaken/schemas/common';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { chatKeys } from '@/services/chat/cache';
import { showError } from '@/store/toast';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function useConversations(): PagedQuery<List<Conversation>> {
  return usePagedQuery({ queryKey: chatKeys.list, path: '/conversations', schema: conversations });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: chatKeys.conversation(id),
    queryFn: ({ signal }) =>
      api.get(`/conversations/${encodeURIComponent(id)}`, conversation, { signal }),
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: chatKeys.unread,
    queryFn: ({ signal }) => api.get('/conversations/unread', unreadMessages, { signal }),
  });
  return data?.count ?? 0;
}

export function useStartConversation(): UseMutationResult<Conversation, Error, NewConversation> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (context) => api.post('/conversations', conversation, context),
    onSuccess: (started) => queryClient.setQueryData(chatKeys.conversation(started.id), started),
    onError: showError,
  });
}
