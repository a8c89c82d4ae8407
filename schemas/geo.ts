import * as z from 'zod';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export type Bounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS;

export function distanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The box around a circle. */
export function boundsAround({ lat, lng }: Point, radiusMeters: number): Bounds {
  const halfHeight = radiusMeters / METERS_PER_DEGREE;
  const halfWidth = halfHeight / Math.cos((Math.abs(lat) + halfHeight) * RADIANS);
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}

/** Snaps to a grid of about 100 m at Dutch latitudes, so that a point no longer names a house. */
export function approximatePoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 1000) / 1000, lng: (Math.round(lng / 0.0015) * 15) / 10_000 };
}
