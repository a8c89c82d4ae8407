import { gzipSync } from 'node:zlib';
import { button } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const SCRIPT_BUDGET_BYTES = 530_000;

test('the first screen works within the script budget', async ({ page }) => {
  test.skip(process.env.WEB_BUILD === 'quick', 'A quick build is not minified.');
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await page.goto('/');
  await button(page, 'Send me a code').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();

  const bytes = (await Promise.all(scripts)).reduce((sum, body) => sum + gzipSync(body).length, 0);
  expect(bytes).toBeLessThan(SCRIPT_BUDGET_BYTES);
});

test('a shell is painted before any script arrives', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Buurtbaken')).toBeVisible();
});

test('a screen whose script could not be fetched offers a retry', async ({
  page,
  open,
  resident,
}) => {
  await page.route('**/about-screen-*.js', (route) => route.abort());
  await open(await resident(), 'about');
  await expect(page.getByText("You're offline; try again when connected.")).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'About Buurtbaken' })).toBeVisible();
});
