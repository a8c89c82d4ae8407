import { randomUUID } from 'node:crypto';
import { HELP_POSTS_PER_HOUR } from '@buurtbaken/schemas/help';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { chatList, startChat } from '../chat/factories.ts';
import { flag, queueOf } from '../moderation/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { helpDraft, helpIds, postHelp } from './factories.ts';

const app = useTestApp();
const livingIn = (name) => app.resident({ home: { neighborhoodId: `sample-${name}` } });

test('a post is seen in its own and the adjacent neighbourhoods only', async () => {
  const post = await postHelp(await livingIn('molenwijk'));
  expect(await helpIds(await livingIn('molenwijk'))).toEqual([post.id]);
  expect(await helpIds(await livingIn('bloemenbuurt'))).toEqual([post.id]);

  const acrossTown = await livingIn('vogelbuurt');
  expect(await helpIds(acrossTown)).toEqual([]);
  expect((await acrossTown.get(`/help-posts/${post.id}`)).status).toBe(404);
});

test('a post does not tell where its author lives', async () => {
  const post = await postHelp(await app.resident());
  expect(JSON.stringify(post)).not.toMatch(/"(lat|lng|home|email)"/);
});

test('a post stays behind when its author moves, and stays theirs', async () => {
  const anna = await livingIn('molenwijk');
  const post = await postHelp(anna);
  await anna.patch('/me', { home: { neighborhoodId: 'sample-vogelbuurt' } });
  expect(await helpIds(anna)).toEqual([]);
  expect((await anna.get('/help-posts/mine')).body.items).toMatchObject([{ id: post.id }]);
  expect((await anna.get(`/help-posts/${post.id}`)).status).toBe(200);
});

test('requests and offers are listed apart, newest first, page by page', async () => {
  const anna = await app.resident();
  const offer = await postHelp(anna, { type: 'offer' });
  const oldest = await postHelp(anna);
  app.clock.advance(1000);
  const twins = [await postHelp(anna), await postHelp(anna)].map(({ id }) => id);

  expect(await helpIds(anna, { type: 'offer' })).toEqual([offer.id]);
  const first = (await anna.get('/help-posts', { type: 'request', limit: 1 })).body;
  const rest = await helpIds(anna, { type: 'request', cursor: first.nextCursor });
  expect([first.items[0].id, ...rest]).toEqual([...twins.sort().reverse(), oldest.id]);
  expect((await anna.get('/help-posts', { cursor: 'nonsense' })).status).toBe(400);
});

test.each([
  ['2027-03-12', '2027-03-12T23:00:00Z'],
  ['2027-06-12', '2027-06-12T22:00:00Z'],
])('a post needed by %s closes at midnight in Amsterdam', async (needBy, midnight) => {
  const anna = await app.resident();
  const { id } = await postHelp(anna, { needBy });
  const statusNow = async () => (await anna.get(`/help-posts/${id}`)).body.status;
  app.clock.set(Date.parse(midnight) - 1);
  expect(await statusNow()).toBe('open');
  app.clock.advance(1);
  expect(await statusNow()).toBe('closed');
});

test.each(['fulfilled', 'closed'])('only its owner marks a post %s, once', async (status) => {
  const anna = await app.resident();
  const url = `/help-posts/${(await postHelp(anna, { needBy: '2027-03-10' })).id}`;
  expect((await (await app.resident()).patch(url, { status })).status).toBe(403);
  expect((await anna.patch(url, { status })).body.status).toBe(status);
  expect((await anna.patch(url, { status })).status).toBe(200);

  const other = status === 'closed' ? 'fulfilled' : 'closed';
  expect((await anna.patch(url, { status: other })).body.code).toBe('help_closed');
  app.clock.set('2027-04-01');
  expect((await anna.get(url)).body.status).toBe(status);
});

test.each([
  [{ title: '     ' }, 'title', 'required'],
  [{ title: 'Nul\u0000teken' }, 'title', 'bad_characters'],
  [{ description: 'x'.repeat(1001) }, 'description', 'too_long'],
  [{ category: 'money' }, 'category', 'invalid'],
  [{ needBy: '2027-02-30' }, 'needBy', 'invalid'],
  [{ needBy: '2027-03-09' }, 'needBy', 'in_past'],
])('bad input %# is refused by its field and saves nothing', async (fields, field, code) => {
  const anna = await app.resident();
  const { body } = await anna.post('/help-posts', helpDraft(fields));
  expect(body.fields).toMatchObject({ [field]: { code } });
  expect(await helpIds(anna)).toEqual([]);
});

test('the same draft sent twice is one post, and its id is nobody else’s to use', async () => {
  const anna = await app.resident();
  const id = randomUUID();
  const [first, second] = await Promise.all([postHelp(anna, { id }), postHelp(anna, { id })]);
  expect(second).toEqual(first);
  expect(await helpIds(anna)).toEqual([id]);
  expect((await (await app.resident()).post('/help-posts', helpDraft({ id }))).status).toBe(409);
});

test('past the hourly limit a new post is refused, and a retry is not', async () => {
  const anna = await app.resident();
  let last;
  for (let count = 0; count < HELP_POSTS_PER_HOUR; count++) last = await postHelp(anna);
  expect((await anna.post('/help-posts', helpDraft())).body.code).toBe('rate_limit');
  await postHelp(anna, { id: last.id });
  app.clock.advance(HOUR_MS);
  await postHelp(anna);
  expect(await helpIds(anna)).toHaveLength(HELP_POSTS_PER_HOUR + 1);
});

test('a deleted post is gone with its text, while its chats and its evidence stay', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const post = await postHelp(anna);
  await startChat(bram, 'help', post);
  await flag(bram, 'help', post);
  const socket = await bram.connect();
  expect((await anna.delete(`/help-posts/${post.id}`)).status).toBe(204);

  await expect.poll(() => socket.received('help:changed')).toEqual([{ id: post.id }]);
  expect((await anna.post('/help-posts', helpDraft({ id: post.id }))).status).toBe(404);
  expect((await anna.get('/help-posts/mine')).body.items).toEqual([]);
  expect(await helpIds(bram)).toEqual([]);
  expect(await app.ctx.db.selectFrom('helpPosts').selectAll().execute()).toMatchObject([
    { title: '', description: '', lat: 0 },
  ]);
  expect(await chatList(bram)).toMatchObject([{ contextTitle: null }]);
  expect(await queueOf(await app.resident({ role: 'moderator' }))).toMatchObject([
    { state: 'deleted', versions: [{ title: post.title }] },
  ]);
});
