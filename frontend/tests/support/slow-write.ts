import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { api } from '@/services/api';

/** Presses a button and holds back the write that it starts. The result lets that write through. */
export async function startSlowWrite(button, method) {
  const send = api[method];
  const network = Promise.withResolvers();
  const write = jest
    .spyOn(api, method)
    .mockImplementationOnce((...request) => network.promise.then(() => send(...request)));
  void fireEvent.press(button);
  await waitFor(() => expect(write).toHaveBeenCalled());
  write.mockRestore();
  return () => act(network.resolve);
}
