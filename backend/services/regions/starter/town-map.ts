import {
  closed,
  contains,
  distanceToSegment,
  type Position,
  type Ring,
  segmentsOf,
  toPosition,
} from '../geometry.ts';
import {
  SAMPLE_AREAS,
  SAMPLE_LANDMARKS,
  SAMPLE_TOWN_CENTER,
  SAMPLE_TOWN_NAME,
} from '../sample-town.ts';
import { areaFeature, lineFeature, type MapFeature, pointFeature } from '../tiles/features.ts';
import { type Ground, townGrounds } from './town-grounds.ts';
import {
  lineToGlobe,
  OLD_TOWN_EDGE,
  onSide,
  shore,
  SIDES,
  type Site,
  subdivide,
  toGlobe,
} from './town-plan.ts';
import { quarterEdge, townWays, type Way } from './town-streets.ts';

const DIKE_INLAND = 35;
const STREET_CLEARANCE = 6;

const POI_KINDS: Readonly<Record<Site, string>> = {
  market: 'attraction',
  church: 'attraction',
  library: 'library',
  harbor: 'marina',
  park: 'park',
  mill: 'museum',
  school: 'school',
  supermarket: 'supermarket',
  communityCenter: 'townhall',
  sportsGround: 'stadium',
};

/** The unbroken stretches of a line that pass a test. */
function stretches(line: Position[], keep: (position: Position) => boolean): Position[][] {
  const runs: Position[][] = [[]];
  for (const position of subdivide(line, 8)) {
    if (keep(position)) runs.at(-1)?.push(position);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 2).map((run) => run.map(toGlobe));
}

/** Narrow, deep houses on the street in the old town; terraces with front gardens outside it. */
function housesAlong({ line, houses }: Way): Ring[] {
  return segmentsOf(line).flatMap(([[x, y], [toX, toY]]) => {
    const length = Math.hypot(toX - x, toY - y);
    const [dx, dy] = [(toX - x) / length, (toY - y) / length];
    const isOld = Math.hypot(x, y) < OLD_TOWN_EDGE;
    const [frontage, gap, setBack] = isOld ? [11, 0.8, 7] : [33, 5, 12];
    return houses.flatMap((hand) =>
      Array.from({ length: Math.floor(length / frontage) }, (_, index) => {
        const back = setBack + (isOld ? 12 + ((index * 7 + hand + 1) % 5) * 2 : 11);
        const [start, end] = [index * frontage + gap, (index + 1) * frontage];
        const corners: Position[] = [
          [start, setBack],
          [end, setBack],
          [end, back],
          [start, back],
        ];
        return closed(
          corners.map(([along, off]) => [
            x + along * dx - hand * off * dy,
            y + along * dy + hand * off * dx,
          ]),
        );
      }),
    );
  });
}

function ditches(side: number): Position[][] {
  const land = [[closed([[0, 0], ...shore(side, DIKE_INLAND + 20)])]];
  return Array.from({ length: 21 }, (_, index) => (index - 10) * 110).flatMap((across) =>
    stretches([onSide(side, quarterEdge(side) + 190, across), onSide(side, 2500, across)], (at) =>
      contains(land, at),
    ),
  );
}

function labels(): MapFeature[] {
  const town = { kind: 'locality', name: `${SAMPLE_TOWN_NAME} (fictief)`, population_rank: 10 };
  return [
    pointFeature('places', toPosition(SAMPLE_TOWN_CENTER), { ...town, min_zoom: 7 }),
    ...SAMPLE_AREAS.map(({ neighborhood: { center, name } }) =>
      pointFeature('places', toPosition(center), { kind: 'neighbourhood', name, min_zoom: 13 }),
    ),
    ...Object.entries(SAMPLE_LANDMARKS).map(([site, { name, ...point }]) =>
      pointFeature('pois', toPosition(point), {
        kind: POI_KINDS[site as Site],
        name,
        min_zoom: 14,
      }),
    ),
  ];
}

/** Everything on Voorbeeldam's land. */
export function townFeatures(): MapFeature[] {
  const grounds = townGrounds();
  const barriers = grounds.filter((ground) => ground.blocksStreets);
  const ways = townWays((side) => shore(side, DIKE_INLAND)[0] ?? [0, 0]);
  const axes = ways.flatMap((way) => segmentsOf(way.line));
  const isOn = (some: Ground[], at: Position): boolean =>
    some.some(({ rings }) => contains([rings], at));
  const isFree = (at: Position): boolean =>
    !isOn(grounds, at) &&
    axes.every(([from, to]) => distanceToSegment(at, from, to) > STREET_CLEARANCE);
  const dike: Way = {
    name: 'Ringdijk',
    kind: 'minor_road',
    line: SIDES.flatMap((side) => shore(side, DIKE_INLAND)),
    houses: [],
  };

  return [
    ...grounds.map(({ layer, kind, rings }) =>
      areaFeature(layer, [rings.map(lineToGlobe)], {
        kind,
        min_zoom: layer === 'buildings' ? 14 : 10,
      }),
    ),
    ...[...ways, dike].map(({ name, kind, line }) =>
      kind === 'canal'
        ? lineFeature('water', [lineToGlobe(line)], { kind: 'river', name, min_zoom: 15 })
        : lineFeature(
            'roads',
            stretches(line, (at) => !isOn(barriers, at)),
            {
              kind,
              kind_detail: kind === 'major_road' ? 'secondary' : 'residential',
              name,
              min_zoom: kind === 'major_road' ? 10 : 12,
            },
          ),
    ),
    lineFeature('water', SIDES.flatMap(ditches), { kind: 'stream', min_zoom: 13 }),
    ...ways
      .flatMap(housesAlong)
      .filter((house) => house.every(isFree))
      .map((house) =>
        areaFeature('buildings', [[house.map(toGlobe)]], { kind: 'building', min_zoom: 14 }),
      ),
    ...labels(),
  ];
}
