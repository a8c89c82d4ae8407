import { button, expectAccessible, visibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const BANNER = 'News for this province is still being expanded.';

test('acceptance check 9: in Zeeland the coverage banner shows', async ({ open, resident }) => {
  const page = await open(await resident({ home: { lat: 51.4988, lng: 3.6136 } }), 'news');
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(page.getByText('No news yet for your area.')).toBeVisible();

  await button(page, 'Province: Zeeland').click();
  await page.getByRole('radio', { name: 'Utrecht' }).click();
  await expect(button(page, 'Province: Utrecht')).toBeVisible();
  await expect(page.getByText(BANNER)).toHaveCount(0);
});

test('sample news is labelled, filters by kind, and opens in another tab', async ({
  open,
  resident,
}) => {
  const page = await open(await resident({ email: 'resident@example.test' }), 'news');
  const articles = page.getByRole('link').filter({ hasText: 'Sample' });
  await expect(articles.filter({ hasText: 'Nieuwe fietsbrug' })).toBeVisible();
  await expect(visibleText(page, 'Advertisement')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Police' }).click();
  await expect(articles).toHaveCount(3);
  // The test must not leave this machine, so it notes the address instead of visiting it.
  await page.evaluate(() => void (window.open = (...call) => void (window.opened = call)));
  await articles.first().click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    'https://example.org/#1',
    '_blank',
    'noopener,noreferrer',
  ]);
});
