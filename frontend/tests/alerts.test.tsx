import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { tasks } from 'expo-task-manager';
import { AppState } from 'react-native';
import { socket } from '@/services/socket';
import { useSession } from '@/store/session';
import { emptyTown, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { north, postReport } from './support/reports';

async function neighbours() {
  const home = await emptyTown();
  const [anna, bo] = [await resident({ home }), await resident({ home, displayName: 'Bo' })];
  async function alertAnna(title) {
    const report = await bo.post('/reports', { category: 'fire', title, description: '', ...home });
    await waitFor(async () => expect((await anna.get('/alerts')).items[0].title).toBe(title));
    return report;
  }
  return { anna, bo, alertAnna };
}

const untilLive = () => waitFor(() => expect(socket.connected).toBe(true));
const notified = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

test('a live alert becomes a notification that opens the report, and goes with it', async () => {
  const { anna, bo, alertAnna } = await neighbours();
  await renderApp(anna);
  await untilLive();
  const { id } = await alertAnna('Smoke from a shed');

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
  const [request] = notified();
  expect(request.content).toMatchObject({
    title: expect.stringMatching(/^Fire · \d+.m · /),
    body: 'Smoke from a shed',
  });

  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => onResponse({ notification: { request } }));
  expect(await screen.findByRole('heading', { name: 'Smoke from a shed' })).toBeOnTheScreen();
  await waitFor(async () => expect(await anna.get('/alerts/unread')).toEqual({ unreadCount: 0 }));

  await bo.delete(`/reports/${id}`);
  await waitFor(() =>
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier),
  );
});

test('an alert missed in a gap of the connection is raised, unless its report is over', async () => {
  const { anna, bo, alertAnna } = await neighbours();
  await renderApp(anna);
  await untilLive();
  await setOffline(true);
  await bo.post(`/reports/${(await alertAnna('Smoke from a barbecue')).id}/resolve`);
  await alertAnna('Smoke from a garage');

  await setOffline(false);

  await waitFor(() =>
    expect(notified().map(({ content }) => content.body)).toEqual(['Smoke from a garage']),
  );
  await press('Alerts, 2 unread');
  expect(await screen.findByRole('button', { name: /barbecue.*Resolved/ })).toBeOnTheScreen();
});

test('coming back to the app counts the alerts that were missed, and rings for none', async () => {
  const { anna, alertAnna } = await neighbours();
  await renderApp(anna);
  await untilLive();
  await setOffline(true);
  await alertAnna('Smoke from a garage');

  await act(() => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')));
  await setOffline(false);
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  await untilLive();
  await alertAnna('Smoke from a shed');

  await screen.findByRole('button', { name: 'Alerts, 2 unread' });
  expect(notified().map(({ content }) => content.body)).toEqual(['Smoke from a shed']);
});

test('opening a report from the map reads its alert, and no other', async () => {
  const { anna, bo, alertAnna } = await neighbours();
  await postReport(bo, north(bo.home, 500));
  await alertAnna('Smoke from a boat');
  await renderApp(anna);
  await screen.findByRole('button', { name: 'Alerts, 2 unread' });

  await press(/^Nuisance, new/);
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('the notification that started the app opens its report', async () => {
  const { anna, alertAnna } = await neighbours();
  const { id } = await alertAnna('Smoke from a car');
  const request = { identifier: 'any', content: { data: { path: `reports/${id}` } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await renderApp(anna);

  expect(await screen.findByRole('heading', { name: 'Smoke from a car' })).toBeOnTheScreen();
});

test('with the app closed, the background task notifies of each alert once', async () => {
  const { anna, alertAnna } = await neighbours();
  await renderApp(anna);
  await untilLive();
  const checkInbox = tasks.get(registerTaskAsync.mock.lastCall[0]);
  await cleanup();
  await alertAnna('Smoke from a roof');

  for (let start = 0; start < 2; start += 1) {
    useSession.setState({ token: null, user: null });
    await checkInbox();
  }
  expect(notified().map(({ content }) => content.body)).toEqual(['Smoke from a roof']);
});

test('the inbox is there after a restart offline, and is gone after signing out', async () => {
  const { anna, alertAnna } = await neighbours();
  await alertAnna('Smoke from a bin');
  await renderApp(anna, 'alerts');
  await screen.findByText('Smoke from a bin');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('"inbox"'));

  await setOffline(true);
  await restartApp('alerts');
  expect(await screen.findByText('Smoke from a bin')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await restartApp('profile');
  await press('Sign out');
  await screen.findByLabelText('E-mail address');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key !== 'language')).toEqual([]),
  );
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a setting that could not be saved springs back, and is not sent later', async () => {
  const anna = await resident();
  await renderApp(anna, 'profile/notifications');
  await screen.findByRole('switch', { name: 'Nuisance', checked: true });
  await setOffline(true);
  await press('Nuisance', 'switch');

  expect(await screen.findByText("You're offline; try again when connected.")).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Nuisance', checked: true })).toBeOnTheScreen();
  await setOffline(false);
  await press('Traffic', 'switch');
  await waitFor(async () =>
    expect((await anna.get('/me/notification-settings')).categories).toEqual([
      'suspicious',
      'fire',
      'nuisance',
      'burglary',
      'lost_found',
      'other',
    ]),
  );
});

test('where notifications are denied, the settings lead to those of the phone', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await renderApp(await resident(), 'profile/notifications');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('where the phone may still ask, the settings show its prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });
  await renderApp(await resident(), 'profile/notifications');
  await press('Turn on notifications');

  await waitFor(() => expect(screen.queryByText(/switched off/)).toBeNull());
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
