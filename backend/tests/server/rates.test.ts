import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { beforeEach, expect, test } from 'vitest';
import { readSettings } from '../../core/settings.ts';
import { useTestApp } from '../support/test-app.ts';

const READS = 3;
const app = useTestApp({ env: { READS_PER_MINUTE: String(READS), TRUSTED_PROXIES: '127.0.0.1' } });

// The counts are in memory, so each test takes a later hour than the last.
let hours = 0;
beforeEach(() => app.clock.advance(++hours * 60 * MINUTE_MS));

const statusFrom = async (address, path = '/region') =>
  (await app.client().request('GET', path, undefined, { 'x-forwarded-for': address })).status;

test('only production limits reads unless told to', () => {
  expect(readSettings({ NODE_ENV: 'production' }).readsPerMinute).toBe(1200);
  expect(readSettings({}).readsPerMinute).toBe(0);
});

test("an account's reads and connections share one rate, which leaves its writes alone", async () => {
  const [anna, bram] = [await app.resident(), await app.resident()];
  await anna.connect();
  for (const path of ['/reports', '/events']) expect((await anna.get(path)).status).toBe(200);

  app.clock.advance(MINUTE_MS / 2);
  expect(await anna.get('/me')).toMatchObject({
    status: 429,
    body: { code: 'rate_limit' },
    headers: { 'retry-after': '30' },
  });
  await expect(anna.connect()).rejects.toThrow('rate_limit');
  expect((await anna.patch('/me', {})).status).toBe(200);
  expect((await bram.get('/me')).status).toBe(200);

  app.clock.advance(MINUTE_MS / 2);
  expect((await anna.get('/me')).status).toBe(200);
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8:0:1::a', '2001:db8:0:1::b', '2001:db8:0:2::a'],
])(
  'behind a proxy, %s shares its public reads with %s and not with %s',
  async (one, same, other) => {
    for (let read = 0; read < READS * 10; read += 1) expect(await statusFrom(one)).toBe(200);
    expect([await statusFrom(same), await statusFrom(other)]).toEqual([429, 200]);
    expect([await statusFrom(one, '/health'), await statusFrom(one, '/ready')]).toEqual([200, 200]);
  },
);
