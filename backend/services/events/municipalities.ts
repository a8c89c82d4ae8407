import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { Context } from '../../core/context.ts';
import type { Region } from '../../core/region.ts';

const byRegion = new WeakMap<Region, Map<string, Neighborhood>>();

/** One neighbourhood of each municipality, by the municipality's id. */
export function municipalities({ region }: Context): ReadonlyMap<string, Neighborhood> {
  const known =
    byRegion.get(region) ??
    new Map(region.neighborhoods().map((entry) => [entry.municipalityId, entry]));
  byRegion.set(region, known);
  return known;
}

export function municipalityOf(ctx: Context, id: string): Neighborhood | undefined {
  return municipalities(ctx).get(id);
}
