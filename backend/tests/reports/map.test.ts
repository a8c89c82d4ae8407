import { gunzipSync } from 'node:zlib';
import { distanceMeters } from '@buurtbaken/schemas/geo';
import { isOnMap } from '@buurtbaken/schemas/report-rules';
import { PINS_PER_REPLY, reportPins } from '@buurtbaken/schemas/reports';
import { addMs, DAY_MS, HOUR_MS } from '@buurtbaken/schemas/time';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inSampleTown } from '../../services/demo/residents.ts';
import { START, useTestApp } from '../support/test-app.ts';
import { block, hide, MARKET, pinIds, postReport, UTRECHT } from './factories.ts';

const app = useTestApp();
const week = { range: '7d' };

test('pins are filtered by box, range and categories, newest first', async () => {
  const author = await app.resident();
  const old = await postReport(author, { category: 'traffic' });
  app.clock.advance(DAY_MS);
  const fire = await postReport(author, { category: 'fire', ...inSampleTown(900, 0) });
  app.clock.advance(HOUR_MS);
  const noise = await postReport(author);

  expect(await pinIds(author)).toEqual([noise.id, fire.id]);
  expect(await pinIds(author, week)).toEqual([noise.id, fire.id, old.id]);
  expect(await pinIds(author, { ...week, category: 'fire,traffic' })).toEqual([fire.id, old.id]);
  expect(await pinIds(author, { bbox: '5.23,52.52,5.24,52.54' })).toEqual([fire.id]);
  expect(await pinIds(author, { bbox: '-180,-90,180,90' })).toEqual([noise.id, fire.id]);
  expect(await pinIds(author, { bbox: '0,0,1,1' })).toEqual([]);
});

test.each([
  { bbox: '1,2,3' },
  { bbox: '5,53,4,52' },
  { bbox: ',,,' },
  { range: '1y' },
  { category: 'x' },
])('the query %o is refused', async (query) => {
  const { status, body } = await (await app.resident()).get('/reports', query);
  expect([status, body.code]).toEqual([400, 'invalid_input']);
});

test('three reports at the same point can each be opened', async () => {
  const [author, reader] = [await app.resident(), await app.resident()];
  for (const title of ['Eerste', 'Tweede', 'Derde']) await postReport(author, { title });
  const ids = await pinIds(reader);
  const { body } = await reader.get('/reports/summaries', { ids: ids.join() });
  expect(body.items.map(({ id }) => id)).toEqual(ids);
  expect(body.items.map(({ title }) => title).sort()).toEqual(['Derde', 'Eerste', 'Tweede']);
});

test('a resolved report is on the map after 23 hours and gone after 25', async () => {
  const author = await app.resident();
  await author.post(`/reports/${(await postReport(author)).id}/resolve`);
  app.clock.advance(23 * HOUR_MS);
  expect((await author.get('/reports', week)).body.items).toMatchObject([
    { status: 'resolved', resolvedAt: START.toISOString() },
  ]);
  app.clock.advance(2 * HOUR_MS);
  expect(await pinIds(author, week)).toEqual([]);
});

test("after seven days a report leaves the map and stays on its author's profile", async () => {
  const author = await app.resident();
  const ids = [];
  for (let count = 0; count < 3; count++) ids.push((await postReport(author)).id);
  await postReport(await app.resident());
  app.clock.advance(7 * DAY_MS);

  expect(await pinIds(author, week)).toEqual([]);
  const first = (await author.get('/reports/mine', { limit: 2 })).body;
  const second = (await author.get('/reports/mine', { cursor: first.nextCursor })).body;
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
});

test('outside the area, only the author and moderators can open a report', async () => {
  const author = await app.resident();
  const { id } = await postReport(author);
  await author.patch('/me', { home: UTRECHT });
  const stranger = await app.resident({ home: UTRECHT });
  const moderator = await app.resident({ home: UTRECHT, role: 'moderator' });

  expect((await author.get(`/reports/${id}`)).status).toBe(200);
  expect((await moderator.get(`/reports/${id}`)).status).toBe(200);
  expect((await stranger.get(`/reports/${id}`)).status).toBe(404);
  expect((await stranger.post(`/reports/${id}/confirmations`)).status).toBe(404);
  expect((await stranger.get('/reports/summaries', { ids: id })).body.items).toEqual([]);
  expect(await pinIds(stranger, { bbox: '5,52,6,53' })).toEqual([]);
  expect((await app.client().get(`/reports/${id}`)).status).toBe(401);
});

