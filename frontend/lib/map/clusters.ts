import type { Point } from '@buurtbaken/schemas/geo';
import Supercluster from 'supercluster';
import { fromLngLat, toLngLat } from './shapes';
import { widened, ZOOM, type Viewport } from './viewport';

/** Pins nearer than this many pixels would cover each other. */
const RADIUS = 56;
/** Clusters that hold together this far in are one spot, about ten metres across. */
const LAST_CLUSTER_ZOOM = ZOOM.max - 1;
/** Markers just out of view are drawn too, so that a short pan finds them in place. */
const MARGIN = 0.25;

/** One marker: a single place, or several that are too close to tell apart. */
export interface Cluster<Place> {
  key: string;
  point: Point;
  places: [Place, ...Place[]];
  /** The zoom at which it falls apart, or null when no zoom separates its places. */
  splitZoom: number | null;
}

/** Indexes the places once, and gives the markers for any view of them. */
export function clusterIndex<Place extends Point & { id: string }>(
  places: readonly Place[],
): (viewport: Viewport) => Cluster<Place>[] {
  const index = new Supercluster<{ place: Place }, Record<never, never>>({
    radius: RADIUS,
    minZoom: Math.floor(ZOOM.min),
    maxZoom: LAST_CLUSTER_ZOOM,
  }).load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: toLngLat(place) },
    })),
  );

  return ({ bounds, zoom }) =>
    index
      .getClusters(widened(bounds, MARGIN), Math.min(Math.round(zoom), LAST_CLUSTER_ZOOM))
      .flatMap(({ properties, geometry }): Cluster<Place>[] => {
        if ('place' in properties) {
          const { place } = properties;
          return [{ key: place.id, point: place, places: [place], splitZoom: null }];
        }
        const [first, ...rest] = index
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf) => leaf.properties.place);
        if (!first) return [];
        const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
        return [
          {
            key: `around-${first.id}`,
            point: fromLngLat(geometry.coordinates),
            places: [first, ...rest],
            splitZoom: splitZoom > LAST_CLUSTER_ZOOM ? null : splitZoom,
          },
        ];
      });
}
