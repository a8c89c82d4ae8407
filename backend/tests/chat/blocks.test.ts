import { randomUUID } from 'node:crypto';
import { BLOCKS_PER_USER } from '@buurtbaken/schemas/blocks';
import { expect, test } from 'vitest';
import { createEvent, listed } from '../events/factories.ts';
import { helpIds, postHelp } from '../help/factories.ts';
import { inbox, pinIds, settle } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { chatList, chatPair, messagesAfter, textsOf, unreadCount } from './factories.ts';

const app = useTestApp();

test('a block takes someone out of every list and count, and unblocking brings them back', async () => {
  const { id, anna, bram } = await chatPair(app);
  await anna.say('Hoi');
  await postHelp(anna);
  await createEvent(anna);
  await app.runJobs();
  const seenByBram = async () => ({
    chats: (await chatList(bram)).length,
    messages: (await messagesAfter(bram, id)).length,
    unread: await unreadCount(bram),
    reports: (await pinIds(bram)).length,
    alerts: (await inbox(bram)).length,
    unreadAlerts: (await bram.get('/alerts')).body.unreadCount,
    help: (await helpIds(bram)).length,
    events: (await listed(bram)).length,
  });
  const before = await seenByBram();
  expect(new Set(Object.values(before))).toEqual(new Set([1]));

  await bram.put(`/blocks/${anna.id}`);
  expect(new Set(Object.values(await seenByBram()))).toEqual(new Set([0]));
  expect((await bram.get(`/conversations/${id}`)).body).toMatchObject({
    blockedByMe: true,
    contextTitle: null,
    lastMessage: null,
  });
  expect((await bram.get('/blocks')).body.items).toMatchObject([{ id: anna.id }]);

  await bram.delete(`/blocks/${anna.id}`);
  expect(await seenByBram()).toEqual(before);
});

test('a block stops sends in both directions on sockets that were already open', async () => {
  const { id, anna, bram } = await chatPair(app);
  const { result: earlier } = await bram.say('Eerder');
  await anna.put(`/blocks/${bram.id}`);

  for (const sender of [anna, bram])
    expect(await sender.say('Later')).toMatchObject({ ok: false, error: { code: 'blocked' } });
  expect(await bram.say('Eerder', { id: earlier.id })).toEqual({ ok: true, result: earlier });
  await settle(anna, anna.socket);
  expect(textsOf(anna.socket.received('message:new'))).toEqual(['Eerder']);

  await anna.delete(`/blocks/${bram.id}`);
  expect(textsOf(await messagesAfter(anna, id))).toEqual(['Eerder']);
});

test('someone who is blocked is not told, and cannot start over on another post', async () => {
  const { anna, bram } = await chatPair(app);
  const before = await chatList(bram);
  await anna.put(`/blocks/${bram.id}`);
  await settle(bram, bram.socket);
  expect(bram.socket.received('conversation:updated')).toEqual([]);
  expect(await chatList(bram)).toEqual(before);

  const context = { contextType: 'help', contextId: (await postHelp(anna)).id };
  expect((await bram.post('/conversations', context)).body.code).toBe('blocked');
});

test('blocking oneself or nobody is refused', async () => {
  const anna = await app.resident();
  expect((await anna.put(`/blocks/${anna.id}`)).status).toBe(403);
  expect((await anna.put(`/blocks/${randomUUID()}`)).status).toBe(404);
});

test('past the limit a new block is refused, and repeating one is not', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const createdAt = app.clock.now();
  const others = Array.from({ length: BLOCKS_PER_USER }, () => randomUUID());
  await app.ctx.db
    .insertInto('users')
    .values(others.map((id) => ({ id, email: id, displayName: 'Buur', createdAt })))
    .execute();
  await app.ctx.db
    .insertInto('blocks')
    .values(others.map((blockedId) => ({ blockerId: anna.id, blockedId, createdAt })))
    .execute();

  expect((await anna.put(`/blocks/${bram.id}`)).body.fields.id.code).toBe('too_big');
  expect((await anna.put(`/blocks/${others[0]}`)).status).toBe(204);
});
