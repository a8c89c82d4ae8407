import { markGuess, winningScore } from '@buurtbaken/schemas/game';
import type { Game, NewGuess } from '@buurtbaken/schemas/game';
import { GAME_MAX_GUESSES } from '@buurtbaken/schemas/limits';
import { addDays, dayOf, instantAt } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import type { Selectable } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import type { GamesTable } from '../../core/tables/game.ts';
import { lockUser } from '../accounts/viewer.ts';
import { isDutchWord } from './dictionary.ts';
import { addToStandings } from './leaderboard.ts';
import { answerOf } from './puzzles.ts';

type GameRow = Selectable<GamesTable> & { answer: string };

interface Progress {
  puzzleDate: Day;
  /** Undefined until the player starts. */
  current?: GameRow;
  earlierStreak: number;
}

async function loadProgress(ctx: Context, userId: string): Promise<Progress> {
  const puzzleDate = dayOf(ctx.clock.now());
  const yesterday = addDays(puzzleDate, -1);
  const games = await ctx.db
    .selectFrom('games')
    .innerJoin('dailyPuzzles', 'dailyPuzzles.puzzleDate', 'games.puzzleDate')
    .selectAll('games')
    .select('dailyPuzzles.word as answer')
    .where('userId', '=', userId)
    .where('games.puzzleDate', '>=', yesterday)
    .execute();
  return {
    puzzleDate,
    current: games.find((row) => row.puzzleDate === puzzleDate),
    earlierStreak: games.find((row) => row.puzzleDate === yesterday)?.streak ?? 0,
  };
}

function statusOf(row: GameRow | undefined): Game['status'] {
  if (!row) return 'ready';
  if (row.words.includes(row.answer)) return 'won';
  return row.words.length < GAME_MAX_GUESSES ? 'playing' : 'lost';
}

function presentGame({ puzzleDate, current, earlierStreak }: Progress): Game {
  const status = statusOf(current);
  return {
    puzzleDate,
    status,
    guesses: current?.words.map((word) => ({ word, marks: markGuess(word, current.answer) })) ?? [],
    word: current && status !== 'playing' ? current.answer : null,
    score: current?.score ?? null,
    durationSec: current?.durationSec ?? null,
    streak: current?.streak ?? earlierStreak,
    nextPuzzleAt: instantAt(addDays(puzzleDate, 1)).toISOString(),
  };
}

export async function todaysGame(ctx: Context, userId: string): Promise<Game> {
  return presentGame(await loadProgress(ctx, userId));
}

/** Starts the clock. Starting again changes nothing, so a day has one game and one result. */
export async function startGame(ctx: Context, userId: string): Promise<Game> {
  const startedAt = ctx.clock.now();
  const puzzleDate = dayOf(startedAt);
  await answerOf(ctx, puzzleDate);
  await ctx.db
    .insertInto('games')
    .values({ userId, puzzleDate, startedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return todaysGame(ctx, userId);
}

function withGuess(row: GameRow, word: string, earlierStreak: number, now: Date): GameRow {
  const next = { ...row, words: [...row.words, word] };
  const status = statusOf(next);
  if (status === 'playing') return next;
  const durationSec = Math.max(0, Math.floor((now.getTime() - row.startedAt.getTime()) / 1000));
  if (status === 'lost') return { ...next, durationSec, score: 0, streak: 0 };
  const score = winningScore(next.words.length, durationSec);
  return { ...next, durationSec, score, streak: earlierStreak + 1 };
}

export async function submitGuess(ctx: Context, userId: string, guess: NewGuess): Promise<Game> {
  const isWord = await isDutchWord(guess.word);

  return transaction(ctx, async (tx) => {
    await lockUser(tx, userId);
    const progress = await loadProgress(tx, userId);
    const { current, puzzleDate, earlierStreak } = progress;
    if (!current) throw new Refusal('game_not_started', "Start today's game first.");
    if (guess.attempt && guess.attempt <= current.words.length) return presentGame(progress);
    if (statusOf(current) !== 'playing') {
      throw new Refusal('game_over', 'You have played today. There is a new word at midnight.');
    }
    if (!isWord) throw new Refusal('unknown_word', 'This word is not on the Dutch word list.');

    const next = withGuess(current, guess.word, earlierStreak, tx.clock.now());
    const { words, score, durationSec, streak } = next;
    await tx.db
      .updateTable('games')
      .set({ words, score, durationSec, streak })
      .where((eb) => eb.and({ userId, puzzleDate }))
      .execute();
    if (score !== null) await addToStandings(tx, userId, puzzleDate, score);
    return presentGame({ ...progress, current: next });
  });
}
