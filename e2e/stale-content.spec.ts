import { learnAnswer } from '../backend/tests/game/support.ts';
import { button, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const POST = { type: 'offer', category: 'other', title: 'Cheap loans today' };
const INSULT = 'You old fool';
const tab = (page, name) => page.getByRole('tab', { name }).click();
const choose = (page, name) => page.getByRole('radio', { name }).click();
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Anna has seen Bram's offer and his message, and is now looking at neither. */
async function afterReading(resident, open) {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const post = await bram.post('/help-posts', POST);
  const chat = await anna.post('/conversations', { contextType: 'help', contextId: post.id });
  const brams = await open(bram, `chats/${chat.id}`, {});
  await brams.getByRole('textbox').fill(INSULT);
  await button(brams, 'Send').click();
  await expect(visibleText(brams, /Sent/)).toBeVisible();
  await brams.close();

  const page = await open(anna, 'help');
  await choose(page, 'Offers');
  await expect(visibleText(page, POST.title)).toBeVisible();
  await choose(page, 'Requests');
  await page.getByRole('button', { name: /^Chats/ }).click();
  await visibleText(page, INSULT).click();
  await page.getByRole('button', { name: new RegExp(`${POST.title}.*Help post`) }).click();
  await expect(button(page, 'Flag')).toBeVisible();
  for (let screens = 0; screens < 3; screens++) await button(page, 'Back').click();
  await expect.poll(() => stored(page)).toContain(INSULT);
  return { anna, bram, post, chat, page };
}

/** From here on no list can be read again, so only the app's own forgetting can empty it. */
const failReads = (page) =>
  page.route(/\/(help-posts|conversations|game)\b/, (route) => route.abort());

test('a hidden help post and a hidden message leave every cached list', async ({
  resident,
  open,
}) => {
  const { anna, post, chat, page } = await afterReading(resident, open);
  const [message] = (await anna.get(`/conversations/${chat.id}/messages`)).items;
  const moderator = await resident({ email: 'moderator@example.test' });
  await failReads(page);
  for (const [targetType, { id: targetId }] of Object.entries({ help: post, message })) {
    await anna.post('/flags', { targetType, targetId, reason: 'Spam' });
    await moderator.post('/moderation/decisions', { targetType, targetId, action: 'hide' });
  }

  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`${POST.title}|${INSULT}`));
  await choose(page, 'Offers');
  await expect(visibleText(page, 'Nobody nearby is offering help right now.')).toBeVisible();
});

test('a block from another device empties help, chats and the leaderboard', async ({
  resident,
  open,
}) => {
  const { anna, bram, page } = await afterReading(resident, open);
  await learnAnswer(bram);
  await tab(page, 'Game');
  await choose(page, 'Leaderboard');
  await expect(page.getByLabel(/^Rank \d+: Bram/)).toBeVisible();
  await failReads(page);
  await anna.put(`/blocks/${bram.id}`);

  await expect(page.getByLabel(/^Rank \d+: Bram/)).toBeHidden();
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`Bram|${POST.title}|${INSULT}`));
});
