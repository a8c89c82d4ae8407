import { screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { newId } from '@/lib/uuid';
import { fill, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { chatServer } from './support/local-chat';

jest.mock('@/services/chat/connection', () => jest.requireActual('./support/local-chat'));
afterEach(chatServer.reset);

async function openChat(link?) {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const post = await anna.post('/help-posts', {
    type: 'request',
    category: 'pets',
    title: 'Cat sitter wanted',
  });
  const { id } = await bram.post('/conversations', { contextType: 'help', contextId: post.id });
  await renderApp(bram, link ?? `chats/${id}`);
  if (!link) await screen.findByText('No messages yet.');
  const messageFrom = (sender, fields) => ({
    id: newId(),
    conversationId: id,
    senderId: sender.id,
    senderName: sender.displayName,
    position: 1,
    moderation: 'visible',
    createdAt: new Date().toISOString(),
    ...fields,
  });
  return { id, anna, bram, messageFrom };
}

async function say(text) {
  await fill('Message', text);
  await press('Send');
}

const sends = () => chatServer.received('message:send');
const sentTexts = () => sends().map(({ payload }) => payload.text);

test('a message is sending until the server acknowledges it, and the next waits for that', async () => {
  const { bram, messageFrom } = await openChat();
  await say('One');
  await say('Two');
  expect(await screen.findAllByText('Sending')).toHaveLength(2);
  expect(sentTexts()).toEqual(['One']);

  sends()[0].answer({ ok: true, result: messageFrom(bram, sends()[0].payload) });
  await screen.findByText(/· Sent$/);
  expect(sentTexts()).toEqual(['One', 'Two']);
});

test('after a drop it shows "Reconnecting", and sends the same message again', async () => {
  await openChat();
  await say('One');
  await chatServer.setConnected(false);
  await screen.findByText('Reconnecting');
  await chatServer.setConnected(true);

  await waitFor(() => expect(sends()).toHaveLength(2));
  expect(sends()[1].payload).toEqual(sends()[0].payload);
  expect(screen.queryByText('Reconnecting')).toBeNull();
});

test('a refused message shows as failed with the reason, and can be deleted', async () => {
  await openChat();
  await say('One');
  sends()[0].answer({ ok: false, error: { code: 'blocked', message: '' } });
  await screen.findByText('Failed');
  await screen.findByText("You can't message this neighbour.");
  await press('Delete');
  await screen.findByText('No messages yet.');
});

test('what was unsent when the app closed is kept, and goes out only when asked', async () => {
  const { id } = await openChat();
  await chatServer.setConnected(false);
  await say('One');
  chatServer.reset();
  await restartApp(`chats/${id}`);
  await screen.findByText('Failed');
  expect(sends()).toEqual([]);
  await press('Try again');
  expect(sentTexts()).toEqual(['One']);
});

test('offline or too long, nothing is queued and the text stays', async () => {
  await openChat();
  await say('x'.repeat(2001));
  await screen.findByText('Use at most 2000 characters.');
  await setOffline(true);
  await say('One');
  await screen.findByText("You're offline; try again when connected.");
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One');
  expect(sends()).toEqual([]);
});

test('a message that comes twice is shown once, and notifies nobody who is reading it', async () => {
  const { id, anna, messageFrom } = await openChat();
  const message = messageFrom(anna, { text: 'Thanks!' });
  await chatServer.emit('message:new', message);
  await chatServer.emit('message:new', message);
  expect(await screen.findAllByText('Thanks!')).toHaveLength(1);
  expect(chatServer.received('message:delivered')[0].payload).toEqual({
    conversationId: id,
    position: 1,
  });
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('on another screen, a new message notifies once, unless it comes in quiet hours', async () => {
  const { id, anna, messageFrom } = await openChat('chats');
  await screen.findByText('You have no chats yet.');
  await chatServer.emit('message:new', messageFrom(anna, { text: 'Awake?', silent: true }));
  const message = messageFrom(anna, { text: 'Thanks!', position: 2 });
  await chatServer.emit('message:new', message);
  await chatServer.emit('message:new', message);
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    title: 'Anna',
    body: 'Thanks!',
    data: { path: `chats/${id}` },
  });
});
