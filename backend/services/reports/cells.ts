import type { Bounds } from '@buurtbaken/schemas/geo';

/** The grid of the generated column `reports.cell`: about 2 km a side in the Netherlands. */
const ROWS_PER_DEGREE = 50;
const COLUMNS_PER_DEGREE = 32;
const ROW_STEP = 100_000;

export function cellsCovering([west, south, east, north]: Bounds): number[] {
  const cells = [];
  const firstColumn = Math.floor(west * COLUMNS_PER_DEGREE);
  for (let row = Math.floor(south * ROWS_PER_DEGREE); row <= north * ROWS_PER_DEGREE; row++) {
    for (let column = firstColumn; column <= east * COLUMNS_PER_DEGREE; column++) {
      cells.push(row * ROW_STEP + column);
    }
  }
  return cells;
}
