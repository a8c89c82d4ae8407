import { approximatePoint } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import { isInArea } from '@buurtbaken/schemas/report-rules';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import type { Context } from '../../core/context.ts';
import { invalidField, Refusal } from '../../core/errors.ts';
import { locateOrRefuse } from '../regions/lookup.ts';
import type { Resident } from '../accounts/viewer.ts';
import { attachPhotos } from '../photos/attachments.ts';
import type { Spot } from './area.ts';

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function spotInArea(ctx: Context, resident: Resident, { lat, lng }: Point): Spot {
  const spot = { lat, lng, neighborhoodId: locateOrRefuse(ctx, { lat, lng }).id };
  if (!isInArea(resident.neighborhood, spot)) {
    throw new Refusal(
      'outside_area',
      `This spot is outside your neighbourhood and over ${VISIBLE_RADIUS_METERS / 1000} km from its centre.`,
    );
  }
  return spot;
}

/** The neighbourhood is that of the new point, or a border would narrow the spot down again. */
export function approximateSpot(ctx: Context, spot: Spot): Spot {
  const point = approximatePoint(spot);
  return { ...point, neighborhoodId: ctx.region.locate(point)?.id ?? spot.neighborhoodId };
}

export function pastInstant(ctx: Context, happenedAt: string | null | undefined): Date | null {
  if (!happenedAt) return null;
  const now = ctx.clock.now().getTime();
  const then = Date.parse(happenedAt);
  if (then > now + CLOCK_SKEW_MS) {
    throw invalidField('happenedAt', 'in_future', 'This moment is still to come.');
  }
  return new Date(Math.min(then, now));
}

export function setReportPhotos(
  tx: Context,
  author: Resident,
  id: string,
  photoIds: readonly string[],
): Promise<void> {
  const attachment = { ownerId: author.id, photoIds, field: 'photoIds' };
  return attachPhotos(tx, { type: 'report', id }, attachment);
}
