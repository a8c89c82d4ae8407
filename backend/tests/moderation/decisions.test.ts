import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { moderatorEmails, setRole } from '../../services/moderation/roles.ts';
import { chatList, chatPair, messagesAfter, textsOf } from '../chat/factories.ts';
import { helpDraft, helpIds, postHelp } from '../help/factories.ts';
import { pinIds, postReport } from '../reports/factories.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { decide, flag, flagTimes, queueOf } from './factories.ts';

const app = useTestApp();
const moderator = () => app.resident({ role: 'moderator' });
const recorded = () => app.ctx.db.selectFrom('decisions').selectAll().execute();

test('hiding settles the flags, tells the author and is recorded', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const post = await postHelp(anna);
  const [flagger] = await flagTimes(app, 1, 'help', post);
  await decide(joost, 'hide');

  expect(await queueOf(joost)).toEqual([]);
  expect(await helpIds(flagger)).toEqual([]);
  expect((await flag(flagger, 'help', post)).body.status).toBe('actioned');
  expect((await anna.get(`/help-posts/${post.id}`)).body.moderation).toBe('hidden');
  expect(await recorded()).toMatchObject([
    { action: 'hide', targetId: post.id, moderatorId: joost.id, authorId: anna.id },
  ]);
});

test('dismissing restores a report as it was, and flags hide it again only after an edit', async () => {
  const [anna, bram, joost] = [await app.resident(), await app.resident(), await moderator()];
  const report = await postReport(anna, { photoIds: [(await uploadPhoto(anna)).id] });
  const url = `/reports/${report.id}`;
  const before = (await bram.get(url)).body;
  await flagTimes(app, 3, 'report', report);
  await decide(joost, 'dismiss');
  expect((await bram.get(url)).body).toEqual(before);
  expect((await app.client().get(before.photoUrls[0])).status).toBe(200);

  await flagTimes(app, 3, 'report', report);
  expect(await pinIds(bram)).toEqual([report.id]);
  await decide(joost, 'dismiss');

  await anna.patch(url, { title: 'Iets heel anders' });
  await flagTimes(app, 3, 'report', report);
  expect(await pinIds(bram)).toEqual([]);
});

test('a dismissal does not cover an edit that the moderator has not seen', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const report = await postReport(anna);
  await flagTimes(app, 1, 'report', report);
  await anna.patch(`/reports/${report.id}`, { title: 'Iets heel anders' });
  await decide(joost, 'dismiss');
  await flagTimes(app, 3, 'report', report);
  expect(await queueOf(joost)).toMatchObject([{ state: 'under_review' }]);
});

test('dismissing brings back neither a deleted report nor the open state of a fulfilled post', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const [report, post] = [await postReport(anna), await postHelp(anna)];
  await anna.patch(`/help-posts/${post.id}`, { status: 'fulfilled' });
  await flagTimes(app, 3, 'report', report);
  await flagTimes(app, 3, 'help', post);
  await anna.delete(`/reports/${report.id}`);
  await decide(joost, 'dismiss');
  await decide(joost, 'dismiss');

  expect((await anna.get(`/reports/${report.id}`)).status).toBe(404);
  expect((await anna.get(`/help-posts/${post.id}`)).body.status).toBe('fulfilled');
});

test('of a chat a moderator sees only the flagged message, and hiding takes only that', async () => {
  const { id, anna, bram } = await chatPair(app);
  const joost = await moderator();
  await bram.say('Geheim');
  const { result: insult } = await bram.say('Sukkel');
  await flag(anna, 'message', insult);

  const queue = await queueOf(joost);
  expect(queue).toMatchObject([{ versions: [{ title: null, text: 'Sukkel' }] }]);
  expect(JSON.stringify(queue)).not.toMatch(new RegExp(`Geheim|${id}`));

  await decide(joost, 'hide');
  await expect
    .poll(() => anna.socket.received('conversation:updated'))
    .toContainEqual({ id, historyChanged: true });
  expect(textsOf(await messagesAfter(anna, id))).toEqual(['Geheim']);
  expect(await chatList(anna)).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Geheim' } }]);
  expect(await messagesAfter(bram, id, 1)).toMatchObject([{ moderation: 'hidden' }]);
});

test('a suspension applies to an open socket at once, leaves reading, and ends after 7 days', async () => {
  const { anna, bram } = await chatPair(app);
  await flag(anna, 'message', (await bram.say('Sukkel')).result);
  await decide(await moderator(), 'suspend');
  const refusal = { code: 'suspended', retryAt: '2027-03-17T10:00:00.000Z' };

  expect(await bram.say('Nog eens')).toMatchObject({ error: refusal });
  expect(await bram.post('/help-posts', helpDraft())).toMatchObject({ status: 403, body: refusal });
  await expect.poll(() => bram.socket.received('account:changed')).toHaveLength(1);
  expect((await bram.get('/me')).body.suspendedUntil).toBe(refusal.retryAt);
  expect(await chatList(bram)).toHaveLength(1);

  app.clock.advance(7 * DAY_MS);
  expect(await bram.say('Sorry')).toMatchObject({ ok: true });
});

test('of two moderators at once one decides, and a retry gives the same decision', async () => {
  const post = await postHelp(await app.resident());
  await flagTimes(app, 1, 'help', post);
  const moderators = [await moderator(), await moderator()];
  const bodies = ['hide', 'dismiss'].map((action) => ({
    id: randomUUID(),
    targetType: 'help',
    targetId: post.id,
    action,
  }));
  const send = (index) => moderators[index].post('/moderation/decisions', bodies[index]);

  const replies = await Promise.all([send(0), send(1)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 404]);
  const winner = replies.findIndex(({ status }) => status === 201);
  expect((await send(winner)).body).toEqual(replies[winner].body);
  expect(await recorded()).toHaveLength(1);
});

test('a moderator neither sees nor judges the flags on their own post', async () => {
  const joost = await moderator();
  const post = await postHelp(joost);
  await flagTimes(app, 3, 'help', post);
  expect(await queueOf(joost)).toEqual([]);
  const body = { targetType: 'help', targetId: post.id, action: 'dismiss' };
  expect((await joost.post('/moderation/decisions', body)).status).toBe(403);
  expect(await queueOf(await moderator())).toHaveLength(1);
});

test('the queue is paged, longest waiting first', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const posts = [await postHelp(anna), await postHelp(anna)];
  for (const post of [posts[1], posts[0], posts[1]]) {
    await flagTimes(app, 1, 'help', post);
    app.clock.advance(1000);
  }
  const first = (await joost.get('/moderation/queue', { limit: 1 })).body;
  const second = (await joost.get('/moderation/queue', { cursor: first.nextCursor })).body;
  expect([...first.items, ...second.items].map(({ targetId }) => targetId)).toEqual([
    posts[1].id,
    posts[0].id,
  ]);
});

test('the role applies as soon as it is granted or removed', async () => {
  const anna = await app.resident();
  await setRole(app.ctx, anna.email, 'moderator');
  expect(await moderatorEmails(app.ctx)).toEqual([anna.email]);
  expect((await anna.get('/moderation/queue')).status).toBe(200);
  await setRole(app.ctx, anna.email, 'resident');
  expect((await anna.get('/moderation/queue')).status).toBe(403);
  await expect(setRole(app.ctx, 'nobody@example.test', 'moderator')).rejects.toThrow('no account');
});
