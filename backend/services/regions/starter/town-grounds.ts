import { closed, type Position, type Ring } from '../geometry.ts';
import type { LayerName } from '../tiles/features.ts';
import {
  corner,
  halfWidth,
  hexagon,
  onSide,
  shore,
  SIDE,
  SIDES,
  type Site,
  SITES,
} from './town-plan.ts';
import { CANAL_OUT, MARKET_EDGE, quarterEdge } from './town-streets.ts';

export interface Ground {
  layer: LayerName;
  kind: string;
  rings: Ring[];
  /** Streets stop at its edge. Over other water they are bridges. */
  blocksStreets?: boolean;
}

/** A rectangle beside or around a site, by its depth outwards and its width across. */
function plot(site: Site, depth: number, width: number, shiftOut = 0, shiftAcross = 0): Ring {
  const [side, out, across] = SITES[site];
  const corners: Position[] = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  return closed(
    corners.map(([a, b]) =>
      onSide(side, out + shiftOut + (a * depth) / 2, across + shiftAcross + (b * width) / 2),
    ),
  );
}

/** The town wall, with a pointed bastion on each corner. */
function ramparts(out: number, bastionWidth: number): Ring {
  const flank = halfWidth(out) - bastionWidth;
  return closed(
    SIDES.flatMap((side) => [
      corner(side, out + 62),
      onSide(side, out + 42, -flank - 28),
      onSide(side, out, -flank),
      onSide(side, out, flank),
      onSide(side, out + 42, flank + 28),
    ]),
  );
}

function pond(): Ring {
  const [side, out, across] = SITES.park;
  return closed(
    Array.from({ length: 36 }, (_, step) => {
      const angle = (step * Math.PI) / 18;
      const radius = 1 + 0.25 * Math.sin(3 * angle);
      return onSide(
        side,
        out + 60 + 45 * radius * Math.cos(angle),
        across + 110 * radius * Math.sin(angle),
      );
    }),
  );
}

/** The open land between the last street and the dike. */
const polder = (side: number): Ring =>
  closed([
    corner(side, quarterEdge(side) + 45),
    ...shore(side),
    corner(side + 1, quarterEdge(side) + 45),
  ]);

const green = (kind: string, ring: Ring): Ground => ({
  layer: 'landuse',
  kind,
  rings: [ring],
  blocksStreets: true,
});
const water = (...rings: Ring[]): Ground => ({ layer: 'water', kind: 'water', rings });
const hall = (ring: Ring): Ground => ({ layer: 'buildings', kind: 'building', rings: [ring] });

export function townGrounds(): Ground[] {
  return [
    ...SIDES.map((side): Ground => ({
      layer: 'landuse',
      kind: side === SIDE.painters ? 'forest' : 'grass',
      rings: [polder(side)],
    })),
    { layer: 'landuse', kind: 'park', rings: [hexagon(592), hexagon(432)] },
    { layer: 'landuse', kind: 'pedestrian', rings: [hexagon(MARKET_EDGE)] },
    green('park', plot('park', 312, 392, 40)),
    green('school', plot('school', 152, 120, 0, 76)),
    green('playground', plot('communityCenter', 72, 120)),
    green('park', plot('sportsGround', 140, 260, 30)),
    green('pedestrian', plot('supermarket', 72, 160, 0, -80)),
    green('pedestrian', plot('harbor', 44, 110, -2, -22)),
    water(hexagon(CANAL_OUT + 9), hexagon(CANAL_OUT - 9)),
    water(ramparts(492, 130), ramparts(456, 85)),
    water(pond()),
    water(plot('harbor', 560, 22, -240, 45)),
    { ...water(plot('harbor', 230, 150, 135)), blocksStreets: true },
    { ...water(plot('harbor', 700, 60, 590)), blocksStreets: true },
    hall(plot('church', 20, 62, -8)),
    hall(plot('church', 40, 16, -8, 10)),
    hall(plot('library', 26, 44, -8)),
    hall(plot('school', 36, 70, 0, 60)),
    hall(plot('supermarket', 44, 110, 0, -60)),
    hall(plot('communityCenter', 24, 34)),
    hall(plot('sportsGround', 18, 40, -20)),
    hall(plot('mill', 14, 14)),
  ];
}
