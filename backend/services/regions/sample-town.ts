import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import { type Neighborhood, newsCoverageOf } from '@buurtbaken/schemas/neighborhoods';
import { closed, boundsOf, type Ring, roundPoint, type Shape, toPoint } from './geometry.ts';
import {
  corner,
  hexagon,
  lineToGlobe,
  OLD_TOWN_EDGE,
  onSide,
  shore,
  SIDE,
  type Site,
  sitePosition,
  toGlobe,
  TOWN_CENTER,
} from './starter/town-plan.ts';

export const SAMPLE_TOWN_NAME = 'Voorbeeldam';
export const SAMPLE_TOWN_CENTER: Point = TOWN_CENTER;

export interface Landmark extends Point {
  name: string;
}

function landmark(site: Site, name: string): Landmark {
  return { name, ...roundPoint(toPoint(toGlobe(sitePosition(site)))) };
}

export const SAMPLE_LANDMARKS: Readonly<Record<Site, Landmark>> = {
  market: landmark('market', 'Grote Markt'),
  church: landmark('church', 'Bakenkerk'),
  library: landmark('library', 'Bibliotheek De Waag'),
  harbor: landmark('harbor', 'Oude Haven'),
  park: landmark('park', 'Wilhelminapark'),
  mill: landmark('mill', 'Molen De Hoop'),
  school: landmark('school', 'Basisschool Het Kompas'),
  supermarket: landmark('supermarket', 'Winkelcentrum De Botter'),
  communityCenter: landmark('communityCenter', 'Buurthuis Het Nest'),
  sportsGround: landmark('sportsGround', 'Sportpark De Dijk'),
};

export interface SampleArea {
  id: string;
  neighborhood: Neighborhood;
  /** No real postcode starts with 137. */
  postcodeDigits: string;
  shape: Shape;
  bounds: Bounds;
}

const OLD_DISTRICT = 'Stad en Haven';
const NEW_DISTRICT = 'Nieuwland';
const QUARTER_CENTER_OUT = 940;

function area(
  number: number,
  name: string,
  districtName: string,
  plan: Ring,
  center: Point,
): SampleArea {
  const id = `sample-${name.toLowerCase()}`;
  const shape = [[lineToGlobe(plan)]];
  return {
    id,
    neighborhood: {
      id,
      name,
      districtName,
      municipalityId: 'sample',
      municipality: SAMPLE_TOWN_NAME,
      province: 'Flevoland',
      newsCoverage: newsCoverageOf('Flevoland'),
      center,
      isSample: true,
    },
    postcodeDigits: `137${number}`,
    shape,
    bounds: boundsOf(shape),
  };
}

function quarter(side: number, name: string, districtName: string): SampleArea {
  const plan = closed([
    corner(side, OLD_TOWN_EDGE),
    ...shore(side),
    corner(side + 1, OLD_TOWN_EDGE),
  ]);
  const center = roundPoint(toPoint(toGlobe(onSide(side, QUARTER_CENTER_OUT))));
  return area(side + 2, name, districtName, plan, center);
}

/** The old town comes first. It touches every quarter; a quarter touches only the two beside it. */
export const SAMPLE_AREAS: readonly SampleArea[] = [
  area(1, 'Binnenstad', OLD_DISTRICT, hexagon(OLD_TOWN_EDGE), SAMPLE_TOWN_CENTER),
  quarter(SIDE.mill, 'Molenwijk', NEW_DISTRICT),
  quarter(SIDE.flowers, 'Bloemenbuurt', NEW_DISTRICT),
  quarter(SIDE.painters, 'Schildersbuurt', NEW_DISTRICT),
  quarter(SIDE.birds, 'Vogelbuurt', NEW_DISTRICT),
  quarter(SIDE.harbor, 'Havenkwartier', OLD_DISTRICT),
  quarter(SIDE.fishers, 'Vissersbuurt', OLD_DISTRICT),
];
