import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import clipping from 'polygon-clipping';
import {
  boxRing,
  closed,
  contains,
  type Position,
  segmentsOf,
  type Shape,
  toPosition,
} from '../geometry.ts';
import { areaFeature, lineFeature, type MapFeature, pointFeature } from '../tiles/features.ts';
import { countryShapes, GREAT_LAKES, parseLine, SURROUNDINGS } from './country.ts';
import { cellOf, dryLand } from './place-areas.ts';
import { dutchPlaces } from './places.ts';
import { mainTowns } from './postcode-towns.ts';

const CITIES = new Set([
  'Amsterdam',
  'Rotterdam',
  'Den Haag',
  'Utrecht',
  'Eindhoven',
  'Groningen',
  'Leeuwarden',
  'Zwolle',
  'Arnhem',
  'Enschede',
  'Maastricht',
  'Middelburg',
  'Breda',
]);

/** The mainland shore of the lakes that part Flevoland from the old land. */
const BORDER_LAKES = parseLine(`
  5.33,52.295 5.41,52.262 5.48,52.257 5.535,52.28 5.55,52.32 5.59,52.355 5.64,52.378 5.7,52.395
  5.78,52.43 5.83,52.465 5.855,52.51 5.85,52.55 5.81,52.595`);

const WATER_NAMES: readonly [name: string, kind: string, at: Position, minZoom: number][] = [
  ['Noordzee', 'sea', [3.7, 52.7], 5],
  ['Waddenzee', 'sea', [5.2, 53.2], 7],
  ['IJsselmeer', 'lake', [5.38, 52.76], 7],
  ['Markermeer', 'lake', [5.2, 52.585], 9],
];

/** The package has no populations, so a place's standing decides when its name appears. */
function placeLabel(place: Neighborhood): MapFeature {
  const label = (min_zoom: number, population_rank: number): MapFeature =>
    pointFeature('places', toPosition(place.center), {
      kind: 'locality',
      name: place.name,
      min_zoom,
      population_rank,
    });
  if (CITIES.has(place.name)) return label(5, 12);
  if (mainTowns().includes(place)) return label(8, 10);
  return place.name === place.municipality ? label(9, 8) : label(11, 6);
}

/** The edges that two owners share. `owners` pairs each outline with the name of its owner. */
function sharedEdges(owners: [owner: string, outline: Position[]][]): [Position, Position][] {
  const firstOwner = new Map<string, string>();
  return owners.flatMap(([owner, outline]) =>
    segmentsOf(outline).filter((edge) => {
      const key = edge
        .map(([x, y]) => `${x.toFixed(7)},${y.toFixed(7)}`)
        .sort()
        .join();
      if (!firstOwner.has(key)) firstOwner.set(key, owner);
      return firstOwner.get(key) !== owner;
    }),
  );
}

function borders(netherlands: Shape, abroad: Shape): MapFeature[] {
  const owned = (owner: string, shape: Shape): [string, Position[]][] =>
    shape.flat().map((ring) => [owner, ring]);
  const national = sharedEdges([...owned('home', netherlands), ...owned('abroad', abroad)]);
  const provincial = sharedEdges(
    dutchPlaces().map((place) => [place.province, cellOf(place)]),
  ).filter((edge) => edge.every((end) => contains(dryLand(), end)));
  return [
    lineFeature('boundaries', national, { kind: 'country', kind_detail: 2 }),
    lineFeature('boundaries', provincial, { kind: 'region', kind_detail: 4 }),
  ];
}

/** Coast, borders and place names of the whole country. `islands` are made-up land in its lakes. */
export function countryFeatures(islands: Shape = []): MapFeature[] {
  const { netherlands, abroad } = countryShapes();
  const farShore = BORDER_LAKES.map(([lng, lat]): Position => [lng - 0.01, lat + 0.007]).reverse();
  const frame = [boxRing(SURROUNDINGS)];
  return [
    areaFeature('earth', [frame], { kind: 'earth' }),
    areaFeature('water', clipping.difference(frame, netherlands, abroad), { kind: 'ocean' }),
    areaFeature('water', [[GREAT_LAKES, ...islands.flat()]], { kind: 'lake' }),
    areaFeature('water', [[closed([...BORDER_LAKES, ...farShore])]], { kind: 'lake' }),
    ...WATER_NAMES.map(([name, kind, at, min_zoom]) =>
      pointFeature('water', at, { kind, name, min_zoom }),
    ),
    ...borders(netherlands, abroad),
    ...dutchPlaces().map(placeLabel),
  ];
}
