import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import vtpbf from 'vt-pbf';
import type { Region } from '../../../core/region.ts';
import { lazy } from '../lazy.ts';
import type { MapFeature } from './features.ts';

const CACHE_BYTES = 8 * 1024 * 1024;
/** geojson-vt keeps every tile that it cuts, so an index is dropped after this many. */
const CUTS_PER_INDEX = 2000;

const compress = promisify(gzip);

/** Cuts gzipped vector tiles from features, which are first asked for when a tile is. */
export function createTileCutter(
  loadFeatures: () => MapFeature[],
  maxZoom: number,
): Region['tile'] {
  const layers = lazy(() => [...Map.groupBy(loadFeatures(), (feature) => feature.layer)]);
  const buildIndexes = (): [string, GeoJSONVT][] =>
    layers().map(([name, features]) => [
      name,
      new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
    ]);
  let indexes = lazy(buildIndexes);
  let cuts = 0;
  const cache = new LRUCache<string, Uint8Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
  });

  function cut(z: number, x: number, y: number): Uint8Array {
    if (++cuts % CUTS_PER_INDEX === 0) indexes = lazy(buildIndexes);
    const filled = indexes().flatMap(([name, index]) => {
      const features = index.getTile(z, x, y)?.features ?? [];
      const shown = features.filter(({ tags }) => Number(tags?.min_zoom ?? 0) <= z + 1);
      return shown.length > 0 ? [[name, { features: shown }] as const] : [];
    });
    return vtpbf.fromGeojsonVt(Object.fromEntries(filled), { version: 2 });
  }

  return async (z, x, y) => {
    if (z > maxZoom) return undefined;
    const key = `${z}/${x}/${y}`;
    const cached = cache.get(key);
    if (cached) return cached;
    const plain = cut(z, x, y);
    if (plain.length === 0) return undefined;
    const tile = await compress(plain);
    cache.set(key, tile);
    return tile;
  };
}
