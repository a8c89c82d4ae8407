import { approximatePoint } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { HomeChoice } from '@buurtbaken/schemas/users';
import type { Context } from '../../core/context.ts';
import { invalidField, Refusal } from '../../core/errors.ts';
import type { UserRow } from './viewer.ts';

export type HomeColumns = Pick<UserRow, 'homeLat' | 'homeLng' | 'postcode'> & {
  neighborhoodId: string;
};

interface Place {
  point: Point;
  neighborhood: Neighborhood;
}

export function locateOrRefuse(ctx: Context, point: Point): Neighborhood {
  const neighborhood = ctx.region.locate(point);
  if (!neighborhood) {
    throw new Refusal(
      'outside_country',
      'This spot is outside the part of the Netherlands that this server covers.',
    );
  }
  return neighborhood;
}

function placeOf(ctx: Context, { lat, lng, postcode, neighborhoodId }: HomeChoice): Place {
  if (neighborhoodId !== undefined) {
    const neighborhood = ctx.region.neighborhood(neighborhoodId);
    if (!neighborhood)
      throw invalidField('home.neighborhoodId', 'invalid', 'There is no such neighbourhood.');
    return { neighborhood, point: neighborhood.center };
  }
  if (lat !== undefined && lng !== undefined) {
    return { neighborhood: locateOrRefuse(ctx, { lat, lng }), point: { lat, lng } };
  }
  const match = postcode === undefined ? undefined : ctx.region.postcode(postcode);
  if (!match) throw new Refusal('unknown_postcode', 'This server does not know this postcode.');
  return match;
}

export function resolveHome(ctx: Context, choice: HomeChoice): HomeColumns {
  const { point, neighborhood } = placeOf(ctx, choice);
  const { lat, lng } = approximatePoint(point);
  return {
    neighborhoodId: neighborhood.id,
    homeLat: lat,
    homeLng: lng,
    postcode: choice.postcode ?? null,
  };
}
