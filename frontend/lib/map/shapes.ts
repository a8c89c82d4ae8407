import { METERS_PER_DEGREE, type Point } from '@buurtbaken/schemas/geo';
import type { Feature, FeatureCollection, Geometry, MultiPolygon, Position } from 'geojson';

/** What lies on the ground, between the streets and the pins. */
export interface MapShapes {
  /** The home neighbourhood. */
  home?: MultiPolygon;
  /** The circle in which the resident sees reports. The map is shaded beyond it. */
  area?: { center: Point; radiusMeters: number };
  /** A spot that is only known roughly. */
  blur?: { center: Point; color: string };
  /** Places that give context and take no taps. */
  dots?: readonly (Point & { color: string })[];
  /** Where the device is. */
  position?: Point | null;
}

export type ShapeRole = 'home' | 'edge' | 'beyond' | 'blur' | 'dot' | 'position';

/** Covers the cell of `approximatePoint`'s grid. */
const BLUR_RADIUS_METERS = 80;
const CIRCLE_STEPS = 128;
const WORLD: Position[] = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

export function toLngLat({ lat, lng }: Point): [lng: number, lat: number] {
  return [lng, lat];
}

export function fromLngLat([lng = 0, lat = 0]: readonly number[]): Point {
  return { lat, lng };
}

/** Clockwise, as a hole in a polygon must be. */
function circle(center: Point, radiusMeters: number): Position[] {
  const degrees = radiusMeters / METERS_PER_DEGREE;
  return Array.from({ length: CIRCLE_STEPS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % CIRCLE_STEPS)) / CIRCLE_STEPS;
    const lat = center.lat + degrees * Math.cos(angle);
    return [center.lng + (degrees * Math.sin(angle)) / Math.cos((lat * Math.PI) / 180), lat];
  });
}

export function shapeFeatures({
  home,
  area,
  blur,
  dots = [],
  position,
}: MapShapes): FeatureCollection {
  const features: Feature[] = [];
  const add = (role: ShapeRole, geometry: Geometry, color?: string): void => {
    features.push({ type: 'Feature', geometry, properties: { role, color } });
  };
  if (area) {
    const edge = circle(area.center, area.radiusMeters);
    add('beyond', { type: 'Polygon', coordinates: [WORLD, edge] });
    add('edge', { type: 'LineString', coordinates: edge });
  }
  if (home) add('home', home);
  if (blur) {
    const ring = circle(blur.center, BLUR_RADIUS_METERS).reverse();
    add('blur', { type: 'Polygon', coordinates: [ring] }, blur.color);
  }
  for (const dot of dots) add('dot', { type: 'Point', coordinates: toLngLat(dot) }, dot.color);
  if (position) add('position', { type: 'Point', coordinates: toLngLat(position) });
  return { type: 'FeatureCollection', features };
}
