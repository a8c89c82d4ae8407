import { type Bounds, METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';
import {
  boundsOf,
  distanceToSegment,
  longitudeScale,
  type Position,
  segmentsOf,
  type Shape,
} from './geometry.ts';
import { indexBounds } from './locator.ts';

/** People across a canal are neighbours too, and generalised borders do not meet exactly. */
const GAP_DEGREES = 50 / METERS_PER_DEGREE;

function widen([west, south, east, north]: Bounds): Bounds {
  const gap = GAP_DEGREES / longitudeScale(north);
  return [west - gap, south - GAP_DEGREES, east + gap, north + GAP_DEGREES];
}

/** Tells whether a position lies on or beside the edge of a shape. */
function edgeTest(shape: Shape): (position: Position) => boolean {
  const segments = shape.flat().flatMap(segmentsOf);
  const index = indexBounds(segments.map((segment) => widen(boundsOf([[segment]]))));
  const scale = longitudeScale(index.maxY);
  return (position) =>
    index.search(position[0], position[1], position[0], position[1]).some((at) => {
      const segment = segments[at];
      return segment && distanceToSegment(position, ...segment, scale) <= GAP_DEGREES;
    });
}

/** For each area's id, the ids of the areas that touch it. */
export function findAdjacent(
  areas: readonly { id: string; shape: Shape; bounds: Bounds }[],
): Map<string, string[]> {
  const index = indexBounds(areas.map((area) => area.bounds));
  const adjacent = new Map(areas.map((area): [string, string[]] => [area.id, []]));

  for (const area of areas) {
    const touches = edgeTest(area.shape);
    const found = adjacent.get(area.id) ?? [];
    for (const other of index.search(...widen(area.bounds)).flatMap((at) => areas[at] ?? [])) {
      if (other === area || found.includes(other.id)) continue;
      if (!other.shape.some((rings) => rings.some((ring) => ring.some(touches)))) continue;
      found.push(other.id);
      adjacent.get(other.id)?.push(area.id);
    }
  }
  return adjacent;
}
