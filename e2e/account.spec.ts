import { printedCode } from '../backend/tests/support/remote-client.ts';
import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('a sign-in follows the link and reaches the other tabs, and Back leads to the map', async ({
  page,
  context,
  server,
  resident,
}) => {
  const anna = await resident();
  const otherTab = await context.newPage();
  await otherTab.goto('/app/profile');
  await expect(otherTab.getByLabel('E-mail address')).toBeVisible();
  await page.goto('/app/profile/notifications');
  await page.getByLabel('E-mail address').fill(anna.email);
  await button(page, 'Send me a code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByLabel('Code').fill(await printedCode(server, anna.email));
  await button(page, 'Sign in').click();
  await expect(page).toHaveTitle('Notification settings · Buurtbaken');
  await expect(otherTab.getByText(anna.email)).toBeVisible();

  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('an unknown link opens the map', async ({ open, resident }) => {
  const page = await open(await resident(), 'nowhere/at/all');
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('name, badge and language are changed in the profile, and stay', async ({
  open,
  resident,
}) => {
  const anna = await resident({ subscriber: true });
  const page = await open(anna, 'profile');
  await page.getByRole('radio', { name: 'Anchor' }).press('Space');
  await expect(page.getByRole('img', { name: 'Subscriber' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Change name').click();
  await page.getByLabel('Display name').fill('Anna de Wit');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Anna de Wit' })).toBeVisible();

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect
    .poll(() => anna.get('/me'))
    .toMatchObject({ displayName: 'Anna de Wit', badge: 'anchor', language: 'nl' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Profiel' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
});

test('after a move, the map is that of the new home', async ({ open, resident }) => {
  const page = await open(await resident());
  await button(page, 'Profile').click();
  await button(page, 'Change neighbourhood').click();
  await page.getByRole('button', { name: /Look around Voorbeeldam/ }).click();
  await button(page, 'Yes, I live here').click();
  await expect(page.getByText('Your neighbourhood is now Binnenstad.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(visibleText(page, /^[1-9]\d* reports$/)).toBeVisible();
});

test('signing out revokes the token and leaves nothing in the browser', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await open(anna, 'about');
  await expect(page.getByText('GeoNames').first()).toBeAttached();
  await expectAccessible(page);
  await page.goto('/app/profile');
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining('user:query:'));

  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(page).toHaveURL('/app/');
  expect(await storedKeys(page)).toEqual([]);
  await expect.poll(async () => (await anna.request('GET', '/me')).status).toBe(401);
});

test('signing out everywhere sends an open app to sign-in', async ({ open, resident }) => {
  const anna = await resident();
  const page = await open(anna);
  await expect(button(page, 'Profile')).toBeVisible();
  await anna.post('/auth/sign-out-everywhere');

  await expect(page.getByText("You've been signed out.")).toBeVisible();
});
