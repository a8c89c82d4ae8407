import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { endSession } from '@/services/session';
import { fill, press, renderApp, resident, setOffline } from './support/app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('an article opens in the in-app browser, and Zeeland has the coverage banner', async () => {
  await renderApp(await resident({ email: 'resident@example.test' }), 'news');
  await press(/Nieuwe fietsbrug/, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/#0');

  await press('Province: Flevoland');
  await press('Zeeland', 'radio');
  expect(await screen.findByText('No news yet for your area.')).toBeOnTheScreen();
  expect(screen.getByText('News for this province is still being expanded.')).toBeOnTheScreen();
});

test('acceptance check 12: feedback outlasts a failed send, and is then confirmed', async () => {
  const anna = await resident();
  await renderApp(anna, 'feedback');
  await fill('Your feedback', 'Fijne app');
  await setOffline(true);
  await press('Send');
  await screen.findByText("You're offline; try again when connected.");
  await setOffline(false);
  await press('Send');

  expect(await screen.findByText('Thanks for your feedback')).toBeOnTheScreen();
  expect((await anna.get('/me/data')).feedback).toMatchObject([{ text: 'Fijne app' }]);
});

test('feedback whose screenshot failed says why it waits, and goes without it', async () => {
  await renderApp(await resident(), 'feedback');
  await fill('Your feedback', 'Fijne app');
  await setOffline(true);
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Upload photo again' });
  await setOffline(false);
  await press('Send');
  expect(await screen.findByText(/Wait until the screenshot has uploaded/)).toBeOnTheScreen();

  await press('Remove photo 1');
  await press('Send');
  expect(await screen.findByText('Thanks for your feedback')).toBeOnTheScreen();
});

test('my data goes to the share sheet as a file, which is gone after signing out', async () => {
  const anna = await resident();
  await renderApp(anna, 'my-data');
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.calls[0];
  expect(JSON.parse(await new File(uri).text()).account.email).toBe(anna.email);

  await act(() => endSession());
  expect(new File(uri).exists).toBe(false);
});

test('someone who signs in during the fourteen days can let the deletion stand', async () => {
  const anna = await resident();
  await anna.post('/deletion-requests');
  const back = await resident({ email: anna.email });
  await renderApp(back);
  await press('Delete anyway and sign out');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await waitFor(async () => expect((await back.request('GET', '/me')).status).toBe(401));
  expect((await resident({ email: anna.email })).deletionRequestedAt).not.toBeNull();
});
