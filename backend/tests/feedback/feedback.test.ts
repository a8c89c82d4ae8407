import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { feedbackDigest } from '../../services/feedback/digest.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';

const app = useTestApp();
const digest = (options = {}) => feedbackDigest(app.ctx, { limit: 20, ...options });

test('acceptance check 12: feedback is stored, and the operator can read it', async () => {
  const anna = await app.resident({ email: 'anna@example.nl' });
  const { status } = await anna.post('/feedback', { text: "Fijne app!\n<script>'; --" });
  expect(status).toBe(201);
  expect(await digest()).toBe(
    `2027-03-10 11:00  anna@example.nl  "Anna"\n> Fijne app!\n> <script>'; --`,
  );
});

test.each(['   ', 'a'.repeat(2001), 'wis\u001b[2Jhet scherm', 'nul\0'])(
  'empty, overlong and unprintable text is refused (%#)',
  async (text) => {
    const { body } = await (await app.resident()).post('/feedback', { text });
    expect(body.fields).toHaveProperty('text');
    expect(await digest()).toBe('No feedback yet.');
  },
);

test('a screenshot is for the operator alone', async () => {
  const anna = await app.resident();
  const photo = await uploadPhoto(anna);
  await anna.post('/feedback', { text: 'Zie plaatje', screenshotId: photo.id });
  expect((await anna.get(photo.url)).status).toBe(404);

  const folder = join(app.dataDir, 'screenshots');
  const path = join(folder, `${photo.id}.jpg`);
  expect(await digest({ screenshots: folder })).toContain(`Screenshot: ${path}`);
  expect((await sharp(readFileSync(path)).metadata()).width).toBe(640);
});

test("someone else's photo is refused, and nothing is stored", async () => {
  const photo = await uploadPhoto(await app.resident());
  const bo = await app.resident();
  const { body } = await bo.post('/feedback', { text: 'Kijk', screenshotId: photo.id });
  expect(body.fields.screenshotId.code).toBe('photo_unknown');
  expect(await digest()).toBe('No feedback yet.');
});

test('sent twice it is stored once, and its id is of no use to another', async () => {
  const [anna, bo] = [await app.resident(), await app.resident()];
  const id = randomUUID();
  const first = await anna.post('/feedback', { id, text: 'Eerste' });
  expect((await anna.post('/feedback', { id, text: 'Tweede' })).body).toEqual(first.body);
  expect((await bo.post('/feedback', { id, text: 'Derde' })).status).toBe(409);
  expect((await digest()).match(/^> .*/gm)).toEqual(['> Eerste']);
});
