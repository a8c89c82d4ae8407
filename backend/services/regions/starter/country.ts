import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import {
  closed,
  boundsOf,
  contains,
  metersToEdge,
  overlaps,
  type Position,
  type Ring,
  type Shape,
  toPosition,
} from '../geometry.ts';
import { lazy } from '../lazy.ts';
import { openAtlas } from './package-data.ts';

/** The European Netherlands with its coastal waters. */
export const COUNTRY_BOUNDS: Bounds = [3.2, 50.7, 7.25, 53.6];
/** What a map of the whole country shows around it. */
export const SURROUNDINGS: Bounds = [-3, 47, 14, 57];

/** The outline is coarse: real Dutch land lies up to this far across its border and its coast. */
const BORDER_ERROR_METERS = 3000;
const COAST_ERROR_METERS = 12_000;

const NEARBY_COUNTRIES = [
  'Austria',
  'Belgium',
  'Czechia',
  'Denmark',
  'France',
  'Germany',
  'Luxembourg',
  'Sweden',
  'Switzerland',
  'United Kingdom',
];

/** Natural Earth's outlines, without overseas parts. */
export const countryShapes = lazy((): { netherlands: Shape; abroad: Shape } => {
  const shapeOf = openAtlas();
  const isNearby = (rings: Ring[]): boolean => overlaps(boundsOf([rings]), SURROUNDINGS);
  return {
    netherlands: shapeOf('Netherlands').filter(isNearby),
    abroad: NEARBY_COUNTRIES.flatMap(shapeOf).filter(isNearby),
  };
});

export function isInCountry(point: Point): boolean {
  const position = toPosition(point);
  if (!overlaps(COUNTRY_BOUNDS, [...position, ...position])) return false;
  const { netherlands, abroad } = countryShapes();
  if (contains(netherlands, position)) return true;
  const margin = contains(abroad, position) ? BORDER_ERROR_METERS : COAST_ERROR_METERS;
  return metersToEdge(netherlands, position) <= margin;
}

/** Reads "lng,lat lng,lat …". */
export function parseLine(text: string): Position[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [lng = NaN, lat = NaN] = pair.split(',').map(Number);
      return [lng, lat];
    });
}

/** A sketch of the IJsselmeer and the Markermeer, which the outline counts as land. */
export const GREAT_LAKES: Ring = closed(
  parseLine(`
    5.05,52.935 5.34,53.068 5.385,53.072 5.385,53.05 5.385,53.01 5.405,52.965 5.392,52.945
    5.39,52.915 5.35,52.887 5.365,52.865 5.42,52.843 5.49,52.848 5.57,52.832 5.64,52.848 5.7,52.838
    5.655,52.825 5.6,52.765 5.595,52.67 5.585,52.66 5.62,52.645 5.645,52.615 5.74,52.615 5.83,52.61
    5.81,52.59 5.76,52.582 5.64,52.603 5.57,52.585 5.51,52.555 5.45,52.545 5.43,52.525 5.415,52.495
    5.35,52.472 5.22,52.42 5.15,52.39 5.125,52.37 5.135,52.33 5.2,52.332 5.29,52.325 5.33,52.305
    5.36,52.275 5.31,52.28 5.25,52.312 5.17,52.308 5.12,52.332 5.07,52.338 5.02,52.342 5.02,52.37
    4.99,52.378 5.03,52.4 5.08,52.425 5.12,52.45 5.135,52.465 5.098,52.468 5.075,52.44 5.05,52.46
    5.078,52.488 5.09,52.505 5.065,52.54 5.03,52.58 5.02,52.62 5.06,52.633 5.12,52.63 5.16,52.62
    5.23,52.65 5.25,52.683 5.305,52.698 5.29,52.735 5.25,52.757 5.19,52.757 5.16,52.745 5.12,52.768
    5.11,52.785 5.115,52.85 5.075,52.91`),
);
