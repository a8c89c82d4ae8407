import type { ClientEvents, ServerEvents } from '@buurtbaken/schemas/realtime';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { checkConnection, REACHABLE_WITHIN_MS } from './connectivity';
import { SERVER_URL } from './server-address';

const REFUSED_RETRY_MS = 3000;

/** The app's one live connection. Socket.IO reconnects it with backoff after a drop. */
export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  // Polling would need every request to reach the same one of several servers.
  transports: ['websocket'],
  // No other attempt is made while one hangs, which by default is for 20 seconds.
  timeout: REACHABLE_WITHIN_MS,
  auth: (send) => send({ token: useSession.getState().token }),
});

/**
 * Starts afresh when the socket disagrees with the network. Left alone, it would wait out its
 * backoff, or take 45 seconds of missed heartbeats to notice that its connection is dead.
 */
function followNetwork(): void {
  const { isOnline } = useConnectivity.getState();
  if (socket.active && socket.connected !== isOnline) socket.disconnect().connect();
}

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

  function onDisconnect(reason: Socket.DisconnectReason): void {
    if (reason === 'io client disconnect') return;
    void checkConnection();
    onLost();
  }

  const stopFollowing = useConnectivity.subscribe(followNetwork);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') followNetwork();
  });
  socket.on('disconnect', onDisconnect).on('connect_error', onLost).connect();
  return () => {
    clearTimeout(timer);
    stopFollowing();
    foreground.remove();
    socket.off('disconnect', onDisconnect).off('connect_error', onLost).disconnect();
  };
}
