import { EVIDENCE_DAYS, FLAGS_PER_HOUR } from '@buurtbaken/schemas/moderation';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { sweepEvidenceJob } from '../../services/moderation/jobs.ts';
import { chatPair } from '../chat/factories.ts';
import { createEvent, listed } from '../events/factories.ts';
import { helpIds, postHelp } from '../help/factories.ts';
import { pinIds, postReport } from '../reports/factories.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { decide, flag, flagTimes, queueOf } from './factories.ts';

const app = useTestApp();
const moderator = () => app.resident({ role: 'moderator' });
const statusOfLink = async (url) => (await app.client().get(url)).status;

test('acceptance check 11: three flags take a help post out of the lists and into the queue', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const post = await postHelp(anna);
  await flagTimes(app, 2, 'help', post);
  expect(await helpIds(bram)).toEqual([post.id]);

  await flagTimes(app, 1, 'help', post);
  expect(await helpIds(bram)).toEqual([]);
  expect((await bram.get(`/help-posts/${post.id}`)).status).toBe(404);
  expect((await anna.get('/help-posts/mine')).body.items).toMatchObject([
    { status: 'hidden', moderation: 'under_review' },
  ]);
  const flags = [{ reason: 'Spam' }, { reason: 'Spam' }, { reason: 'Spam' }];
  expect(await queueOf(await moderator())).toMatchObject([
    {
      targetType: 'help',
      targetId: post.id,
      state: 'under_review',
      author: { id: anna.id },
      versions: [{ title: post.title, text: post.description, flags }],
    },
  ]);
});

test('one user counts once, however often they flag', async () => {
  const post = await postHelp(await app.resident());
  const bram = await app.resident();
  const replies = await Promise.all([1, 2, 3].map(() => flag(bram, 'help', post)));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(await helpIds(bram)).toEqual([post.id]);
});

test('the flag that hid a post can be sent again after a lost reply', async () => {
  const post = await postHelp(await app.resident());
  const [flagger] = await flagTimes(app, 3, 'help', post);
  expect((await flag(flagger, 'help', post)).status).toBe(201);
  expect((await flag(await app.resident(), 'help', post)).status).toBe(404);
});

test('a flag needs a reason, the right type, and content of someone else', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const post = await postHelp(anna);
  expect((await flag(bram, 'help', post, { reason: ' ' })).body.fields.reason.code).toBe(
    'required',
  );
  expect((await flag(bram, 'report', post)).status).toBe(404);
  expect((await flag(anna, 'help', post)).status).toBe(403);
  expect(await queueOf(await moderator())).toEqual([]);
});

test('flagging is rate-limited', async () => {
  const { anna, bram } = await chatPair(app);
  const flagNext = async () => flag(anna, 'message', (await bram.say('Hoi')).result);
  for (let count = 0; count < FLAGS_PER_HOUR; count++) await flagNext();
  expect((await flagNext()).body.code).toBe('rate_limit');
});

test('a hidden report leaves open maps, and its photo links end', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  const report = await postReport(anna, { photoIds: [(await uploadPhoto(anna)).id] });
  const socket = await bram.connect();
  await flagTimes(app, 3, 'report', report);

  await expect.poll(() => socket.received('report:removed')).toEqual([{ id: report.id }]);
  expect(await pinIds(bram)).toEqual([]);
  expect(await statusOfLink(report.photoUrls[0])).toBe(404);
});

test('flags on different dates of a repeating event add up, and hide every date', async () => {
  const anna = await app.resident();
  await createEvent(anna, { repeat: { every: 'week', until: '2027-03-27' } });
  const bram = await app.resident();
  const dates = await listed(bram);
  expect(dates).toHaveLength(3);
  for (const date of dates) await flag(bram, 'event', date);
  expect(await listed(bram)).toHaveLength(3);

  for (const date of dates.slice(1)) await flagTimes(app, 1, 'event', date);
  expect(await listed(bram)).toEqual([]);
  expect(await queueOf(await moderator())).toMatchObject([
    { targetId: dates[0].id, versions: [{ text: 'Kramen van buren.\n\nMarktplein' }] },
  ]);
});

test('the evidence, photos included, survives editing and deleting', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const report = await postReport(anna, { photoIds: [(await uploadPhoto(anna)).id] });
  const url = `/reports/${report.id}`;
  await anna.post(`${url}/updates`, { text: 'Het is nummer 12.' });
  await flagTimes(app, 1, 'report', report);

  app.clock.advance(1000);
  await anna.patch(url, { title: 'Niets aan de hand', photoIds: [] });
  expect(await queueOf(joost)).toMatchObject([{ editedSince: true }]);
  await flagTimes(app, 1, 'report', report);
  await anna.delete(url);
  await app.runJobs();

  const [item] = await queueOf(joost);
  expect(item).toMatchObject({
    state: 'deleted',
    versions: [
      { title: report.title, text: 'Al uren.\n\nHet is nummer 12.', photos: [{}] },
      { title: 'Niets aan de hand', photos: [] },
    ],
  });
  expect(await statusOfLink(item.versions[0].photos[0].url)).toBe(200);
});

test('evidence is kept while it waits, and removed with its photos long after the decision', async () => {
  const [anna, joost] = [await app.resident(), await moderator()];
  const report = await postReport(anna, { photoIds: [(await uploadPhoto(anna)).id] });
  const originals = app.storedFiles();
  await flagTimes(app, 1, 'report', report);
  async function sweepAfter(days) {
    app.clock.advance(days * DAY_MS);
    await sweepEvidenceJob.run(app.ctx);
    await app.runJobs();
    return app.storedFiles();
  }

  expect(await sweepAfter(EVIDENCE_DAYS + 1)).toHaveLength(2 * originals.length);
  await decide(joost, 'hide');
  expect(await sweepAfter(EVIDENCE_DAYS - 1)).toHaveLength(2 * originals.length);
  expect(await sweepAfter(1)).toEqual(originals);
  expect(await app.ctx.db.selectFrom('evidence').selectAll().execute()).toEqual([]);
});
