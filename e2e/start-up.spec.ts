import {
  ANY_PIN,
  MAP_ENGINE,
  SCRIPT_BUDGET_BYTES,
  scriptBefore,
  SIGN_IN_FIELD,
} from '../scripts/harness/script-weight.ts';
import { button } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { drag, middleOf, north, pins, postReport, theMap } from './support/reports.ts';

test.describe('within the script budget', () => {
  test.skip(process.env.WEB_BUILD === 'quick', 'A quick build is not minified.');

  test('sign-in works', async ({ page }) => {
    expect(await scriptBefore(page, SIGN_IN_FIELD)).toBeLessThan(SCRIPT_BUDGET_BYTES);
    await button(page, 'Send me a code').click();
    await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  });

  test('a returning resident sees pins, and can open one', async ({ resident, open }) => {
    const anna = await resident();
    await postReport(anna);
    const page = await open(anna);
    await expect(pins(page)).toBeVisible();

    expect(await scriptBefore(page, ANY_PIN)).toBeLessThan(SCRIPT_BUDGET_BYTES);
    await pins(page).click();
    await expect(page.getByRole('heading', { name: 'Loud music' })).toBeVisible();
  });
});

test('streets that could not be fetched offline come with the connection, under the same pins', async ({
  resident,
  open,
  page,
  context,
}) => {
  const anna = await resident();
  await postReport(anna);
  const held = [];
  await page.route(MAP_ENGINE, (route) => held.push(route));
  await open(anna);
  const before = await middleOf(pins(page));
  await expect.poll(() => held.length).toBe(2);

  await context.setOffline(true);
  await Promise.all(held.map((route) => route.abort()));
  await page.unrouteAll();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(pins(page)).toBeVisible();
  await Promise.all([page.waitForResponse('/tiles/**'), context.setOffline(false)]);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  expect((await middleOf(pins(page))).x).toBeCloseTo(before.x, 0);

  await drag(page, await middleOf(pins(page)), { x: -60 });
  await expect.poll(async () => (await middleOf(pins(page))).x).toBeLessThan(before.x - 40);
});

test('a pin that gets the keyboard focus comes into view', async ({ resident, open }) => {
  const anna = await resident();
  await postReport(anna, north(anna.home, 1400));
  const page = await open(anna);
  await theMap(page).locator('canvas').focus();
  await expect(pins(page)).toBeAttached();
  await expect(pins(page)).not.toBeInViewport({ ratio: 1 });

  await page.keyboard.press('Tab');
  await expect(pins(page)).toBeFocused();
  await expect(pins(page)).toBeInViewport({ ratio: 1 });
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
