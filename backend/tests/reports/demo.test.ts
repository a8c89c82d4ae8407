import { REPORT_CATEGORIES } from '@buurtbaken/schemas/report-categories';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { startSession } from '../../services/accounts/sessions.ts';
import { demoReports } from '../../services/demo/reports.ts';
import { addDemoResidents } from '../../services/demo/residents.ts';
import { useTestApp } from '../support/test-app.ts';
import { inbox, pinIds } from './factories.ts';

const app = useTestApp();

test('the sample town has every category today, and still does a month later', async () => {
  const residents = await addDemoResidents(app.ctx);
  await demoReports(app.ctx, residents);
  const resident = app.client(await startSession(app.ctx, residents.resident.id));
  const ids = await pinIds(resident);

  app.clock.advance(30 * DAY_MS);
  await demoReports(app.ctx, residents);
  const { items } = (await resident.get('/reports')).body;
  expect(items.map(({ id }) => id)).toEqual(ids);
  expect(new Set(items.map(({ category }) => category))).toEqual(new Set(REPORT_CATEGORIES));
  expect(items.filter(({ status }) => status === 'resolved')).toHaveLength(1);
  expect(await inbox(resident)).toHaveLength(3);
});
