import { beforeEach, expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { useTestApp } from '../support/test-app.ts';
import { ALMERE, createEvents, startingAt, titles } from './factories.ts';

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

test('in a full agenda, rare and far-off events are found as well as common ones', async () => {
  const weekly = { repeat: { every: 'week', until: '2028-03-01' } };
  const later = { ...startingAt('2028-03-04T12:00Z'), description: '' };
  const [, , , , , hidden] = await createEvents(app, [
    ...[1, 2, 3, 4].map(() => ({ title: 'Bingo', ...weekly })),
    { title: 'Kantklossen en jazz', ...later },
    { title: 'Kantklosen, verborgen', ...later },
    { title: 'Kantklossen in Almere', ...later, ...ALMERE },
  ]);
  await setEventVisibility(app.ctx, hidden.seriesId, 'hidden');
  for (const q of ['kantklossen', 'kantklosen', 'jazz', 'jzaz', 'jazz markt']) {
    expect(await titles(anna, { q }), q).toEqual(['Kantklossen en jazz']);
  }
  expect(await titles(anna, { q: 'kantklossen', to: '2027-12-31' })).toEqual([]);
  expect(await titles(anna, { q: 'kantklossen', sort: 'distance' })).toHaveLength(1);
  expect(await titles(anna, { q: 'bingo', limit: 100 })).toHaveLength(100);
  const marks = await anna.get('/events/days', { month: '2028-03', q: 'klossen' });
  expect(marks.body.days).toEqual(['2028-03-04']);
});
