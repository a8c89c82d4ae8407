import type { ChatClientEvents, ChatServerEvents } from '@buurtbaken/schemas/chat-live';
import type { Socket } from 'socket.io-client';

const ANSWER_TIMEOUT_MS = 10_000;

interface TransportEvents extends ChatServerEvents {
  connect(): void;
  disconnect(): void;
}

type Payload<Name extends keyof ChatClientEvents> = Parameters<ChatClientEvents[Name]>[0];
type Answer<Name extends keyof ChatClientEvents> = Parameters<
  Parameters<ChatClientEvents[Name]>[1]
>[0];

/** All that chat needs of a live connection. */
export interface ChatTransport {
  isConnected(): boolean;
  /** Listens until the returned function is called. */
  on<Name extends keyof TransportEvents>(name: Name, listener: TransportEvents[Name]): () => void;
  /** The server's answer, or undefined if none came, in which case the event may have arrived. */
  emit<Name extends keyof ChatClientEvents>(
    name: Name,
    payload: Payload<Name>,
  ): Promise<Answer<Name> | undefined>;
}

export function socketTransport(socket: Socket): ChatTransport {
  return {
    isConnected: () => socket.connected,
    on(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    emit: (name, payload) =>
      socket
        .timeout(ANSWER_TIMEOUT_MS)
        .emitWithAck<string>(name, payload)
        .catch(() => undefined),
  };
}
