import { randomUUID } from 'node:crypto';
import { MESSAGES_PER_MINUTE } from '@buurtbaken/schemas/chat';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { settle } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { chatList, chatPair, messagesAfter, online, textsOf } from './factories.ts';

const app = useTestApp();

test('a message is stored when acknowledged, reaches the two, and is confirmed as delivered', async () => {
  const { id, anna, bram } = await chatPair(app);
  const outsider = await online(await app.resident({ role: 'moderator' }), id);
  const { result } = await bram.say('  Hoi <b>Anna</b>; -- 100%  ');
  expect(result).toMatchObject({ position: 1, text: 'Hoi <b>Anna</b>; -- 100%' });
  expect(await messagesAfter(anna, id)).toEqual([result]);

  for (const { socket } of [anna, bram]) {
    await expect.poll(() => socket.received('conversation:updated')).toMatchObject([{ id }]);
    expect(socket.received('message:new')).toMatchObject([{ ...result, senderName: 'Bram' }]);
  }
  await settle(outsider, outsider.socket);
  expect(outsider.socket.received('message:new')).toEqual([]);

  expect(await chatList(bram)).toMatchObject([{ deliveredPosition: 0 }]);
  await anna.socket.emitWithAck('message:delivered', { conversationId: id, position: 99 });
  await expect
    .poll(() => bram.socket.received('message:delivered'))
    .toEqual([{ conversationId: id, position: 1 }]);
  expect(await chatList(bram)).toMatchObject([{ deliveredPosition: 1 }]);
});

test('a message is silent during the quiet hours of its reader, which its sender cannot tell', async () => {
  const { anna, bram } = await chatPair(app);
  const silence = ({ socket }) => socket.received('message:new').map(({ silent }) => silent);
  await anna.patch('/me/notification-settings', { quietHours: { from: '22:00', until: '11:01' } });
  await bram.say('Slaap je?');
  app.clock.advance(MINUTE_MS);
  await bram.say('Goedemorgen');

  await expect.poll(() => silence(anna)).toEqual([true, false]);
  await expect.poll(() => silence(bram)).toEqual([true, true]);
});

test('a resend is stored once and published again', async () => {
  const { id, anna, bram } = await chatPair(app);
  const secondPhone = await online(bram, id);
  const same = { id: randomUUID() };
  const [first, second] = await Promise.all([bram.say('Hoi', same), secondPhone.say('Hoi', same)]);

  expect(second).toEqual(first);
  expect(await messagesAfter(anna, id)).toEqual([first.result]);
  await expect.poll(() => anna.socket.received('message:new')).toHaveLength(2);
});

test('the id of someone else’s message is refused, and leaves no gap', async () => {
  const { anna, bram } = await chatPair(app);
  const { result } = await bram.say('Hoi');
  expect(await anna.say('Dag', { id: result.id })).toMatchObject({ error: { code: 'conflict' } });
  expect(await anna.say('Dag')).toMatchObject({ result: { position: 2 } });
});

test('two people writing at once get positions without a gap, each in their own order', async () => {
  const { id, anna, bram } = await chatPair(app);
  const numbers = Array.from({ length: 25 }, (_, index) => String(index));
  await Promise.all(numbers.flatMap((text) => [anna.say(text), bram.say(text)]));

  const messages = await messagesAfter(anna, id);
  expect(messages.map(({ position }) => position)).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
  for (const sender of [anna, bram])
    expect(textsOf(messages.filter(({ senderId }) => senderId === sender.id))).toEqual(numbers);
});

test('a message can be 2,000 characters, counting an emoji as one', async () => {
  const { anna, bram } = await chatPair(app);
  const text = '👩‍🚒'.repeat(2000);
  expect(await bram.say(text)).toMatchObject({ ok: true });
  await expect.poll(() => textsOf(anna.socket.received('message:new'))).toEqual([text]);
});

test.each([
  [' \n ', 'required'],
  ['x'.repeat(2001), 'too_long'],
  ['nul\u0000', 'bad_characters'],
  [{ text: 'object' }, 'invalid'],
])('bad text %# is refused and not stored', async (text, code) => {
  const { id, bram } = await chatPair(app);
  expect(await bram.say(text)).toMatchObject({ error: { fields: { text: { code } } } });
  expect(await messagesAfter(bram, id)).toEqual([]);
});

test('sending is rate-limited', async () => {
  const { bram } = await chatPair(app);
  const same = { id: randomUUID() };
  for (let count = 0; count < MESSAGES_PER_MINUTE; count++) await bram.say('Hoi', same);
  expect(await bram.say('Te veel')).toMatchObject({ error: { code: 'rate_limit' } });
  app.clock.advance(MINUTE_MS);
  expect(await bram.say('Nu weer')).toMatchObject({ ok: true });
});

test('signing out closes the open socket', async () => {
  const { anna } = await chatPair(app);
  await anna.post('/auth/sign-out');
  await expect.poll(() => anna.socket.connected).toBe(false);
  await expect(anna.connect()).rejects.toThrow('unauthorized');
});
