import { randomUUID } from 'node:crypto';
import { distanceMeters } from '@buurtbaken/schemas/geo';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { inSampleTown } from '../../services/demo/residents.ts';
import { uploadPhoto } from '../support/images.ts';
import { START, useTestApp } from '../support/test-app.ts';
import { draft, inbox, MARKET, pinIds, postReport, UTRECHT } from './factories.ts';

const app = useTestApp();

test('a neighbour sees the pin at the chosen spot, and the report with its photo and author', async () => {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const photo = await uploadPhoto(author);
  const happenedAt = addMs(START, -HOUR_MS).toISOString();
  const { id } = await postReport(author, { kind: 'noise', photoIds: [photo.id], happenedAt });

  const pin = {
    id,
    category: 'nuisance',
    status: 'active',
    ...MARKET,
    createdAt: START.toISOString(),
    resolvedAt: null,
  };
  expect((await neighbor.get('/reports')).body).toEqual({
    items: [pin],
    nextCursor: null,
    capped: false,
  });
  const { body } = await neighbor.get(`/reports/${id}`);
  expect(body).toMatchObject({
    ...pin,
    kind: 'noise',
    happenedAt,
    isMine: false,
    seenCount: 0,
    neighborhoodName: 'Binnenstad',
    timeline: [{ type: 'posted' }],
  });
  expect(body.author).toEqual({
    id: author.id,
    displayName: 'Anna',
    badge: null,
    neighborhoodName: 'Binnenstad',
  });
  expect((await neighbor.get(body.photoUrls[0])).headers['content-type']).toBe('image/jpeg');
});

test('the same draft sent twice is one report, one alert and one hourly slot', async () => {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const fields = { id: randomUUID(), photoIds: [(await uploadPhoto(author)).id] };
  const [first, second] = await Promise.all([
    postReport(author, fields),
    postReport(author, fields),
  ]);
  await app.runJobs();

  expect(second).toEqual(first);
  expect(await pinIds(neighbor)).toEqual([fields.id]);
  expect(await inbox(neighbor)).toHaveLength(1);
  for (let more = 0; more < 4; more++) await postReport(author);
  expect(await postReport(author, fields)).toEqual(first);
});

test("another resident's id is refused, and a deleted report's id brings nothing back", async () => {
  const [author, other] = [await app.resident(), await app.resident()];
  const { id } = await postReport(author);
  expect((await other.post('/reports', draft({ id }))).body.code).toBe('conflict');
  await author.delete(`/reports/${id}`);
  expect((await author.post('/reports', draft({ id }))).status).toBe(404);
  expect(await pinIds(author)).toEqual([]);
});

test('deleting one of five frees no slot, and the refusal says when posting is possible', async () => {
  const author = await app.resident();
  for (let count = 0; count < 5; count++) {
    await postReport(author);
    app.clock.advance(MINUTE_MS);
  }
  await author.delete(`/reports/${(await pinIds(author))[0]}`);

  const { status, body } = await author.post('/reports', draft());
  const retryAt = addMs(START, HOUR_MS).toISOString();
  expect({ status, body }).toMatchObject({ status: 429, body: { code: 'report_limit', retryAt } });
  app.clock.set(retryAt);
  await postReport(author);
  expect((await author.post('/reports', draft())).status).toBe(429);
});

test('ten posts at once store five', async () => {
  const author = await app.resident();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => author.post('/reports', draft())),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(201),
    ...Array(5).fill(429),
  ]);
  expect(await pinIds(author)).toHaveLength(5);
});

test('a fire can be posted 40 m from a ten-minute-old one', async () => {
  const author = await app.resident();
  await postReport(await app.resident(), { category: 'fire' });
  app.clock.advance(10 * MINUTE_MS);
  const fields = { category: 'fire', emergencyCalled: true, ...inSampleTown(40, 0) };
  expect(await postReport(author, fields)).toMatchObject(fields);
});

test.each([
  [{ category: 'burglary' }, true],
  [{ category: 'burglary', approximate: false }, false],
  [{ approximate: true }, true],
  [{}, false],
])('%o keeps the exact spot out of the database: %s', async (fields, approximate) => {
  const exact = { lat: 52.5312345, lng: 5.2212345 };
  const report = await postReport(await app.resident(), { ...exact, ...fields });
  const stored = JSON.stringify(await app.ctx.db.selectFrom('reports').selectAll().execute());
  expect(report.approximate).toBe(approximate);
  expect(/52\.5312|5\.2212/.test(stored)).toBe(!approximate);
  expect(distanceMeters(exact, report)).toBeLessThan(80);
});

test.each([
  ['79 letters and an emoji', `${'a'.repeat(79)}👩‍🚒`],
  ['markup and SQL', `<script>'; -- 100% "},{`],
])('a title of %s reads back the same', async (_name, title) => {
  expect((await postReport(await app.resident(), { title })).title).toBe(title);
});

test.each([
  [{ title: '     ' }, 'title', 'required'],
  [{ title: `${'a'.repeat(80)}👩‍🚒` }, 'title', 'too_long'],
  [{ description: 'nul\u0000' }, 'description', 'bad_characters'],
  [{ description: 'a'.repeat(1001) }, 'description', 'too_long'],
  [{ category: 'party' }, 'category', 'invalid'],
  [{ kind: 'smoke' }, 'kind', 'invalid'],
  [{ emergencyCalled: true }, 'emergencyCalled', 'invalid'],
  [{ happenedAt: addMs(START, HOUR_MS).toISOString() }, 'happenedAt', 'in_future'],
  [{ photoIds: Array.from({ length: 4 }, () => randomUUID()) }, 'photoIds', 'too_big'],
  [{ photoIds: [randomUUID()] }, 'photoIds', 'photo_unknown'],
])('bad input %# is refused beside its field, and stores nothing', async (fields, field, code) => {
  const author = await app.resident();
  const { status, body } = await author.post('/reports', draft(fields));
  expect([status, body.fields[field].code]).toEqual([400, code]);
  expect(await pinIds(author)).toEqual([]);
});

test("a phone's clock may run a minute ahead", async () => {
  const happenedAt = addMs(START, MINUTE_MS).toISOString();
  const report = await postReport(await app.resident(), { happenedAt });
  expect(report.happenedAt).toBe(START.toISOString());
});

test.each([
  [UTRECHT, 'outside_area'],
  [{ lat: 48.85, lng: 2.35 }, 'outside_country'],
])('a spot at %o is refused as %s', async (spot, code) => {
  const { status, body } = await (await app.resident()).post('/reports', draft(spot));
  expect([status, body.code]).toEqual([422, code]);
});

test('a suspended resident can read and delete, but not post, edit or confirm', async () => {
  const [author, other] = [await app.resident(), await app.resident()];
  const [own, others] = [await postReport(author), await postReport(other)];
  await app.ctx.db
    .updateTable('users')
    .set({ suspendedUntil: addMs(START, DAY_MS) })
    .where('id', '=', author.id)
    .execute();

  for (const reply of [
    await author.post('/reports', draft()),
    await author.patch(`/reports/${own.id}`, { title: 'Nieuwe titel' }),
    await author.post(`/reports/${own.id}/updates`, { text: 'Nog steeds' }),
    await author.post(`/reports/${others.id}/confirmations`),
  ]) {
    expect([reply.status, reply.body.code]).toEqual([403, 'suspended']);
  }
  expect((await author.delete(`/reports/${own.id}`)).status).toBe(204);
  expect(await pinIds(author)).toEqual([others.id]);
});
