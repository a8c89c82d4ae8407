import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';
import { livedInAccount } from './support.ts';

const app = useTestApp();

test('the download has every kind of my data, with working links to my photos', async () => {
  const { zoe, report } = await livedInAccount(app);
  const { body } = await zoe.get('/me/data');

  expect(Object.keys(body).filter((kind) => body[kind].length === 0)).toEqual([]);
  expect(body).toMatchObject({
    account: { email: zoe.email, postcode: zoe.postcode },
    reports: [{ title: report.title }],
    messages: [{ text: 'Mijn geheime nummer' }],
    feedback: [{ text: 'Geheime tip' }],
    games: [{ score: 900 }],
  });
  expect(body.photos).toHaveLength(4);
  for (const { url } of body.photos) {
    const { pathname, search } = new URL(url);
    expect((await app.client().get(pathname + search)).status).toBe(200);
  }
});

test("it has nothing of other people's, and no secret", async () => {
  const { zoe, bo } = await livedInAccount(app);
  const text = (await zoe.get('/me/data')).raw.toString();
  expect(text).not.toMatch(/van Bo|van Cas|token|sessionId/i);
  expect(text).not.toContain(bo.email);
  expect((await bo.get('/me/data')).raw.toString()).not.toMatch(/geheim/i);
  expect((await app.client().get('/me/data')).status).toBe(401);
});
