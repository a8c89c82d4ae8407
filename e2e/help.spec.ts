import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { enlargeText } from './support/large-text.ts';

const TITLE = 'Looking to borrow a ladder';
const card = (page) => page.getByRole('button', { name: new RegExp(TITLE) });

test('a resident asks for help, a neighbour answers, and the post is fulfilled', async ({
  resident,
  open,
}) => {
  const annas = await open(await resident(), 'help');
  await button(annas, 'New help post').click();
  await annas.getByLabel('Title').fill(TITLE);
  await annas.getByRole('radio', { name: 'Tools' }).click();
  await annas.getByLabel('Needed by').fill('2099-06-05');
  await expectAccessible(annas);
  await button(annas, 'Post').click();
  await expect(visibleText(annas, /Needed by Friday,? 5 June 2099/)).toBeVisible();
  await expectAccessible(annas);

  const brams = await open(await resident({ displayName: 'Bram' }), 'help');
  await card(brams).click();
  await button(brams, 'I can help').click();
  await button(brams, 'Send').click();
  await expect(visibleText(annas, 'Hi! I can help you with this.')).toBeVisible();

  await button(annas, 'Mark fulfilled').click();
  await button(annas.getByRole('dialog'), 'Mark fulfilled').click();
  await expect(button(annas, 'Close post')).toBeHidden();
  await annas.goBack();
  await expect(card(annas)).toContainText('Fulfilled');
  await expectAccessible(annas);
});

test('acceptance check 11: three flags hide a help post and put it in the queue', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const post = await anna.post('/help-posts', { type: 'request', category: 'tools', title: TITLE });

  let neighbors;
  for (const displayName of ['Bram', 'Cas', 'Daan']) {
    await neighbors?.close();
    neighbors = await open(await resident({ displayName }), 'help', {});
    await card(neighbors).click();
    await button(neighbors, 'Flag').click();
    await neighbors.getByRole('radio', { name: 'Spam or advertising' }).click();
    await button(neighbors, 'Send to a moderator').click();
    await expect(visibleText(neighbors, 'A moderator will take a look.')).toBeVisible();
  }
  await button(neighbors, 'Back').click();
  await expect(visibleText(neighbors, 'Nobody nearby is asking for help right now.')).toBeVisible();

  const annas = await open(anna, `help/${post.id}`);
  await expect(visibleText(annas, 'Several neighbours flagged this.')).toBeVisible();

  const moderators = await open(await resident({ email: 'moderator@example.test' }), 'profile');
  await moderators.getByRole('button', { name: 'Moderation' }).click();
  const item = moderators.getByRole('group', { name: TITLE });
  await expect(item.getByText('Spam or advertising')).toHaveCount(3);
  await expectAccessible(moderators);

  await button(item, 'Dismiss flags').click();
  await button(moderators.getByRole('dialog'), 'Dismiss flags').click();
  await expect(item).toBeHidden();
  await neighbors.reload();
  await expect(card(neighbors)).toBeVisible();
});

test('a suspended resident can still read on the smallest phone with large text', async ({
  resident,
  open,
}) => {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const post = await anna.post('/help-posts', { type: 'request', category: 'tools', title: TITLE });
  const target = { targetType: 'help', targetId: post.id };
  await bram.post('/flags', { ...target, reason: 'Spam' });
  const moderator = await resident({ email: 'moderator@example.test' });
  await moderator.post('/moderation/decisions', { ...target, action: 'suspend' });

  const page = await open(anna, 'help', { viewport: { width: 320, height: 568 } });
  await expect(visibleText(page, 'Your account is suspended.')).toBeVisible();
  await enlargeText(page);
  await expect(visibleText(page, 'Advertisement')).toBeInViewport({ ratio: 1 });
});
