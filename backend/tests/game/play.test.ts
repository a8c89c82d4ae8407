import { DAY_MS, HOUR_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/test-app.ts';
import { ANSWER, MISSES, play, setAnswer } from './support.ts';

const app = useTestApp();

async function playing() {
  const anna = await app.resident();
  await setAnswer(app);
  await anna.post('/game/start');
  return anna;
}
const today = async (player) => (await player.get('/game/today')).body;

test('acceptance check 7: three guesses in 100 seconds score 600, and there is no replay', async () => {
  const anna = await app.resident();
  expect(await today(anna)).toMatchObject({ status: 'ready', guesses: [] });
  app.clock.advance(HOUR_MS);

  const result = await play(app, anna, { guesses: 3, seconds: 100 });
  expect(result).toMatchObject({ status: 'won', score: 600, durationSec: 100, streak: 1 });
  expect((await anna.get('/game/leaderboard')).body.items).toMatchObject([
    { rank: 1, score: 600, player: { id: anna.id } },
  ]);

  expect((await anna.post('/game/start')).body).toEqual(result);
  expect((await anna.post('/game/guesses', { word: ANSWER })).body.code).toBe('game_over');
});

test.each([
  ['xxxxx', 422],
  ['parijs', 400],
  ['breda', 422],
  ['12345', 422],
  ["'; --", 422],
  ['taf\0l', 422],
  ['', 400],
])('acceptance check 8: the guess %j is refused and costs no attempt', async (word, status) => {
  const anna = await playing();
  expect((await anna.post('/game/guesses', { word })).status).toBe(status);
  expect(await today(anna)).toMatchObject({ status: 'playing', guesses: [] });
});

test('the word stays secret until the sixth miss, which scores 0', async () => {
  const anna = await playing();
  for (const word of MISSES.slice(0, 5)) {
    const { raw } = await anna.post('/game/guesses', { word });
    expect(raw.toString()).not.toContain(ANSWER);
  }
  expect(JSON.stringify(await today(anna))).not.toContain(ANSWER);
  const { body } = await anna.post('/game/guesses', { word: MISSES[5] });
  expect(body).toMatchObject({ status: 'lost', word: ANSWER, score: 0, streak: 0 });
});

test('the server holds the guesses, and starting again does not reset the clock', async () => {
  const anna = await playing();
  await anna.post('/game/guesses', { word: 'Leven' });
  app.clock.advance(50_900);
  expect((await anna.post('/game/start')).body.guesses).toEqual([
    { word: 'leven', marks: ['present', 'absent', 'absent', 'correct', 'absent'] },
  ]);
  expect((await anna.post('/game/guesses', { word: ANSWER })).body.score).toBe(750);
});

test('a guess needs a started game', async () => {
  const anna = await app.resident();
  expect((await anna.post('/game/guesses', { word: ANSWER })).body.code).toBe('game_not_started');
  expect((await app.client().post('/game/start')).status).toBe(401);
});

test('a guess sent again for the same row counts once', async () => {
  const anna = await playing();
  const send = () => anna.post('/game/guesses', { word: ANSWER, attempt: 1 });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect((await anna.get('/game/leaderboard', { scope: 'week' })).body.me.score).toBe(900);
});

test('ten guesses at once fill six rows', async () => {
  const anna = await playing();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => anna.post('/game/guesses', { word: 'fiets' })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(6);
  expect((await today(anna)).guesses).toHaveLength(6);
});

test('a streak grows with each day won, and ends with a loss or a day off', async () => {
  const anna = await app.resident();
  const streaks = [];
  for (const [daysLater, guesses] of [
    [0, 1],
    [1, 6],
    [1, 7],
    [1, 2],
    [2, 2],
  ]) {
    app.clock.advance(daysLater * DAY_MS);
    streaks.push([(await today(anna)).streak, (await play(app, anna, { guesses })).streak]);
  }
  expect(streaks).toEqual([
    [0, 1],
    [1, 2],
    [2, 0],
    [0, 1],
    [0, 1],
  ]);
});

test.each([
  ['winter', '2027-03-26T23:00:00.000Z', '2027-03-27T23:00:00.000Z'],
  ['the day of 23 hours', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ['the day of 25 hours', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
])("a new game begins at Amsterdam's midnight: %s", async (_, midnight, nextPuzzleAt) => {
  app.clock.set(Date.parse(midnight) - 1000);
  const anna = await playing();
  app.clock.set(midnight);
  expect(await today(anna)).toMatchObject({ status: 'ready', nextPuzzleAt });
  expect((await anna.post('/game/guesses', { word: ANSWER })).body.code).toBe('game_not_started');
});
