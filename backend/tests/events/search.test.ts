import { beforeEach, expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';
import { createEvents, titles } from './factories.ts';

const app = useTestApp();
let anna;

beforeEach(async () => {
  await createEvents(app, [
    { title: 'Rommelmarkt', place: 'Kerkplein', description: 'Voor 100% tweedehands.' },
    { title: 'Repair Café', place: 'Buurthuis', description: 'Een vrijwilliger maakt je lamp.' },
    { title: 'Yoga in het park', place: "'t Weitje", description: 'Neem een mat mee.' },
  ]);
  anna = await app.resident();
});

test.each([
  ['cafe', 'Repair Café'],
  ['CAFÉ', 'Repair Café'],
  ['rommel', 'Rommelmarkt'],
  ['romelmarkt', 'Rommelmarkt'],
  ['rommelmrakt', 'Rommelmarkt'],
  ['rommellmarkt', 'Rommelmarkt'],
  ['rommel markt', 'Rommelmarkt'],
  ['romel', 'Rommelmarkt'],
  ['repaircafe', 'Repair Café'],
  ['yoag', 'Yoga in het park'],
  ['kerkplein', 'Rommelmarkt'],
  ['lamp buurthuis', 'Repair Café'],
  ['’t weitje', 'Yoga in het park'],
  ['100%', 'Rommelmarkt'],
])('"%s" finds %s', async (q, title) => {
  expect(await titles(anna, { q })).toEqual([title]);
});

test('a word that is found as typed is not also taken for a typo', async () => {
  expect(await titles(anna, { q: 'markt' })).toEqual(['Rommelmarkt']);
});

test.each([
  'schaatsen',
  'yoga kerkplein',
  '%',
  '_',
  "'; -- drop",
  '(xyzw|qrst)*[',
  '<script>',
  '𝒳😀漢字漢字',
])('"%s" finds nothing', async (q) => {
  expect(await titles(anna, { q })).toEqual([]);
});

test('an empty search finds all, and the month marks follow the search', async () => {
  expect(await titles(anna, { q: ' ' })).toHaveLength(3);
  const marks = async (q) => (await anna.get('/events/days', { month: '2027-03', q })).body.days;
  expect([await marks('romelmarkt'), await marks('schaatsen')]).toEqual([['2027-03-13'], []]);
});
