import { expect, test } from 'vitest';
import { demoNews } from '../../services/demo/news.ts';
import { addDemoResidents } from '../../services/demo/residents.ts';
import { listNews } from '../../services/news/list.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

test('acceptance check 9: a resident of Zeeland is told that coverage is partial', async () => {
  const anna = await app.resident({ home: { lat: 51.4988, lng: 3.6136 } });
  expect((await anna.get('/news')).body).toMatchObject({
    province: 'Zeeland',
    coverage: 'partial',
  });
  expect((await anna.get('/news', { province: 'Utrecht' })).body.coverage).toBe('full');
});

test.each([{ province: 'Vlaanderen' }, { kind: 'sport' }, { cursor: 'x' }])(
  'the query %j is refused',
  async (query) => {
    expect((await (await app.resident()).get('/news', query)).status).toBe(400);
  },
);

test('sample news is labelled, and production never shows it', async () => {
  const residents = await addDemoResidents(app.ctx);
  await demoNews(app.ctx, residents);
  await demoNews(app.ctx, residents);
  const { items } = (await (await app.resident()).get('/news')).body;
  expect(items.map(({ isSample }) => isSample)).toEqual(Array(7).fill(true));

  const production = { ...app.ctx, settings: { ...app.ctx.settings, mode: 'production' } };
  expect((await listNews(production, residents.resident, { limit: 30 })).items).toEqual([]);
});
