import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_NOTIFICATION_SETTINGS, deliveryRule } from '../alerts.ts';
import { distanceMeters, METERS_PER_DEGREE } from '../geo.ts';
import { isFresh, isOnMap, nearestFirst, similarReports, urgentReports } from '../report-rules.ts';
import { pinQuery } from '../reports.ts';
import { addMs, HOUR_MS, instantAt } from '../time.ts';

const NOW = new Date('2027-03-10T10:00:00Z');
const SEEDED = { seed: 1, numRuns: 200 };

const hoursAgo = (hours) => addMs(NOW, -hours * HOUR_MS).toISOString();
const north = (meters) => ({ lat: 52 + meters / METERS_PER_DEGREE, lng: 5 });
const pin = (fields = {}) => ({
  id: 'pin',
  category: 'fire',
  status: 'active',
  ...north(0),
  createdAt: hoursAgo(1 / 6),
  resolvedAt: null,
  ...fields,
});

test.each([
  [{ status: 'resolved', createdAt: hoursAgo(30), resolvedAt: hoursAgo(23) }, true],
  [{ status: 'resolved', createdAt: hoursAgo(30), resolvedAt: hoursAgo(25) }, false],
  [{ createdAt: hoursAgo(167) }, true],
  [{ createdAt: hoursAgo(168) }, false],
  [{ status: 'hidden' }, false],
])('%o is on the map of the week: %s', (fields, expected) => {
  expect(isOnMap(pin(fields), '7d', NOW)).toBe(expected);
});

test('what is fresh is on the map of the day, and that is on the map of the week', async () => {
  await fc.assert(
    fc.property(fc.double({ min: 0, max: 200, noNaN: true }), (hours) => {
      const aged = pin({ createdAt: hoursAgo(hours) });
      const ladder = [isFresh(aged, NOW), isOnMap(aged, '24h', NOW), isOnMap(aged, '7d', NOW)];
      expect(ladder).toEqual(ladder.toSorted());
    }),
    SEEDED,
  );
});

test('urgent is fresh danger within a kilometre, with fires first', () => {
  const pins = [
    pin({ id: 'burglary', category: 'burglary' }),
    pin({ id: 'fire', ...north(990) }),
    pin({ ...north(1010) }),
    pin({ category: 'nuisance' }),
    pin({ createdAt: hoursAgo(1) }),
    pin({ status: 'resolved' }),
  ];
  expect(urgentReports(pins, north(0), NOW).map(({ id }) => id)).toEqual(['fire', 'burglary']);
});

test('a fire 40 m from a ten-minute-old one is offered, unlike far, old, resolved or other ones', () => {
  const offered = [pin(north(40)), pin(north(240))];
  const others = [
    north(260),
    { createdAt: hoursAgo(25) },
    { status: 'resolved' },
    { category: 'other' },
  ].map(pin);
  const draft = { category: 'fire', ...north(0) };
  expect(similarReports([...others, ...offered.toReversed()], draft, NOW)).toEqual(offered);
});

test('nearest first keeps every place and orders them by distance', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: -5000, max: 5000 }).map(north)), (places) => {
      const meters = (list) => list.map((place) => distanceMeters(north(0), place));
      expect(meters(nearestFirst(places, north(0)))).toEqual(meters(places).sort((a, b) => a - b));
    }),
    SEEDED,
  );
});

test('any text as a box is refused or read as four ordered numbers', async () => {
  const part = fc.oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.double(),
    fc.string({ maxLength: 2 }),
  );
  await fc.assert(
    fc.property(fc.array(part, { minLength: 3, maxLength: 5 }), (parts) => {
      const [west, south, east, top, ...rest] = pinQuery.safeParse({ bbox: parts.join() }).data
        ?.bbox ?? [0, 0, 0, 0];
      expect([west <= east, south <= top, Number.isFinite(east - west), rest]).toEqual([
        true,
        true,
        true,
        [],
      ]);
    }),
    SEEDED,
  );
});

test('each minute is quiet under exactly one of a period and its complement, summer and winter', async () => {
  const two = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));
  const time = fc.tuple(two(23), two(59)).map((parts) => parts.join(':'));
  const day = fc.constantFrom('2027-01-15', '2027-07-15');
  await fc.assert(
    fc.property(time, time, time, day, (from, until, now, today) => {
      fc.pre(from !== until);
      const deliveryAt = (at, quietHours) =>
        deliveryRule(
          { type: 'event_reminder', category: null },
          instantAt(today, at),
        )({ ...DEFAULT_NOTIFICATION_SETTINGS, quietHours });
      const both = [
        deliveryAt(now, { from, until }),
        deliveryAt(now, { from: until, until: from }),
      ];
      expect(both.sort()).toEqual(['notify', 'silent']);
      expect(deliveryAt(from, { from, until })).toBe('silent');
    }),
    SEEDED,
  );
});
