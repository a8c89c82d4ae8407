import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DATE_CHIPS, daysOfEvent, isFreeEntry, isUnderWay, rangeOfChip } from '../event-rules.ts';
import { DAY_MS, dayOf } from '../time.ts';

test.each([
  ['today', '2027-03-12T23:30:00Z', '2027-03-13', '2027-03-13'],
  ['tomorrow', '2027-03-27T22:30:00Z', '2027-03-28', '2027-03-28'],
  ['weekend', '2027-03-10T10:00:00Z', '2027-03-13', '2027-03-14'],
  ['weekend', '2027-03-14T10:00:00Z', '2027-03-14', '2027-03-14'],
  ['week', '2027-03-14T23:00:00Z', '2027-03-15', '2027-03-21'],
])('%s at %s is %s to %s in Amsterdam', (chip, now, from, to) => {
  expect(rangeOfChip(chip, new Date(now))).toEqual({ from, to });
});

test('a chip never reaches into the past, or more than a week ahead', async () => {
  const anyInstant = fc.date({ min: new Date('2027'), max: new Date('2030'), noInvalidDate: true });
  const property = (chip, now) => {
    const { from, to } = rangeOfChip(chip, now);
    const days = [dayOf(now), from, to, dayOf(new Date(+now + 7 * DAY_MS))];
    expect(days).toEqual(days.toSorted());
  };
  await fc.assert(fc.property(fc.constantFrom(...DATE_CHIPS), anyInstant, property), { seed: 4 });
});

test('an event that ends at midnight runs on one day, and is then no longer under way', () => {
  const evening = { startsAt: '2027-03-13T19:00:00Z', endsAt: '2027-03-13T23:00:00Z' };
  expect(daysOfEvent(evening)).toEqual({ from: '2027-03-13', to: '2027-03-13' });
  expect(isUnderWay(evening, new Date(evening.startsAt))).toBe(true);
  expect(isUnderWay(evening, new Date(evening.endsAt))).toBe(false);
});

test.each([
  null,
  '',
  'Gratis!',
  'gratis toegang',
  'Vrije entree',
  'Entree gratis',
  'free',
  '€ 0,00',
  '€0,-',
])('the price %j is free entry', (price) => expect(isFreeEntry(price)).toBe(true));

test.each(['€ 0,50', '€ 10', 'Kinderen gratis, anders € 5', 'Vrije gift'])(
  'the price %j is not',
  (price) => expect(isFreeEntry(price)).toBe(false),
);
