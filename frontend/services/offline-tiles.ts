import { boundsAround, type Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { RegionInfo } from '@buurtbaken/schemas/places';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { ZOOM } from '@/lib/map/viewport';
import { serverUrl } from './server-address';

// MapLibre retries a broken download by itself, and the map works online without the pack.
const ignore = (): void => undefined;

/** Stores the tiles of the resident's area, about 300 of them, in place of any stored before. */
export async function storeTilesAround(center: Point, region: RegionInfo): Promise<void> {
  const name = `${center.lat},${center.lng} ${region.tileUrl}`;
  const packs = await OfflineManager.getPacks();
  const current = packs.find((pack) => pack.metadata.name === name);
  for (const pack of packs) if (pack !== current) await OfflineManager.deletePack(pack.id);

  if (current) {
    if ((await current.status()).state !== 'complete') await current.resume();
    return;
  }
  await OfflineManager.createPack(
    {
      // The download takes its style only by address. This one names the same tiles as the app's.
      mapStyle: serverUrl('/tiles/style.json'),
      bounds: boundsAround(center, VISIBLE_RADIUS_METERS),
      minZoom: Math.floor(ZOOM.min),
      maxZoom: region.maxZoom,
      metadata: { name },
    },
    ignore,
    ignore,
  );
}
