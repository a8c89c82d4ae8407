/** Draws the app's icons and splash image from frontend/assets/beacon.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { FRONTEND } from './expo.ts';

const BLUE = '#2563eb';
const assets = path.join(FRONTEND, 'assets');
const beacon = readFileSync(path.join(assets, 'beacon.svg'), 'utf8');

/** `share` is how much of the side the beacon takes; `corner` rounds a blue ground behind it. */
const ICONS: { name: string; side: number; share: number; corner?: number }[] = [
  { name: 'icon', side: 1024, share: 0.92, corner: 0 },
  // Android may cut away all but the middle two thirds.
  { name: 'adaptive-icon', side: 1024, share: 0.62 },
  { name: 'splash', side: 512, share: 0.92, corner: 23 },
  { name: 'notification-icon', side: 96, share: 1 },
  { name: 'favicon', side: 96, share: 1, corner: 23 },
];

for (const { name, side, share, corner } of ICONS) {
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${BLUE}"/>`;
  const [margin, size] = [50 * (1 - share), 100 * share];
  const mark = beacon.replace(
    '<svg',
    `<svg x="${margin}" y="${margin}" width="${size}" height="${size}"`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100" color="#fff">${ground}${mark}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(assets, `${name}.png`));
}
