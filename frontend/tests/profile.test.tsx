import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { HOME_CHANGES_PER_DAY } from '@buurtbaken/schemas/users';
import { refreshMe } from '@/hooks/use-me';
import { askConfirmation } from '@/store/confirmation';
import { fill, press, renderApp, resident, setOffline } from './support/app';
import { demoModerator } from './support/server';

test('a free resident has the buttons of the spec, but no badge and no moderation', async () => {
  await renderApp(await resident(), 'profile');
  for (const name of [
    'Subscription',
    'Notification settings',
    'App Feedback',
    'Request data deletion',
    'Sign out',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByText('Your badge')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Moderation' })).toBeNull();
});

test('a moderator finds the queue in the profile', async () => {
  await renderApp(await demoModerator(), 'profile');
  await press('Moderation');
  expect(await screen.findByRole('heading', { name: 'Moderation' })).toBeOnTheScreen();
});

test('own posts are listed', async () => {
  const anna = await resident();
  await anna.post('/reports', {
    category: 'other',
    title: 'Broken street light',
    description: '',
    ...anna.home,
  });
  await renderApp(anna, 'profile');
  await press('My posts', 'radio');
  expect(await screen.findByText('Broken street light')).toBeOnTheScreen();
});

test('a blank name is refused, and a good one shows at once', async () => {
  await renderApp(await resident(), 'profile');
  await press('Change name');
  await fill('Display name', '     ');
  await press('Save');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

  await fill('Display name', 'Anna de Wit');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Anna de Wit' })).toBeOnTheScreen();
});

test('a sixth move in a day is refused, with the time when it is possible again', async () => {
  const anna = await resident();
  for (let move = 1; move <= HOME_CHANGES_PER_DAY; move += 1) {
    await anna.patch('/me', { home: { lat: 52.09 + move / 100, lng: 5.12 } });
  }
  await renderApp(anna, 'profile/home');
  await press(/Look around Voorbeeldam/);
  await press('Yes, I live here');

  expect(
    await screen.findByText(/at most 5 times a day\. This is possible again from/),
  ).toBeOnTheScreen();
});

test('a move on another device leaves the choices for a new home in place', async () => {
  const anna = await resident();
  await renderApp(anna, 'profile/home');
  const sampleTown = await screen.findByRole('button', { name: /Look around Voorbeeldam/ });

  await anna.patch('/me', { home: { lat: 52.09, lng: 5.12 } });
  await act(refreshMe);
  await fireEvent.press(sampleTown);
  expect(await screen.findByText('Is this your neighbourhood?')).toBeOnTheScreen();
});

test('signing out offline works at once, and ends the session when the network is back', async () => {
  const anna = await resident();
  const statusOfSession = async () => (await anna.request('GET', '/me')).status;
  await renderApp(anna, 'profile');
  await screen.findByRole('button', { name: 'Sign out' });
  await setOffline(true);
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
  expect(await statusOfSession()).toBe(200);

  await setOffline(false);
  await waitFor(async () => expect(await statusOfSession()).toBe(401));
});

test('a question that is open when the session ends goes with it', async () => {
  const anna = await resident();
  await renderApp(anna, 'profile');
  await screen.findByRole('button', { name: 'Sign out' });
  await act(async () => void askConfirmation({ title: 'Block Bram?', confirmLabel: 'Block' }));
  expect(screen.getByText('Block Bram?')).toBeOnTheScreen();
  await anna.post('/auth/sign-out-everywhere');
  await act(() => refreshMe().catch(() => undefined));

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByText('Block Bram?')).toBeNull();
});

test('About credits the sources of the data', async () => {
  await renderApp(await resident(), 'about');
  expect(await screen.findByRole('link', { name: /GeoNames/ })).toBeOnTheScreen();
});
