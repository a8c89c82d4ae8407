import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, THEMES, type Theme } from './lib/theme';

const kebabCase = (name: string): string => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const tokens = Object.keys(THEMES.light.colors).map(kebabCase);

/** Bare HSL channels, so that a class can add its own opacity, as in `bg-scrim/60`. */
function variables({ colors }: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      `--${kebabCase(name)}`,
      color.replace(/hsl|[(),]/g, ''),
    ]),
  );
}

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typed export
  presets: [require('nativewind/preset')],
  // Each weight is a font file of its own, so `font-bold` picks a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.map((name) => [name, `hsl(var(--${name}) / <alpha-value>)`])),
    },
    fontFamily: Object.fromEntries(
      Object.entries(FONTS).map(([weight, family]) => [
        weight,
        [family, 'system-ui', 'sans-serif'],
      ]),
    ),
    extend: {
      fontSize: {
        xs: ['0.8125rem', '1.125rem'],
        lg: ['1.0625rem', '1.4375rem'],
        '3xl': ['1.75rem', '2.125rem'],
      },
      maxWidth: { readable: '42rem' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(THEMES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(THEMES.dark) },
      }),
    ),
  ],
} satisfies Config;
