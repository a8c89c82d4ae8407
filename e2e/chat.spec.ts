import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { enlargeText } from './support/large-text.ts';

const TITLE = 'Glass on the cycle path';
const field = (page) => page.getByRole('textbox', { name: 'Message' });
const exactly = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function say(page, text) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

/** Bram has opened a conversation about Anna's report. */
async function chatPair(resident, town) {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const report = await anna.post('/reports', { category: 'traffic', title: TITLE, ...town });
  const { id } = await bram.post('/conversations', { contextType: 'report', contextId: report.id });
  return { anna, bram, report, link: `chats/${id}` };
}

/** Lets a test drop the page's socket and keep it down, while HTTP goes on working. */
async function socketSwitch(page) {
  const open = new Set();
  let isDown = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isDown) return socket.close();
    socket.connectToServer();
    open.add(socket);
  });
  await page.reload();
  await expect.poll(() => open.size).toBe(1);
  return {
    async cut() {
      isDown = true;
      for (const socket of open) await socket.close();
    },
    restore: () => (isDown = false),
  };
}

test('acceptance check 4: a chat from a report appears in both chat lists', async ({
  resident,
  town,
  open,
}) => {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const report = await anna.post('/reports', { category: 'traffic', title: TITLE, ...town });
  const annas = await open(anna, 'help');
  const brams = await open(bram, `reports/${report.id}`);

  await button(brams, 'Message author').click();
  await say(brams, 'Hi');
  await expect(visibleText(brams, /Delivered/)).toBeVisible();
  await brams.goto('/app/chats');
  await expect(
    brams.getByRole('button', { name: new RegExp(`Anna.*${TITLE}.*You: Hi`) }),
  ).toBeVisible();

  await annas.getByRole('button', { name: 'Chats, 1 unread' }).click();
  const card = annas.getByRole('button', { name: new RegExp(`Bram.*${TITLE}.*Hi.*1 new`) });
  await expect(card).toBeVisible();
  await expectAccessible(annas);
  await card.click();
  await expect(exactly(annas, 'Hi')).toBeVisible();
  await expectAccessible(annas);
  await expect.poll(() => anna.get('/conversations/unread')).toEqual({ count: 0 });
  await annas.getByRole('button', { name: new RegExp(`${TITLE}.*Report`) }).click();
  await expect(annas).toHaveURL(new RegExp(`reports/${report.id}`));
});

test('a dropped socket shows "Reconnecting", and both sides catch up afterwards', async ({
  resident,
  town,
  open,
}) => {
  const { anna, bram, link } = await chatPair(resident, town);
  const [annas, brams] = [await open(anna, link), await open(bram, link)];
  const connection = await socketSwitch(brams);
  await connection.cut();
  await expect(visibleText(brams, 'Reconnecting')).toBeVisible();

  await say(annas, 'Are you there?');
  await expect(visibleText(annas, /Sent/)).toBeVisible();
  await say(brams, 'Just a moment');
  await expect(exactly(brams, 'Sending')).toBeVisible();

  connection.restore();
  await expect(visibleText(brams, 'Reconnecting')).toBeHidden();
  for (const page of [annas, brams]) {
    await expect(visibleText(page, /Delivered/)).toBeVisible();
    await expect(exactly(page, 'Are you there?')).toHaveCount(1);
    await expect(exactly(page, 'Just a moment')).toHaveCount(1);
  }
});

test('a long conversation opens at its end, follows new messages and pages back', async ({
  resident,
  town,
  open,
}) => {
  const { anna, bram, link } = await chatPair(resident, town);
  const brams = await open(bram, link);
  for (let number = 1; number <= 35; number++) {
    await field(brams).fill(`Number ${number}`);
    await field(brams).press('Enter');
  }
  await expect(exactly(brams, 'Number 35')).toBeInViewport();
  await expect.poll(() => anna.get('/conversations/unread')).toEqual({ count: 35 });

  const annas = await open(anna, link);
  await expect(exactly(annas, 'Number 35')).toBeInViewport();
  await say(brams, 'The last one');
  await expect(exactly(annas, 'The last one')).toBeInViewport();

  const scrollUpTo = (locator) =>
    expect(async () => {
      await annas.mouse.move(200, 400);
      await annas.mouse.wheel(0, -3000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo(button(annas, 'Earlier messages'));
  await button(annas, 'Earlier messages').click();
  await scrollUpTo(exactly(annas, 'Number 1'));
});

test('a long title leaves room for the messages on the smallest phone', async ({
  resident,
  open,
}) => {
  const [anna, bram] = [await resident(), await resident({ displayName: 'Bram' })];
  const title = 'Who can help me carry a sofa up three flights of stairs on Saturday morning?';
  const post = await anna.post('/help-posts', { type: 'request', category: 'other', title });
  const page = await open(bram, `help/${post.id}`, { viewport: { width: 320, height: 568 } });
  await button(page, 'Message').click();
  await enlargeText(page);
  await say(page, 'Me');
  await expect(exactly(page, 'Me')).toBeInViewport({ ratio: 1 });
});

test('after Send, the next message can be typed at once', async ({ resident, town, open }) => {
  const { bram, link } = await chatPair(resident, town);
  const page = await open(bram, link);
  await say(page, 'Hi');
  await expect(field(page)).toBeFocused();
  await expect(field(page)).toHaveValue('');
});

test('a send across a block shows as failed, and works again after unblocking', async ({
  resident,
  town,
  open,
}) => {
  const { anna, bram, link } = await chatPair(resident, town);
  const [annas, brams] = [await open(anna, link), await open(bram, link)];
  await say(brams, 'Hi');
  await button(annas, 'Block Bram').click();
  await button(annas, 'Block').click();
  await expect(visibleText(annas, 'You have no chats yet.')).toBeVisible();

  await say(brams, 'Hello?');
  await expect(exactly(brams, 'Failed')).toBeVisible();

  await annas.goto('/app/profile');
  await annas.getByRole('button', { name: 'Blocked neighbours' }).click();
  await button(annas, 'Unblock Bram').click();
  await expect(visibleText(annas, "You haven't blocked anyone.")).toBeVisible();
  await button(brams, 'Try again').click();
  await expect(visibleText(brams, /Delivered/)).toHaveCount(2);
});

test('a report of a message outlasts the messages that follow it', async ({
  resident,
  town,
  open,
}) => {
  const { anna, bram, link } = await chatPair(resident, town);
  const [annas, brams] = [await open(anna, link), await open(bram, link)];
  await say(brams, 'You old fool');
  await exactly(annas, 'You old fool').click();
  await button(annas, 'Report this message').click();
  await annas.getByLabel('Details').fill('He will not stop');

  for (let count = 0; count < 4; count++) await say(brams, `${'Ha\n'.repeat(20)}${count}`);
  await expect(annas.getByText(/Ha\s3/)).toBeAttached();
  await expect(annas.getByLabel('Details')).toHaveValue('He will not stop');
  await expect(exactly(annas.getByRole('dialog'), 'You old fool')).toBeVisible();
});
