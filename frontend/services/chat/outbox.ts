import type { Message, NewMessage } from '@buurtbaken/schemas/chat';
import type { ErrorBody } from '@buurtbaken/schemas/errors';
import type { StoreApi } from 'zustand';
import type { ChatTransport } from './transport';

const RETRY_MS = 1000;

/** A message that the server has not yet acknowledged. */
export interface Outgoing extends Required<NewMessage> {
  state: 'sending' | 'failed';
  /** Why it failed, if the server said so. */
  refusal?: ErrorBody;
}

export type OutboxStore = StoreApi<{ outgoing: Outgoing[] }>;

/** Puts a message at the end of the line. A failed one can be posted again as it is. */
export function post(store: OutboxStore, message: Required<NewMessage>): void {
  store.setState(({ outgoing }) => ({
    outgoing: [...outgoing.filter(({ id }) => id !== message.id), { ...message, state: 'sending' }],
  }));
}

export function discard(store: OutboxStore, messageId: string): void {
  store.setState(({ outgoing }) => ({ outgoing: outgoing.filter(({ id }) => id !== messageId) }));
}

function markFailed(
  store: OutboxStore,
  isFailed: (message: Outgoing) => boolean,
  refusal?: ErrorBody,
): void {
  store.setState(({ outgoing }) => ({
    outgoing: outgoing.map((message) =>
      isFailed(message) ? { ...message, state: 'failed', refusal } : message,
    ),
  }));
}

/**
 * Sends what is posted until the returned function is called. Each message waits for the
 * acknowledgement of the one before, so a resend after a drop cannot change their order.
 */
export function runOutbox(
  store: OutboxStore,
  transport: ChatTransport,
  onSent: (message: Message) => void,
): () => void {
  let isBusy = false;
  let isStopped = false;

  async function send({ id, conversationId, text }: Outgoing): Promise<void> {
    const answer = await transport.emit('message:send', { id, conversationId, text });
    if (isStopped) return;
    if (answer?.ok) {
      onSent(answer.result);
      discard(store, id);
    } else if (answer && answer.error.code !== 'unavailable') {
      markFailed(store, (message) => message.id === id, answer.error);
    } else {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }

  function sendNext(): void {
    const next = store.getState().outgoing.find(({ state }) => state === 'sending');
    if (!next || isBusy || isStopped || !transport.isConnected()) return;
    isBusy = true;
    void send(next).finally(() => {
      isBusy = false;
      sendNext();
    });
  }

  // What an earlier run of the app left unsent goes out only if the user asks again.
  markFailed(store, ({ state }) => state === 'sending');
  const subscriptions = [store.subscribe(sendNext), transport.on('connect', sendNext)];
  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
