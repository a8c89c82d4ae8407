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
  usesIndex: boolean;
}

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

function resembles(word: string): Reading {
  const letters = [...word];
  const middle = Math.floor(letters.length / 2);
  // One typo leaves one of the halves whole, and looking for those is far cheaper than the regex.
  const halves = [letters.slice(0, middle), letters.slice(middle + 1)];
  const holdsHalf = sql.join(
    halves.map((half) => contains(half.join(''))),
    sql` or `,
  );
  return {
    // The concatenation keeps the regex away from the index, which is slow to take it apart.
    condition: sql`((${holdsHalf}) and s.search_text || '' ~ ${withOneTypo(letters)})`,
    usesIndex: halves.every((half) => half.length >= INDEXED_LETTERS),
  };
}

/** For each word: as typed, anywhere, so that "markt" finds "Rommelmarkt"; then with a typo. */
export function readingsOf(q: string): Reading[][] {
  const words = [...new Set(searchForm(q).split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  return words.map((word) => {
    const asTyped = { condition: contains(word), usesIndex: word.length >= INDEXED_LETTERS };
    const mayHoldTypo =
      word.length >= TYPO_LETTERS.min && word.length <= TYPO_LETTERS.max && !/\d/.test(word);
    return mayHoldTypo ? [asTyped, resembles(word)] : [asTyped];
  });
}
