import { readFileSync } from 'node:fs';
import { button, choosePhotos, expectAccessible, photoFile } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance check 12: feedback from the profile is stored and confirmed', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await open(anna, 'profile');
  await page.getByRole('button', { name: 'App Feedback' }).click();
  await page.getByLabel('Your feedback').fill('De kaart is prachtig.');
  await choosePhotos(page, [await photoFile()]);
  await expect.poll(async () => page.getByRole('button', { name: /^Remove/ }).count()).toBe(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Send').click();

  await expect(page.getByText('Thanks for your feedback')).toBeVisible();
  expect(await anna.get('/me/data')).toMatchObject({
    feedback: [{ text: 'De kaart is prachtig.' }],
    photos: [{ holderType: 'feedback' }],
  });
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'App Feedback' })).toBeVisible();
});

test('the browser asks before a reload loses typed feedback', async ({ open, resident }) => {
  const page = await open(await resident(), 'feedback');
  await page.getByLabel('Your feedback').click();
  await page.keyboard.type('Nog niet af');
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await expect(page.getByLabel('Your feedback')).toHaveValue('Nog niet af');
});

test('a resident downloads their data', async ({ open, resident }) => {
  const anna = await resident();
  const page = await open(anna, 'my-data');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(/^buurtbaken-[\d-]{10}\.json$/);
  expect(JSON.parse(readFileSync(await file.path(), 'utf8')).account.email).toBe(anna.email);
  await expectAccessible(page);
});

test('deletion asks first and signs out, and signing in again offers to cancel', async ({
  open,
  resident,
}) => {
  const anna = await resident();
  const page = await open(anna, 'my-data');
  await button(page, 'Request data deletion').click();
  await button(page, 'Cancel').click();
  expect((await anna.get('/me')).deletionRequestedAt).toBeNull();

  await button(page, 'Request data deletion').click();
  await button(page, 'Yes, delete').click();
  await expect(page.getByText("You're signed out. Your data will be erased on")).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(page).toHaveURL('/app/');

  const back = await resident({ email: anna.email });
  const phone = await open(back);
  await button(phone, 'Keep my account').click();
  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  expect((await back.get('/me')).deletionRequestedAt).toBeNull();
});
