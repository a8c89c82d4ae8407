import type { RegionInfo } from '@buurtbaken/schemas/places';
import type { Region } from '../../core/region.ts';

export function describeRegion(region: Region): RegionInfo {
  const { version, ...basemap } = region.basemap;
  return {
    id: region.id,
    kind: region.kind,
    tileUrl: `/tiles/{z}/{x}/{y}?v=${version}`,
    ...basemap,
    sampleTown: region.neighborhoods().find((each) => each.isSample) ?? null,
  };
}

/** A style with only the tile source. MapLibre Native needs one by URL to store tiles offline. */
export function offlineStyle(region: Region, origin: string): object {
  const { tileUrl, minZoom, maxZoom } = describeRegion(region);
  const basemap = { type: 'vector', tiles: [origin + tileUrl], minzoom: minZoom, maxzoom: maxZoom };
  return { version: 8, sources: { basemap }, layers: [] };
}
