const DAY = {
  paper: 'hsl(40, 100%, 99%)',
  cream: 'hsl(38, 80%, 88%)',
  yellow: 'hsl(45, 97%, 58%)',
  gold: 'hsl(36, 88%, 50%)',
  orange: 'hsl(22, 94%, 55%)',
  red: 'hsl(356, 78%, 56%)',
  rose: 'hsl(340, 86%, 74%)',
  green: 'hsl(150, 56%, 38%)',
  delft: 'hsl(221, 72%, 50%)',
  wood: 'hsl(24, 48%, 52%)',
  bark: 'hsl(18, 42%, 32%)',
  skin: 'hsl(24, 84%, 80%)',
  ink: 'hsl(222, 42%, 20%)',
  /** Thin things against the sky, such as strings and spokes. */
  wire: 'hsl(222, 36%, 28%)',
  window: 'hsl(0, 0%, 100%)',
  sun: 'hsl(0, 0%, 100%)',
};

export type Paint = keyof typeof DAY;

/** In the dark theme it is evening: the moon is up and the windows are lit. */
export const PAINTS: Record<'light' | 'dark', Record<Paint, string>> = {
  light: DAY,
  dark: {
    ...DAY,
    paper: 'hsl(40, 50%, 92%)',
    green: 'hsl(150, 50%, 46%)',
    delft: 'hsl(219, 80%, 60%)',
    bark: 'hsl(18, 38%, 42%)',
    wire: 'hsl(215, 30%, 80%)',
    window: 'hsl(45, 97%, 66%)',
    sun: 'hsl(48, 90%, 86%)',
  },
};
