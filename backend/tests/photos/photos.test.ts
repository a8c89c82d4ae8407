import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PHOTO_MAX_BYTES } from '@buurtbaken/schemas/limits';
import { DAY_MS, HOUR_MS } from '@buurtbaken/schemas/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { attachPhotos, withholdPhotos } from '../../services/photos/attachments.ts';
import { sweepUploadsJob } from '../../services/photos/jobs.ts';
import { presentPhoto } from '../../services/photos/links.ts';
import { blankImage, uploadPhoto } from '../support/images.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const holder = { type: 'report', id: randomUUID() };
const statusOf = async (url) => (await app.client().get(url)).status;
const attach = (owner, photo) =>
  attachPhotos(app.ctx, holder, { ownerId: owner.id, photoIds: [photo.id], field: 'photoIds' });

async function storedMetadata(bytes, link = 'url') {
  const { body } = await (await app.resident()).upload(bytes);
  return sharp((await app.client().get(body[link])).raw).metadata();
}

test('a photo is turned upright, shrunk and stripped', async () => {
  const sideways = await blankImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const full = await storedMetadata(sideways);
  expect([full.width, full.height, full.exif]).toEqual([1200, 1600, undefined]);
  expect((await storedMetadata(sideways, 'thumbnailUrl')).height).toBe(400);
});

realDataTest.each([
  ['Portrait_6.jpg', false],
  ['Landscape_6.jpg', true],
  ['Landscape_8.jpg', true],
  ['gps_DSCN0010.jpg', true],
])('%s is upright and has no EXIF left', async (name, isWide) => {
  const { width, height, exif, xmp } = await storedMetadata(
    readFileSync(realDataPath('photos', name)),
  );
  expect([width > height, exif, xmp]).toEqual([isWide, undefined, undefined]);
});

realDataTest('a HEIC photo named foto.jpg is refused with the cause', async () => {
  const { body } = await (
    await app.resident()
  ).upload(readFileSync(realDataPath('photos', 'IMG_5195.HEIC')));
  expect(body.code).toBe('photo_heic');
});

test.each([
  ['over 10 MB', 'photo_too_large', () => Buffer.alloc(PHOTO_MAX_BYTES + 1)],
  ['of text', 'photo_not_image', () => Buffer.from('geen foto')],
  ['that is empty', 'photo_not_image', () => Buffer.alloc(0)],
  [
    'of SVG',
    'photo_not_image',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'cut in half',
    'photo_not_image',
    async () => (await blankImage(2000, 2000).jpeg().toBuffer()).subarray(0, 9000),
  ],
  [
    'of 81 megapixels',
    'photo_too_many_pixels',
    () => blankImage(9000, 9000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('a file %s is refused as %s', async (_kind, code, makeFile) => {
  expect((await (await app.resident()).upload(await makeFile())).body.code).toBe(code);
  expect(app.storedFiles()).toEqual([]);
});

test('a link needs its signature, stays the same for hours and then expires', async () => {
  const photo = await uploadPhoto(await app.resident());
  expect(await statusOf(photo.url.split('?')[0])).toBe(404);
  expect(await statusOf(photo.url.replace('expires=1', 'expires=2'))).toBe(404);
  app.clock.advance(6 * HOUR_MS);
  expect(presentPhoto(app.ctx, { id: photo.id, withheld: false })).toEqual(photo);
  expect(await statusOf(photo.url)).toBe(200);
  app.clock.advance(2 * DAY_MS);
  expect(await statusOf(photo.url)).toBe(404);
});

test('only the uploader can attach a photo', async () => {
  const photo = await uploadPhoto(await app.resident());
  await expect(attach(await app.resident(), photo)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('withholding ends the links that were handed out', async () => {
  const anna = await app.resident();
  const photo = await uploadPhoto(anna);
  await attach(anna, photo);
  await withholdPhotos(app.ctx, holder, true);
  expect(await statusOf(photo.url)).toBe(404);
});

test('uploads that were never attached are swept, files included', async () => {
  const anna = await app.resident();
  const [kept] = [await uploadPhoto(anna), await uploadPhoto(anna)];
  await attach(anna, kept);
  app.clock.advance(3 * DAY_MS);
  await sweepUploadsJob.run(app.ctx);
  await app.runJobs();
  expect(app.storedFiles()).toEqual([
    expect.stringContaining(kept.id),
    expect.stringContaining(kept.id),
  ]);
});
