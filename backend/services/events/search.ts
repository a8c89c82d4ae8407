import { searchForm } from '@buurtbaken/schemas/text';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';

const MAX_WORDS = 6;
/** A shorter word would be found inside too many others, as "dj" is in "liedjes". */
const IN_COMPOUND_LETTERS = { asTyped: 3, withTypo: 6 };
const TYPO_LETTERS = { min: 4, max: 30 };
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** One way to read a word of a search, as a condition on the series. */
export interface Reading {
  condition: RawBuilder<SqlBool>;
  /** A wider or equal condition that the text index answers quickly. */
  lookup: RawBuilder<SqlBool>;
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

/** The word with one letter extra, wrong, missing or swapped. `meant` is the right letter. */
function corrections(splits: Split[], meant: string): string[] {
  return splits.flatMap(({ before, letter, after, swapped }) => [
    before + after,
    before + meant + after,
    before + letter + meant + after,
    swapped,
  ]);
}

function inTwoWords(splits: Split[]): string[] {
  return splits.slice(1).map(({ before, letter, after }) => `${before} ${letter}${after}`);
}

/** A search form holds only letters and digits, which mean nothing special in any pattern. */
function isLike(...patterns: string[]): RawBuilder<SqlBool> {
  return sql`s.search_text like any(${patterns}::text[])`;
}

function asTyped(word: string): Reading {
  const condition =
    word.length < IN_COMPOUND_LETTERS.asTyped
      ? isLike(`${word}%`, `% ${word}%`)
      : isLike(`%${word}%`);
  return { condition, lookup: condition };
}

function holdsCorrection(
  splits: Split[],
  meant: string,
  start = '',
  end = '',
): RawBuilder<SqlBool> {
  const spellings = new Set([...corrections(splits, meant), ...inTwoWords(splits)]);
  // One typo leaves one of the halves whole, and looking for those is far cheaper than the regex.
  const { before = '', after = '' } = splits[Math.floor(splits.length / 2)] ?? {};
  // The concatenation keeps the regex from the index, which is slow to take a long one apart.
  return sql`(${isLike(`%${before}%`, `%${after}%`)}
    and s.search_text || '' ~ ${`${start}(${[...spellings].join('|')})${end}`})`;
}

function typoAnywhere(splits: Split[]): Reading {
  return {
    condition: holdsCorrection(splits, '[^ ]'),
    // A half such as "ing" is in most texts. All letters but one are in few.
    lookup: isLike(...splits.flatMap((at) => [`%${at.before}%${at.after}%`, `%${at.swapped}%`])),
  };
}

/** Any piece of a short word is in most texts, so each correction is looked up whole. */
function typoAtWordStart(splits: Split[]): Reading {
  const isWholeWord = splits.length <= TYPO_LETTERS.min;
  const words = new Set(ALPHABET.flatMap((meant) => corrections(splits, meant)));
  const anyWord = [...words].map((word) => (isWholeWord ? word : `${word}:*`)).join('|');
  return {
    condition: holdsCorrection(splits, '[a-z]', '(^| )', isWholeWord ? '( |$)' : ''),
    lookup: sql`(to_tsvector('simple', s.search_text) @@ ${anyWord}::tsquery
      or ${isLike(...inTwoWords(splits).map((pair) => `%${pair}%`))})`,
  };
}

/** For each word: as typed, anywhere, so that "markt" finds "Rommelmarkt"; then with a typo. */
export function readingsOf(q: string): Reading[][] {
  const words = [...new Set(searchForm(q).split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  return words.map((word) => {
    const splits = splitsOf(word);
    const mayHoldTypo =
      splits.length >= TYPO_LETTERS.min && splits.length <= TYPO_LETTERS.max && !/\d/.test(word);
    const withTypo = splits.length < IN_COMPOUND_LETTERS.withTypo ? typoAtWordStart : typoAnywhere;
    return mayHoldTypo ? [asTyped(word), withTypo(splits)] : [asTyped(word)];
  });
}
