import { polygonArea } from 'd3-polygon';
import * as z from 'zod';
import { OperatorError } from '../../../core/errors.ts';
import { closed, type Position, type Ring, type Shape } from '../geometry.ts';
import type { RawFeature } from './area-documents.ts';
import { coordinateProblem } from './coordinates.ts';

/** Property names of CBS's "gebiedsindelingen", "wijken en buurten" and shapefiles, finest first. */
const CODE_AND_NAME = [
  ['statcode', 'statnaam'],
  ['buurtcode', 'buurtnaam'],
  ['bu_code', 'bu_naam'],
  ['wijkcode', 'wijknaam'],
  ['wk_code', 'wk_naam'],
  ['gemeentecode', 'gemeentenaam'],
  ['gm_code', 'gm_naam'],
] as const;

const CBS_CODE = /^(BU\d{4}\w{4}|WK\d{4}\w{2}|GM\d{4}|PV\d{2})$/;

export interface CbsFeature {
  code: string;
  name: string;
  /** The names of the areas that it lies in, by code, where it carries them. */
  parents: [code: string, name: string][];
  year: string | undefined;
  /** "Wijken en buurten" also lists open water and land abroad. */
  isLand: boolean;
}

function textOf(value: unknown): string {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize('NFC');
}

/** Undefined for anything but a buurt, wijk, gemeente or province. */
export function readProperties({ properties }: RawFeature): CbsFeature | undefined {
  const values = new Map(
    Object.entries(properties ?? {}).map(([key, value]) => [key.trim().toLowerCase(), value]),
  );
  const get = (key: string): string => textOf(values.get(key));
  const [own, ...parents] = CODE_AND_NAME.map(([code, name]): [string, string] => [
    get(code).toUpperCase(),
    get(name),
  ]).filter(([code]) => code !== '');
  if (!own || !CBS_CODE.test(own[0])) return undefined;
  return {
    code: own[0],
    name: own[1],
    parents: parents.filter(([, name]) => name !== ''),
    year: get('jaarcode') || get('jaar') || /^\d{4}/.exec(get('jrstatcode'))?.[0],
    isLand: !['JA', 'B'].includes(get('water').toUpperCase()),
  };
}

const rings = z.array(z.array(z.array(z.number()).min(2)));
const polygons = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);
const geometryCollection = z.object({ geometries: z.array(z.looseObject({ type: z.string() })) });

/** Simplifying an outline can leave rings without any surface. */
const hasSurface = (ring: Ring | undefined): boolean =>
  ring !== undefined && ring.length >= 3 && Math.abs(polygonArea(ring)) > 1e-13;

/** Empty where the feature has no geometry. `label` names the feature in a refusal. */
export function readShape(geometry: unknown, label: string): Shape {
  if (geometry === null || geometry === undefined) return [];
  // Repairing a polygon in a GIS turns it into a collection, with stray lines and points.
  const parts = geometryCollection.safeParse(geometry).data?.geometries;
  if (parts) {
    return parts
      .filter(({ type }) => type.endsWith('Polygon'))
      .flatMap((part) => readShape(part, label));
  }

  const parsed = polygons.safeParse(geometry).data;
  if (!parsed) throw new OperatorError(`${label} is not a valid polygon.`);

  function readRing(numbers: number[][]): Ring {
    const ring = numbers.map(([lng = NaN, lat = NaN]): Position => [lng, lat]);
    for (const position of ring) {
      const problem = coordinateProblem(position);
      if (problem) throw new OperatorError(`${label} has ${problem}.`);
    }
    return String(ring[0]) === String(ring.at(-1)) ? ring : closed(ring);
  }

  return (parsed.type === 'Polygon' ? [parsed.coordinates] : parsed.coordinates)
    .map((polygon) => polygon.map(readRing))
    .filter(([outer]) => hasSurface(outer))
    .map((polygon) => polygon.filter(hasSurface));
}
