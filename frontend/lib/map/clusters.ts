import type { Point } from '@buurtbaken/schemas/geo';
import Supercluster from 'supercluster';
import { fromLngLat, toLngLat } from './shapes';
import { widened, ZOOM, type Viewport } from './viewport';

/** Pins nearer than this many pixels would cover each other. */
const RADIUS = 56;
/** Clusters that hold together this far in are one spot, about ten metres across. */
const LAST_CLUSTER_ZOOM = ZOOM.max - 1;
/** Markers just out of view are drawn too, so that a short pan finds them in place. */
const MARGIN = 0.15;
/** More markers than this hide the streets, so they are clustered more coarsely. */
const CROWD = 60;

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

  // A cluster stays the same object from view to view, so that its badge is drawn once.
  const known = new Map<number, Cluster<Place>[]>();

  function clusterOf(id: number, point: Point): Cluster<Place>[] {
    const [first, ...rest] = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.place);
    if (!first) return [];
    const zoom = index.getClusterExpansionZoom(id);
    const splitZoom = zoom > LAST_CLUSTER_ZOOM ? null : zoom;
    return [{ key: `around-${first.id}`, point, places: [first, ...rest], splitZoom }];
  }

  return ({ bounds, zoom }) => {
    const area = widened(bounds, MARGIN);
    const level = Math.min(Math.round(zoom), LAST_CLUSTER_ZOOM);
    const found = index.getClusters(area, level);
    const isCrowded = found.length > CROWD && level < LAST_CLUSTER_ZOOM;
    return (isCrowded ? index.getClusters(area, level - 1) : found).flatMap(
      ({ properties, geometry }): Cluster<Place>[] => {
        if ('place' in properties) {
          const { place } = properties;
          return [{ key: place.id, point: place, places: [place], splitZoom: null }];
        }
        const id = properties.cluster_id;
        const cluster = known.get(id) ?? clusterOf(id, fromLngLat(geometry.coordinates));
        known.set(id, cluster);
        return cluster;
      },
    );
  };
}
