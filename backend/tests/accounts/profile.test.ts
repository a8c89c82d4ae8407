import { distanceMeters } from '@buurtbaken/schemas/geo';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const domTower = { lat: 52.09074, lng: 5.12142 };

test('a home is resolved to its neighbourhood and kept rounded', async () => {
  const anna = await app.resident();
  const { body } = await anna.patch('/me', { displayName: '  Anna  B ', home: domTower });
  expect(body).toMatchObject({ displayName: 'Anna B', neighborhood: { municipality: 'Utrecht' } });
  expect(body.home).not.toEqual(domTower);
  expect(distanceMeters(body.home, domTower)).toBeLessThan(100);
  expect((await anna.get('/me')).body).toEqual(body);
});

test.each([' 3511ab ', '3511 ab'])('the postcode "%s" is 3511 AB', async (postcode) => {
  const { body } = await (await app.resident()).patch('/me', { home: { postcode } });
  expect(body).toMatchObject({ postcode: '3511 AB', neighborhood: { province: 'Utrecht' } });
});

test.each(['0123 AB', '3511 SS', '3511'])('the postcode "%s" is refused', async (postcode) => {
  const { body } = await (await app.resident()).patch('/me', { home: { postcode } });
  expect(body.fields).toEqual({ 'home.postcode': { code: 'postcode_format' } });
  expect(body.message).toContain('1234 AB');
});

test('a home abroad is refused and changes nothing', async () => {
  const anna = await app.resident();
  const { body } = await anna.patch('/me', {
    displayName: 'Annette',
    home: { lat: 48.85, lng: 2.35 },
  });
  expect(body.code).toBe('outside_country');
  expect((await anna.get('/me')).body.displayName).toBe('Anna');
});

test('a resident moves five times a day at most', async () => {
  const anna = await app.resident();
  const move = (step) => anna.patch('/me', { home: { ...domTower, lat: 52.09 + step / 100 } });
  for (let step = 0; step < 5; step += 1) expect((await move(step)).status).toBe(200);
  expect((await move(5)).body.code).toBe('home_limit');
  app.clock.advance(DAY_MS);
  expect((await move(5)).status).toBe(200);
});

test('a badge is for subscribers and goes when the subscription ends', async () => {
  expect((await (await app.resident()).patch('/me', { badge: 'star' })).status).toBe(403);
  const subscriber = await app.resident({
    subscriptionExpiresAt: new Date(app.clock.now().getTime() + DAY_MS),
  });
  expect((await subscriber.patch('/me', { badge: 'star' })).body.badge).toBe('star');
  app.clock.advance(DAY_MS);
  expect((await subscriber.get('/me')).body).toMatchObject({ badge: null, isSubscriber: false });
});

test('fields that are not the user’s to set are ignored', async () => {
  const { body } = await (
    await app.resident()
  ).patch('/me', { role: 'moderator', isSubscriber: true });
  expect(body).toMatchObject({ role: 'resident', isSubscriber: false });
});

test('a suspended user cannot take another name', async () => {
  const anna = await app.resident({ suspendedUntil: new Date('2099-01-01') });
  expect((await anna.patch('/me', { displayName: 'Iemand anders' })).body.code).toBe('suspended');
  expect((await anna.patch('/me', { language: 'en' })).body.language).toBe('en');
});
