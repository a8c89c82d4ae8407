import { type Bounds, boundsAround, type Point } from '@buurtbaken/schemas/geo';
import Flatbush from 'flatbush';
import { contains, metersToEdge, type Shape, toPosition } from './geometry.ts';

/** Reaches quays, piers, bridges and boats near the shore. */
export const OFFSHORE_METERS = 1000;

export function indexBounds(boxes: readonly Bounds[]): Flatbush {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}

/**
 * Finds the area at a point, or the nearest within reach. It holds only bounding boxes, and asks
 * for the shapes of the few areas that could match.
 */
export function createLocator<Area extends { bounds: Bounds }>(
  areas: readonly Area[],
  shapeOf: (area: Area) => Shape,
  reachMeters = OFFSHORE_METERS,
): (point: Point) => Area | undefined {
  const index = indexBounds(areas.map((area) => area.bounds));
  const areasIn = (box: Bounds): Area[] => index.search(...box).flatMap((at) => areas[at] ?? []);

  return (point) => {
    const position = toPosition(point);
    const inside = areasIn([...position, ...position]).find((area) =>
      contains(shapeOf(area), position),
    );
    if (inside) return inside;
    return areasIn(boundsAround(point, reachMeters))
      .map((area) => ({ area, meters: metersToEdge(shapeOf(area), position) }))
      .filter(({ meters }) => meters <= reachMeters)
      .sort((a, b) => a.meters - b.meters)[0]?.area;
  };
}
