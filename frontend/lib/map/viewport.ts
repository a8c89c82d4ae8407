import type { Bounds, Point } from '@buurtbaken/schemas/geo';

export const ZOOM = { min: 5.5, neighborhood: 13.6, street: 16, max: 19 } as const;
/** Keeps pins at the edge of fitted bounds clear of the chips and buttons on the map. */
export const FIT_PADDING = { top: 104, right: 40, bottom: 88, left: 40 } as const;

/** Where the map is told to look. */
export type MapTarget = { center: Point; zoom: number } | { bounds: Bounds };

/** What the map shows. */
export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, ZOOM.min), ZOOM.max);
}

export function contains([west, south, east, north]: Bounds, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function centerOf([west, south, east, north]: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Wider on every side by a share of its size. */
export function widened([west, south, east, north]: Bounds, share: number): Bounds {
  const across = (east - west) * share;
  const up = (north - south) * share;
  return [west - across, south - up, east + across, north + up];
}

/** The smallest box that holds `bounds` and every point. */
export function extended(bounds: Bounds, points: readonly Point[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    bounds,
  );
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
