import { DELETION_GRACE_DAYS } from '@buurtbaken/schemas/privacy';
import { DAY_MS, HOUR_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { prepareDemo } from '../../services/demo/jobs.ts';
import { DEMO_RESIDENT_EMAIL as email } from '../../services/demo/addresses.ts';
import { eraseAccountsJob } from '../../services/privacy/jobs.ts';
import { postReport } from '../reports/factories.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

async function signInAsDemoResident() {
  await app.client().post('/auth/code', { email });
  const [code] = /\d{6}/.exec(app.mails.at(-1).text);
  return app.client((await app.client().post('/auth/verify', { email, code })).body.token);
}

test('the demo goes on after its resident was erased and has signed up again', async () => {
  await prepareDemo(app.ctx);
  await (await signInAsDemoResident()).post('/deletion-requests');
  app.clock.advance(DELETION_GRACE_DAYS * DAY_MS);
  await eraseAccountsJob.run(app.ctx);
  const sanne = await signInAsDemoResident();

  await prepareDemo(app.ctx);

  for (const path of ['/reports', '/events', '/help-posts', '/alerts']) {
    expect((await sanne.get(path)).body.items, path).not.toEqual([]);
  }
});

test('a refresh keeps the name and home that a demo resident chose', async () => {
  await prepareDemo(app.ctx);
  const sanne = await signInAsDemoResident();
  const { body } = await sanne.patch('/me', { displayName: 'Sam', home: { postcode: '3511 AB' } });
  await prepareDemo(app.ctx);
  expect((await sanne.get('/me')).body).toEqual(body);
});

test('a sample that its author followed up keeps its timeline in order', async () => {
  await prepareDemo(app.ctx);
  const sanne = await signInAsDemoResident();
  const [{ id }] = (await sanne.get('/reports/mine')).body.items;
  const { body } = await sanne.post(`/reports/${id}/resolve`);
  app.clock.advance(72 * HOUR_MS);
  await prepareDemo(app.ctx);
  expect((await sanne.get(`/reports/${id}`)).body.timeline).toEqual(body.timeline);
});

test('production removes the demo residents with the photos that they posted', async () => {
  await prepareDemo(app.ctx);
  const sanne = await signInAsDemoResident();
  await postReport(sanne, { photoIds: [(await uploadPhoto(sanne)).id] });

  await prepareDemo({ ...app.ctx, settings: { ...app.ctx.settings, mode: 'production' } });
  await app.runJobs();

  expect((await sanne.get('/me')).status).toBe(401);
  expect(app.storedFiles()).toEqual([]);
});
