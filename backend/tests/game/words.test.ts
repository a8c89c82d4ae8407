import { addDays } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { ANSWERS } from '../../services/game/answers.ts';
import { isDutchWord } from '../../services/game/dictionary.ts';
import { answerOf, DAYS_WITHOUT_REPEAT } from '../../services/game/puzzles.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();

test('every answer is a five-letter word that can be guessed, with plenty to spare', async () => {
  for (const word of ANSWERS) {
    expect([word, word.length, await isDutchWord(word)]).toEqual([word, 5, true]);
  }
  expect(new Set(ANSWERS).size).toBe(ANSWERS.length);
  expect(ANSWERS.length).toBeGreaterThan(DAYS_WITHOUT_REPEAT + 200);
});

test.each(['loopt', 'boten', 'kopje', 'podia', 'blijf', 'ijzig'])('%s is a word', async (word) => {
  expect(await isDutchWord(word)).toBe(true);
});

test.each(['chair', 'venlo', 'ruite', 'cyber'])('%s is not', async (word) => {
  expect(await isDutchWord(word)).toBe(false);
});

test('no answer comes back within a year, and the order is not that of the list', async () => {
  const drawn = [];
  for (let day = 0; day <= DAYS_WITHOUT_REPEAT; day++) {
    drawn.push(await answerOf(app.ctx, addDays('2027-01-01', day)));
  }
  expect(new Set(drawn).size).toBe(drawn.length);
  expect(drawn).not.toEqual(drawn.toSorted());
});

test('players who start at once get the same word', async () => {
  const words = await Promise.all([1, 2, 3, 4].map(() => answerOf(app.ctx, '2027-01-01')));
  expect(new Set(words).size).toBe(1);
});
