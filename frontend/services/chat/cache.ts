import type { Conversation, Message } from '@buurtbaken/schemas/chat';
import type { List } from '@buurtbaken/schemas/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/services/query-client';

type History = InfiniteData<List<Message>>;
type Conversations = InfiniteData<List<Conversation>>;

export const chatKeys = {
  all: ['chat'] as const,
  summaries: ['chat', 'summary'] as const,
  list: ['chat', 'summary', 'list'] as const,
  unread: ['chat', 'summary', 'unread'] as const,
  conversations: ['chat', 'summary', 'conversation'] as const,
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

/** Blanks part of the cached summaries at once, since reading them again may fail or wait. */
function redactSummaries(
  isAffected: (summary: Conversation) => boolean,
  blank: Partial<Conversation>,
): void {
  const redact = (summary: Conversation): Conversation =>
    isAffected(summary) ? { ...summary, ...blank } : summary;
  const list = queryClient.getQueryData<Conversations>(chatKeys.list);
  const opened = queryClient
    .getQueriesData<Conversation>({ queryKey: chatKeys.conversations })
    .flatMap(([, summary]) => (summary && isAffected(summary) ? [summary] : []));
  if (opened.length === 0 && !list?.pages.some(({ items }) => items.some(isAffected))) return;

  if (list) {
    const pages = list.pages.map((page) => ({ ...page, items: page.items.map(redact) }));
    queryClient.setQueryData<Conversations>(chatKeys.list, { ...list, pages });
  }
  for (const summary of opened)
    queryClient.setQueryData(chatKeys.conversation(summary.id), redact(summary));
  void refreshChat(chatKeys.summaries);
}

/** For when a message was hidden: it must not live on in the cache of a closed conversation. */
export function forgetHistory(conversationId: string): void {
  void queryClient.resetQueries({ queryKey: chatKeys.history(conversationId) });
  redactSummaries(({ id }) => id === conversationId, { lastMessage: null });
}

/** For when a post was hidden or deleted: its title heads the conversations about it. */
export function forgetContext(post: { id: string }): void {
  redactSummaries(({ contextId }) => contextId === post.id, { contextTitle: null });
}
