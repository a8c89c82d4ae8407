import { METERS_PER_DEGREE, type Point } from '@buurtbaken/schemas/geo';
import { closed, longitudeScale, type Position, type Ring, segmentsOf } from '../geometry.ts';

/*
 * Voorbeeldam is a six-sided fortress with a quarter outside each wall. It is planned in metres
 * from the market, one side at a time: `out` runs through the middle of that side, and `across`
 * runs along it. Sides count anticlockwise from the north-east.
 */

export const TOWN_CENTER: Point = { lat: 52.53, lng: 5.22 };
export const SIDES = [0, 1, 2, 3, 4, 5] as const;
export const SIDE = { mill: 0, flowers: 1, painters: 2, birds: 3, harbor: 4, fishers: 5 } as const;
export const OLD_TOWN_EDGE = 600;

const CURVE_STEP_METERS = 20;

/** Half the width of a side at some distance from the market. */
export const halfWidth = (out: number): number => out * Math.tan(Math.PI / 6);

export function onSide(side: number, out: number, across = 0): Position {
  const angle = ((side + 0.5) * Math.PI) / 3;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [out * cos - across * sin, out * sin + across * cos];
}

/** The corner at which a side begins. */
export const corner = (side: number, out: number): Position => onSide(side, out, -halfWidth(out));

export const hexagon = (out: number): Ring => [...SIDES, 0].map((side) => corner(side, out));

/** The shore along one side, from its first corner to the next side's. */
export function shore(side: number, inland = 0): Position[] {
  return Array.from({ length: 25 }, (_, step): Position => {
    const angle = ((side + step / 24) * Math.PI) / 3;
    const radius =
      2000 + 260 * Math.sin(angle) + 130 * Math.sin(2 * angle + 0.6) + 55 * Math.sin(5 * angle);
    return [(radius - inland) * Math.cos(angle), (radius - inland) * Math.sin(angle)];
  });
}

/** Puts a planned position on the globe, with the slight bends that a grown town has. */
export function toGlobe([x, y]: Position): Position {
  const east = x + 42 * Math.sin(y / 330) + 12 * Math.sin(x / 190);
  const north = y + 36 * Math.sin(x / 370) - 10 * Math.sin(y / 230);
  return [
    TOWN_CENTER.lng + east / METERS_PER_DEGREE / longitudeScale(TOWN_CENTER.lat),
    TOWN_CENTER.lat + north / METERS_PER_DEGREE,
  ];
}

/** The same line, with a position at least every `step` metres. */
export function subdivide(line: readonly Position[], step = CURVE_STEP_METERS): Position[] {
  const between = segmentsOf(line).flatMap(([[x, y], [toX, toY]]) => {
    const count = Math.ceil(Math.hypot(toX - x, toY - y) / step);
    return Array.from({ length: count }, (_, at): Position => [
      x + ((toX - x) * at) / count,
      y + ((toY - y) * at) / count,
    ]);
  });
  return [...between, ...line.slice(-1)];
}

export const lineToGlobe = (line: readonly Position[]): Position[] => subdivide(line).map(toGlobe);

export const townLand = (): Ring => lineToGlobe(closed(SIDES.flatMap((side) => shore(side))));

/** Where the places that people meet at stand: side, out and across. */
export const SITES = {
  market: [0, 0, 0],
  church: [SIDE.flowers, 122, 0],
  library: [SIDE.painters, 122, 0],
  harbor: [SIDE.harbor, 1010, 0],
  park: [SIDE.painters, 900, 0],
  mill: [SIDE.mill, 1260, 160],
  school: [SIDE.flowers, 900, -240],
  supermarket: [SIDE.fishers, 740, 80],
  communityCenter: [SIDE.birds, 820, -80],
  sportsGround: [SIDE.birds, 1260, 160],
} as const satisfies Record<string, readonly [number, number, number]>;
export type Site = keyof typeof SITES;

export function sitePosition(site: Site): Position {
  const [side, out, across] = SITES[site];
  return onSide(side, out, across);
}
