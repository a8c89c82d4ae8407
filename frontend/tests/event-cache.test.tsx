import { act, screen, waitFor } from '@testing-library/react-native';
import { dayIn, organize } from '../../backend/tests/events/remote-events.ts';
import { emptyTown, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { flagThrice } from './support/flags';
import { socket } from '@/services/socket';
import { userStorage } from '@/services/user-storage';

const onDevice = () => userStorage.keys().map(userStorage.getItem).join();

/** Anna has seen a weekly event in two lists and on its own screen, and is back on the first list. */
async function eventSeenEverywhere() {
  const home = await emptyTown();
  const [anna, organizer] = [await resident({ home }), await resident({ home })];
  const repeat = { every: 'week', until: dayIn(10) };
  const event = await organize(organizer, { title: 'Pokeravond', repeat });
  await renderApp(anna, 'events');
  await screen.findAllByText('Pokeravond');
  await press('Free entry', 'checkbox');
  await waitFor(() => expect(onDevice()).toContain('"free":"true"'));
  await press('Free entry', 'checkbox');
  await openFirstDate();
  await waitFor(() => expect(onDevice()).toContain(event.description));
  await press('Back');
  await waitFor(() => expect(socket.connected).toBe(true));
  return { home, event };
}

const openFirstDate = () => press(new RegExp(`${new Date(dayIn(3)).getUTCDate()} .*Pokeravond`));

const hide = ({ event, home }) => flagThrice('event', event, home);

async function expectNoTrace() {
  await waitFor(() => expect(onDevice()).not.toContain('Pokeravond'));
  expect(screen.queryByText('Pokeravond')).toBeNull();
}

it('a hidden event leaves every list, its detail and the device at once', async () => {
  const seen = await eventSeenEverywhere();
  await hide(seen);
  await expectNoTrace();

  await setOffline(true);
  await restartApp(`events/${seen.event.id}`);
  await screen.findByRole('button', { name: 'Try again' });
  await expectNoTrace();
});

it('where that news was missed, one date that is refused takes them all', async () => {
  const seen = await eventSeenEverywhere();
  await act(async () => void socket.disconnect());
  await hide(seen);
  await openFirstDate();
  await expectNoTrace();
});

it('on reconnecting, no list keeps what was hidden meanwhile', async () => {
  const seen = await eventSeenEverywhere();
  await setOffline(true);
  await hide(seen);
  await setOffline(false);
  await waitFor(() => expect(socket.connected).toBe(true));
  await screen.findByText('Nothing planned yet');

  await setOffline(true);
  await press('Free entry', 'checkbox');
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Pokeravond')).toBeNull();
});
