import { type Bounds, METERS_PER_DEGREE, type Point } from '@buurtbaken/schemas/geo';
import { polygonArea, polygonContains } from 'd3-polygon';
import polylabel from 'polylabel';

/** Longitude and latitude, or metres east and north. */
export type Position = [number, number];
export type Ring = Position[];
/** The coordinates of a GeoJSON MultiPolygon: polygons, each an outer ring and its holes. */
export type Shape = Ring[][];

const CENTER_PRECISION_DEGREES = 0.0001;

export const toPosition = ({ lat, lng }: Point): Position => [lng, lat];
export const toPoint = ([lng, lat]: Position): Point => ({ lat, lng });

/** How much shorter a degree of longitude is than one of latitude. */
export const longitudeScale = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export function boxRing([west, south, east, north]: Bounds): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function boundsOf(shape: Shape): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [outer = []] of shape) {
    for (const [x, y] of outer) {
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], y);
      bounds[2] = Math.max(bounds[2], x);
      bounds[3] = Math.max(bounds[3], y);
    }
  }
  return bounds;
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** The box around some boxes. */
export function joinBounds(boxes: readonly Bounds[]): Bounds {
  return boundsOf(boxes.map((box) => [boxRing(box)]));
}

export function contains(shape: Shape, position: Position): boolean {
  return shape.some(
    ([outer = [], ...holes]) =>
      outer.length > 0 &&
      polygonContains(outer, position) &&
      !holes.some((hole) => polygonContains(hole, position)),
  );
}

/** In the unit of the second coordinate; `xScale` brings the first to that unit. */
export function distanceToSegment(at: Position, from: Position, to: Position, xScale = 1): number {
  const x = (at[0] - from[0]) * xScale;
  const y = at[1] - from[1];
  const dx = (to[0] - from[0]) * xScale;
  const dy = to[1] - from[1];
  const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  return Math.sqrt((x - along * dx) ** 2 + (y - along * dy) ** 2);
}

export function segmentsOf(line: readonly Position[]): [Position, Position][] {
  return line.slice(1).map((to, index) => [line[index] ?? to, to]);
}

export function metersToEdge(shape: Shape, position: Position): number {
  const scale = longitudeScale(position[1]);
  let nearest = Infinity;
  for (const [from, to] of shape.flat().flatMap(segmentsOf)) {
    nearest = Math.min(nearest, distanceToSegment(position, from, to, scale));
  }
  return nearest * METERS_PER_DEGREE;
}

/** The point deepest inside the largest part. A centroid would lie outside a ring-shaped area. */
export function interiorPoint(shape: Shape): Point {
  const size = ([outer = []]: Ring[]): number => Math.abs(polygonArea(outer));
  const largest = shape.reduce((best, part) => (size(part) > size(best) ? part : best));
  const scale = longitudeScale(boundsOf([largest])[1]);
  const flat = largest.map((ring) => ring.map(([lng, lat]): Position => [lng * scale, lat]));
  const [x, lat] = polylabel(flat, CENTER_PRECISION_DEGREES);
  return roundPoint({ lat, lng: x / scale });
}

/** To about 10 cm. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export const closed = (line: readonly Position[]): Ring => [...line, ...line.slice(0, 1)];

export function meanPoint(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean('lat'), lng: mean('lng') };
}
