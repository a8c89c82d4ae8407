import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { dismissNotificationAsync } from 'expo-notifications';
import { socket } from '@/services/socket';
import { userStorage } from '@/services/user-storage';
import { fill, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { flagThrice } from './support/flags';
import { deleteOpenReport, postReport } from './support/reports';

const TITLE = 'Man at number twelve';

/** What the device would show from its cache: pins, list rows, details, own reports and alerts. */
const cachesHolding = (text) =>
  userStorage
    .keys()
    .filter((key) => key.startsWith('query:') && userStorage.getItem(key).includes(text));

const REMOVALS = {
  deleted: ({ author, id }) => author.delete(`/reports/${id}`),
  blocked: ({ reader, author }) => reader.put(`/blocks/${author.id}`),
  hidden: (post) => flagThrice('report', post),
};

let leftOver;
afterEach(() => leftOver?.());

/** The reader has been notified of it, and has it as a pin, a row, a detail and an alert. */
async function cachedReport() {
  const reader = await resident();
  const author = await resident({ displayName: 'Bram' });
  await renderApp(reader);
  await waitFor(() => expect(socket.connected).toBe(true));
  const { id } = await postReport(author, { title: TITLE });
  leftOver = () => author.request('DELETE', `/reports/${id}`);
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  await press(`Nuisance, new: ${TITLE}`);
  await screen.findByText('Timeline');
  await press('Back');
  await waitFor(() => expect(cachesHolding(TITLE)).toHaveLength(3));
  dismissNotificationAsync.mockClear();
  return { reader, author, id };
}

async function expectNoTrace(id) {
  await waitFor(() => expect(cachesHolding(id)).toEqual([]));
  await waitFor(() => expect(dismissNotificationAsync).toHaveBeenCalledWith(`reports/${id}`));
  await setOffline(true);
  await restartApp(`reports/${id}`);
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
}

test.each(Object.keys(REMOVALS))(
  'a report %s while the app is open leaves no trace',
  async (how) => {
    const post = await cachedReport();
    await REMOVALS[how](post);
    await expectNoTrace(post.id);
  },
);

test.each(Object.keys(REMOVALS))(
  'a report %s while the app was closed leaves no trace once it has been online',
  async (how) => {
    const post = await cachedReport();
    await cleanup();
    await REMOVALS[how](post);
    await restartApp();
    await expectNoTrace(post.id);
  },
);

test('an author keeps what they are typing when their report is hidden', async () => {
  const anna = await resident();
  const { id } = await postReport(anna, { title: TITLE });
  await renderApp(anna, `reports/${id}/edit`);
  await waitFor(() => expect(socket.connected).toBe(true));
  await fill('Title', 'Man in our street');

  await REMOVALS.hidden({ id });

  await waitFor(() => expect(cachesHolding('"status":"hidden"')).not.toEqual([]));
  expect(await screen.findByDisplayValue('Man in our street')).toBeOnTheScreen();
});

test('a report that its author deletes leaves the cached profile too', async () => {
  const anna = await resident();
  const { id } = await postReport(anna, { title: TITLE });
  await renderApp(anna, 'profile');
  await press('My posts', 'radio');
  await waitFor(() => expect(cachesHolding(TITLE).join()).toContain('mine'));
  await restartApp(`reports/${id}`);

  await deleteOpenReport();

  await waitFor(() => expect(cachesHolding(id)).toEqual([]));
});
