import type { Paint } from './paints.ts';

/** All shapes of one paint form one path, so that a picture costs a dozen views in a long list. */
export interface Layer {
  paint: Paint;
  path: string;
  /** Set for lines; without it the path is filled. */
  strokeWidth?: number;
}

export function fill(paint: Paint, ...paths: string[]): Layer {
  return { paint, path: paths.join('') };
}

export function stroke(paint: Paint, strokeWidth: number, ...paths: string[]): Layer {
  return { paint, path: paths.join(''), strokeWidth };
}

export function oval(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const half = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${half} ${2 * radiusX} 0${half} ${-2 * radiusX} 0z`;
}

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return (
    `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

/** The flower of a tulip whose stem ends at this point. */
export function tulip(x: number, y: number): string {
  return `M${x} ${y}c-5 0 -6.5 -5 -5.5 -12l3 3l2.5 -4l2.5 4l3 -3c1 7 -0.5 12 -5.5 12z`;
}

/** A pair of leaves that spring from this point. */
export function leaves(x: number, y: number): string {
  return `M${x} ${y}q-8 -2 -8 -13q7 3 8 13q1 -10 8 -13q0 11 -8 13z`;
}

/** A heart that stands on its tip at this point. */
export function heart(x: number, y: number, size: number): string {
  const lobe = `a${size / 2} ${size / 2} 0 0 1 ${size} 0`;
  return `M${x} ${y}q${-size} ${-size * 0.7} ${-size} ${-size * 1.3}${lobe}${lobe}q0 ${size * 0.6} ${-size} ${size * 1.3}z`;
}
