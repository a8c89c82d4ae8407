import { searchForm } from '@buurtbaken/schemas/text';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';

const MAX_WORDS = 6;
const TYPO_LETTERS = { min: 4, max: 30 };
/** With a typo, a shorter word would be found inside too many others. */
const TYPO_IN_COMPOUND_LETTERS = 6;

export function searchTextOf(event: { title: string; place: string; description: string }): string {
  return searchForm(`${event.title} ${event.place} ${event.description}`);
}

/** A regular expression for the word with one letter missing, extra, wrong or swapped. */
function withOneTypo(letters: string[]): string {
  const spellings = letters.flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const [next = '', ...rest] = letters.slice(at + 1);
    const after = rest.join('');
    return [
      `${before}[^ ]?${next}${after}`,
      `${before}${letter}.${next}${after}`,
      `${before}${next}${letter}${after}`,
    ];
  });
  const start = letters.length < TYPO_IN_COMPOUND_LETTERS ? '(^| )' : '';
  const end = letters.length === TYPO_LETTERS.min ? '( |$)' : '';
  return `${start}(${[...new Set(spellings)].join('|')})${end}`;
}

function contains(part: string): RawBuilder<SqlBool> {
  // A search form holds only letters and digits, which mean nothing special to LIKE or a regex.
  return sql`s.search_text like ${`%${part}%`}`;
}

function resembles(word: string): RawBuilder<SqlBool> {
  const letters = [...word];
  const middle = Math.floor(letters.length / 2);
  // One typo leaves one of the halves whole, and looking for those is far cheaper than the regex.
  const halves = [letters.slice(0, middle), letters.slice(middle + 1)];
  const holdsHalf = sql.join(
    halves.map((half) => contains(half.join(''))),
    sql` or `,
  );
  return sql`((${holdsHalf}) and s.search_text ~ ${withOneTypo(letters)})`;
}

function mayHoldTypo(word: string): boolean {
  return word.length >= TYPO_LETTERS.min && word.length <= TYPO_LETTERS.max && !/\d/.test(word);
}

/**
 * Every word must occur, anywhere, so "rommel" and "markt" both find "Rommelmarkt". A word that no
 * event on offer holds is taken for a typo. `offerHolds` answers that for one condition.
 */
export async function matchesSearch(
  ctx: Context,
  q: string,
  offerHolds: (condition: RawBuilder<SqlBool>) => RawBuilder<SqlBool>,
): Promise<RawBuilder<SqlBool>> {
  const words = [...new Set(searchForm(q).split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  if (words.length === 0) return sql`false`;
  const checks = words.map((word) => (mayHoldTypo(word) ? offerHolds(contains(word)) : sql`true`));
  const { rows } = await sql<{ exact: boolean[] }>`
    select array[${sql.join(checks)}] as exact`.execute(ctx.db);
  const conditions = words.map((word, at) => (rows[0]?.exact[at] ? contains : resembles)(word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}
