import { cleanup, fireEvent, screen, within } from '@testing-library/react-native';
import { fill, press, renderApp, resident } from './support/app';
import { demoModerator } from './support/server';

/** Presses a button on the card with this title, and answers its question with yes. */
async function choose(title, name, question) {
  await fireEvent.press(within(await screen.findByLabelText(title)).getByRole('button', { name }));
  await screen.findByText(question);
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test('a flag reaches the moderator, whose suspension makes the author read-only until it is lifted', async () => {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  // The queue is shared by every test that runs at the same time.
  const title = `Cheap loans ${anna.id}`;
  const post = await anna.post('/help-posts', {
    type: 'offer',
    category: 'other',
    title,
  });
  await renderApp(bram, `help/${post.id}`);
  await press('Flag');
  await press('Send to a moderator');
  await screen.findByText('Choose one.');
  await press('Spam or advertising', 'radio');
  await fill('Details', 'Third time');
  await press('Close');
  await press('Keep editing');
  await press('Send to a moderator');
  await screen.findByText('Thank you. A moderator will take a look.');

  const moderator = await demoModerator();
  await cleanup();
  await renderApp(moderator, 'moderation');
  const item = within(await screen.findByLabelText(title));
  expect(item.getByText('Spam or advertising: Third time')).toBeOnTheScreen();
  await choose(title, 'Suspend for 7 days', 'Suspend Anna for 7 days?');
  await screen.findByText('The author is suspended.');

  await cleanup();
  await renderApp(anna, `help/${post.id}`);
  await screen.findByText('Hidden by a moderator');
  await screen.findByText(/Your account is suspended.*possible again from/);

  await cleanup();
  await renderApp(moderator, 'moderation');
  await press('Reviewed', 'radio');
  await choose(title, 'Lift suspension', "Lift Anna's suspension?");
  await screen.findByText('The suspension is lifted.');
  await choose(title, 'Restore', 'Restore this?');
  await screen.findByText("It's been restored.");
  expect(await anna.get('/me')).toMatchObject({ suspendedUntil: null });
  expect(await bram.get(`/help-posts/${post.id}`)).toMatchObject({ status: 'open' });
});

test('a resident who opens Moderation by its link is refused', async () => {
  await renderApp(await resident(), 'moderation');
  expect(await screen.findByText("You're not allowed to do that.")).toBeOnTheScreen();
});
