import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { post, runOutbox } from '../../../frontend/services/chat/outbox.ts';
import { socketTransport } from '../../../frontend/services/chat/transport.ts';
import { useTestApp } from '../support/test-app.ts';
import { chatPair, messagesAfter, textsOf } from './factories.ts';

const app = useTestApp();
const RECONNECTING = { reconnection: true, reconnectionDelay: 20 };

/** Takes live messages while their positions follow on, and otherwise reads what it missed. */
function follow(resident, socket, conversationId) {
  const thread = [];
  let turn = Promise.resolve();
  const take = (message?) => {
    turn = turn.then(async () => {
      if (message?.position === thread.length + 1) thread.push(message);
      else thread.push(...(await messagesAfter(resident, conversationId, thread.length)));
    });
  };
  socket.on('message:new', take).on('connect', take);
  return thread;
}

test('200 messages through the app’s outbox arrive once and in order, with both connections cut midway', async () => {
  const { id: conversationId, anna, bram } = await chatPair(app);
  const sending = await bram.connect(RECONNECTING);
  const receiving = await anna.connect(RECONNECTING);
  const thread = follow(anna, receiving, conversationId);
  const texts = Array.from({ length: 200 }, (_, index) => `Bericht ${index + 1}`);

  receiving.on('message:new', ({ position }) => position === 90 && receiving.io.engine.close());

  const transport = socketTransport(sending);
  const sent = [];
  async function emit(name, message) {
    const count = sent.push(message.text);
    const answer = transport.emit(name, message);
    if (count !== 100 && count !== 120) return answer;
    // One cut comes when the message has been stored, the other while it is on its way.
    if (count === 100) await answer;
    sending.io.engine.close();
    return count === 100 ? undefined : answer;
  }

  const outbox = createStore(() => ({ outgoing: [] }));
  const acknowledged = [];
  onTestFinished(
    runOutbox(outbox, { ...transport, emit }, (message) => acknowledged.push(message)),
  );
  for (const text of texts) post(outbox, { id: randomUUID(), conversationId, text });

  await expect.poll(() => outbox.getState().outgoing.length, { timeout: 50_000 }).toBe(0);
  expect(sent).toHaveLength(202);
  expect(textsOf(acknowledged)).toEqual(texts);
  expect(await messagesAfter(anna, conversationId)).toEqual(acknowledged);
  await expect.poll(() => textsOf(thread)).toEqual(texts);
});
