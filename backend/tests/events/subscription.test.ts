import { DAY_MS } from '@buurtbaken/schemas/time';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../../core/settings.ts';
import { useTestApp } from '../support/test-app.ts';

describe('with local billing', () => {
  const app = useTestApp();

  test('buying subscribes for thirty days, once, and tells open apps', async () => {
    const anna = await app.resident();
    const socket = await anna.connect();
    const bought = { isSubscriber: true, expiresAt: '2027-04-09T10:00:00.000Z', onSale: true };
    expect((await anna.post('/subscription')).body).toEqual(bought);
    await expect.poll(() => socket.received('account:changed')).toHaveLength(1);
    app.clock.advance(DAY_MS);
    expect((await anna.post('/subscription')).body).toEqual(bought);
    app.clock.set(bought.expiresAt);
    expect((await anna.get('/subscription')).body.isSubscriber).toBe(false);
  });

  test('a subscription can be ended', async () => {
    const anna = await app.resident({ subscriber: true });
    await anna.delete('/subscription');
    expect((await anna.get('/me')).body.isSubscriber).toBe(false);
  });
});

describe('without it', () => {
  const app = useTestApp({ env: { LOCAL_BILLING: 'off' } });

  test('nothing is on sale', async () => {
    const anna = await app.resident();
    expect((await anna.post('/subscription')).body.code).toBe('billing_unavailable');
    expect((await anna.get('/subscription')).body).toMatchObject({
      isSubscriber: false,
      onSale: false,
    });
  });

  test('that is how production starts', () => {
    expect(readSettings({ NODE_ENV: 'production' }).localBilling).toBe(false);
  });
});
