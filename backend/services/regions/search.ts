import type { List } from '@buurtbaken/schemas/common';
import { distanceMeters } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { PlaceSearchQuery } from '@buurtbaken/schemas/places';
import { searchForm } from '@buurtbaken/schemas/text';
import * as z from 'zod';
import { readCursor, toPage } from '../../core/paging.ts';
import type { Region } from '../../core/region.ts';
import { meanPoint } from './geometry.ts';
import { nameForms } from './names.ts';

const TOWN_CENTER_NAME = /centrum|binnenstad/i;
const TOWN_CENTER_HEAD_START_METERS = 5000;

interface Entry {
  neighborhood: Neighborhood;
  /** Every name that it is found under, a line each. Each word follows a space. */
  names: string;
  /** Its rank in its municipality, from the centre outwards. */
  remoteness: number;
}

// Each line starts with its level. Upper case never occurs in a name's search form.
const MUNICIPALITY = 'M';
const NEIGHBORHOOD = 'N';
const DISTRICT = 'D';
const PROVINCE = 'P';

function nameLines(level: string, name: string): string[] {
  return nameForms(name).map((form) => `${level} ${form}\n`);
}

function entriesOf(municipality: Neighborhood[]): Entry[] {
  const middle = meanPoint(municipality.map(({ center }) => center));
  const meters = ({ center, name, municipality }: Neighborhood): number =>
    name === municipality
      ? -Infinity
      : distanceMeters(middle, center) -
        (TOWN_CENTER_NAME.test(name) ? TOWN_CENTER_HEAD_START_METERS : 0);

  return municipality
    .toSorted((a, b) => meters(a) - meters(b))
    .map((neighborhood, remoteness) => ({
      neighborhood,
      remoteness,
      names: [
        ...nameLines(NEIGHBORHOOD, neighborhood.name),
        ...nameLines(DISTRICT, neighborhood.districtName),
        ...nameLines(MUNICIPALITY, neighborhood.municipality),
        ...nameLines(PROVINCE, neighborhood.province),
      ].join(''),
    }));
}

const indexes = new WeakMap<Region, Entry[]>();

/** The centres of all municipalities come first, so that namesakes show side by side. */
function indexOf(region: Region): Entry[] {
  const index =
    indexes.get(region) ??
    [...Map.groupBy(region.neighborhoods(), (each) => each.municipalityId).values()]
      .flatMap(entriesOf)
      .sort((a, b) => a.remoteness - b.remoteness);
  indexes.set(region, index);
  return index;
}

/** Tests for how well an entry fits, best first. */
function fitTests(text: string): ((entry: Entry) => boolean)[] {
  const has = (part: string) => (entry: Entry) => entry.names.includes(part);
  const isMunicipality = has(`${MUNICIPALITY} ${text}\n`);
  const startsMunicipality = has(`${MUNICIPALITY} ${text}`);
  return [
    (entry) => entry.remoteness === 0 && isMunicipality(entry),
    has(`${NEIGHBORHOOD} ${text}\n`),
    isMunicipality,
    has(`${DISTRICT} ${text}\n`),
    (entry) => entry.remoteness === 0 && startsMunicipality(entry),
    (entry) => entry.names.startsWith(`${NEIGHBORHOOD} ${text}`),
  ];
}

/** Each word must begin a word of the neighbourhood, its district, municipality or province. */
export function searchPlaces(
  region: Region,
  { q, cursor, limit }: PlaceSearchQuery,
): List<Neighborhood> {
  const offset = readCursor(z.int().min(0), cursor) ?? 0;
  const text = searchForm(q);
  const words = text.split(' ').map((word) => ` ${word}`);
  const tests = fitTests(text);
  const fit = (entry: Entry): number => {
    const passed = tests.findIndex((test) => test(entry));
    return passed < 0 ? tests.length : passed;
  };

  const found = indexOf(region)
    .filter(({ names }) => text !== '' && words.every((word) => names.includes(word)))
    .map((entry) => ({ entry, fit: fit(entry) }))
    .sort((a, b) => a.fit - b.fit)
    .slice(offset, offset + limit + 1);
  return toPage(
    found,
    limit,
    () => offset + limit,
    ({ entry }) => entry.neighborhood,
  );
}
