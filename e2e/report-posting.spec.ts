import { approximatePoint, distanceMeters } from '@buurtbaken/schemas/geo';
import { PHOTO_SIDE } from '@buurtbaken/schemas/photos';
import sharp from 'sharp';
import {
  button,
  choosePhotos,
  expectAccessible,
  photoFile,
  visibleText,
} from './support/actions.ts';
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

const at = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

async function addPhoto(page, file) {
  const uploaded = page.waitForResponse('/photos');
  await choosePhotos(page, file);
  await uploaded;
  await expect(page.locator('img[src*="/photos/"]').last()).toBeVisible();
}

test('acceptance check 2: a nuisance report with a photo shows at the chosen spot', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const page = await open(anna);
  await startReport(page, 'Nuisance', 'Loud music on the square');
  await drag(page, await middleOf(pins(page, 'Chosen spot')), { x: -80 });
  await addPhoto(page, await photoFile());
  await expectAccessible(page);

  const id = await sendReport(page);

  await expect(visibleText(page, 'Anna')).toBeVisible();
  const photo = page.getByRole('button', { name: /photo 1/i }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
  await expectAccessible(page);
  const report = await anna.get(`/reports/${id}`);
  expect(report.lng).toBeLessThan(anna.neighborhood.center.lng);
  expect(distanceMeters(report, anna.neighborhood.center)).toBeCloseTo(85, -1.5);
  await button(page, 'Back').click();
  await expect(pins(page, 'Nuisance, new: Loud music on the square')).toBeInViewport();
});

test("acceptance check 3: the author's Seen too is refused, and another's counts once", async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const { id } = await postReport(anna);
  const annasPhone = await open(anna, `reports/${id}`);
  await button(annasPhone, 'Seen too').click();
  await expect(annasPhone.getByText("You can't confirm your own report.")).toBeVisible();

  const bramsPhone = await open(await resident({ displayName: 'Bram' }), `reports/${id}`);
  await bramsPhone.getByRole('button', { name: 'Seen too' }).dblclick();

  await expect(visibleText(bramsPhone, '1 neighbour saw this too')).toBeVisible();
  await expect(visibleText(annasPhone, '1 neighbour saw this too')).toBeVisible();
  expect((await anna.get(`/reports/${id}`)).seenCount).toBe(1);
});

test('a 48-megapixel photo is shrunk by the app and accepted', async ({
  resident,
  open,
  request,
}) => {
  const anna = await resident();
  const page = await open(anna);
  await startReport(page, 'Other', 'A tree has come down');
  await addPhoto(page, await photoFile(8000, 6000));

  const { photoUrls } = await anna.get(`/reports/${await sendReport(page)}`);

  const stored = await sharp(await (await request.get(photoUrls[0])).body()).metadata();
  expect([stored.width, stored.height]).toEqual([PHOTO_SIDE.full, PHOTO_SIDE.full * 0.75]);
});

test('a tap on an existing report moves the draft pin there and opens nothing', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const { center } = anna.neighborhood;
  const existing = await postReport(anna, north(center, -60));
  const page = await open(anna);
  await startReport(page, 'Traffic', 'Van on the pavement');
  await expect(pins(page, 'Chosen spot')).toBeVisible();

  // At the picker's zoom, a pixel is a little over a metre.
  const { x, y } = await middleOf(theMap(page));
  await page.mouse.click(x, y + 56);

  const report = await anna.get(`/reports/${await sendReport(page)}`);
  expect(report.id).not.toBe(existing.id);
  expect(distanceMeters(report, existing)).toBeLessThan(10);
});

test('fire must be acknowledged, and one nearby is offered while posting stays possible', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const fire = { category: 'fire', title: 'Bin on fire', ...north(anna.neighborhood.center, 40) };
  await postReport(await resident(), fire);
  const page = await open(anna);

  await startReport(page, /^Fire/);
  await expect(
    page.getByRole('heading', { name: 'Call the emergency number first' }),
  ).toBeVisible();
  await expect(button(page, 'Post report')).toHaveCount(0);
  await button(page, 'I understand, continue').click();

  await expect(page.getByText('Has this been reported already?')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fire Bin on fire/ })).toContainText('40 m');
  await page.getByLabel('Title').fill('Smoke behind the shops');
  await page.getByRole('switch', { name: '112 has been called' }).click();
  await sendReport(page);
  await expect(page.getByText('The author says that 112 was called.')).toBeVisible();
});

