import { approximatePoint } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { HomeChoice } from '@buurtbaken/schemas/users';
import type { Context } from '../../core/context.ts';
import { invalidField } from '../../core/errors.ts';
import { locateOrRefuse, postcodeOrRefuse } from '../regions/lookup.ts';
import type { UserRow } from './viewer.ts';

export type HomeColumns = Pick<UserRow, 'homeLat' | 'homeLng' | 'postcode'> & {
  neighborhoodId: string;
};

interface Place {
  point: Point;
  neighborhood: Neighborhood;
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
  if (postcode === undefined) throw invalidField('home', 'required', 'Say where home is.');
  return postcodeOrRefuse(ctx, postcode);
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
