import { expect, test } from 'vitest';
import { announceReport } from '../../services/reports/live.ts';
import { useTestApp } from '../support/test-app.ts';
import { block, draft, hide, postReport, settle, UTRECHT } from './factories.ts';

const app = useTestApp();

test("a report's life reaches an open map", async () => {
  const [author, neighbor] = [await app.resident(), await app.resident()];
  const socket = await neighbor.connect();
  const { id } = await postReport(author);
  const [pin] = (await neighbor.get('/reports')).body.items;
  await author.patch(`/reports/${id}`, { category: 'other' });
  await author.post(`/reports/${id}/resolve`);
  await author.delete(`/reports/${id}`);

  await expect.poll(() => socket.received('report:removed')).toEqual([{ id }]);
  expect(socket.received('report:changed')).toMatchObject([
    pin,
    { category: 'other', status: 'active' },
    { status: 'resolved' },
  ]);
});

test('nothing reaches those who live elsewhere or have blocked the author', async () => {
  const [author, blocker] = [await app.resident(), await app.resident()];
  const stranger = await app.resident({ home: UTRECHT });
  await block(app, blocker, author);
  const listeners = [
    [blocker, await blocker.connect()],
    [stranger, await stranger.connect()],
  ];
  const { id } = await postReport(author);
  await app.runJobs();
  await author.delete(`/reports/${id}`);

  for (const [resident, socket] of listeners) {
    await settle(resident, socket);
    expect(['report:changed', 'report:removed', 'alert:new'].flatMap(socket.received)).toEqual([]);
  }
});

test('a post that is refused at the last step is not announced', async () => {
  const author = await app.resident();
  const socket = await author.connect();
  await author.post('/reports', draft({ photoIds: [author.id] }));
  await settle(author, socket);
  expect(socket.received('report:changed')).toEqual([]);
});

test('hiding removes the pin, and showing it again brings it back', async () => {
  const report = await postReport(await app.resident());
  const socket = await (await app.resident()).connect();
  for (const visibility of ['hidden', 'visible']) {
    await hide(app, report, visibility);
    await announceReport(app.ctx, report.id);
  }
  await expect.poll(() => socket.received('report:changed')).toMatchObject([{ status: 'active' }]);
  expect(socket.received('report:removed')).toEqual([{ id: report.id }]);
});

test('a pin that moves out of an area is removed there, without its new spot', async () => {
  const author = await app.resident({ home: UTRECHT });
  const report = await postReport(author, UTRECHT);
  const socket = await (await app.resident({ home: UTRECHT })).connect();
  const { home } = (await author.patch('/me', { home: { postcode: '1371 AA' } })).body;
  await author.patch(`/reports/${report.id}`, home);

  await expect.poll(() => socket.received('report:removed')).toEqual([{ id: report.id }]);
  expect(socket.received('report:changed')).toEqual([]);
});
