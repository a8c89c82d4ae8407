import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, dayOf, instantAt } from '@buurtbaken/schemas/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { spawnServer } from '../../scripts/harness/server-process.ts';
import { blankImage } from './support/images.ts';
import { remoteClient, signIn } from './support/remote-client.ts';
import { accepted } from './support/replies.ts';

// The names that outside clients are written against, used as they would: over HTTP, on a server
// in local mode, with no field but the required ones.

const HOME = { lat: 52.0907, lng: 5.1214 };
const NUISANCE = { category: 'nuisance', title: 'Harde muziek', description: 'Al uren.', ...HOME };
const LADDER = { type: 'request', category: 'tools', title: 'Ladder gezocht', description: 'Nu.' };
const day = addDays(dayOf(new Date()), 10);
const MARKET = {
  title: 'Rommelmarkt',
  startsAt: instantAt(day, '10:00'),
  endsAt: instantAt(day, '16:00'),
  place: 'Het plein',
  scope: 'local',
  description: 'Kramen van buren.',
};

const dataDir = mkdtempSync(join(tmpdir(), 'buurtbaken-'));
let server;

beforeAll(async () => {
  server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: 'memory:' });
}, 240_000);

afterAll(async () => {
  await server?.stop('SIGKILL');
  rmSync(dataDir, { recursive: true, force: true });
});

async function resident(home = HOME) {
  const client = await signIn(server, `${randomUUID()}@example.test`);
  await accepted(client.request('PATCH', '/me', { displayName: 'Anna', home }));
  return client;
}

async function idsIn(client, path) {
  const list = await accepted(client.get(path));
  expect(list).toHaveProperty('nextCursor');
  return list.items.map(({ id }) => id);
}

function expectFields(thing, names) {
  expect(Object.keys(thing)).toEqual(expect.arrayContaining(names.split(' ')));
}

test('the server is healthy, and an error has a code and a message', async () => {
  const stranger = remoteClient(server.address);
  expect((await stranger.get('/health')).status).toBe(200);
  expect(await stranger.get('/me')).toEqual({
    status: 401,
    body: { code: 'unauthorized', message: expect.any(String) },
  });
  expect((await fetch(`${server.address}/tiles/0/0/0`)).status).toBe(200);
});

test('a home is a point, a postcode or a neighbourhood', async () => {
  const anna = await resident();
  const place = await accepted(anna.get(`/neighborhoods/lookup?${new URLSearchParams(HOME)}`));
  expectFields(place, 'id name districtName municipality province newsCoverage');
  expect((await accepted(anna.get('/neighborhoods/lookup?postcode=3511ab'))).id).toBe(place.id);

  for (const home of [HOME, { postcode: ' 3511ab ' }, { neighborhoodId: place.id }]) {
    expect((await accepted(anna.request('PATCH', '/me', { home }))).neighborhood.id).toBe(place.id);
  }
  expectFields(
    await accepted(anna.get('/me')),
    'id email displayName role neighborhoodId postcode isSubscriber subscriptionExpiresAt suspendedUntil createdAt deletionRequestedAt',
  );
});

test('reports', async () => {
  const [anna, bram] = [await resident(), await resident()];
  const photo = await accepted(anna.upload(await blankImage().jpeg().toBuffer()));
  const report = await accepted(anna.post('/reports', { ...NUISANCE, photoIds: [photo.id] }));
  expectFields(report, 'id neighborhoodId seenCount createdAt updatedAt');
  expect(report).toMatchObject({ ...NUISANCE, authorId: anna.id, status: 'active' });
  expect((await bram.get(report.photoUrls[0])).status).toBe(200);

  for (const query of ['', '?bbox=5,52,5.2,52.2&range=7d&category=nuisance', '?range=24h']) {
    expect(await idsIn(bram, `/reports${query}`)).toContain(report.id);
  }
  for (const query of ['?bbox=4,51,4.1,51.1', '?category=fire']) {
    expect(await idsIn(bram, `/reports${query}`)).not.toContain(report.id);
  }
  expectFields((await bram.get('/reports')).body.items[0], 'id category status lat lng createdAt');
  await expect
    .poll(async () => (await bram.get('/alerts')).body.items.map(({ reportId }) => reportId))
    .toContain(report.id);

  const path = `/reports/${report.id}`;
  expect((await accepted(bram.post(`${path}/confirmations`))).seenCount).toBe(1);
  expect((await accepted(anna.request('PATCH', path, { title: 'Stiller' }))).title).toBe('Stiller');
  expect((await accepted(anna.post(`${path}/resolve`))).status).toBe('resolved');
  await accepted(anna.request('DELETE', path));
  expect((await bram.get(path)).status).toBe(404);
});

