import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import {
  type Neighborhood,
  newsCoverageOf,
  type Province,
  PROVINCES,
} from '@buurtbaken/schemas/neighborhoods';
import { OperatorError } from '../../../core/errors.ts';
import { boundsOf, interiorPoint, type Shape } from '../geometry.ts';
import { createLocator } from '../locator.ts';
import { answersTo } from '../names.ts';
import { nearestPlace } from '../starter/place-areas.ts';
import { dutchPlaces } from '../starter/places.ts';
import type { CbsAreas } from './read-areas.ts';

/** Province outlines are generalised, and miss small islands and new land. */
const PROVINCE_REACH_METERS = 5000;

export interface Area {
  id: string;
  neighborhood: Neighborhood;
  shape: Shape;
  bounds: Bounds;
}

export const municipalityCodeOf = (code: string): string => `GM${code.slice(2, 6)}`;
const districtCodeOf = (code: string): string => `WK${code.slice(2, 8)}`;

export function provinceNamed(name: string): Province {
  const province = PROVINCES.find((each) => answersTo(each, name));
  if (province) return province;
  throw new OperatorError(`"${name}" is not a province. Choose from ${PROVINCES.join(', ')}.`);
}

const outlinesOf = ({ shapes }: CbsAreas, level: string): Omit<Area, 'neighborhood'>[] =>
  [...shapes]
    .filter(([id, shape]) => id.startsWith(level) && shape.length > 0)
    .map(([id, shape]) => ({ id, shape, bounds: boundsOf(shape) }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

function provinceFinder(cbs: CbsAreas): (point: Point) => Province | undefined {
  const provinces = outlinesOf(cbs, 'PV');
  if (provinces.length === 0) return () => undefined;
  const locate = createLocator(provinces, ({ shape }) => shape, PROVINCE_REACH_METERS);
  return (point) => {
    const found = locate(point);
    return found && provinceNamed(cbs.names.get(found.id) ?? found.id);
  };
}

function mostCommon<Item>(items: readonly Item[]): Item | undefined {
  const groups = [...Map.groupBy(items, (item) => item).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0];
}

/**
 * Gives each neighbourhood its district, municipality and province. Where the sources hold only
 * neighbourhoods, the starter region knows the municipality's name and province.
 */
export function assembleAreas(cbs: CbsAreas): Area[] {
  const outlines = outlinesOf(cbs, 'BU').map((area) => ({
    ...area,
    center: interiorPoint(area.shape),
  }));
  if (outlines.length === 0) {
    throw new OperatorError('The areas hold no neighbourhoods (buurten) with an outline.');
  }
  const provinceAt = provinceFinder(cbs);

  return [...Map.groupBy(outlines, ({ id }) => municipalityCodeOf(id))].flatMap(
    ([municipalityId, members]) => {
      const known = dutchPlaces().find((place) => place.municipalityId === municipalityId);
      const municipality = cbs.names.get(municipalityId) ?? known?.municipality;
      const province = mostCommon(
        members.map(
          ({ center }) => provinceAt(center) ?? (known ?? nearestPlace(center))?.province,
        ),
      );
      if (!municipality || !province) {
        throw new OperatorError(
          `The areas do not name ${municipalityId}. Add the municipalities (gemeenten) of the same year.`,
        );
      }
      return members.map(({ center, ...area }) => {
        const districtName = cbs.names.get(districtCodeOf(area.id)) ?? municipality;
        const neighborhood: Neighborhood = {
          id: area.id,
          name: cbs.names.get(area.id) ?? districtName,
          districtName,
          municipalityId,
          municipality,
          province,
          newsCoverage: newsCoverageOf(province),
          center,
          isSample: false,
        };
        return { ...area, neighborhood };
      });
    },
  );
}
