import { box, oval } from './shapes.ts';

/** A picture is three squares wide. Its subject fills the middle one, from 0 to 120. */
export const CANVAS = { viewBox: '-120 0 360 120', sky: box(-120, 0, 360, 120) };

const STREET = 102;

const GABLES = {
  step: 'h3v-4h3v-4h3v-4h6v4h3v4h3v4h3',
  bell: 'q6 -1 6 -8a6 6 0 0 1 12 0q0 7 6 8',
  spout: 'l9 -11v-3h6v3l9 11',
  neck: 'a6 6 0 0 1 6 -6v-5l6 -4l6 4v5a6 6 0 0 1 6 6',
};

const HOUSES: [x: number, eaves: number, gable: keyof typeof GABLES][] = [
  [-129, 60, 'spout'],
  [-103, 48, 'bell'],
  [-77, 62, 'step'],
  [-51, 52, 'neck'],
  [-25, 68, 'step'],
  [121, 66, 'bell'],
  [147, 50, 'step'],
  [173, 62, 'spout'],
  [199, 48, 'neck'],
  [225, 60, 'bell'],
];

function windowsOf(x: number, eaves: number): string {
  const floors = Math.floor((STREET - eaves - 6) / 13);
  return Array.from({ length: floors }, (_, floor) => eaves + 5 + floor * 13)
    .map((y) => box(x + 5, y, 5, 7) + box(x + 14, y, 5, 7))
    .join('');
}

/** The row of canal houses behind every subject. */
export const BACKDROP = {
  houses: HOUSES.map(
    ([x, eaves, gable]) => `M${x} ${STREET}V${eaves}${GABLES[gable]}V${STREET}z`,
  ).join(''),
  windows: HOUSES.map(([x, eaves]) => windowsOf(x, eaves) + oval(x + 12, eaves - 3, 2)).join(''),
  street: box(-120, STREET, 360, 120 - STREET),
  heavens: {
    light: [
      box(-62, 20, 36, 9, 4.5),
      oval(-47, 20, 7),
      box(140, 17, 30, 8, 4),
      oval(157, 17, 6),
    ].join(''),
    dark: [
      'M158 13a9 9 0 1 0 8 14a8 8 0 0 1 -8 -14z',
      ...[-100, -64, -30, 8, 110, 132, 188, 222].map((x, index) =>
        oval(x, 12 + ((index * 7) % 18), 0.9),
      ),
    ].join(''),
  },
};