test('a lost reply keeps the draft over a restart, and the retry posts once', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const page = await open(anna);
  await startReport(page, 'Nuisance', 'Fireworks in the park');
  await addPhoto(page, await photoFile());
  await page.route('/reports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post report').click();
  await expect(page.getByText("You're offline; try again when connected.")).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Fireworks in the park');
  await page.getByLabel('Description').fill('Added before the retry.');
  const id = await sendReport(page);

  expect((await anna.get('/reports/mine')).items).toMatchObject([
    { id, description: 'Added before the retry.', thumbnailUrl: expect.any(String) },
  ]);
});

test('a burglary starts at the device, and its exact spot never leaves it', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const position = north(anna.neighborhood.center, 737);
  const page = await open(anna, '', at(position));
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  const { lat } = approximatePoint(position);
  const located = page.waitForRequest((request) => request.url().includes(`lat=${lat}`));
  await startReport(page, 'Burglary', 'Back door forced open');
  await located;

  const report = await anna.get(`/reports/${await sendReport(page)}`);

  expect(report).toMatchObject({ approximate: true, ...approximatePoint(position) });
  expect(sent.join()).not.toContain(String(position.lat));
});

test('"Use current location" follows a resident who has walked on', async ({ resident, open }) => {
  const anna = await resident();
  const [before, after] = [300, 900].map((meters) => north(anna.neighborhood.center, meters));
  const page = await open(anna, '', at(before));
  const pinAt = ({ lat }) => page.waitForRequest((request) => request.url().includes(`lat=${lat}`));
  await Promise.all([pinAt(before), startReport(page, 'Traffic', 'Van on the pavement')]);

  await page.context().setGeolocation(at(after).geolocation);
  await Promise.all([pinAt(after), button(page, 'Use current location').click()]);

  const report = await anna.get(`/reports/${await sendReport(page)}`);
  expect(distanceMeters(report, after)).toBeLessThan(2);
});

test('the keyboard moves the pin', async ({ resident, open }) => {
  const anna = await resident();
  const page = await open(anna);
  await startReport(page, 'Other', 'A tree has come down');

  for (let step = 0; step < 3; step++) await pins(page, 'Chosen spot').press('ArrowUp');

  const report = await anna.get(`/reports/${await sendReport(page)}`);
  expect(distanceMeters(report, north(anna.neighborhood.center, 38))).toBeLessThan(5);
});

test('an earlier day is taken as it is typed, and half a day is refused in sight', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const page = await open(anna);
  await startReport(page, 'Other', 'A tree has come down');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await page.getByLabel('Day').pressSequentially('01012026');
  await expect(page.getByLabel('Day')).toHaveValue('2026-01-01');

  await page.getByLabel('Time', { exact: true }).clear();
  await page.getByLabel('Title').fill('A tree fell over');
  await button(page, 'Post report').click();
  await expect(page.getByText('Pick a date and a time.')).toBeInViewport({ ratio: 1 });

  await page.getByLabel('Time', { exact: true }).fill('09:05');
  const { happenedAt } = await anna.get(`/reports/${await sendReport(page)}`);
  expect(happenedAt).toBe('2026-01-01T08:05:00.000Z');
});

test('the author edits text and photos, and the timeline says so', async ({ resident, open }) => {
  const anna = await resident();
  const first = await anna.upload((await photoFile()).buffer);
  const { id } = await postReport(anna, { photoIds: [first.id] });
  const page = await open(anna, `reports/${id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Loud music in the park');
  await page.getByRole('button', { name: /Remove photo/ }).click();
  await addPhoto(page, await photoFile(400, 400));
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Loud music in the park' })).toBeVisible();
  await expect(visibleText(page, /^Edited$/)).toBeVisible();
  const { photos } = await anna.get(`/reports/${id}`);
  expect(photos).toHaveLength(1);
  expect(photos[0].id).not.toBe(first.id);
});
