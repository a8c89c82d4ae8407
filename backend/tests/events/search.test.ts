import * as fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { readingsOf } from '../../services/events/search.ts';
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

test('any word is found with a letter missing, extra, wrong or swapped, but not with two wrong', async () => {
  const typos = [
    (word, at) => word.toSpliced(at, 1),
    (word, at) => word.toSpliced(at, 0, 'x'),
    (word, at) => word.with(at, 'x'),
    (word, at) => word.toSpliced(at, 2, ...word.slice(at, at + 2).reverse()),
  ];
  async function finds(typed, word) {
    const [[asTyped, withTypo]] = readingsOf(typed.join(''));
    const text = `de ${word.join('')} 2027`;
    const { rows } = await sql`
      select from (values (${text}::text)) s (search_text)
      where ${asTyped.condition} or (${withTypo.lookup} and ${withTypo.condition})`.execute(
      app.ctx.db,
    );
    return rows.length > 0;
  }
  const words = fc.array(fc.constantFrom(...'aeiknorst'), { minLength: 5, maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(words, fc.constantFrom(...typos), fc.nat(), async (word, typo, spot) => {
      expect(await finds(typo(word, spot % word.length), word)).toBe(true);
      expect(await finds(word.with(1, 'x').with(3, 'x'), word)).toBe(false);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a word that is found as typed is not also taken for a typo', async () => {
  expect(await titles(anna, { q: 'markt' })).toEqual(['Rommelmarkt']);
});

test('one or two letters find only the words that start with them', async () => {
  await createEvents(app, [{ title: 'DJ-avond' }, { title: 'Liedjes zingen' }]);
  expect(await titles(anna, { q: 'dj' })).toEqual(['DJ-avond']);
  expect(await titles(anna, { q: 'zi' })).toEqual(['Liedjes zingen']);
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
    { title: 'Kantklossen en jazz', ...later, description: 'Pop-up met dj, кава' },
    { title: 'Kantklosen, verborgen', ...later },
    { title: 'Kantklossen in Almere', ...later, ...ALMERE },
  ]);
  await setEventVisibility(app.ctx, hidden.seriesId, 'hidden');
  const typos = ['kantklosen', 'jzaz', 'jaxz', 'kamtk', 'popup', 'кваа'];
  for (const q of ['kantklossen', 'jazz', 'dj', 'jazz markt', ...typos]) {
    expect(await titles(anna, { q }), q).toEqual(['Kantklossen en jazz']);
  }
  expect(await titles(anna, { q: 'kantklossen', to: '2027-12-31' })).toEqual([]);
  expect(await titles(anna, { q: 'kantklossen', sort: 'distance' })).toHaveLength(1);
  expect(await titles(anna, { q: 'bingo', limit: 100 })).toHaveLength(100);
  const marks = await anna.get('/events/days', { month: '2028-03', q: 'klossen' });
  expect(marks.body.days).toEqual(['2028-03-04']);
});
