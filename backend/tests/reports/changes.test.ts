import { randomUUID } from 'node:crypto';
import { approximatePoint } from '@buurtbaken/schemas/geo';
import { UPDATES_PER_REPORT } from '@buurtbaken/schemas/reports';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { inSampleTown } from '../../services/demo/residents.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { hide, postReport, UTRECHT } from './factories.ts';

const app = useTestApp();

async function posted(fields = {}) {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const report = await postReport(author, fields);
  return { author, neighbor, report, url: `/reports/${report.id}` };
}

test("acceptance check 3: the author's tap is refused, and two taps by another count once", async () => {
  const { author, neighbor, url } = await posted();
  const own = await author.post(`${url}/confirmations`);
  expect([own.status, own.body.code]).toEqual([403, 'own_report']);
  await neighbor.post(`${url}/confirmations`);
  expect((await neighbor.post(`${url}/confirmations`)).body).toMatchObject({
    seenCount: 1,
    seenByMe: true,
  });
  expect((await author.get(url)).body).toMatchObject({ seenCount: 1, seenByMe: false });
});

test('taps that race count once for each resident', async () => {
  const { author, neighbor, url } = await posted();
  const other = await app.resident();
  await Promise.all(
    [neighbor, other, neighbor, other, neighbor].map((tapper) =>
      tapper.post(`${url}/confirmations`),
    ),
  );
  expect((await author.get(url)).body.seenCount).toBe(2);
});

test('the timeline tells of posting, updates, the edit and the resolution, in order', async () => {
  const { author, neighbor, url } = await posted();
  const update = { id: randomUUID(), text: 'De politie is er.' };
  for (const step of [
    () => author.post(`${url}/updates`, update),
    () => author.post(`${url}/updates`, update),
    () => author.patch(url, { title: 'Feest op het plein' }),
    () => author.post(`${url}/resolve`, { note: 'Het is weer stil.' }),
    () => author.post(`${url}/resolve`, { note: 'Nog een keer.' }),
  ]) {
    app.clock.advance(MINUTE_MS);
    expect((await step()).status).toBe(200);
  }
  expect((await neighbor.get(url)).body).toMatchObject({
    status: 'resolved',
    title: 'Feest op het plein',
    description: 'Al uren.',
    timeline: [
      { type: 'posted' },
      { type: 'update', text: update.text },
      { type: 'edited' },
      { type: 'resolved', text: 'Het is weer stil.' },
    ],
  });
});

test('only the author can edit, update, resolve or delete', async () => {
  const { neighbor, url } = await posted();
  for (const other of [neighbor, await app.resident({ role: 'moderator' })]) {
    const replies = [
      await other.patch(url, { title: 'Van mij' }),
      await other.post(`${url}/updates`, { text: 'Van mij' }),
      await other.post(`${url}/resolve`),
      await other.delete(url),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  }
});

test('a resolved report takes no more taps or updates', async () => {
  const { author, neighbor, url } = await posted();
  await author.post(`${url}/resolve`);
  expect((await neighbor.post(`${url}/confirmations`)).body.code).toBe('report_closed');
  expect((await author.post(`${url}/updates`, { text: 'Toch niet' })).body.code).toBe(
    'report_closed',
  );
  expect((await author.get(url)).body.seenCount).toBe(0);
});

test('the author of a hidden report sees why, and can delete it but not edit it', async () => {
  const { author, report, url } = await posted();
  await hide(app, report, 'under_review');
  expect((await author.get(url)).body).toMatchObject({
    status: 'hidden',
    moderation: 'under_review',
  });
  expect((await author.patch(url, { title: 'Onschuldig' })).body.code).toBe('report_closed');
  expect((await author.delete(url)).status).toBe(204);
});

test('updates that race stop at the limit', async () => {
  const { author, url } = await posted();
  const replies = await Promise.all(
    Array.from({ length: UPDATES_PER_REPORT + 2 }, () =>
      author.post(`${url}/updates`, { text: 'Nog steeds' }),
    ),
  );
  const refusals = replies.filter(({ status }) => status !== 200);
  expect(refusals.map(({ body }) => body.fields.text.code)).toEqual([
    'too_many_updates',
    'too_many_updates',
  ]);
});

test('saving without a change is no edit', async () => {
  const { author, report, url } = await posted({ category: 'burglary' });
  app.clock.advance(MINUTE_MS);
  const { title, lat, lng } = report;
  expect((await author.patch(url, { title, lat, lng, photoIds: [] })).body).toEqual(report);
});

test('a new category drops what no longer fits, and a kind must fit the category', async () => {
  const { author, url } = await posted({ category: 'fire', kind: 'smoke', emergencyCalled: true });
  expect((await author.patch(url, { category: 'other' })).body).toMatchObject({
    kind: null,
    emergencyCalled: false,
  });
  expect((await author.patch(url, { kind: 'smoke' })).body.fields).toHaveProperty('kind');
});

test('a moved pin stays approximate and within the area', async () => {
  const { author, url } = await posted({ approximate: true });
  const spot = inSampleTown(777, 555);
  expect((await author.patch(url, spot)).body).toMatchObject({
    ...approximatePoint(spot),
    neighborhoodName: 'Molenwijk',
  });
  expect((await author.patch(url, UTRECHT)).body.code).toBe('outside_area');
});

test('an author who has moved house can still fix a typo', async () => {
  const { author, report, url } = await posted();
  await author.patch('/me', { home: UTRECHT });
  const { lat, lng } = report;
  expect((await author.patch(url, { title: 'Zonder tikfout', lat, lng })).status).toBe(200);
});

test('editing replaces photos, and deleting leaves no file or text', async () => {
  const { author, neighbor, url } = await posted();
  const [dropped, kept, added] = [
    await uploadPhoto(author),
    await uploadPhoto(author),
    await uploadPhoto(author),
  ];
  await author.patch(url, { photoIds: [dropped.id, kept.id] });
  const { body } = await author.patch(url, { photoIds: [added.id, kept.id] });
  await app.runJobs();
  expect(body.photos.map(({ id }) => id)).toEqual([added.id, kept.id]);
  expect(app.storedFiles()).toHaveLength(4);

  await author.post(`${url}/updates`, { text: 'Nog steeds muziek' });
  await author.delete(url);
  expect((await neighbor.get(body.photoUrls[0])).status).toBe(404);
  await app.runJobs();
  expect(app.storedFiles()).toEqual([]);
  expect((await author.get(url)).status).toBe(404);
  expect((await author.get('/reports/mine')).body.items).toEqual([]);
  for (const table of ['reports', 'reportUpdates']) {
    const stored = await app.ctx.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(stored)).not.toMatch(/muziek|uren|52\.53/);
  }
});
