import { expect } from 'vitest';
import { postReport } from '../reports/factories.ts';

export async function startChat(resident, contextType, { id: contextId }) {
  const { status, body } = await resident.post('/conversations', { contextType, contextId });
  expect({ status, body }).toMatchObject({ status: 201 });
  return body;
}

/** The resident with an open socket, and `say`, which resolves to the acknowledgement. */
export async function online(resident, conversationId, options?) {
  const socket = await resident.connect(options);
  const say = (text, fields = {}) =>
    socket.emitWithAck('message:send', { conversationId, text, ...fields });
  return { ...resident, socket, say };
}

/** Bram has opened a conversation with Anna about her report. Both are online. */
export async function chatPair(app) {
  const anna = await app.resident();
  const bram = await app.resident({ displayName: 'Bram' });
  const report = await postReport(anna);
  const { id } = await startChat(bram, 'report', report);
  return { id, report, anna: await online(anna, id), bram: await online(bram, id) };
}

export async function chatList(resident) {
  return (await resident.get('/conversations')).body.items;
}

export async function unreadCount(resident) {
  return (await resident.get('/conversations/unread')).body.count;
}

/** The messages past a position, oldest first, read page by page. */
export async function messagesAfter(resident, conversationId, after = 0) {
  const messages = [];
  let cursor;
  do {
    const query = { after, ...(cursor && { cursor }) };
    const { body } = await resident.get(`/conversations/${conversationId}/messages`, query);
    messages.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return messages;
}

export const textsOf = (messages) => messages.map(({ text }) => text);
