import { randomInt } from 'node:crypto';
import { addDays } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import type { Context } from '../../core/context.ts';
import { ANSWERS } from './answers.ts';

export const DAYS_WITHOUT_REPEAT = 366;

async function storedAnswer(ctx: Context, day: Day): Promise<string | undefined> {
  const puzzle = await ctx.db
    .selectFrom('dailyPuzzles')
    .select('word')
    .where('puzzleDate', '=', day)
    .executeTakeFirst();
  return puzzle?.word;
}

async function drawAnswer(ctx: Context, day: Day): Promise<string> {
  const recent = await ctx.db
    .selectFrom('dailyPuzzles')
    .select('word')
    .where('puzzleDate', '>=', addDays(day, -DAYS_WITHOUT_REPEAT))
    .execute();
  const used = new Set(recent.map(({ word }) => word));
  const unused = ANSWERS.filter((word) => !used.has(word));
  // Should two players draw at once, both get the word that was stored first.
  const { word } = await ctx.db
    .insertInto('dailyPuzzles')
    .values({ puzzleDate: day, word: unused[randomInt(unused.length)] as string })
    .onConflict((conflict) => conflict.column('puzzleDate').doUpdateSet({ puzzleDate: day }))
    .returning('word')
    .executeTakeFirstOrThrow();
  return word;
}

/** The day's word, drawn at random when it is first needed, so that the source cannot tell it. */
export async function answerOf(ctx: Context, day: Day): Promise<string> {
  return (await storedAnswer(ctx, day)) ?? drawAnswer(ctx, day);
}
