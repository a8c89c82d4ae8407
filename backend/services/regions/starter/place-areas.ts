import { boundsAround, distanceMeters, type Point } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { Delaunay } from 'd3-delaunay';
import clipping from 'polygon-clipping';
import { boxRing, longitudeScale, type Position, type Ring, type Shape } from '../geometry.ts';
import { lazy } from '../lazy.ts';
import { COUNTRY_BOUNDS, countryShapes, GREAT_LAKES } from './country.ts';
import { dutchPlaces } from './places.ts';

/** Cells also meet far out on the water and abroad, which makes nobody neighbours. */
const MAX_NEIGHBOR_METERS = 15_000;
/** A harbour town may lie just off the coarse outline, and still has land of its own. */
const OWN_LAND_METERS = 500;

const SCALE = longitudeScale(52.2);
const flatten = ({ lat, lng }: Point): Position => [lng * SCALE, lat];
const unflatten = ([x, lat]: Position): Position => [x / SCALE, lat];

/** Each place's area is the land that lies nearer to it than to any other place. */
const cells = lazy(() => {
  const [west, south, east, north] = COUNTRY_BOUNDS;
  return Delaunay.from(dutchPlaces().map((place) => flatten(place.center))).voronoi([
    west * SCALE,
    south,
    east * SCALE,
    north,
  ]);
});

export const dryLand = lazy(() => clipping.difference(countryShapes().netherlands, [GREAT_LAKES]));

export function nearestPlace(point: Point): Neighborhood | undefined {
  return dutchPlaces()[cells().delaunay.find(...flatten(point))];
}

export function placesAround(place: Neighborhood): Neighborhood[] {
  const places = dutchPlaces();
  return [...cells().delaunay.neighbors(places.indexOf(place))]
    .flatMap((index) => places[index] ?? [])
    .filter((other) => distanceMeters(place.center, other.center) <= MAX_NEIGHBOR_METERS);
}

/** The place's share of the country's box, water and foreign land included. */
export function cellOf(place: Neighborhood): Ring {
  return cells().cellPolygon(dutchPlaces().indexOf(place)).map(unflatten);
}

export function shapeOfPlace(place: Neighborhood): Shape {
  const cell = [cellOf(place)];
  const ownLand = [boxRing(boundsAround(place.center, OWN_LAND_METERS))];
  return clipping.intersection(cell, clipping.union(dryLand(), ownLand));
}
