import type { Point } from '@buurtbaken/schemas/geo';
import { clampZoom, FIT_PADDING, type MapTarget, type Viewport } from './viewport';

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A view from straight above, with north up. */
export interface Camera extends Size {
  center: Point;
  zoom: number;
}

/** MapLibre's width of the world at zoom 0. */
const WORLD_PIXELS = 512;
const RADIANS = Math.PI / 180;

/** Web Mercator, from where the equator crosses the prime meridian. */
function toWorld({ lat, lng }: Point, zoom: number): Pixel {
  const scale = (WORLD_PIXELS * 2 ** zoom) / 360;
  return { x: lng * scale, y: (-Math.asinh(Math.tan(lat * RADIANS)) / RADIANS) * scale };
}

function fromWorld({ x, y }: Pixel, zoom: number): Point {
  const scale = (WORLD_PIXELS * 2 ** zoom) / 360;
  return { lat: Math.atan(Math.sinh((-y / scale) * RADIANS)) / RADIANS, lng: x / scale };
}

/** Where `point` lies, from the top left corner of the view. */
export function pixelOf({ center, zoom, width, height }: Camera, point: Point): Pixel {
  const [middle, { x, y }] = [toWorld(center, zoom), toWorld(point, zoom)];
  return { x: x - middle.x + width / 2, y: y - middle.y + height / 2 };
}

export function pointAt({ center, zoom, width, height }: Camera, { x, y }: Pixel): Point {
  const middle = toWorld(center, zoom);
  return fromWorld({ x: middle.x + x - width / 2, y: middle.y + y - height / 2 }, zoom);
}

/** In view, and clear of what floats along the edges. */
export function isInTheClear(camera: Camera, point: Point): boolean {
  const { x, y } = pixelOf(camera, point);
  const { top, right, bottom, left } = FIT_PADDING;
  return x >= left && x <= camera.width - right && y >= top && y <= camera.height - bottom;
}

export function viewportOf(camera: Camera): Viewport {
  const { lat: north, lng: west } = pointAt(camera, { x: 0, y: 0 });
  const { lat: south, lng: east } = pointAt(camera, { x: camera.width, y: camera.height });
  return { bounds: [west, south, east, north], zoom: camera.zoom };
}

export function cameraFor(target: MapTarget, { width, height }: Size): Camera {
  if ('center' in target) return { ...target, width, height };
  const [west, south, east, north] = target.bounds;
  const from = toWorld({ lat: north, lng: west }, 0);
  const to = toWorld({ lat: south, lng: east }, 0);
  const { top, right, bottom, left } = FIT_PADDING;
  // On a very small map the padding would leave no room at all.
  const across = Math.max(width - left - right, width / 4) / (to.x - from.x);
  const down = Math.max(height - top - bottom, height / 4) / (to.y - from.y);
  const zoom = clampZoom(Math.log2(Math.min(across, down)));
  const middle = {
    x: (from.x + to.x + (right - left) / 2 ** zoom) / 2,
    y: (from.y + to.y + (bottom - top) / 2 ** zoom) / 2,
  };
  return { center: fromWorld(middle, 0), zoom, width, height };
}