test('a neighbourhood is in its own area, even beyond 5 km', async () => {
  const { region } = app.ctx;
  const spot = region
    .neighborhoods()
    .map(({ id, center }) => ({ id, center, lat: center.lat + 0.05, lng: center.lng }))
    .find((north) => region.locate(north)?.id === north.id);
  const author = await app.resident({ home: spot.center });
  const report = await postReport(author, { lat: spot.lat, lng: spot.lng });
  expect(distanceMeters(spot.center, report)).toBeGreaterThan(5000);
  expect(await pinIds(await app.resident({ home: spot.center }))).toEqual([report.id]);
});

test.each([
  ['hidden', (report) => hide(app, report)],
  ['under review', (report) => hide(app, report, 'under_review')],
  ['deleted', (report, author) => author.delete(`/reports/${report.id}`)],
  ['from someone blocked', (_report, author, reader) => block(app, reader, author)],
])('a report that is %s is gone from the very next reply', async (_name, remove) => {
  const [author, reader] = [await app.resident(), await app.resident()];
  const report = await postReport(author);
  expect(await pinIds(reader)).toEqual([report.id]);
  await remove(report, author, reader);
  expect(await pinIds(reader)).toEqual([]);
  expect((await reader.get(`/reports/${report.id}`)).status).toBe(404);
  expect((await reader.get('/reports/summaries', { ids: report.id })).body.items).toEqual([]);
});

test('a reply that is capped says so, holds the newest and can be compressed', async () => {
  const reader = await app.resident();
  await sql`
    insert into reports (category, title, lat, lng, created_at, updated_at)
    select 'other', 'Melding', ${MARKET.lat}, ${MARKET.lng}, at, at
    from generate_series(0, ${PINS_PER_REPLY}::int) age,
      lateral (select ${START}::timestamptz - age * interval '1 second' as at) moment`.execute(
    app.ctx.db,
  );
  const { items, capped } = (await reader.get('/reports')).body;
  expect([items.length, capped, items[0].createdAt]).toEqual([
    PINS_PER_REPLY,
    true,
    START.toISOString(),
  ]);
  const { rawPayload } = await app.api.inject({
    url: '/reports',
    headers: { authorization: `Bearer ${reader.token}`, 'accept-encoding': 'gzip' },
  });
  expect(JSON.parse(gunzipSync(rawPayload)).items).toEqual(items);
});

test('residents who ask at the same moment each get their own pins', async () => {
  const [author, blocker] = [await app.resident(), await app.resident()];
  const elsewhere = await app.resident({ home: UTRECHT });
  const [here, there] = [await postReport(author), await postReport(elsewhere, UTRECHT)];
  await block(app, blocker, author);
  const cases = [
    [author, [here.id]],
    [blocker, []],
    [elsewhere, [there.id]],
    [app.client('wrong'), undefined],
  ];
  const crowd = Array(6).fill(cases).flat();
  const replies = await Promise.all(crowd.map(([caller]) => caller.get('/reports')));
  expect(replies.map(({ body }) => body.items?.map(({ id }) => id))).toEqual(
    crowd.map(([, ids]) => ids),
  );
});

test("in any viewport, the pins are those that the app's own rules expect", async () => {
  const reader = await app.resident();
  const meters = fc.integer({ min: -7000, max: 7000 });
  const spot = fc.tuple(meters, meters).map(([east, north]) => inSampleTown(east, north));
  const ago = fc.integer({ min: 0, max: 200 }).map((hours) => addMs(START, -hours * HOUR_MS));
  const report = fc.record({
    id: fc.uuid(),
    spot,
    createdAt: ago,
    resolvedAt: fc.option(ago, { freq: 2 }),
  });
  const samples = await fc.sample(report, { seed: 1, numRuns: 400, unbiased: true });
  const rows = samples.map(({ spot, ...row }) => ({ ...row, ...spot }));
  await app.ctx.db
    .insertInto('reports')
    .values(rows.map((row) => ({ ...row, category: 'other', title: 'Melding', updatedAt: START })))
    .execute();
  const pins = JSON.parse(JSON.stringify(rows));

  await fc.assert(
    fc.asyncProperty(spot, spot, fc.constantFrom('24h', '7d'), async (a, b, range) => {
      const [west, east] = [Math.min(a.lng, b.lng), Math.max(a.lng, b.lng)];
      const [south, north] = [Math.min(a.lat, b.lat), Math.max(a.lat, b.lat)];
      const expected = pins
        .filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east)
        .filter((pin) => isOnMap(pin, range, START) && distanceMeters(MARKET, pin) <= 5000);
      const { body } = await reader.get('/reports', {
        range,
        bbox: [west, south, east, north].join(),
      });
      const { items } = reportPins.parse(body);
      expect(items.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      const times = items.map(({ createdAt }) => createdAt);
      expect(times).toEqual(times.toSorted().reverse());
    }),
    { seed: 1, numRuns: 60 },
  );
});
