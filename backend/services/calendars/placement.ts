import { searchForm } from '@buurtbaken/schemas/text';
import type { Context } from '../../core/context.ts';
import { OperatorError } from '../../core/errors.ts';
import type { Placement } from '../events/content.ts';
import { municipalities } from '../events/municipalities.ts';
import type { Content } from './read.ts';
import type { CalendarSource } from './sources.ts';

/** Where the source's events are held, unless they say otherwise. */
export function homeOfSource(ctx: Context, { municipality: wanted }: CalendarSource): Placement {
  const matches = [...municipalities(ctx).values()].filter(
    ({ municipalityId, municipality }) =>
      municipalityId === wanted || searchForm(municipality) === searchForm(wanted),
  );
  const [match] = matches;
  if (!match) throw new OperatorError(`This server knows no municipality "${wanted}".`);
  if (matches.length > 1) {
    const ids = matches.map(({ municipalityId, province }) => `${municipalityId} (${province})`);
    throw new OperatorError(
      `Several municipalities are called "${wanted}". Use ${ids.join(' or ')}.`,
    );
  }
  const { municipalityId, province, center } = match;
  return { municipalityId, province, ...center, hasPin: false };
}

/** The source's own pin serves only for events that name no other place. */
export function placeImported(
  ctx: Context,
  source: CalendarSource,
  home: Placement,
  content: Content,
): Placement {
  const isAtSource = !content.place || searchForm(content.place).includes(searchForm(source.name));
  const pin = content.pin ?? (isAtSource ? source.pin : undefined);
  const area = pin && ctx.region.locate(pin);
  if (!area) return home;
  return { municipalityId: area.municipalityId, province: area.province, ...pin, hasPin: true };
}
