import { waitFor } from '@testing-library/react-native';
import { checkConnection, setOnline } from '@/services/connectivity';
import { startSession } from '@/services/session';
import { keepConnected, socket } from '@/services/socket';
import { useConnectivity } from '@/store/connectivity';
import { resident } from './support/app';

test('a check that fails after a later one succeeded does not turn the app offline', async () => {
  let giveUp;
  const hanging = new Promise((_resolve, reject) => (giveUp = reject));
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(hanging);
  const onOldNetwork = checkConnection();
  await checkConnection();
  giveUp(new TypeError('Network request failed'));
  await onOldNetwork;
  fetch.mockRestore();

  expect(useConnectivity.getState().isOnline).toBe(true);
});

test('a socket that still seems connected is replaced when the server cannot be reached', async () => {
  await startSession(await resident());
  const onRefused = jest.fn();
  const stop = keepConnected(onRefused);
  await waitFor(() => expect(socket.connected).toBe(true));
  const deadConnection = socket.id;

  setOnline(false);
  expect(socket.connected).toBe(false);
  setOnline(true);
  await waitFor(() => expect(socket.connected).toBe(true));
  expect(socket.id).not.toBe(deadConnection);
  expect(onRefused).not.toHaveBeenCalled();
  stop();
});
