import { distanceMeters, type Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { LookupQuery, LookupResult, NeighborhoodDetail } from '@buurtbaken/schemas/places';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../core/errors.ts';
import type { PostcodeMatch } from '../../core/region.ts';

const CANDIDATE_COUNT = 20;
/** Places this close together are parts of one town, and would crowd out the villages around it. */
const STARTER_CANDIDATE_SPACING_METERS = 2000;

export function locateOrRefuse(ctx: Context, point: Point): Neighborhood {
  const neighborhood = ctx.region.locate(point);
  if (neighborhood) return neighborhood;
  throw new Refusal(
    'outside_country',
    'This spot is outside the part of the Netherlands that this server covers.',
  );
}

export function postcodeOrRefuse(ctx: Context, postcode: string): PostcodeMatch {
  const match = ctx.region.postcode(postcode);
  if (match) return match;
  throw new Refusal('unknown_postcode', 'This server does not know this postcode.');
}

function candidatesAround(
  { region }: Context,
  { neighborhood, point }: PostcodeMatch,
): Neighborhood[] {
  const spacing = region.kind === 'starter' ? STARTER_CANDIDATE_SPACING_METERS : 0;
  const byDistance = region
    .neighborhoods()
    .filter((other) => !other.isSample && other.id !== neighborhood.id)
    .map((other) => ({ other, meters: distanceMeters(point, other.center) }))
    .sort((a, b) => a.meters - b.meters);

  const candidates = [neighborhood];
  for (const { other } of byDistance) {
    const isCrowded = candidates.some(
      ({ municipalityId, center }) =>
        municipalityId === other.municipalityId && distanceMeters(center, other.center) < spacing,
    );
    if (!isCrowded && candidates.push(other) === CANDIDATE_COUNT) break;
  }
  return candidates;
}

export function lookUp(ctx: Context, query: LookupQuery): LookupResult {
  if (query.postcode === undefined) {
    return { ...locateOrRefuse(ctx, query), point: query, approximate: false, candidates: [] };
  }
  const match = postcodeOrRefuse(ctx, query.postcode);
  const { neighborhood, point, approximate } = match;
  const candidates = approximate ? candidatesAround(ctx, match) : [];
  return { ...neighborhood, point, approximate, candidates };
}

export function describeNeighborhood({ region }: Context, id: string): NeighborhoodDetail {
  const [neighborhood, bounds, outline] = [
    region.neighborhood(id),
    region.bounds(id),
    region.outline(id),
  ];
  if (!neighborhood || !bounds || !outline) throw notFound('neighbourhood');
  return { ...neighborhood, bounds, outline };
}
