import { searchForm } from '@buurtbaken/schemas/text';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';

const MAX_WORDS = 6;
/** The trigram index is no help with less. */
const INDEXED_LETTERS = 3;
const TYPO_LETTERS = { min: 4, max: 30 };
/** With a typo, a shorter word would be found inside too many others. */
const TYPO_IN_COMPOUND_LETTERS = 6;

/** One way to read a word of a search, as a condition on the series. */
export interface Reading {
  condition: RawBuilder<SqlBool>;
  /** A wider or equal condition that the text index answers quickly, where there is one. */
  lookup?: RawBuilder<SqlBool>;
}

export function searchTextOf(event: { title: string; place: string; description: string }): string {
  return searchForm(`${event.title} ${event.place} ${event.description}`);
}

/** A word around one of its letters. */
interface Split {
  before: string;
  letter: string;
  after: string;
  /** The whole word, with this letter and the next changed round. */
  swapped: string;
}

function splitsOf(word: string): Split[] {
  const letters = [...word];
  return letters.map((letter, at) => {
    const before = letters.slice(0, at).join('');
    const [next = '', ...rest] = letters.slice(at + 1);
    const end = rest.join('');
    return { before, letter, after: next + end, swapped: before + next + letter + end };
  });
}

/** A regular expression for the word with one letter missing, extra, wrong or swapped. */
function withOneTypo(splits: Split[]): string {
  const spellings = splits.flatMap(({ before, letter, after, swapped }) => [
    `${before}[^ ]?${after}`,
    `${before}${letter}.${after}`,
    swapped,
  ]);
  const start = splits.length < TYPO_IN_COMPOUND_LETTERS ? '(^| )' : '';
  const end = splits.length === TYPO_LETTERS.min ? '( |$)' : '';
  return `${start}(${[...new Set(spellings)].join('|')})${end}`;
}

function contains(part: string): RawBuilder<SqlBool> {
  // A search form holds only letters and digits, which mean nothing special to LIKE or a regex.
  return sql`s.search_text like ${`%${part}%`}`;
}

function asTyped(word: string): Reading {
  const condition = contains(word);
  return { condition, lookup: word.length >= INDEXED_LETTERS ? condition : undefined };
}

function withTypo(word: string): Reading {
  const splits = splitsOf(word);
  const pattern = withOneTypo(splits);
  // One typo leaves one of the halves whole, and looking for those is far cheaper than the regex.
  const { before = '', after = '' } = splits[Math.floor(splits.length / 2)] ?? {};
  const holdsHalf = sql`(${contains(before)} or ${contains(after)})`;
  // A half such as "ing" is in most texts. All letters but one are in few.
  const outlines = splits.flatMap((at) => [`%${at.before}%${at.after}%`, `%${at.swapped}%`]);
  return {
    // The concatenation keeps the regex from the index, which is slow to take a long one apart.
    condition: sql`(${holdsHalf} and s.search_text || '' ~ ${pattern})`,
    lookup:
      splits.length < TYPO_IN_COMPOUND_LETTERS
        ? sql`s.search_text ~ ${pattern}`
        : sql`s.search_text like any(${outlines}::text[])`,
  };
}

/** For each word: as typed, anywhere, so that "markt" finds "Rommelmarkt"; then with a typo. */
export function readingsOf(q: string): Reading[][] {
  const words = [...new Set(searchForm(q).split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  return words.map((word) => {
    const mayHoldTypo =
      word.length >= TYPO_LETTERS.min && word.length <= TYPO_LETTERS.max && !/\d/.test(word);
    return mayHoldTypo ? [asTyped(word), withTypo(word)] : [asTyped(word)];
  });
}
