import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { freePort } from '../../../scripts/harness/free-port.ts';
import { DEFAULT_WRITE_RATE } from '../../api/route.ts';
import { useTestApp } from '../support/test-app.ts';

const metricsPort = await freePort();
const app = useTestApp({
  env: { CORS_ORIGINS: 'https://app.example.nl', METRICS_PORT: String(metricsPort) },
});
const json = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '{"displayName":', 400],
  ['a body over 64 kB', JSON.stringify({ displayName: 'a'.repeat(70_000) }), 413],
  ['deep nesting', `{"extra":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400],
  ['a prototype key', '{"__proto__":{"role":"moderator"}}', 400],
  ['a NUL character', '{"displayName":"An\\u0000na"}', 400],
  ['no body', '', 200],
])('%s', async (_name, body, status) => {
  expect((await (await app.resident()).request('PATCH', '/me', body, json)).status).toBe(status);
});

test('writes have a rate by default, per user', async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  for (let sent = 0; sent < DEFAULT_WRITE_RATE.max; sent += 1)
    await anna.patch('/me', { language: 'none' });
  expect((await anna.patch('/me', {})).body.code).toBe('rate_limit');
  expect((await bram.patch('/me', {})).status).toBe(200);
  app.clock.advance(MINUTE_MS);
  expect((await anna.patch('/me', {})).status).toBe(200);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  for (const address of ['192.0.2.1', '192.0.2.2']) {
    await app.client().request('POST', '/auth/code', {}, { 'x-forwarded-for': address });
  }
  expect(await app.ctx.db.selectFrom('rateLimits').select('uses').execute()).toEqual([{ uses: 2 }]);
});

test('replies carry the security headers, and personal ones are never cached', async () => {
  const { headers } = await (await app.resident()).get('/me');
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
  expect(headers['content-security-policy']).toContain("default-src 'none';script-src 'self';");
});

test('only the listed origins may call from a browser', async () => {
  const allowed = async (origin) =>
    (await app.client().request('GET', '/health', undefined, { origin })).headers[
      'access-control-allow-origin'
    ];
  expect(await allowed('https://app.example.nl')).toBe('https://app.example.nl');
  expect(await allowed('https://other.example.nl')).toBeUndefined();
});

test('the log names the route, and nothing of the person', async () => {
  const anna = await app.resident();
  await anna.get('/neighborhoods/lookup?lat=52.09074&lng=5.12142');
  await expect.poll(() => app.logLines.join()).toContain('"route":"/neighborhoods/lookup"');
  for (const secret of [anna.token, anna.email, '52.09074', '127.0.0.1'])
    expect(app.logLines.join()).not.toContain(secret);
});

test('metrics are on their own port only', async () => {
  await app.client().get('/ready');
  expect((await app.client().get('/metrics')).status).toBe(404);
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1',
  );
});

test.each(['/app/..%2f..%2fpackage.json', '/app/%00.js', '/%zz'])(
  '%s is refused in the usual form',
  async (path) => {
    const { status, body } = await app.client().get(path);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  },
);
