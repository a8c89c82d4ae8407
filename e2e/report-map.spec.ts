import { HOUR_MS } from '@buurtbaken/schemas/time';
import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  drag,
  middleOf,
  north,
  pins,
  postReport,
  sendReport,
  startReport,
  theMap,
} from './support/reports.ts';

const EMPTY = 'No reports nearby in the last 24 hours.';
/** By then the map's worker has been fetched, which it could not be offline. */
const firstTile = (page) => page.waitForResponse('/tiles/**');
/** The web app fetches its other screens one by one, shortly after it has started. */
const lastScreenScript = (page) => page.waitForResponse(/my-data-screen/);
const chip = (page, name) => page.getByRole('checkbox', { name }).filter({ visible: true });

test('acceptance check 1: a new user sees the empty message and no pins', async ({
  resident,
  open,
}) => {
  const page = await open(await resident());

  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(theMap(page).locator('canvas')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance check 10: offline, cached pins and the banner show and posting is blocked', async ({
  resident,
  open,
  context,
  page,
}) => {
  const anna = await resident();
  await postReport(await resident({ displayName: 'Bram' }), { description: 'Since midnight.' });
  await Promise.all([firstTile(page), lastScreenScript(page), open(anna)]);
  await pins(page, 'Loud music').click();
  await expect(visibleText(page, 'Bram')).toBeVisible();
  await button(page, 'Back').click();

  await context.setOffline(true);

  await expect(visibleText(page, /^Offline$/)).toBeVisible();
  await expect(pins(page, 'Nuisance')).toBeVisible();
  await button(page, 'New report').click();
  await expect(page.getByText("You're offline; try again when connected.")).toBeVisible();
  await expect(page.getByText('What do you want to report?')).toHaveCount(0);

  await button(page, 'Show as a list').click();
  await visibleText(page, 'Since midnight.').click();
  await expect(visibleText(page, 'Bram')).toBeVisible();
});

test('one resident posts, and the other sees the pin and the alert without a reload', async ({
  resident,
  open,
}) => {
  const annasPhone = await open(await resident());
  const bramsPhone = await open(await resident({ displayName: 'Bram' }));
  await expect(bramsPhone.getByText(EMPTY)).toBeVisible();

  await startReport(annasPhone, 'Traffic', 'Cycle path icy by the bridge');
  await sendReport(annasPhone);

  await expect(bramsPhone.getByText('Cycle path icy by the bridge')).toBeVisible();
  await expect(pins(bramsPhone, 'Traffic, new')).toBeVisible();

  await button(annasPhone, 'Resolve').click();
  await button(annasPhone, 'Mark as resolved').click();
  await expect(pins(bramsPhone, 'Traffic, resolved')).toBeVisible();

  await button(annasPhone, 'Delete').click();
  await annasPhone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(bramsPhone.getByText(EMPTY)).toBeVisible();
});

test('a map that could not be read shows no zeroes, and can be tried again', async ({
  resident,
  open,
  page,
}) => {
  await page.route('/reports?*', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limit', message: 'Wait.' } }),
  );
  await open(await resident());
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(chip(page, 'All')).toHaveCount(0);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(chip(page, 'All, 0')).toBeVisible();
});

test('the map catches up on what was posted while it was offline', async ({
  resident,
  open,
  context,
  page,
}) => {
  await Promise.all([firstTile(page), open(await resident())]);
  await context.setOffline(true);
  await expect(visibleText(page, /^Offline$/)).toBeVisible();

  await postReport(await resident());
  await context.setOffline(false);

  await expect(pins(page, 'Nuisance')).toBeVisible();
});

test('each of three reports at exactly the same point can be opened', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const titles = ['First report', 'Second report', 'Third report'];
  for (const title of titles) await postReport(anna, { title });
  const page = await open(anna);

  for (const title of titles) {
    await pins(page, '3 on this spot').click();
    await page.getByRole('dialog').getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a cluster of five still says 5 after panning away and back, and a tap zooms in', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  for (const meters of [0, 20, 40, 60, 80]) await postReport(anna, north(anna.home, meters));
  const page = await open(anna);
  const cluster = pins(page, '5 close together');
  await expect(cluster).toHaveText('5');

  await drag(page, { x: 300, y: 560 }, { x: -280 });
  await drag(page, { x: 300, y: 560 }, { x: -280 });
  await expect(cluster).toHaveCount(0);
  await button(page, '5 out of view').click();
  await expect(pins(page).first()).toBeInViewport();
  await button(page, 'Go to my neighbourhood').click();
  await expect(cluster).toHaveText('5');

  await cluster.click();
  await expect(pins(page).nth(1)).toBeVisible();
});

test('going back from a report keeps the view, and dragging from a pin opens nothing', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  await postReport(anna);
  const page = await open(anna);
  const pin = pins(page, 'Nuisance');
  const start = await middleOf(pin);
  await drag(page, start, { y: 25 });
  const moved = await middleOf(pin);
  expect(moved.y).toBeGreaterThan(start.y + 15);

  await pin.click();
  await button(page, 'Back').click();

  expect(Math.abs((await middleOf(pin)).y - moved.y)).toBeLessThan(5);
});

