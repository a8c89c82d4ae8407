import type { ClientEvents, ServerEvents } from '@buurtbaken/schemas/realtime';
import type { Server } from 'socket.io';
import type { Context } from './context.ts';

export type SocketServer = Server<ClientEvents, ServerEvents>;

/** Each socket is in the room of its session, its user and that user's neighbourhood. */
export const room = {
  session: (id: string): string => `session:${id}`,
  user: (id: string): string => `user:${id}`,
  neighborhood: (id: string): string => `neighborhood:${id}`,
};

export interface Audience {
  to: string[];
  except?: string[];
}

/** Emits on every server, once the current transaction has committed. */
export function publish<Event extends keyof ServerEvents>(
  ctx: Context,
  { to, except = [] }: Audience,
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
): void {
  // To Socket.IO, no rooms means everyone.
  if (to.length === 0) return;
  const sockets: Server = ctx.sockets;
  ctx.afterCommit(() =>
    sockets
      .to(to)
      .except(except)
      .emit<string>(event, ...payload),
  );
}

export function disconnect(ctx: Context, rooms: string[]): void {
  if (rooms.length > 0) ctx.afterCommit(() => ctx.sockets.in(rooms).disconnectSockets(true));
}
