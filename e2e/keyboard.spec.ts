import { button } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a sheet takes the focus, holds it, and gives it back on Escape', async ({
  open,
  resident,
}) => {
  const page = await open(await resident(), 'profile');
  await button(page, 'Change name').press('Enter');
  await expect(page.getByLabel('Display name')).toBeFocused();
  for (const next of ['Save', 'Close']) {
    await page.keyboard.press('Tab');
    await expect(button(page, next)).toBeFocused();
  }
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Save')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Change name')).toBeFocused();
});

test('a question starts on its safe answer, and a click beside it declines', async ({
  open,
  resident,
}) => {
  const page = await open(await resident(), 'my-data');
  await button(page, 'Request data deletion').press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();

  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Request data deletion')).toBeFocused();
});

test('Enter follows a link, and going back returns the focus', async ({ open, resident }) => {
  const page = await open(await resident(), 'profile');
  await page.evaluate(() => {
    window.open = (address) => void (document.body.dataset.opened = address);
  });
  await button(page, 'About Buurtbaken').press('Enter');
  await page.getByRole('link', { name: /OpenTaal/ }).press('Enter');
  await expect(page.locator('body')).toHaveAttribute('data-opened', /opentaal\.org/);

  await button(page, 'Back').press('Enter');
  await button(page, 'About Buurtbaken').press('Enter');
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'About Buurtbaken')).toBeFocused();
});

test("a field's error is read with the field", async ({ page }) => {
  await page.goto('/');
  await button(page, 'Send me a code').press('Enter');
  const field = page.getByLabel('E-mail address');
  await expect(field).toBeFocused();
  await expect(field).toHaveAccessibleDescription(/Enter an e-mail address/);
});
