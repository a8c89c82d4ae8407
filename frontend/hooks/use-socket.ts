import type { ServerEvents } from '@buurtbaken/schemas/realtime';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { Socket } from 'socket.io-client';
import { socket } from '@/services/socket';

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (...payload: Parameters<ServerEvents[Name]>) => unknown,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    // Socket.IO's types cannot follow an event name that is generic.
    const untyped: Socket = socket;
    const listener = (...payload: Parameters<ServerEvents[Name]>): void => void onEvent(...payload);
    untyped.on<string>(name, listener);
    return () => void untyped.off<string>(name, listener);
  }, [name]);
}

/** Runs whenever live events may have been missed: on each connect and return to the foreground. */
export function useCatchUp(catchUp: () => unknown): void {
  const onGap = useEffectEvent(catchUp);
  useEffect(() => {
    const listener = (): void => void onGap();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    socket.on('connect', listener);
    return () => {
      foreground.remove();
      socket.off('connect', listener);
    };
  }, []);
}
