import { addMs, DAY_MS, instantAt, MINUTE_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transaction } from '../../core/context.ts';
import { deliverAlerts } from '../../services/alerts/delivery.ts';
import { sweepAlertsJob } from '../../services/alerts/jobs.ts';
import { inSampleTown } from '../../services/demo/residents.ts';
import { alertNeighborsJob } from '../../services/reports/jobs.ts';
import { block, hide, inbox, MARKET, postReport, settle, UTRECHT } from '../reports/factories.ts';
import { POSTGRES_URL } from '../support/databases.ts';
import { START, useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const SETTINGS = '/me/notification-settings';

async function alerted(fields = {}) {
  const author = await app.resident();
  const report = await postReport(author, fields);
  await app.runJobs();
  return { author, report, url: `/reports/${report.id}` };
}

async function isWaitedFor(tx) {
  const { rows } = await sql`
    select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
  `.execute(tx.db);
  return rows.length > 0;
}

test('a neighbour gets the same alert live and in the inbox; the author gets none', async () => {
  const neighbor = await app.resident();
  const socket = await neighbor.connect();
  const { author, report } = await alerted();

  const { body } = await neighbor.get('/alerts');
  expect(body).toMatchObject({
    unreadCount: 1,
    items: [
      {
        type: 'report_new',
        reportId: report.id,
        eventId: null,
        title: report.title,
        category: 'nuisance',
        place: 'Binnenstad',
        point: MARKET,
        silent: false,
        isRead: false,
      },
    ],
  });
  await expect.poll(() => socket.received('alert:new')).toEqual(body.items);
  expect(await inbox(author)).toEqual([]);
});

test.each([
  [900, {}, 1],
  [1100, {}, 0],
  [2900, { subscriber: true }, 1],
  [3100, { subscriber: true }, 0],
  [1100, { subscriptionExpiresAt: addMs(START, -1) }, 0],
  [100, { neighborhoodId: '0344-utrecht', subscriber: true }, 0],
])('at %i m, a resident with %o gets %i alerts', async (meters, columns, count) => {
  const neighbor = await app.resident({ home: inSampleTown(meters - 1500, 0), ...columns });
  const socket = await neighbor.connect();
  await alerted(inSampleTown(-1500, 0));
  await settle(neighbor, socket);
  expect(await inbox(neighbor)).toHaveLength(count);
  expect(socket.received('alert:new')).toHaveLength(count);
});

test('the job dies halfway and restarts, then the report is edited: one alert each', async () => {
  const [author, reached, missed] = [
    await app.resident(),
    await app.resident(),
    await app.resident(),
  ];
  const socket = await reached.connect();
  const { id } = await postReport(author);
  await deliverAlerts(app.ctx, { type: 'report_new', reportId: id }, [reached.id]);
  await app.runJobs();
  await author.patch(`/reports/${id}`, { title: 'Brand op het plein', category: 'fire' });
  await app.runJobs();

  for (const neighbor of [reached, missed]) {
    expect(await inbox(neighbor)).toMatchObject([{ title: 'Brand op het plein' }]);
  }
  await settle(reached, socket);
  expect(socket.received('alert:new')).toHaveLength(1);
});

test('two servers that deliver at once give one alert each', async () => {
  const { report } = await alerted();
  const neighbors = [await app.resident(), await app.resident()];
  const ids = neighbors.map(({ id }) => id);
  const notice = { type: 'report_new', reportId: report.id };
  await Promise.all([ids, ids.toReversed()].map((order) => deliverAlerts(app.ctx, notice, order)));
  for (const neighbor of neighbors) expect(await inbox(neighbor)).toHaveLength(1);
});

test('those who tapped "Seen too" hear of each update and of the resolution', async () => {
  const { author, url } = await alerted();
  const [witness, bystander] = [
    await app.resident({ home: inSampleTown(1500, 0) }),
    await app.resident(),
  ];
  await witness.patch(SETTINGS, { categories: [] });
  await witness.post(`${url}/confirmations`);
  for (const [step, body] of [
    ['updates', { text: 'Politie gebeld' }],
    ['updates', { text: 'Politie is er' }],
    ['resolve', { note: 'Weer stil' }],
  ]) {
    app.clock.advance(MINUTE_MS);
    await author.post(`${url}/${step}`, body);
    await app.runJobs();
  }

  expect(await inbox(witness)).toMatchObject([
    { type: 'report_resolved', text: 'Weer stil' },
    { type: 'report_update', text: 'Politie is er' },
    { type: 'report_update', text: 'Politie gebeld' },
  ]);
  expect(await inbox(bystander)).toEqual([]);
});

test.each([
  ['is hidden', ({ report }) => hide(app, report)],
  ['is deleted', ({ author, url }) => author.delete(url)],
  ['is from someone now blocked', ({ author }, neighbor) => block(app, neighbor, author)],
  ['is no longer in the area', (_post, neighbor) => neighbor.patch('/me', { home: UTRECHT })],
])('an alert disappears when its report %s', async (_name, remove) => {
  const neighbor = await app.resident();
  const post = await alerted();
  expect((await neighbor.get('/alerts/unread')).body).toEqual({ unreadCount: 1 });
  await remove(post, neighbor);
  expect((await neighbor.get('/alerts')).body).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('a report that is deleted before its job runs alerts nobody', async () => {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const socket = await neighbor.connect();
  await author.delete(`/reports/${(await postReport(author)).id}`);
  await app.runJobs();
  await settle(neighbor, socket);
  expect(socket.received('alert:new')).toEqual([]);
});

test('no alert follows a removal that overtakes its job', async () => {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const socket = await neighbor.connect();
  const { id } = await postReport(author);
  let job;
  await transaction(app.ctx, async (tx) => {
    await hide({ ctx: tx }, { id });
    job = alertNeighborsJob.run(app.ctx, { reportId: id });
    // The embedded database runs one transaction at a time; PostgreSQL shows who waits.
    if (POSTGRES_URL) await expect.poll(() => isWaitedFor(tx)).toBe(true);
  });
  await job;
  await settle(neighbor, socket);
  expect(socket.received('alert:new')).toEqual([]);
});

test.runIf(POSTGRES_URL)('"Seen too" does not wait until the alerts are stored', async () => {
  const [author, witness] = [await app.resident(), await app.resident()];
  const { id } = await postReport(author);
  await transaction(app.ctx, async (tx) => {
    await alertNeighborsJob.run(tx, { reportId: id });
    const { body } = await witness.post(`/reports/${id}/confirmations`);
    expect(body).toMatchObject({ seenCount: 1 });
  });
});

test.runIf(POSTGRES_URL)('"Seen too" waits for a removal that is under way', async () => {
  const [author, witness] = [await app.resident(), await app.resident()];
  const { id } = await postReport(author);
  let confirming;
  await transaction(app.ctx, async (tx) => {
    await hide({ ctx: tx }, { id });
    confirming = witness.post(`/reports/${id}/confirmations`);
    await expect.poll(() => isWaitedFor(tx)).toBe(true);
  });
  expect((await confirming).status).toBe(404);
});

test('an alert says that its report has since been resolved', async () => {
  const neighbor = await app.resident();
  const { author, url } = await alerted({ category: 'fire' });
  expect(await inbox(neighbor)).toMatchObject([{ type: 'report_new', isResolved: false }]);
  await author.post(`${url}/resolve`, {});
  expect(await inbox(neighbor)).toMatchObject([{ type: 'report_new', isResolved: true }]);
});

test('the inbox is paged, and marking as read touches only my own alerts', async () => {
  const [reader, other] = [await app.resident(), await app.resident()];
  for (let count = 0; count < 3; count++) await alerted();
  const first = (await reader.get('/alerts', { limit: 2 })).body;
  const second = (await reader.get('/alerts', { cursor: first.nextCursor })).body;
  const ids = [...first.items, ...second.items].map(({ id }) => id);

  expect([ids.length, new Set(ids).size]).toEqual([3, 3]);
  expect((await reader.post('/alerts/read', { ids: [ids[0]] })).body).toEqual({ unreadCount: 2 });
  expect((await inbox(reader)).map(({ isRead }) => isRead)).toEqual([true, false, false]);
  expect((await reader.post('/alerts/read')).body).toEqual({ unreadCount: 0 });
  expect((await other.get('/alerts/unread')).body).toEqual({ unreadCount: 3 });
});

test('categories that are off give no alert; quiet hours a silent one, except for fire', async () => {
  app.clock.set(instantAt('2027-07-01', '23:30'));
  const [sleeper, deepSleeper] = [await app.resident(), await app.resident()];
  for (const resident of [sleeper, deepSleeper]) {
    await resident.patch(SETTINGS, { categories: ['nuisance', 'fire'] });
    await resident.patch(SETTINGS, { quietHours: { from: '23:00', until: '07:00' } });
  }
  await deepSleeper.patch(SETTINGS, { fireBreaksThrough: false });
  for (const category of ['traffic', 'nuisance', 'fire']) await alerted({ category });

  const silences = async (resident) =>
    Object.fromEntries((await inbox(resident)).map(({ category, silent }) => [category, silent]));
  expect(await silences(sleeper)).toEqual({ nuisance: true, fire: false });
  expect(await silences(deepSleeper)).toEqual({ nuisance: true, fire: true });
});

test('settings start with everything on, and bad quiet hours are refused', async () => {
  const resident = await app.resident();
  for (const until of ['25:00', '22:00']) {
    const { body } = await resident.patch(SETTINGS, { quietHours: { from: '22:00', until } });
    expect(body.fields).toHaveProperty(['quietHours.until']);
  }
  const { body } = await resident.get(SETTINGS);
  expect(body).toMatchObject({
    categories: { length: 7 },
    quietHours: null,
    fireBreaksThrough: true,
  });
});

test('alerts are kept for thirty days', async () => {
  const neighbor = await app.resident();
  await alerted();
  app.clock.advance(2 * DAY_MS);
  const { report } = await alerted();
  app.clock.advance(29 * DAY_MS);
  await sweepAlertsJob.run(app.ctx);
  expect(await inbox(neighbor)).toMatchObject([{ reportId: report.id }]);
});
