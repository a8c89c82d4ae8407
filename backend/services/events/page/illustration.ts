import { CANVAS } from '@buurtbaken/schemas/event-art/backdrop';
import { pictureOf } from '@buurtbaken/schemas/event-art/picture';
import type { EventCategory } from '@buurtbaken/schemas/events';
import { markup } from './markup.ts';
import type { Markup } from './markup.ts';

/** The category's illustration, in the colour that the page gives it. */
export function illustration(category: EventCategory): Markup {
  const paths = pictureOf(category, 'light', { solid: 'currentColor', text: 'currentColor' }).map(
    ({ d, fill, fillOpacity = 1, stroke = 'none', strokeWidth = 0 }) =>
      markup`<path d="${d}" fill="${fill}" fill-opacity="${String(fillOpacity)}" stroke="${stroke}" stroke-width="${String(strokeWidth)}"/>`,
  );
  const source = paths.map((path) => path.source).join('');
  return markup`<svg viewBox="${CANVAS.viewBox}" aria-hidden="true">${{ source }}</svg>`;
}
