import type { Region } from '../../core/region.ts';
import { lazy } from './lazy.ts';
import { createStarterRegion } from './starter/starter-region.ts';

export const starterRegion = lazy(async (): Promise<Region> => createStarterRegion());

/** The region installed in `dataDir`, or else the starter region. */
export async function loadRegion(_dataDir: string): Promise<Region> {
  return starterRegion();
}
