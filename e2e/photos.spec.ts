import sharp from 'sharp';
import { blankImage } from '../backend/tests/support/images.ts';
import { button, choosePhotos, expectAccessible, photoFile } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function openReportForm(open, resident) {
  const page = await open(resident, 'reports/new');
  await page.getByRole('button', { name: /^Nuisance/ }).click();
  return page;
}

const uploadReply = (page) =>
  page.waitForResponse((response) => response.url().endsWith('/photos'));

test('a 48-megapixel photo is shrunk, turned upright and stripped before it is sent', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await openReportForm(open, anna);
  const buffer = await blankImage(8000, 6000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 5/1 0/1' } })
    .jpeg()
    .toBuffer();
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (form) {
      window.sentFile = form.get('file');
      send.call(this, form);
    };
  });

  const reply = uploadReply(page);
  await choosePhotos(page, { name: 'big.jpg', mimeType: 'image/jpeg', buffer });
  expect((await reply).status()).toBe(201);

  const sent = await page.evaluate(async () => [...(await window.sentFile.bytes())]);
  const { width, height, exif } = await sharp(Buffer.from(sent)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a file that is no photo is refused with the cause, as is a fourth photo', async ({
  open,
  resident,
}) => {
  const page = await openReportForm(open, await resident());
  await choosePhotos(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('No photo'),
  });
  await expect(page.getByText("This file isn't a photo that we can read.")).toBeVisible();

  const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await choosePhotos(page, { name: 'foto.jpg', mimeType: 'image/jpeg', buffer: heicHeader });
  await expect(page.getByText('This is a HEIC photo.')).toBeVisible();

  await choosePhotos(page, Array(4).fill(await photoFile()));
  await expect(page.getByText('You can add at most 3 photos.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toHaveCount(0);
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(3);
  await expect(button(page, 'Choose photo')).toBeHidden();
});

test('what is transparent in a PNG becomes white', async ({ open, resident, request }) => {
  const page = await openReportForm(open, await resident());
  const create = { width: 40, height: 40, channels: 4, background: 'transparent' };
  const buffer = await sharp({ create }).png().toBuffer();

  const reply = uploadReply(page);
  await choosePhotos(page, { name: 'poster.png', mimeType: 'image/png', buffer });

  const stored = await request.get((await (await reply).json()).url);
  const [red] = await sharp(await stored.body())
    .raw()
    .toBuffer();
  expect(red).toBe(255);
});

test('a photo that could not be sent is retried by hand', async ({ open, resident, context }) => {
  const page = await openReportForm(open, await resident());
  await context.route('**/photos', (route) => route.abort(), { times: 1 });
  await choosePhotos(page, await photoFile());
  await expect(page.getByText("You're offline; try again when connected.")).toBeVisible();

  const reply = uploadReply(page);
  await button(page, 'Upload photo again').click();
  expect((await reply).status()).toBe(201);
  await expect(button(page, 'Upload photo again')).toBeHidden();
});

test('without a camera, the library remains', async ({ open, resident, context }) => {
  await context.grantPermissions([]);
  const page = await openReportForm(open, await resident());
  await button(page, 'Take photo').click();

  await expect(page.getByText("The camera isn't available.")).toBeVisible();
  await expect(button(page, 'Choose photo')).toBeVisible();
});

test('the viewer opens on the tapped photo, zooms, pages, and closes with Escape', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const { buffer } = await photoFile();
  const photoIds = [(await anna.upload(buffer)).id, (await anna.upload(buffer)).id];
  const report = await anna.post('/reports', {
    category: 'other',
    title: 'Two photos',
    description: '',
    photoIds,
    ...anna.home,
  });
  const page = await open(anna, `reports/${report.id}`);

  await button(page, 'View photo 2').click();
  await expect(page.getByRole('img', { name: /^Photo 2:/ })).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  const second = page.getByRole('img', { name: /^Photo 2:/ });
  await button(page, 'Zoom in').click();
  await expect(second).toHaveJSProperty('width', 3 * page.viewportSize().width);
  await button(page, 'Zoom out').click();
  await expect(second).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Previous photo').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
