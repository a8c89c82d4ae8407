import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { remoteClient } from '../../backend/tests/support/remote-client.ts';
import { AccessibilityInfo } from 'react-native';
import { freshEmail } from '../../backend/tests/support/remote-residents.ts';
import { fill, press, renderApp, resident, setOffline, signInCode } from './support/app';

async function signIn(email) {
  await fill('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await fill('Code', await signInCode(email));
  await press('Sign in');
}

async function reachHomeStep() {
  await renderApp();
  await signIn(freshEmail());
  await fill('Display name', 'Anna');
  await press('Continue');
}

test('a new user gives a name, a location and notification permission, and reaches the map', async () => {
  await reachHomeStep();
  await press('Use current location');
  expect(await screen.findByRole('heading', { name: 'Utrecht' })).toBeOnTheScreen();
  await press('Yes, I live here');
  await press('Turn on notifications');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('denying location permission leads to the postcode, and then to "Which place?"', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await reachHomeStep();
  await press('Use current location');
  await fill('Postcode', '3511ab');
  await press('Continue');

  expect(await screen.findByText('Which place?')).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByLabelText('Postcode')).toHaveDisplayValue(/^3511 ?AB$/);
});

test('a location that comes in after the resident chose to search does not take over', async () => {
  let answerPrompt;
  Location.requestForegroundPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (answerPrompt = resolve)),
  );
  await reachHomeStep();
  await press('Use current location');
  await press('Search for a place');
  await act(async () => answerPrompt({ status: 'denied' }));

  await screen.findByText("Buurtbaken isn't allowed to use your location.");
  expect(screen.getByText('Find your neighbourhood')).toBeOnTheScreen();
});

test('a name of one letter is refused beside its field, and read aloud', async () => {
  await renderApp();
  await signIn(freshEmail());
  await fill('Display name', 'A');
  await press('Continue');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Use at least 2 characters.',
    { queue: true },
  );
});

test('a returning user goes straight to the map', async () => {
  const anna = await resident();
  await renderApp();
  await signIn(anna.email);

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('a user whose guesses and mails someone else has spent is led to the backup code', async () => {
  const [email, stranger] = [freshEmail(), remoteClient(process.env.EXPO_PUBLIC_SERVER_URL)];
  for (let guess = 0; guess < 10; guess += 1)
    await stranger.post('/auth/verify', { email, code: '000000' });
  for (let mail = 0; mail < 5; mail += 1) await stranger.post('/auth/code', { email });
  await renderApp();
  await fill('E-mail address', email);
  await press('Send me a code');
  await press('I already have a code');
  await fill('Code', await signInCode(email));
  await press('Sign in');
  expect(await screen.findByText(/enter the backup code/)).toBeOnTheScreen();

  await fill('Code', '1234 5678 9012 3456 7890');
  await press('Sign in');
  expect(await screen.findByText(/code is wrong/i)).toBeOnTheScreen();
});

test('asking for a code while offline says so, and keeps the address', async () => {
  await renderApp();
  await fill('E-mail address', 'anna@example.test');
  await setOffline(true);
  await press('Send me a code');

  expect(await screen.findByText("You're offline; try again when connected.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('anna@example.test')).toBeOnTheScreen();
});
