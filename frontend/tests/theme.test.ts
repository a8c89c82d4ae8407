import { processColor } from 'react-native';
import { REPORT_CATEGORY_TONES, THEMES } from '@/lib/theme';

function luminance(color) {
  const [red, green, blue] = [16, 8, 0]
    .map((shift) => ((processColor(color) >> shift) & 255) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#767676', 'white')).toBeCloseTo(4.54, 2);
});

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, tones }) => {
  test('all text meets WCAG AA on every ground that it is put on', () => {
    const surfaces = [colors.background, colors.card];
    const used = [
      ...pairs([colors.foreground, colors.body, colors.muted], [...surfaces, colors.subtle]),
      ...pairs([colors.onPrimary], [colors.primary, colors.danger, colors.foreground]),
      [colors.body, colors.border],
      ...Object.values(tones).flatMap(({ text, tint, solid }) => [
        ...pairs([text], [tint, ...surfaces]),
        ...pairs([colors.foreground, colors.body, colors.muted], [tint]),
        [colors.onSolid, solid],
      ]),
    ];
    expect(used.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  test('the edge of an input stands out at 3:1', () => {
    expect(contrast(colors.input, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test('each report category has a tone of its own, and none is grey', () => {
  const tones = Object.values(REPORT_CATEGORY_TONES);
  expect(new Set([...tones, 'neutral']).size).toBe(tones.length + 1);
});
