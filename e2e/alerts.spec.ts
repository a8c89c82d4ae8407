import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const postReport = (author, title) =>
  author.post('/reports', { category: 'nuisance', title, description: '', ...author.home });

/** Resolves once the server has accepted the page's socket. */
function liveConnection(page) {
  return new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
    ),
  );
}

test('a report nearby raises a banner that opens it, and is then read', async ({
  page,
  open,
  resident,
}) => {
  const isLive = liveConnection(page);
  await open(await resident());
  await isLive;
  const report = await postReport(await resident({ displayName: 'Bo' }), 'Loud music in the park');

  await page
    .getByRole('alert')
    .getByRole('button', { name: /Loud music/ })
    .click();
  await expect(page).toHaveURL(`/app/reports/${report.id}`);
  await button(page, 'Back').click();
  await expect(button(page, 'Alerts')).toBeVisible();
});

test('the inbox counts what is unread, and loses the alert of a deleted report', async ({
  open,
  resident,
}) => {
  const [anna, bo] = [await resident(), await resident({ displayName: 'Bo' })];
  const deleted = await postReport(bo, 'Posted by mistake');
  await postReport(bo, 'Litter by the bridge');
  await expect.poll(() => anna.get('/alerts/unread')).toEqual({ unreadCount: 2 });
  const page = await open(anna);

  await button(page, 'Alerts, 2 unread').click();
  await expect(visibleText(page, 'Posted by mistake')).toBeVisible();
  await expectAccessible(page);
  await bo.delete(`/reports/${deleted.id}`);
  await expect(visibleText(page, 'Posted by mistake')).toBeHidden();

  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toBeHidden();
  await expect(visibleText(page, 'Litter by the bridge')).toBeVisible();
});

test('notification settings are saved as they are changed, and a test shows a banner', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await open(anna, 'profile/notifications');
  await page.getByRole('switch', { name: 'Nuisance' }).click();
  await page.getByRole('switch', { name: 'Traffic' }).click();
  await page.getByRole('switch', { name: /^Quiet hours/ }).click();
  await page.getByLabel('From').fill('07:00');
  await expect(page.getByText('Choose two different times.')).toBeVisible();
  await page.getByLabel('From').fill('23:00');
  // Key by key, which a field that jumps back between two keys would turn into 23:00.
  await page.getByLabel('From').press('ArrowRight');
  await page.keyboard.type('30', { delay: 60 });
  await expectAccessible(page);

  await expect
    .poll(() => anna.get('/me/notification-settings'))
    .toEqual({
      categories: ['suspicious', 'fire', 'burglary', 'lost_found', 'other'],
      quietHours: { from: '23:30', until: '07:00' },
      fireBreaksThrough: true,
    });
  await button(page, 'Send a test notification').click();
  await expect(page.getByText('Test notification', { exact: true })).toBeVisible();
});
