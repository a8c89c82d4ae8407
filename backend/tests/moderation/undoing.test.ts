import { randomUUID } from 'node:crypto';
import { EVIDENCE_DAYS } from '@buurtbaken/schemas/moderation';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { removeOldEvidence } from '../../services/moderation/evidence.ts';
import { chatPair, messagesAfter, textsOf } from '../chat/factories.ts';
import { createEvent, titles } from '../events/factories.ts';
import { helpDraft, helpIds, postHelp } from '../help/factories.ts';
import { postReport, settle, UTRECHT } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { decide, flag, flagTimes } from './factories.ts';

const app = useTestApp();
const moderator = () => app.resident({ role: 'moderator' });
const pastOf = async (by) => (await by.get('/moderation/decisions')).body.items;
const undo = (by, { id }, action) => by.post(`/moderation/decisions/${id}/undo`, { action });

async function judge(by, action, post) {
  await flagTimes(app, 1, 'help', post);
  return (await decide(by, action)).body;
}

test('a restored post is back for the neighbours, and flags do not hide it again', async () => {
  const [anna, bram, joost] = [await app.resident(), await app.resident(), await moderator()];
  const post = await postHelp(anna);
  const decision = await judge(joost, 'hide', post);
  expect(await pastOf(joost)).toMatchObject([
    {
      ...decision,
      author: { id: anna.id },
      state: 'hidden',
      version: { title: post.title, flags: [{ reason: 'Spam' }] },
      undoable: ['restore'],
    },
  ]);

  expect((await undo(joost, decision, 'restore')).status).toBe(204);
  expect(await pastOf(joost)).toMatchObject([{ state: 'visible', undoable: [] }]);
  await flagTimes(app, 3, 'help', post);
  expect(await helpIds(bram)).toEqual([post.id]);
});

test('a restored event is listed again', async () => {
  const [anna, bram, joost] = [await app.resident(), await app.resident(), await moderator()];
  const event = await createEvent(anna);
  await flag(bram, 'event', event);
  const { body: decision } = await decide(joost, 'hide');
  expect(await titles(bram)).toEqual([]);

  await undo(joost, decision, 'restore');
  expect(await titles(bram)).toEqual([event.title]);
});

test('a restored message is back in its conversation', async () => {
  const [{ anna, bram, id }, joost] = [await chatPair(app), await moderator()];
  await flag(anna, 'message', (await bram.say('Hoi')).result);
  const { body: decision } = await decide(joost, 'hide');
  expect(await messagesAfter(anna, id)).toEqual([]);

  await undo(joost, decision, 'restore');
  expect(textsOf(await messagesAfter(anna, id))).toEqual(['Hoi']);
});

test('open apps nearby hear that a post was hidden and restored, and no others', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const [far, blocker] = [await app.resident({ home: UTRECHT }), await app.resident()];
  await blocker.put(`/blocks/${anna.id}`);
  const near = await (await app.resident()).connect();
  const others = [
    [far, await far.connect()],
    [blocker, await blocker.connect()],
  ];
  const { id } = await postHelp(anna);
  await undo(joost, await judge(joost, 'hide', { id }), 'restore');

  await expect.poll(() => near.received('help:changed')).toEqual([{ id }, { id }]);
  for (const [resident, socket] of others) {
    await settle(resident, socket);
    expect(socket.received('help:changed')).toEqual([]);
  }
});

test('lifting a suspension leaves the content hidden, and an earlier suspension standing', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const posts = [await postHelp(anna), await postHelp(anna)];
  const first = await judge(joost, 'suspend', posts[0]);
  app.clock.advance(DAY_MS);
  const second = await judge(joost, 'suspend', posts[1]);

  await undo(joost, second, 'lift');
  expect((await anna.get('/me')).body.suspendedUntil).toBe('2027-03-17T10:00:00.000Z');
  expect(await pastOf(joost)).toMatchObject([
    { id: second.id, undoable: ['restore'] },
    { id: first.id, undoable: ['restore', 'lift'] },
  ]);
  await undo(joost, first, 'lift');
  expect(await helpIds(anna)).toEqual([]);
  expect((await anna.post('/help-posts', helpDraft())).status).toBe(201);
});

test('two moderators at once undo once, and a late retry spares a newer decision', async () => {
  const [anna, joost, mila] = [await app.resident(), await moderator(), await moderator()];
  const post = await postHelp(anna);
  const decision = await judge(joost, 'hide', post);
  const replies = await Promise.all([joost, mila].map((by) => undo(by, decision, 'restore')));
  expect(replies.map(({ status }) => status)).toEqual([204, 204]);

  await judge(joost, 'hide', post);
  await undo(joost, decision, 'restore');
  expect(await helpIds(anna)).toEqual([]);
  const recorded = await app.ctx.db.selectFrom('decisions').select('action').execute();
  expect(recorded.map(({ action }) => action).sort()).toEqual(['hide', 'hide', 'restore']);
});

test('a moderator neither sees nor undoes a decision on their own post', async () => {
  const [joost, mila] = [await moderator(), await moderator()];
  const decision = await judge(joost, 'hide', await postHelp(mila));
  expect(await pastOf(mila)).toEqual([]);
  expect((await undo(mila, decision, 'restore')).status).toBe(403);
});

test('what was deleted, has run out or was dismissed cannot be undone', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const [report, post] = [await postReport(anna), await postHelp(anna)];
  await flagTimes(app, 1, 'report', report);
  await anna.delete(`/reports/${report.id}`);
  const suspension = (await decide(joost, 'suspend')).body;
  const dismissal = await judge(joost, 'dismiss', post);

  expect((await undo(joost, suspension, 'restore')).status).toBe(409);
  expect((await undo(joost, dismissal, 'restore')).status).toBe(404);
  expect((await undo(joost, { id: randomUUID() }, 'lift')).status).toBe(404);
  app.clock.advance(7 * DAY_MS);
  expect((await undo(joost, suspension, 'lift')).status).toBe(409);
  expect(await pastOf(joost)).toMatchObject([{ state: 'deleted', undoable: [] }]);

  app.clock.advance(EVIDENCE_DAYS * DAY_MS);
  await removeOldEvidence(app.ctx);
  expect(await pastOf(await moderator())).toEqual([]);
});
