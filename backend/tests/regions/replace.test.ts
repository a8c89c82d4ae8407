import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { placeEverythingAgain } from '../../services/regions/replace.ts';
import { starterRegion } from '../../services/regions/load.ts';
import { SAMPLE_TOWN_CENTER } from '../../services/regions/sample-town.ts';
import { START, useTestApp } from '../support/test-app.ts';
import { ALL_AREAS, collection, feature, useInstaller } from './support/sources.ts';

const app = useTestApp();
const { install, file } = useInstaller();
const installWith = async (features) =>
  (await install({ areas: [file('areas.json', collection(features))] })).region;

const starter = await starterRegion();
const installed = await installWith(ALL_AREAS);
const SPOT = { lat: 52.01, lng: 5.0295 };

/** Starts a server with a region. */
function startWith(region) {
  app.ctx.region = region;
  return placeEverythingAgain({ ...app.ctx });
}

beforeEach(() => startWith(starter));

async function residentWithPosts(home) {
  const resident = await app.resident({ home });
  const text = { title: 'Fiets gevonden', description: 'Bij de brug' };
  const times = { startsAt: '2027-03-12T10:00:00Z', endsAt: '2027-03-12T12:00:00Z' };
  await resident.post('/reports', { ...text, ...home, category: 'lost_found' });
  await resident.post('/help-posts', { ...text, type: 'offer', category: 'tools' });
  const event = await resident.post('/events', {
    ...text,
    ...times,
    place: 'De brug',
    scope: 'local',
  });
  await resident.put(`/events/${event.body.id}/attendance`);
  return resident;
}

async function storedAreas() {
  const { rows } = await sql`select
    (select neighborhood_id from users) as "user",
    (select neighborhood_id from reports) as report,
    (select neighborhood_id from help_posts) as help,
    (select neighborhood_id from event_attendances) as attendance,
    (select municipality_id || ' ' || province from events) as event`.execute(app.ctx.db);
  return rows[0];
}

async function addReports(count) {
  await sql`
    insert into reports (neighborhood_id, category, title, lat, lng, created_at, updated_at)
    select 'old', 'other', 'Melding', ${SPOT.lat}, ${SPOT.lng}, ${START}, ${START}
    from generate_series(1, ${count}::int)`.execute(app.ctx.db);
}

async function reportsByNeighborhood() {
  const { rows } =
    await sql`select neighborhood_id as id, count(*)::int from reports group by 1`.execute(
      app.ctx.db,
    );
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}

test('residents and their posts follow a change of region', async () => {
  const resident = await residentWithPosts(SPOT);
  await startWith(installed);

  const id = 'BU05180001';
  expect(await storedAreas()).toEqual({
    user: id,
    report: id,
    help: id,
    attendance: id,
    event: 'GM0518 Fryslân',
  });
  expect((await resident.get('/me')).body.neighborhood.name).toBe('Duinzicht');
  for (const [path, query] of [['/reports'], ['/help-posts'], ['/events', { scope: 'local' }]]) {
    expect((await resident.get(path, query)).body.items, path).toHaveLength(1);
  }
});

test('a code that is reused for another area takes nobody along', async () => {
  await startWith(installed);
  await residentWithPosts(SPOT);
  const swapped = collection(ALL_AREAS).replace(
    /BU0518000([01])/g,
    (_, digit) => `BU0518000${1 - digit}`,
  );
  await startWith(await installWith(JSON.parse(swapped).features));
  expect(await storedAreas()).toMatchObject({
    user: 'BU05180000',
    report: 'BU05180000',
    help: 'BU05180000',
  });
});

test('what falls outside a region is kept, and returns with a later one', async () => {
  const resident = await residentWithPosts(SAMPLE_TOWN_CENTER);
  const before = await storedAreas();
  expect(Object.values(before)).not.toContain(null);

  await startWith(installed);
  expect(await storedAreas()).toMatchObject({ user: null, report: null, help: null });
  expect((await resident.get('/reports')).body.code).toBe('onboarding_required');

  await startWith(starter);
  expect(await storedAreas()).toEqual(before);
});

test('a resident whose rounded home lies just over the border stays in their neighbourhood', async () => {
  await startWith(installed);
  const resident = await app.resident({ home: { lat: 52.01, lng: 5.0399 } });
  expect(installed.locate({ lat: resident.homeLat, lng: resident.homeLng }).id).not.toBe(
    resident.neighborhoodId,
  );

  await startWith(
    await installWith([...ALL_AREAS, feature('BU07960001', 'Nieuw', [5.32, 52.1, 5.34, 52.12])]),
  );
  expect((await resident.get('/me')).body.neighborhood.id).toBe(resident.neighborhoodId);
});

test('a start with the same region places nothing', async () => {
  await addReports(1);
  await startWith(starter);
  expect(await reportsByNeighborhood()).toEqual({ old: 1 });
});

/** The installed region, telling `onLookup` how many points it has placed. */
function watched(onLookup) {
  let count = 0;
  return { ...installed, locate: (point) => (onLookup(++count), installed.locate(point)) };
}

const crashingAt = (limit) =>
  watched((count) => {
    if (count === limit) throw new Error('power cut');
  });

test('servers that start together share the work, and each waits for all of it', async () => {
  await addReports(4500);
  let lookups = 0;
  const region = watched((count) => (lookups = count));
  const seen = await Promise.all(
    [1, 2, 3].map(() => startWith(region).then(reportsByNeighborhood)),
  );
  expect(seen).toEqual(Array(3).fill({ BU05180001: 4500 }));
  expect(lookups).toBe(4500);
});

test('an interrupted start carries on where it stopped', async () => {
  await addReports(4500);
  await expect(startWith(crashingAt(4200))).rejects.toThrow('power cut');
  await startWith(crashingAt(1000));
  expect(await reportsByNeighborhood()).toEqual({ BU05180001: 4500 });
});

test('going back to the old region after an interrupted start undoes the half', async () => {
  await addReports(2500);
  await expect(startWith(crashingAt(2200))).rejects.toThrow('power cut');
  await startWith(starter);
  expect(await reportsByNeighborhood()).toEqual({ [starter.locate(SPOT).id]: 2500 });
});

test('of two servers that start with different regions, one stops', async () => {
  await addReports(4500);
  const results = await Promise.allSettled(
    [installed, { ...installed, id: randomUUID() }].map(startWith),
  );
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('different region'),
  ]);
});
