import { act, render, renderHook, screen } from '@testing-library/react-native';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useNow } from '@/hooks/use-now';
import { askConfirmation } from '@/store/confirmation';
import { press } from './support/app';

test('a busy icon button takes no second tap', async () => {
  const onPress = jest.fn();
  await render(<IconButton loading icon="send" label="Send" onPress={onPress} />);
  await press('Send');
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ["Android's Back", 'onRequestClose'],
  ["VoiceOver's escape", 'onAccessibilityEscape'],
])('%s declines a question', async (_gesture, handler) => {
  const answer = askConfirmation({ title: 'Delete?', confirmLabel: 'Delete' });
  await render(<ConfirmDialog />);
  const [layer] = screen.container.queryAll(({ props }) => props[handler]);
  await act(async () => layer.props[handler]());
  expect(await answer).toBe(false);
});

test('all that ages on screen shares one timer, which ends with the last of it', async () => {
  const [start, stop] = ['setInterval', 'clearInterval'].map((name) =>
    jest.spyOn(globalThis, name),
  );
  const { unmount } = await renderHook(() => [useNow(), useNow(), useNow()]);
  expect(start).toHaveBeenCalledTimes(1);
  await unmount();
  expect(stop).toHaveBeenCalledWith(start.mock.results[0].value);
  for (const spy of [start, stop]) spy.mockRestore();
});
