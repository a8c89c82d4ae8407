import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { blankImage } from '../../backend/tests/support/images.ts';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden; this finds only the text in sight. */
export const visibleText = (page, text) => page.getByText(text).filter({ visible: true });

export async function photoFile(width = 800, height = 600) {
  const buffer = await blankImage(width, height).jpeg().toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Picks files through the photo picker's library button. */
export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles(files);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html.slice(0, 300)) }));
  expect(grave).toEqual([]);
}
