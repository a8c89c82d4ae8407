import { messages, type Conversation, type Message } from '@buurtbaken/schemas/chat';
import type { List } from '@buurtbaken/schemas/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { api, noContent } from '@/services/api';
import { chatKeys, refreshChat } from '@/services/chat/cache';
import { chatTransport } from '@/services/chat/connection';
import { pushService } from '@/services/push';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** Newest first. */
export function useMessages(conversationId: string): PagedQuery<List<Message>> {
  return usePagedQuery({
    queryKey: chatKeys.history(conversationId),
    path: `/conversations/${conversationId}/messages`,
    schema: messages,
  });
}

function watchTransport(onChange: () => void): () => void {
  const subscriptions = [
    chatTransport.on('connect', onChange),
    chatTransport.on('disconnect', onChange),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function useIsChatConnected(): boolean {
  return useSyncExternalStore(watchTransport, chatTransport.isConnected);
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the conversation read up to `position`, for as long as the user is looking at it. */
export function useReadMark({ id, unreadCount }: Conversation, position: number | undefined): void {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const isConnected = useIsChatConnected();
  const isDue = unreadCount > 0 && isFocused && isInFront && isConnected;

  useEffect(() => {
    if (!isDue || position === undefined) return;
    void pushService.dismiss(id);
    api.post(`/conversations/${id}/read`, noContent, { position }).then(
      () => refreshChat(chatKeys.summaries),
      // The messages then stay unread, which loses nothing.
      () => undefined,
    );
  }, [id, isDue, position]);
}
