import { conversations } from '@buurtbaken/schemas/chat';
import type { LiveMessage } from '@buurtbaken/schemas/chat-live';
import { PAGE_SIZE } from '@buurtbaken/schemas/common';
import { AppState } from 'react-native';
import { api } from '@/services/api';
import { navigationRef } from '@/services/navigation';
import { pushService } from '@/services/push';
import { useOutbox } from '@/store/chat';
import { addToHistory, chatKeys, forgetHistory, refreshChat } from './cache';
import { runOutbox } from './outbox';
import type { ChatTransport } from './transport';

/** A burst of events leads to one read of the lists. */
const REFRESH_DELAY_MS = 200;

function isBeingRead(conversationId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const isOpen = route?.name === 'Chat' && route.params.id === conversationId;
  return isOpen && AppState.currentState !== 'background';
}

/** Tells the senders of what came in while the app was away that it has now arrived. */
async function confirmMissedMessages(transport: ChatTransport): Promise<void> {
  const query = { limit: PAGE_SIZE.max };
  // Should this fail, the next connect or the reading of the conversation confirms them.
  const page = await api.get('/conversations', conversations, { query }).catch(() => undefined);
  for (const { id, unreadCount, lastMessage } of page?.items ?? []) {
    if (unreadCount > 0 && lastMessage)
      void transport.emit('message:delivered', {
        conversationId: id,
        position: lastMessage.position,
      });
  }
}

/** Keeps the cached conversations current and sends the outbox, until the result is called. */
export function runLiveChat(transport: ChatTransport, myId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const notified = new Set<string>();

  function refreshSummariesSoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      void refreshChat(chatKeys.summaries);
    }, REFRESH_DELAY_MS);
  }

  function receive({ senderName, silent, ...message }: LiveMessage): void {
    const { id, conversationId, position } = message;
    addToHistory(message);
    if (message.senderId === myId) return;
    void transport.emit('message:delivered', { conversationId, position });
    if (silent || notified.has(id) || isBeingRead(conversationId)) return;
    notified.add(id);
    void pushService.notify({
      id: conversationId,
      title: senderName,
      body: message.text,
      path: `chats/${conversationId}`,
    });
  }

  const subscriptions = [
    runOutbox(useOutbox, transport, addToHistory),
    transport.on('message:new', receive),
    transport.on('message:delivered', refreshSummariesSoon),
    transport.on('conversation:updated', ({ id, historyChanged }) => {
      refreshSummariesSoon();
      if (!historyChanged) return;
      forgetHistory(id);
      // A notification may quote what has just been hidden.
      void pushService.dismiss(id);
    }),
    transport.on('connect', () => {
      void refreshChat(chatKeys.all);
      void confirmMissedMessages(transport);
    }),
  ];
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
