/** Every colour and font of the app. Tailwind's classes are made from the same values. */

export const FONTS = {
  normal: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

/** Fills for pins and tiles under a white icon, the same in light and dark. */
const SOLIDS = {
  primary: 'hsl(221, 83%, 53%)',
  danger: 'hsl(0, 72%, 48%)',
  warning: 'hsl(26, 90%, 37%)',
  success: 'hsl(142, 72%, 29%)',
  neutral: 'hsl(215, 16%, 45%)',
  violet: 'hsl(262, 83%, 58%)',
  pink: 'hsl(333, 74%, 46%)',
  sky: 'hsl(201, 96%, 34%)',
  teal: 'hsl(175, 77%, 27%)',
  olive: 'hsl(78, 80%, 26%)',
} as const;

/** A hue with a meaning: a status, or a category of report or event. */
export type Tone = keyof typeof SOLIDS;

interface ToneColors {
  /** Text and icons, on the tint or on any surface. */
  text: string;
  tint: string;
  solid: string;
}

type Shades = Record<Tone, [text: string, tint: string]>;

/** None is grey, since grey (`neutral`) means resolved. */
export const REPORT_CATEGORY_TONES = {
  suspicious: 'violet',
  fire: 'danger',
  nuisance: 'warning',
  burglary: 'pink',
  traffic: 'primary',
  lost_found: 'teal',
  other: 'olive',
} as const satisfies Record<string, Tone>;

const LIGHT_SHADES: Shades = {
  primary: ['hsl(221, 83%, 53%)', 'hsl(214, 100%, 97%)'],
  danger: ['hsl(0, 74%, 42%)', 'hsl(0, 93%, 96%)'],
  warning: ['hsl(26, 90%, 33%)', 'hsl(45, 96%, 91%)'],
  success: ['hsl(142, 72%, 26%)', 'hsl(141, 76%, 93%)'],
  neutral: ['hsl(215, 19%, 35%)', 'hsl(214, 32%, 93%)'],
  violet: ['hsl(263, 70%, 50%)', 'hsl(251, 91%, 96%)'],
  pink: ['hsl(335, 78%, 40%)', 'hsl(326, 78%, 96%)'],
  sky: ['hsl(201, 96%, 31%)', 'hsl(204, 94%, 94%)'],
  teal: ['hsl(175, 77%, 24%)', 'hsl(168, 70%, 92%)'],
  olive: ['hsl(82, 78%, 24%)', 'hsl(76, 70%, 90%)'],
};

const DARK_SHADES: Shades = {
  primary: ['hsl(213, 94%, 72%)', 'hsl(220, 55%, 21%)'],
  danger: ['hsl(0, 94%, 78%)', 'hsl(355, 42%, 20%)'],
  warning: ['hsl(43, 96%, 62%)', 'hsl(32, 48%, 17%)'],
  success: ['hsl(142, 66%, 62%)', 'hsl(152, 48%, 15%)'],
  neutral: ['hsl(213, 27%, 80%)', 'hsl(217, 28%, 21%)'],
  violet: ['hsl(253, 95%, 82%)', 'hsl(258, 40%, 24%)'],
  pink: ['hsl(328, 86%, 78%)', 'hsl(328, 40%, 20%)'],
  sky: ['hsl(199, 95%, 70%)', 'hsl(203, 60%, 18%)'],
  teal: ['hsl(171, 70%, 58%)', 'hsl(178, 52%, 15%)'],
  olive: ['hsl(80, 70%, 62%)', 'hsl(84, 38%, 15%)'],
};

const LIGHT_SURFACES = {
  background: 'hsl(210, 40%, 96%)',
  card: 'hsl(0, 0%, 100%)',
  /** A well inside a card or page: skeletons, tracks, image placeholders. */
  subtle: 'hsl(214, 32%, 93%)',
  border: 'hsl(214, 32%, 91%)',
  /** The edge of an input, which must stand out at 3:1. */
  input: 'hsl(215, 16%, 56%)',
  foreground: 'hsl(222, 47%, 11%)',
  body: 'hsl(215, 19%, 35%)',
  muted: 'hsl(215, 16%, 42%)',
  /** On `primary`, `danger`, `success` and `warning`, which turn light in the dark theme. */
  onPrimary: 'hsl(0, 0%, 100%)',
  /** On a tone's `solid`, on `scrim` and on photos. */
  onSolid: 'hsl(0, 0%, 100%)',
  scrim: 'hsl(229, 84%, 5%)',
};
type Surfaces = typeof LIGHT_SURFACES;

const DARK_SURFACES: Surfaces = {
  ...LIGHT_SURFACES,
  background: 'hsl(222, 47%, 8%)',
  card: 'hsl(221, 39%, 13%)',
  subtle: 'hsl(217, 33%, 19%)',
  border: 'hsl(217, 28%, 22%)',
  input: 'hsl(215, 16%, 48%)',
  foreground: 'hsl(210, 40%, 97%)',
  body: 'hsl(213, 27%, 82%)',
  muted: 'hsl(215, 20%, 68%)',
  onPrimary: 'hsl(222, 47%, 8%)',
};

type Status = 'primary' | 'danger' | 'warning' | 'success';

export interface Theme {
  scheme: 'light' | 'dark';
  /** Each is also a class: `bg-card`, `text-on-primary`, `bg-danger-tint`. */
  colors: Surfaces & Record<Status | `${Status}Tint`, string>;
  tones: Record<Tone, ToneColors>;
}

function createTheme(scheme: Theme['scheme'], surfaces: Surfaces, shades: Shades): Theme {
  const tones = Object.fromEntries(
    Object.entries(shades).map(([name, [text, tint]]) => [
      name,
      { text, tint, solid: SOLIDS[name as Tone] },
    ]),
  ) as Theme['tones'];
  const colors = {
    ...surfaces,
    primary: tones.primary.text,
    primaryTint: tones.primary.tint,
    danger: tones.danger.text,
    dangerTint: tones.danger.tint,
    warning: tones.warning.text,
    warningTint: tones.warning.tint,
    success: tones.success.text,
    successTint: tones.success.tint,
  };
  return { scheme, colors, tones };
}

export const THEMES = {
  light: createTheme('light', LIGHT_SURFACES, LIGHT_SHADES),
  dark: createTheme('dark', DARK_SURFACES, DARK_SHADES),
};

/** Any colour that text or an icon may have. */
export type Ink = Tone | 'foreground' | 'body' | 'muted' | 'onPrimary' | 'onSolid';

const isTone = (ink: Ink): ink is Tone => ink in SOLIDS;

export function inkColor(theme: Theme, ink: Ink): string {
  return isTone(ink) ? theme.tones[ink].text : theme.colors[ink];
}
