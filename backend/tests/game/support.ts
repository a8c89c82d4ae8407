import { dayOf } from '@buurtbaken/schemas/time';

export const ANSWER = 'tafel';
export const MISSES = ['fiets', 'brood', 'water', 'prijs', 'molen', 'appel'];
/** Good guesses that are not on the list of answers. */
export const NEVER_ANSWERS = ['loopt', 'kopje'];

export async function setAnswer(app) {
  await app.ctx.db
    .insertInto('dailyPuzzles')
    .values({ puzzleDate: dayOf(app.clock.now()), word: ANSWER })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Plays today's game to its end: won at the given guess, or lost with `guesses: 7`. */
export async function play(app, player, { guesses = 1, seconds = 0 } = {}) {
  await setAnswer(app);
  let reply = await player.post('/game/start');
  app.clock.advance(seconds * 1000);
  for (const word of [...MISSES.slice(0, guesses - 1), ANSWER].slice(0, 6)) {
    reply = await player.post('/game/guesses', { word });
  }
  return reply.body;
}

/** Learns today's word as anyone can, on a running server: by playing to the end. */
export async function learnAnswer(rival) {
  let game = await rival.post('/game/start');
  while (game.word === null) game = await rival.post('/game/guesses', { word: NEVER_ANSWERS[0] });
  return game.word;
}