test('events, their limit and the subscription that raises it', async () => {
  const [anna, bram] = [await resident(), await resident()];
  const event = await accepted(anna.post('/events', MARKET));
  expectFields(event, 'id scope municipality province title startsAt endsAt place imageUrl');
  expect(event).toMatchObject({ organizerId: anna.id, status: 'upcoming', goingCount: 0 });

  const next = addDays(day, 1);
  for (const query of ['', `from=${day}`, `to=${day}`, `from=${day}&to=${day}`, 'q=rommel']) {
    expect(await idsIn(bram, `/events?${query}`), query).toContain(event.id);
  }
  for (const query of [`from=${next}`, 'scope=regional', 'category=music']) {
    expect(await idsIn(bram, `/events?${query}`), query).not.toContain(event.id);
  }

  const repeat = { every: 'week', until: addDays(day, 14) };
  await accepted(anna.post('/events', { ...MARKET, title: 'Koffieochtend', repeat }));
  expect(await idsIn(bram, '/events?q=koffieochtend')).toHaveLength(3);
  expect(await anna.post('/events', MARKET)).toMatchObject({
    status: 429,
    body: { code: 'event_limit' },
  });
  expect((await accepted(anna.get('/subscription'))).isSubscriber).toBe(false);
  expect((await accepted(anna.post('/subscription'))).isSubscriber).toBe(true);
  await accepted(anna.post('/events', MARKET));

  const path = `/events/${event.id}`;
  expect((await accepted(bram.request('PUT', `${path}/attendance`))).goingCount).toBe(1);
  expect((await accepted(bram.request('DELETE', `${path}/attendance`))).goingCount).toBe(0);
  expect((await accepted(anna.request('PATCH', path, { place: 'De Brink' }))).place).toBe(
    'De Brink',
  );
  expect(String(await accepted(bram.get(`${path}/calendar.ics`)))).toContain('SUMMARY:Rommelmarkt');
  expect((await accepted(anna.post(`${path}/cancel`))).status).toBe('cancelled');
});

test('help posts, conversations and flags', async () => {
  const [anna, bram] = [await resident(), await resident()];
  const post = await accepted(anna.post('/help-posts', { ...LADDER, needBy: day }));
  expectFields(post, 'id neighborhoodId createdAt');
  expect(post).toMatchObject({ ...LADDER, needBy: day, authorId: anna.id, status: 'open' });
  expect(await idsIn(bram, '/help-posts?type=request&category=tools')).toContain(post.id);
  for (const query of ['type=offer', 'category=pets']) {
    expect(await idsIn(bram, `/help-posts?${query}`), query).not.toContain(post.id);
  }

  const context = { contextType: 'help', contextId: post.id };
  const conversation = await accepted(bram.post('/conversations', context));
  expectFields(conversation, 'id contextType contextId lastMessageAt');
  expect(conversation.participantIds.sort()).toEqual([anna.id, bram.id].sort());
  expect(await idsIn(anna, '/conversations')).toEqual([conversation.id]);
  expect(await idsIn(anna, `/conversations/${conversation.id}/messages`)).toEqual([]);

  const target = { targetType: 'help', targetId: post.id };
  const flag = await accepted(bram.post('/flags', { ...target, reason: 'spam' }));
  expect(flag).toMatchObject({ ...target, reporterId: bram.id, reason: 'spam', status: 'open' });
  const moderator = await signIn(server, 'moderator@example.test');
  expect((await accepted(moderator.get('/moderation/queue'))).items).toContainEqual(
    expect.objectContaining(target),
  );
});

test('news', async () => {
  const sanne = await signIn(server, 'resident@example.test');
  const { items, coverage } = await accepted(sanne.get('/news?kind=police'));
  expectFields(items[0], 'id kind province title source url imageUrl publishedAt');
  expect(coverage).toBe('full');
  expect((await accepted(sanne.get('/news?province=Zeeland'))).coverage).toBe('partial');
});

// Tried again for the one run in which midnight falls between the start and the guess.
test('the game', { retry: 1 }, async () => {
  const anna = await resident();
  expect(await accepted(anna.get('/game/today'))).toMatchObject({ status: 'ready', guesses: [] });
  expect((await accepted(anna.post('/game/start'))).status).toBe('playing');
  expect((await accepted(anna.post('/game/guesses', { word: 'FIETS' }))).guesses).toHaveLength(1);
});

test('feedback and deletion', async () => {
  const anna = await resident();
  expect((await accepted(anna.post('/feedback', { text: 'Fijne app' }))).text).toBe('Fijne app');
  await accepted(anna.post('/deletion-requests'));
  expect((await anna.get('/me')).status).toBe(401);
});

// HTTP libraries name a type even when they send nothing: axios and curl name a form.
test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'an empty body of type %s counts as none',
  async (type) => {
    const anna = await resident();
    const { id } = await accepted(anna.post('/reports', NUISANCE));
    const headers = { authorization: `Bearer ${anna.token}`, 'content-type': type };
    for (const path of ['/subscription', `/reports/${id}/resolve`]) {
      const { status } = await fetch(server.address + path, { method: 'POST', headers, body: '' });
      expect(status, path).toBe(200);
    }
  },
);
