import { button } from './actions.ts';

export { north, postReport } from '../../backend/tests/support/remote-reports.ts';

export const theMap = (page) => page.getByTestId('map').filter({ visible: true });

/** The pins and clusters on the map that is in sight. */
export const pins = (page, name?) => theMap(page).getByRole('button', { name });

export async function startReport(page, category, title) {
  await button(page, 'New report').click();
  await page.getByRole('button', { name: category }).click();
  if (title) await page.getByLabel('Title').fill(title);
}

/** Posts the open form, and gives the id of the report that then shows. */
export async function sendReport(page) {
  await button(page, 'Post report').click();
  await page.waitForURL(/reports\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

export async function middleOf(locator) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function drag(page, from, { x = 0, y = 0 }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + x, from.y + y, { steps: 8 });
  await page.mouse.up();
}
