import type { ClientEvents, ServerEvents } from '@buurtbaken/schemas/realtime';
import { io, type Socket } from 'socket.io-client';
import { useSession } from '@/store/session';
import { checkConnection } from './connectivity';
import { SERVER_URL } from './server-address';

const REFUSED_RETRY_MS = 3000;

/** The app's one live connection. Socket.IO reconnects it with backoff after a drop. */
export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  // Polling would need every request to reach the same one of several servers.
  transports: ['websocket'],
  auth: (send) => send({ token: useSession.getState().token }),
});

/**
 * Keeps the socket connected until the returned function is called. `onRefused` runs when the
 * server turns it away, which may mean that the session has ended.
 */
export function keepConnected(onRefused: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function onLost(): void {
    // Socket.IO does not try again by itself after the server's own refusal.
    if (socket.active) return;
    onRefused();
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), REFUSED_RETRY_MS * (1 + Math.random()));
  }

  function onDisconnect(): void {
    void checkConnection();
    onLost();
  }

  socket.on('disconnect', onDisconnect).on('connect_error', onLost).connect();
  return () => {
    clearTimeout(timer);
    socket.off('disconnect', onDisconnect).off('connect_error', onLost).disconnect();
  };
}

/** Shakes hands anew, without waiting for the backoff. */
export function reconnect(): void {
  if (!socket.connected && socket.active) socket.disconnect().connect();
}
