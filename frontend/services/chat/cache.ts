import type { Message } from '@buurtbaken/schemas/chat';
import type { List } from '@buurtbaken/schemas/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/services/query-client';

type History = InfiniteData<List<Message>>;

export const chatKeys = {
  all: ['chat'] as const,
  summaries: ['chat', 'summary'] as const,
  list: ['chat', 'summary', 'list'] as const,
  unread: ['chat', 'summary', 'unread'] as const,
  conversation: (id: string) => ['chat', 'summary', 'conversation', id] as const,
  history: (id: string) => ['chat', 'history', id] as const,
};

/** Starts any read that is under way anew, since its reply may predate the change. */
export async function refreshChat(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Shows a message at once. A skipped position means that one was missed, so it reads again. */
export function addToHistory(message: Message): void {
  const queryKey = chatKeys.history(message.conversationId);
  const state = queryClient.getQueryState<History>(queryKey);
  if (!state) return;
  const [newest, ...older] = state.data?.pages ?? [];
  const lastPosition = newest?.items[0]?.position ?? 0;

  if (state.data && newest && message.position > lastPosition) {
    const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
    queryClient.setQueryData<History>(queryKey, { ...state.data, pages });
  }
  const isComplete =
    newest?.items.some(({ id }) => id === message.id) || message.position === lastPosition + 1;
  if (!newest || !isComplete || state.fetchStatus !== 'idle') void refreshChat(queryKey);
}

/** For when a message was hidden: it must not live on in the cache of a closed conversation. */
export function forgetHistory(conversationId: string): void {
  void queryClient.resetQueries({ queryKey: chatKeys.history(conversationId) });
}
