import { expect, test } from 'vitest';
import { postHelp } from '../help/factories.ts';
import { hide, postReport } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import {
  chatList,
  chatPair,
  messagesAfter,
  online,
  startChat,
  textsOf,
  unreadCount,
} from './factories.ts';

const app = useTestApp();

test('acceptance check 4: a chat from a report is in both lists, under that report', async () => {
  const { id, report, anna, bram } = await chatPair(app);
  await bram.say('Hi');
  const shared = {
    id,
    contextType: 'report',
    contextTitle: report.title,
    lastMessage: { text: 'Hi' },
  };
  expect(await chatList(anna)).toMatchObject([
    { ...shared, partner: { id: bram.id }, unreadCount: 1 },
  ]);
  expect(await chatList(bram)).toMatchObject([
    { ...shared, partner: { id: anna.id }, unreadCount: 0 },
  ]);
});

test('there is one conversation per post and pair', async () => {
  const [anna, bram, cas] = [await app.resident(), await app.resident(), await app.resident()];
  const post = await postHelp(anna);
  const atOnce = await Promise.all([1, 2, 3].map(() => startChat(bram, 'help', post)));
  expect(new Set(atOnce.map(({ id }) => id)).size).toBe(1);

  await startChat(cas, 'help', post);
  await startChat(bram, 'report', await postReport(anna));
  expect(await chatList(anna)).toHaveLength(3);
});

test('no conversation starts on one’s own post or on a closed one, but an earlier one goes on', async () => {
  const [anna, bram, cas] = [await app.resident(), await app.resident(), await app.resident()];
  const post = await postHelp(anna);
  const context = { contextType: 'help', contextId: post.id };
  expect((await anna.post('/conversations', context)).body.code).toBe('forbidden');

  const { id } = await startChat(bram, 'help', post);
  await anna.patch(`/help-posts/${post.id}`, { status: 'fulfilled' });
  expect((await cas.post('/conversations', context)).body.code).toBe('help_closed');
  expect((await startChat(bram, 'help', post)).id).toBe(id);
});

test('a conversation outlives a deleted post, without its title', async () => {
  const { report, anna, bram } = await chatPair(app);
  await anna.delete(`/reports/${report.id}`);
  expect(await bram.say('Is het al opgelost?')).toMatchObject({ ok: true });
  for (const resident of [anna, bram])
    expect(await chatList(resident)).toMatchObject([{ contextTitle: null }]);
});

test('the title of a hidden post shows only to its author', async () => {
  const { report, anna, bram } = await chatPair(app);
  await hide(app, report);
  expect(await chatList(anna)).toMatchObject([{ contextTitle: report.title }]);
  expect(await chatList(bram)).toMatchObject([{ contextTitle: null }]);
});

test('the list is ordered by last message, page by page', async () => {
  const { id, anna, bram } = await chatPair(app);
  app.clock.advance(1000);
  const later = await startChat(bram, 'help', await postHelp(anna));
  await (await online(bram, later.id)).say('Eerst');
  app.clock.advance(1000);
  await anna.say('Daarna');

  const first = (await bram.get('/conversations', { limit: 1 })).body;
  const second = (await bram.get('/conversations', { limit: 1, cursor: first.nextCursor })).body;
  expect(first.items).toMatchObject([{ id }]);
  expect(second).toMatchObject({ items: [{ id: later.id }], nextCursor: null });
});

test('history is paged from the newest back, and read on from a position', async () => {
  const { id, anna, bram } = await chatPair(app);
  for (const text of 'abcde') await bram.say(text);
  const url = `/conversations/${id}/messages`;
  const newest = (await anna.get(url, { limit: 3 })).body;
  await bram.say('f');
  const older = (await anna.get(url, { limit: 3, cursor: newest.nextCursor })).body;

  expect(textsOf([...newest.items, ...older.items]).join('')).toBe('edcba');
  expect(textsOf(await messagesAfter(anna, id, 4))).toEqual(['e', 'f']);
  expect((await anna.get(url, { after: 2 ** 40 })).status).toBe(400);
});

test('the read mark only moves forward, and cannot cover messages still to come', async () => {
  const { id, anna, bram } = await chatPair(app);
  const read = (position) => anna.post(`/conversations/${id}/read`, { position });
  for (const text of 'abc') await bram.say(text);
  expect(await unreadCount(anna)).toBe(3);
  await read(2);
  await read(1);
  expect(await unreadCount(anna)).toBe(1);
  await read(1000);
  await bram.say('d');
  expect(await unreadCount(anna)).toBe(1);
});

test('when one side is erased, the other keeps their own messages and can send no more', async () => {
  const { id, anna, bram } = await chatPair(app);
  await bram.say('Van Bram');
  await anna.say('Van Anna');
  await app.ctx.db.deleteFrom('users').where('id', '=', bram.id).execute();

  expect(await chatList(anna)).toMatchObject([{ partner: null, unreadCount: 0 }]);
  expect(textsOf(await messagesAfter(anna, id))).toEqual(['Van Anna']);
  expect(await anna.say('Hallo?')).toMatchObject({ error: { code: 'blocked' } });
});
