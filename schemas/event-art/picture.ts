import type { EventCategory } from '../events.ts';
import { BACKDROP, CANVAS } from './backdrop.ts';
import { PAINTS } from './paints.ts';
import { SCENES } from './scenes.ts';

/** The attributes of an SVG path, named as React names them. */
export interface PicturePath {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
}

/** A category's illustration from back to front, for the app and the public page. */
export function pictureOf(
  category: EventCategory,
  scheme: keyof typeof PAINTS,
  { solid, text }: Record<'solid' | 'text', string>,
): PicturePath[] {
  const paints = PAINTS[scheme];
  return [
    { d: CANVAS.sky, fill: solid, fillOpacity: 0.1 },
    { d: BACKDROP.heavens[scheme], fill: paints.sun },
    { d: BACKDROP.houses, fill: text, fillOpacity: 0.18 },
    { d: BACKDROP.windows, fill: paints.window, fillOpacity: 0.6 },
    { d: BACKDROP.street, fill: solid, fillOpacity: 0.38 },
    ...SCENES[category].map(({ paint, path: d, strokeWidth }) =>
      strokeWidth
        ? { d, fill: 'none', stroke: paints[paint], strokeWidth }
        : { d, fill: paints[paint] },
    ),
  ];
}
