import type { SocketEvent } from './socket-event.ts';

export const chatSocketEvents: readonly SocketEvent[] = [];
