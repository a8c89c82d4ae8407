import { DELETION_GRACE_DAYS } from '@buurtbaken/schemas/privacy';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { startSession } from '../../services/accounts/sessions.ts';
import { eraseAccountsJob } from '../../services/privacy/jobs.ts';
import { useTestApp } from '../support/test-app.ts';
import { livedInAccount, tablesHolding, tablesReferringToUsers } from './support.ts';

const app = useTestApp();
const GRACE_MS = DELETION_GRACE_DAYS * DAY_MS;
const signInAgain = async ({ id }) => app.client(await startSession(app.ctx, id));

async function waitFor(milliseconds) {
  app.clock.advance(milliseconds);
  await eraseAccountsJob.run(app.ctx);
  await app.runJobs();
}

async function erase(resident) {
  expect((await resident.post('/deletion-requests')).status).toBe(201);
  await waitFor(GRACE_MS);
}

test('a request marks the account and signs it out everywhere', async () => {
  const anna = await app.resident();
  const tablet = await signInAgain(anna);
  const socket = await tablet.connect();
  expect((await anna.post('/deletion-requests')).body).toEqual({
    requestedAt: '2027-03-10T10:00:00.000Z',
    erasesAt: '2027-03-24T10:00:00.000Z',
  });
  expect([(await anna.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 401]);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await app.client().post('/deletion-requests')).status).toBe(401);
});

test('until the fourteenth day has passed, signing in and cancelling keeps the account', async () => {
  const anna = await app.resident();
  await anna.post('/deletion-requests');
  await waitFor(GRACE_MS - 1);
  const back = await signInAgain(anna);
  expect((await back.get('/me')).body.deletionRequestedAt).toBe('2027-03-10T10:00:00.000Z');
  expect((await back.delete('/deletion-requests')).body.deletionRequestedAt).toBeNull();
  await waitFor(GRACE_MS);
  expect((await back.get('/me')).body.displayName).toBe('Anna');
});

test('signing in or asking again does not put the erasure off', async () => {
  const anna = await app.resident();
  await anna.post('/deletion-requests');
  await waitFor(GRACE_MS - 1);
  await (await signInAgain(anna)).post('/deletion-requests');
  await waitFor(1);
  expect(await tablesHolding(app, anna.id)).toEqual([]);
});

test('after erasure no table, job, file or log line holds anything of the person', async () => {
  const { zoe, frontDoor, bosReport } = await livedInAccount(app);
  const traces = [
    zoe.id,
    'geheim',
    zoe.postcode,
    `${zoe.homeLat},`,
    frontDoor.lat.toFixed(5).slice(0, -1),
  ];
  // A new table that refers to users fails here until the account above has a row in it.
  expect(await tablesHolding(app, zoe.id)).toEqual(
    expect.arrayContaining(await tablesReferringToUsers(app)),
  );
  for (const trace of traces) expect(await tablesHolding(app, trace), trace).not.toEqual([]);

  await erase(zoe);

  for (const trace of traces) expect(await tablesHolding(app, trace), trace).toEqual([]);
  expect(app.logLines.join()).not.toMatch(/geheim|erasure failed/i);
  const photos = await app.ctx.db.selectFrom('photos').select(['id', 'ownerId']).execute();
  expect(new Set(photos.map(({ ownerId }) => ownerId))).toEqual(new Set([bosReport.author.id]));
  const strayFiles = app
    .storedFiles()
    .filter((path) => !photos.some(({ id }) => path.includes(id)));
  expect(strayFiles).toEqual([]);
});

test('their posts stay without an author, and what their neighbour made is whole', async () => {
  const { zoe, bo, report, helpPost, event, bosReport, bosEvent, chat } = await livedInAccount(app);
  const read = async (path) => (await bo.get(path)).body;
  await erase(zoe);

  expect(await read(`/reports/${report.id}`)).toMatchObject({
    title: report.title,
    author: null,
    photoUrls: [],
    approximate: true,
  });
  expect(await read(`/help-posts/${helpPost.id}`)).toMatchObject({
    author: null,
    status: 'closed',
  });
  expect(await read(`/events/${event.id}`)).toMatchObject({ organizer: null, status: 'cancelled' });
  expect((await read('/alerts')).items).toContainEqual(
    expect.objectContaining({ type: 'event_cancelled' }),
  );

  const { seenCount, photoUrls } = await read(`/reports/${bosReport.id}`);
  expect([seenCount, (await bo.get(photoUrls[0])).status]).toEqual([0, 200]);
  expect((await read(`/events/${bosEvent.id}`)).goingCount).toBe(bosEvent.goingCount);
  expect((await read(`/conversations/${chat.id}/messages`)).items).toMatchObject([
    { text: 'Woorden van Bo' },
  ]);
  expect((await bo.get('/conversations')).status).toBe(200);
});
