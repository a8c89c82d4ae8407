import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { navigationRef } from '@/services/navigation';
import { learnAnswer, NEVER_ANSWERS } from '../../backend/tests/game/support.ts';
import { press, renderApp, resident, restartApp, setOffline } from './support/app';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

async function guess(word) {
  for (const letter of word.toUpperCase()) await press(new RegExp(`^${letter}(,|$)`));
  await press('Submit guess');
}

async function startPlaying() {
  const anna = await resident();
  await renderApp(anna, 'game');
  await press('Start');
  return anna;
}

test('a game survives a restart, and a win shows the streak, an ad and my rank', async () => {
  const answer = await learnAnswer(await resident({ displayName: 'Bo' }));
  await startPlaying();
  await guess(NEVER_ANSWERS[0]);
  await screen.findByText('Guess 2 of 6');
  await restartApp('game');
  await screen.findByText('Guess 2 of 6');
  await guess(answer);
  await press('Continue');

  expect(await screen.findByText('Solved in 2 guesses!')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith('success'));
  await press('Leaderboard', 'radio');
  await press('My neighbourhood', 'radio');
  expect(await screen.findByLabelText(/^Rank 1: You/)).toBeOnTheScreen();
});

test('the ad after a game does not cover a screen that a notification opens', async () => {
  const answer = await learnAnswer(await resident({ displayName: 'Bo' }));
  await startPlaying();
  await guess(answer);
  await screen.findByRole('button', { name: 'Continue' });

  await act(async () => navigationRef.navigate('Chats'));
  await screen.findByText('You have no chats yet.');
  // A modal is drawn on top even when the screen that holds it is hidden.
  expect(screen.queryByText('Advertisement', { includeHiddenElements: true })).toBeNull();
});

test('acceptance check 8: a short or unknown word is refused, and stays in its row', async () => {
  await startPlaying();
  await guess('xqz');
  expect(screen.getByText('Enter five letters first.')).toBeOnTheScreen();
  await guess('xq');
  expect(await screen.findByText("That word isn't on the word list.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Guess 1: X, Q, Z, X, Q')).toBeOnTheScreen();
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['error']]);
});

test('a guess made offline is kept on screen and not queued', async () => {
  const anna = await startPlaying();
  await screen.findByText('Guess 1 of 6');
  await setOffline(true);
  await guess(NEVER_ANSWERS[0]);
  await screen.findByText("You're offline; try again when connected.");
  await setOffline(false);
  expect((await anna.get('/game/today')).guesses).toEqual([]);
  await press('Submit guess');
  expect(await screen.findByText('Guess 2 of 6')).toBeOnTheScreen();
});
