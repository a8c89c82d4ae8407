import { learnAnswer, NEVER_ANSWERS } from '../backend/tests/game/support.ts';
import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const row = (page, number) => page.getByRole('img', { name: `Guess ${number}:` });
const score = (page) => page.getByRole('status').filter({ hasText: 'Score' });

async function guess(page, word, attempt) {
  await expect(page.getByText(`Guess ${attempt} of 6`)).toBeVisible();
  await page.keyboard.type(word);
  await page.keyboard.press('Enter');
}

test('acceptance check 7: a win shows its score, reaches the leaderboard and cannot be replayed', async ({
  open,
  resident,
}) => {
  const answer = await learnAnswer(await resident({ displayName: 'Bo' }));
  const anna = await resident();
  const page = await open(anna, 'game');
  await expect(button(page, 'Start')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await guess(page, NEVER_ANSWERS[0], 1);
  await guess(page, NEVER_ANSWERS[1], 2);
  await expect(page.getByText('Guess 3 of 6')).toBeVisible();

  await page.reload();
  await expect(row(page, 1)).toHaveAccessibleName(
    /^Guess 1: L (correct|wrong place|not in the word), O /,
  );
  await expectAccessible(page);
  await guess(page, answer, 3);
  await expect(page.getByRole('dialog', { name: 'Advertisement' })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Solved in 3 guesses!')).toBeVisible();
  const points = 400 + 300 - (await anna.get('/game/today')).durationSec;
  await expect(score(page)).toContainText(String(points));
  await expect(page.getByText('1-day streak')).toBeVisible();

  await page.getByRole('radio', { name: 'Leaderboard' }).click();
  await page.getByRole('radio', { name: 'My neighbourhood' }).click();
  await expect(page.getByLabel(`Rank 1: You, ${points} points`)).toBeVisible();
  await expect(page.getByLabel('Rank 2: Bo, 0 points')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(score(page)).toBeVisible();
  await expect(button(page, 'Start').or(button(page, 'Submit guess'))).toHaveCount(0);
});

test('acceptance check 8: a word that is not on the list shakes the row and costs no guess', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await open(anna, 'game');
  await button(page, 'Start').click();
  for (const letter of 'XQZXQ') await button(page, letter).click();
  await row(page, 1).evaluate((element) => {
    const note = () => (element.dataset.moves += element.style.transform);
    new MutationObserver(note).observe(element, { attributeFilter: ['style'] });
  });
  await button(page, 'Submit guess').click();

  await expect(visibleText(page, "That word isn't on the word list.")).toBeVisible();
  await expect(row(page, 1)).toHaveAttribute('data-moves', /translateX\(-?(0\.|[1-9])/);
  await button(page, 'Delete letter').click();
  await expect(row(page, 1)).toHaveAccessibleName('Guess 1: X, Q, Z, X');
  await expect(page.getByText('Guess 1 of 6')).toBeVisible();
  expect((await anna.get('/game/today')).guesses).toEqual([]);
});

test('on the smallest phone, every guess and every key is in view', async ({ open, resident }) => {
  const page = await open(await resident(), 'game', { viewport: { width: 320, height: 568 } });
  await button(page, 'Start').click();
  for (let attempt = 1; attempt <= 5; attempt++) await guess(page, NEVER_ANSWERS[0], attempt);
  for (const part of [row(page, 1), row(page, 6), button(page, 'Submit guess')])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('button', { name: /^Q(,|$)/ }).boundingBox()).toMatchObject({
    x: 0,
    width: 32,
  });
});

test('the real keyboard types into the game only while its tab is open', async ({
  open,
  resident,
}) => {
  const page = await open(await resident(), 'game');
  await button(page, 'Start').click();
  await expect(row(page, 1)).toBeVisible();
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page.getByRole('radio', { name: 'Police' })).toBeVisible();
  await page.keyboard.type('abc');
  await page.getByRole('tab', { name: 'Game' }).click();
  await page.keyboard.type('IJ');
  await expect(row(page, 1)).toHaveAccessibleName('Guess 1: I, J');
});
