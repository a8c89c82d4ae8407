import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { letterMarks, markGuess, newGuess, winningScore } from '../game.ts';

const seeded = { seed: 7, numRuns: 500 };
// Few letters, so that repeats are the rule.
const word = fc.stringMatching(/^[a-d]{5}$/);
const countOf = (letter, letters) => [...letters].filter((other) => other === letter).length;

test.each([
  ['appel', 'paard', ['present', 'present', 'absent', 'absent', 'absent']],
  ['leven', 'tafel', ['present', 'absent', 'absent', 'correct', 'absent']],
  ['eerst', 'beker', ['present', 'correct', 'present', 'absent', 'absent']],
  ['ijsje', 'prijs', ['present', 'absent', 'present', 'correct', 'absent']],
])('%s against %s', (guess, answer, marks) => {
  expect(markGuess(guess, answer)).toEqual(marks);
});

test('a tile is correct exactly where the letters agree', async () => {
  await fc.assert(
    fc.property(word, word, (guess, answer) => {
      expect(markGuess(guess, answer).map((mark) => mark === 'correct')).toEqual(
        [...guess].map((letter, place) => letter === answer[place]),
      );
    }),
    seeded,
  );
});

test('a letter is coloured as often as both words hold it, from the left', async () => {
  await fc.assert(
    fc.property(word, word, fc.constantFrom(...'abcd'), (guess, answer, letter) => {
      const marks = markGuess(guess, answer).filter((_, place) => guess[place] === letter);
      expect(marks.length - countOf('absent', marks)).toBe(
        Math.min(countOf(letter, guess), countOf(letter, answer)),
      );
      expect(marks.join()).not.toMatch(/absent.*present/);
    }),
    seeded,
  );
});

test('a win scores 100 for each spare guess, plus what is left of five minutes', async () => {
  expect([winningScore(1, 0), winningScore(3, 100), winningScore(6, 301)]).toEqual([900, 600, 100]);
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 }), fc.nat(600), (guesses, seconds) => {
      const score = winningScore(guesses, seconds);
      expect(score - winningScore(guesses + 1, seconds)).toBe(100);
      expect(score - winningScore(guesses, seconds + 1)).toBe(seconds < 300 ? 1 : 0);
    }),
    seeded,
  );
});

test('a key keeps the best mark that its letter has had', () => {
  const guesses = ['tegel', 'leven'].map((word) => ({ word, marks: markGuess(word, 'tafel') }));
  expect(letterMarks(guesses)).toEqual({
    t: 'correct',
    e: 'correct',
    l: 'correct',
    g: 'absent',
    v: 'absent',
    n: 'absent',
  });
});

test('"ij" is two letters, however it is typed', () => {
  expect(newGuess.parse({ word: ' PRĲS ' }).word).toBe('prijs');
  expect(newGuess.safeParse({ word: 'schĳf' }).success).toBe(false);
});
