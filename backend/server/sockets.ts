import type { Acknowledgement } from '@buurtbaken/schemas/realtime';
import type { Server, Socket } from 'socket.io';
import { chatSocketEvents } from '../api/chat-socket.ts';
import type { Api } from '../api/route.ts';
import type { SocketEvent } from '../api/socket-event.ts';
import type { Context } from '../core/context.ts';
import { Refusal } from '../core/errors.ts';
import { spend } from '../core/rate-limit.ts';
import { room } from '../core/realtime.ts';
import { authenticate } from '../services/accounts/sessions.ts';
import { admitResident } from '../services/accounts/viewer.ts';
import type { Viewer } from '../services/accounts/viewer.ts';
import { MAX_BODY_BYTES } from './input.ts';
import type { ReadLimit } from './read-limit.ts';
import { toRefusal } from './refusals.ts';

const MAX_WAITING_EVENTS = 500;
export const MAX_SOCKETS_PER_ACCOUNT = 50;

function viewerOf(ctx: Context, { handshake }: Socket): Promise<Viewer> {
  return authenticate(ctx, handshake.auth.token);
}

/** The account is read anew for each event, so sign-out and suspension apply at once. */
async function answer(
  ctx: Context,
  socket: Socket,
  name: unknown,
  payload: unknown,
): Promise<Acknowledgement<unknown>> {
  const event: SocketEvent | undefined = chatSocketEvents.find((known) => known.name === name);
  try {
    if (!event) throw new Refusal('not_found', 'There is no such event.');
    const resident = admitResident(ctx, await viewerOf(ctx, socket), event.access);
    await spend(ctx, { ...event.rate, name: event.name }, resident.id);
    return { ok: true, result: await event.handle(ctx, resident, payload) };
  } catch (error) {
    return { ok: false, error: toRefusal(ctx, error, event?.name).body };
  }
}

/** One socket's events are answered one after another, which keeps its messages in order. */
function answerInTurn(ctx: Context, socket: Socket): void {
  let previous = Promise.resolve();
  let waiting = 0;
  socket.onAny((name: unknown, ...rest: unknown[]) => {
    if (waiting >= MAX_WAITING_EVENTS) return void socket.conn.close();
    waiting += 1;
    const acknowledge = rest.at(-1);
    previous = previous.then(async () => {
      // What a closed socket left waiting, its client sends again on the next one.
      const reply = socket.connected && (await answer(ctx, socket, name, rest[0]));
      waiting -= 1;
      if (reply && typeof acknowledge === 'function') acknowledge(reply);
    });
  });
}

function roomsOf({ id, sessionId, neighborhoodId }: Viewer): string[] {
  const home = neighborhoodId === null ? [] : [room.neighborhood(neighborhoodId)];
  return [room.session(sessionId), room.user(id), ...home];
}

async function admit(ctx: Context, socket: Socket, readLimit: ReadLimit): Promise<void> {
  const viewer = await viewerOf(ctx, socket);
  readLimit.byAccount(viewer.id);
  const open = socket.nsp.adapter.rooms.get(room.user(viewer.id))?.size ?? 0;
  if (open >= MAX_SOCKETS_PER_ACCOUNT)
    throw new Refusal('rate_limit', 'This account has too many open connections.');
  await socket.join(roomsOf(viewer));
}

/** A sign-out or a move passes over a socket that is still connecting, so that one starts anew. */
async function closeIfOutdated(ctx: Context, socket: Socket): Promise<void> {
  const rooms = await viewerOf(ctx, socket).then(roomsOf, () => undefined);
  if (!rooms?.every((name) => socket.rooms.has(name))) socket.conn.close();
}

export function serveSockets(api: Api, ctx: Context, readLimit: ReadLimit): void {
  const sockets: Server = ctx.sockets;
  sockets.attach(api.server, {
    maxHttpBufferSize: MAX_BODY_BYTES,
    cors: { origin: ctx.settings.corsOrigins },
  });

  sockets.use((socket, next) => {
    admit(ctx, socket, readLimit).then(
      () => next(),
      (error: unknown) => {
        const { code, body } = toRefusal(ctx, error, 'handshake');
        next(Object.assign(new Error(code), { data: body }));
      },
    );
  });
  sockets.on('connection', (socket) => {
    answerInTurn(ctx, socket);
    void closeIfOutdated(ctx, socket);
  });

  // Closing the transport, unlike a disconnect, makes clients reconnect, to another server.
  api.addHook('preClose', async () => void sockets.engine.close());
}
