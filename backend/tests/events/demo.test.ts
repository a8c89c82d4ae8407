import { rangeOfChip } from '@buurtbaken/schemas/event-rules';
import { EVENT_CATEGORIES } from '@buurtbaken/schemas/events';
import { expect, test } from 'vitest';
import { startSession } from '../../services/accounts/sessions.ts';
import { demoEvents } from '../../services/demo/events.ts';
import { addDemoResidents } from '../../services/demo/residents.ts';
import { useTestApp } from '../support/test-app.ts';
import { listed } from './factories.ts';

const app = useTestApp();

test('the sample town has something for every chip and category, also weeks later', async () => {
  const residents = await addDemoResidents(app.ctx);
  const signIn = async ({ id }) => app.client(await startSession(app.ctx, id));
  const sanne = await signIn(residents.resident);

  for (const moment of ['2027-03-10T10:00Z', '2027-04-04T21:50Z']) {
    app.clock.set(moment);
    await demoEvents(app.ctx, residents);
    const all = await listed(sanne, { limit: 100 });
    await demoEvents(app.ctx, residents);
    expect(await listed(sanne, { limit: 100 })).toEqual(all);
    expect(new Set(all.map(({ category }) => category))).toEqual(new Set(EVENT_CATEGORIES));
    for (const chip of ['today', 'tomorrow', 'weekend']) {
      expect(await listed(sanne, rangeOfChip(chip, app.clock.now())), chip).not.toEqual([]);
    }
  }

  const regional = await listed(sanne, { scope: 'regional' });
  expect(new Set(regional.map(({ municipality }) => municipality))).toEqual(
    new Set(['Voorbeeldam', 'Almere', 'Dronten', 'Lelystad']),
  );
  expect((await sanne.get('/events/quota')).body.used).toBe(0);
  for (const organizer of Object.values(residents)) {
    const { used, limit } = (await (await signIn(organizer)).get('/events/quota')).body;
    expect(used).toBeLessThanOrEqual(limit);
  }
});
