import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '@/app/app';
import { checkConnection } from '@/services/connectivity';
import { queryClient } from '@/services/query-client';
import { endSession, startSession } from '@/services/session';
import { socket } from '@/services/socket';
import { useConfirmation } from '@/store/confirmation';
import { useConnectivity } from '@/store/connectivity';
import { useLanguageChoice } from '@/store/language';
import { useSession } from '@/store/session';
import { hideToast } from '@/store/toast';
import { network } from './network';

export * from './server';

/** Starts the whole app, signed in as `resident` if given, at a link such as `reports/123`. */
export async function renderApp(resident?, link?) {
  getLinkingURL.mockReturnValue(link ? `buurtbaken://app/${link}` : null);
  if (resident) await startSession(resident);
  await render(<App />);
}

/** Closes the app and opens it again, with only what the device has stored. */
export async function restartApp(link?) {
  await cleanup();
  queryClient.clear();
  useSession.setState({ token: null, user: null });
  await renderApp(undefined, link);
}

export async function setOffline(isOffline) {
  network.isOffline = isOffline;
  await act(async () => {
    if (isOffline) socket.disconnect();
    else socket.connect();
    await checkConnection();
  });
}

/** Waits for a control and presses it. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field with this label and replaces its text. */
export async function fill(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  await cleanup();
  await endSession();
  network.isOffline = false;
  useConnectivity.setState({ isOnline: true });
  useLanguageChoice.setState({ choice: null });
  useConfirmation.setState({ question: null });
  hideToast();
  jest.clearAllMocks();
});
