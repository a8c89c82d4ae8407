import { organize } from '../backend/tests/events/remote-events.ts';
import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { enlargeText } from './support/large-text.ts';

const LISTS = ['Help', 'News', 'Events'];
const isBillingRoute = ({ pathname }) => pathname === '/subscription';

async function atTheLimit(resident) {
  const anna = await resident();
  await organize(anna);
  await organize(anna, { scope: 'regional' });
  return anna;
}

test('acceptance check 5: a third free event meets the upgrade prompt', async ({
  resident,
  open,
}) => {
  const anna = await atTheLimit(resident);
  const page = await open(anna, 'events');
  await button(page, 'Create event').click();

  await expect(button(page, 'Upgrade for more events')).toBeVisible();
  await expect(visibleText(page, '2 of 2 upcoming events used')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Manage your events').click();
  await expect(page.getByRole('button', { name: 'Buurtborrel' })).toHaveCount(2);
});

test('acceptance check 6: a subscriber saves a third event and sees no ads', async ({
  resident,
  open,
}) => {
  const anna = await atTheLimit(resident);
  const page = await open(anna, 'events');
  async function expectAdsOnEachList(count) {
    for (const name of LISTS) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(visibleText(page, 'Advertisement')).toHaveCount(count);
    }
  }
  await expectAdsOnEachList(1);

  await button(page, 'Create event').click();
  await button(page, 'Upgrade for more events').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Subscribe').click();
  await expect(visibleText(page, "You're a subscriber")).toBeVisible();
  await button(page, 'Back').click();

  await expect(visibleText(page, '2 of 10 upcoming events used')).toBeVisible();
  await page.getByLabel('Title').fill('Straatfeest');
  await page.getByLabel('Place', { exact: true }).fill('Dorpsstraat');
  await button(page, 'Publish event').click();
  await expect(page.getByRole('heading', { name: 'Straatfeest' })).toBeVisible();
  expect(await anna.get('/events/quota')).toEqual({ used: 3, limit: 10 });

  await button(page, 'Back').click();
  await expectAdsOnEachList(0);
});

test('where billing is off, the screen says that subscriptions are not on sale', async ({
  resident,
  open,
  page,
}) => {
  await page.route(isBillingRoute, (route) =>
    route.fulfill({ json: { isSubscriber: false, expiresAt: null, onSale: false } }),
  );
  await open(await resident(), 'subscription');

  await expect(visibleText(page, 'Subscriptions are not on sale')).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);
});

test('a price that fails to load can be retried, on the smallest phone with large text', async ({
  resident,
  open,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route(isBillingRoute, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limit', message: 'Too many requests.' } }),
  );
  await open(await resident(), 'subscription');
  await expect(visibleText(page, 'Too many attempts in a row.')).toBeVisible();
  await enlargeText(page);
  await expect(page.getByRole('heading', { name: /^Get more/ })).toBeInViewport();
  await expect(button(page, 'Try again')).toBeInViewport({ ratio: 1 });

  await page.unroute(isBillingRoute);
  await button(page, 'Try again').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
});