test('a resolved report is grey after 23 hours and gone after 25, also without a server', async ({
  resident,
  open,
  page,
}) => {
  const anna = await resident();
  const { id } = await postReport(anna);
  await anna.post(`/reports/${id}/resolve`);
  await open(anna);
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(pins(page, 'Nuisance, resolved')).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"pins"')));
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );

  await page.clock.setSystemTime(Date.now() + 23 * HOUR_MS);
  await page.reload();
  await expect(pins(page, 'Nuisance, resolved')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await page.reload();
  await expect(page.getByText('No reports nearby in the last 7 days.')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
});

test('chips combine and are remembered, and a new report shows whatever filter was on', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  await postReport(anna, { category: 'fire', ...north(anna.home, 400) });
  await postReport(anna, { category: 'suspicious', ...north(anna.home, -400) });
  await postReport(anna, { category: 'traffic' });
  const page = await open(anna);
  await expect(pins(page)).toHaveCount(3);

  await chip(page, 'Fire, 1').click();
  await expect(pins(page)).toHaveCount(1);
  await chip(page, 'Suspicious, 1').click();
  await page.reload();
  await expect(pins(page)).toHaveCount(2);

  await startReport(page, 'Other', 'The street lights are out');
  await sendReport(page);
  await button(page, 'Back').click();
  await expect(pins(page, 'The street lights are out')).toBeInViewport();
});

test('with 2,000 pins, chips and the range redraw while the server does not answer', async ({
  resident,
  open,
  page,
}) => {
  const anna = await resident();
  const items = Array.from({ length: 2000 }, (_, index) => ({
    id: crypto.randomUUID(),
    category: index % 4 === 0 ? 'suspicious' : 'nuisance',
    status: 'active',
    lat: anna.home.lat + (index % 45) * 0.0004 - 0.009,
    lng: anna.home.lng + Math.floor(index / 45) * 0.0006 - 0.013,
    createdAt: new Date(Date.now() - (index < 1000 ? 2 : 48) * HOUR_MS).toISOString(),
    resolvedAt: null,
  }));
  await page.route('/reports?*', (route) =>
    route.fulfill({ json: { items, nextCursor: null, capped: true } }),
  );
  await open(anna);
  await expect(page.getByText('1000 reports')).toBeVisible();
  await expect(page.getByText("you're seeing the newest 2000 reports")).toBeVisible();
  await expect(pins(page).first()).toBeAttached();
  await page.route('/reports*', () => undefined);
  const clustered = async () =>
    (await pins(page).allTextContents()).reduce((sum, count) => sum + Number(count), 0);
  const inADay = await clustered();

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(chip(page, 'All, 2000')).toBeVisible();
  await expect.poll(clustered).toBeGreaterThan(inADay);

  await chip(page, 'Suspicious, 500').click();
  await expect(page.getByText('500 of 2000 reports')).toBeVisible();
  await expect.poll(clustered).toBeLessThanOrEqual(500);
});

test('the list orders by time or distance, and pins draw without tiles', async ({
  resident,
  open,
  page,
}) => {
  const anna = await resident();
  await postReport(anna, { title: 'Near and older', ...north(anna.home, 100) });
  await postReport(anna, { title: 'Far and newer', ...north(anna.home, 500) });
  await page.route('/tiles/**', (route) => route.abort());
  await open(anna);
  await expect(pins(page)).toHaveCount(2);

  await button(page, 'Show as a list').click();
  const topOf = async (text) => (await page.getByText(text).boundingBox()).y;
  const gap = async () => (await topOf('Near and older')) - (await topOf('Far and newer'));
  await expect(page.getByRole('button', { name: 'Far and newer' })).toContainText('500 m');
  await expect.poll(gap).toBeGreaterThan(0);

  await page.getByRole('radio', { name: 'Nearest' }).click();
  await expect.poll(gap).toBeLessThan(0);
  await expectAccessible(page);
});

test('a map without streets says why, and leads to the sample town in one tap', async ({
  resident,
  open,
}) => {
  const page = await open(await resident());
  const why = page.getByText('The server has no streets for this area yet.');
  await expect(why).toBeVisible();

  await button(page, 'Move to the sample town, Voorbeeldam').click();

  await expect(pins(page).first()).toBeAttached();
  await expect(page.getByText('Binnenstad', { exact: true })).toBeVisible();
  await expect(why).toHaveCount(0);
});

test("on a low screen, the map's buttons do not cover a message", async ({ resident, open }) => {
  const page = await open(await resident(), '', { viewport: { width: 320, height: 504 } });
  const message = page.getByRole('status').filter({ hasText: 'no streets' });

  await button(message, 'Close').click();
  await expect(message).toBeHidden();
});
