import { setTimeout as delay } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { remoteClient } from '../support/remote-client.ts';

const RETRY_MS = 250;
const GIVE_UP_MS = 90_000;

/** Repeats `attempt` through outages until it gets a real answer. Notes each answer in `seen`. */
export async function insist(seen, attempt) {
  for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await delay(RETRY_MS)) {
    const reply = await attempt().catch(() => undefined);
    if (reply) seen.push(reply);
    if (reply && reply.body?.code !== 'unavailable') return reply;
  }
  throw new Error('The servers did not recover.');
}

/**
 * A resident's app. Requests take turns among the servers. Its socket stays with one, and it learns
 * of alerts and messages only as the app does: live, or by catching up after a reconnect.
 */
export function openPhone({ id, token }, addresses, socketAddress, seen) {
  const clients = addresses.map((address) => remoteClient(address, token));
  let turn = 0;
  const call = (use) => insist(seen, () => use(clients[turn++ % clients.length]));
  const request = (method, path, body?) => call((client) => client.request(method, path, body));

  async function allOf(path) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await request('GET', `${path}?limit=100${cursor && `&cursor=${cursor}`}`);
      items.push(...body.items);
      cursor = body.nextCursor;
    }
    return items;
  }

  const alertedReports = new Set();
  const messages = new Map();
  const onAlert = ({ reportId }) => alertedReports.add(reportId);
  const onMessage = (message) => messages.set(message.position, message.text);

  const socket = io(socketAddress, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 1000,
  });
  let isOpen = true;
  onTestFinished(() => {
    isOpen = false;
    socket.disconnect();
  });
  socket.on('alert:new', onAlert).on('message:new', onMessage);
  socket.on('connect_error', () =>
    setTimeout(() => isOpen && !socket.active && socket.connect(), RETRY_MS),
  );
  socket.on('connect', async () => {
    (await allOf('/alerts')).forEach(onAlert);
    for (const chat of await allOf('/conversations')) {
      (await allOf(`/conversations/${chat.id}/messages`)).forEach(onMessage);
    }
  });

  async function sendOnce(message) {
    if (!socket.connected) return undefined;
    const answer = await socket.timeout(10_000).emitWithAck('message:send', message);
    return { body: answer.result ?? answer.error };
  }

  return {
    id,
    socket,
    call,
    request,
    allOf,
    alertedReports,
    messages,
    send: (message) => insist(seen, () => sendOnce(message)),
  };
}
