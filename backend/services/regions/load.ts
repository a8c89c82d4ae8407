import { statSync } from 'node:fs';
import type { Region } from '../../core/region.ts';
import { openInstalledRegion } from './installed/installed-region.ts';
import { regionFile } from './installed/region-file.ts';
import { lazy } from './lazy.ts';
import { createStarterRegion } from './starter/starter-region.ts';

export const starterRegion = lazy(async (): Promise<Region> => createStarterRegion());

/** The region installed in `dataDir`, or else the starter region. */
export async function loadRegion(dataDir: string): Promise<Region> {
  const path = regionFile(dataDir);
  return statSync(path, { throwIfNoEntry: false }) ? openInstalledRegion(path) : starterRegion();
}
