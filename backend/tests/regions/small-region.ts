import { join } from 'node:path';
import { installRegion } from '../../services/regions/install/install.ts';
import { writeSources } from './support/sources.ts';

/** Writes the sources of a small made-up region, and returns the flags that install it. */
export function writeSmallRegionSources(folder: string) {
  const sources = Object.entries(writeSources(folder));
  return { flags: sources.flatMap(([name, paths]) => [`--${name}`, paths].flat()) };
}

export async function installSmallRegion(dataDir: string) {
  await installRegion({ dataDir, ...writeSources(join(dataDir, 'sources')), now: new Date() });
  return { home: { lat: 52.0113579, lng: 5.0124681 } };
}
