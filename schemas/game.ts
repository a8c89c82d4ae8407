import * as z from 'zod';
import { problem } from './errors.ts';
import { GAME_MAX_GUESSES, GAME_WORD_LENGTH } from './limits.ts';
import { person } from './users.ts';

export const LEADERBOARD_SIZE = 50;
const POINTS_PER_SPARE_GUESS = 100;
const TIME_BONUS_SECONDS = 300;

/** In the right place, elsewhere in the word, or not in it. */
const mark = z.enum(['correct', 'present', 'absent']);
export type Mark = z.infer<typeof mark>;

const guess = z.object({ word: z.string(), marks: z.array(mark) });
export type Guess = z.infer<typeof guess>;

export const newGuess = z.object({
  word: z
    .string()
    // The compatibility form spells the ligature "ĳ" as two letters.
    .overwrite((value) => value.trim().normalize('NFKC').toLowerCase())
    .refine((value) => value.length === GAME_WORD_LENGTH, problem('word_length', GAME_WORD_LENGTH)),
  /** The row that the guess is for. If that row is filled, as on a retry, nothing changes. */
  attempt: z.int().min(1).max(GAME_MAX_GUESSES).optional(),
});
export type NewGuess = z.infer<typeof newGuess>;

export const game = z.object({
  puzzleDate: z.string(),
  status: z.enum(['ready', 'playing', 'won', 'lost']),
  guesses: z.array(guess),
  /** These three are null until the game has ended. */
  word: z.string().nullable(),
  score: z.number().nullable(),
  durationSec: z.number().nullable(),
  /** Days won in a row, up to today or, until today's game ends, yesterday. */
  streak: z.number(),
  nextPuzzleAt: z.string(),
});
export type Game = z.infer<typeof game>;

/** `neighborhood` is this week's scores among the caller's neighbours. */
export const leaderboardScope = z.enum(['today', 'week', 'neighborhood']);
export type LeaderboardScope = z.infer<typeof leaderboardScope>;
export const leaderboardQuery = z.object({ scope: leaderboardScope.default('today') });

/** Equal scores share a rank. */
const standing = z.object({
  rank: z.number(),
  score: z.number(),
  player: person.nullable(),
});
export type Standing = z.infer<typeof standing>;

export const leaderboard = z.object({
  items: z.array(standing),
  nextCursor: z.null(),
  /** The caller's own place, however far down. Null until they have finished a game. */
  me: standing.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboard>;

/** Each letter of the answer earns one mark at most: exact places first, then left to right. */
export function markGuess(word: string, answer: string): Mark[] {
  const unmatched = [...answer].filter((letter, place) => letter !== word[place]);
  return [...word].map((letter, place) => {
    if (letter === answer[place]) return 'correct';
    const elsewhere = unmatched.indexOf(letter);
    if (elsewhere === -1) return 'absent';
    unmatched.splice(elsewhere, 1);
    return 'present';
  });
}

/** The score of a solved game. A lost one scores 0. */
export function winningScore(guesses: number, durationSec: number): number {
  const timeBonus = Math.max(0, TIME_BONUS_SECONDS - durationSec);
  return (GAME_MAX_GUESSES + 1 - guesses) * POINTS_PER_SPARE_GUESS + timeBonus;
}

/** The most telling mark that each guessed letter has had, for the keyboard. */
export function letterMarks(guesses: readonly Guess[]): Record<string, Mark> {
  const tiles = guesses.flatMap(({ word, marks }) =>
    marks.map((earned, place) => [word.charAt(place), earned] as const),
  );
  const worstFirst = tiles.sort(
    ([, a], [, b]) => mark.options.indexOf(b) - mark.options.indexOf(a),
  );
  return Object.fromEntries(worstFirst);
}
