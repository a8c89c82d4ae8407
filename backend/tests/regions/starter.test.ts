import { readFileSync } from 'node:fs';
import { approximatePoint, distanceMeters } from '@buurtbaken/schemas/geo';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contains, toPosition } from '../../services/regions/geometry.ts';
import { starterRegion } from '../../services/regions/load.ts';
import { SAMPLE_LANDMARKS, SAMPLE_TOWN_CENTER } from '../../services/regions/sample-town.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { readTile, tileAddress } from './support/tiles.ts';

const region = await starterRegion();
const sample = region.neighborhoods().filter((each) => each.isSample);
const real = region.neighborhoods().filter((each) => !each.isSample);

describe('the country', () => {
  test('has all 342 municipalities in 12 provinces', () => {
    expect(new Set(real.map((each) => each.municipalityId)).size).toBe(342);
    expect(new Set(real.map((each) => each.province)).size).toBe(12);
  });

  test.each([
    ['the Dom tower', 52.0907, 5.1214, 'Utrecht', 'Utrecht', 'full'],
    ['the Binnenhof', 52.0796, 4.313, 'Den Haag', 'Zuid-Holland', 'full'],
    ['the Vaalserberg', 50.7549, 6.0205, 'Vaals', 'Limburg', 'partial'],
    ['the beach of Cadzand', 51.3805, 3.385, 'Sluis', 'Zeeland', 'partial'],
    ['the ferry to Schiermonnikoog', 53.455, 6.19, 'Schiermonnikoog', 'Fryslân', 'full'],
  ])('finds %s', (_, lat, lng, municipality, province, newsCoverage) => {
    expect(region.locate({ lat, lng })).toMatchObject({ municipality, province, newsCoverage });
  });

  test.each([
    ['Antwerp', 51.2194, 4.4025],
    ['Aachen', 50.7753, 6.0839],
    ['Kleve', 51.789, 6.138],
    ['the open North Sea', 53.2, 3.4],
    ['the pole', 90, 0],
  ])('has nothing at %s', (_, lat, lng) => {
    expect(region.locate({ lat, lng })).toBeUndefined();
  });

  test('finds every place at its own centre, and its neighbours know it back', () => {
    for (const { id, center } of region.neighborhoods()) {
      expect(region.locate(center)?.id).toBe(id);
      for (const other of region.adjacentIds(id)) expect(region.adjacentIds(other)).toContain(id);
    }
  });

  test('draws an outline around a place', async () => {
    await fc.assert(
      fc.property(fc.constantFrom(...real), ({ id, center }) =>
        contains(region.outline(id).coordinates, toPosition(center)),
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  test('leads each postcode region to a town of its own', () => {
    const matches = Array.from({ length: 90 }, (_, index) => region.postcode(`${index + 10}11 AB`));
    expect(new Set(matches.map((match) => match.neighborhood.id)).size).toBe(90);
    expect(region.postcode('3511 AB')).toMatchObject({
      neighborhood: { name: 'Utrecht' },
      approximate: true,
    });
  });

  realDataTest('agrees with the real four-digit postcodes', () => {
    const centers = Object.entries(
      JSON.parse(readFileSync(realDataPath('geo/pc4geoloc.json'), 'utf8')),
    ).map(([digits, [lat, lng]]) => ({ digits, lat, lng }));
    expect(centers.filter((center) => region.locate(center)?.isSample !== false)).toEqual([]);
    for (const [prefix, members] of Map.groupBy(centers, ({ digits }) => digits.slice(0, 2))) {
      const towns = members.map(({ digits }) => region.postcode(`${digits} AA`).neighborhood);
      expect(towns.filter((town) => town.isSample)).toEqual([]);
      const nearest = Math.min(...members.map((member) => distanceMeters(member, towns[0].center)));
      expect(nearest, `${prefix} ${towns[0].name}`).toBeLessThan(2000);
    }
  });

  test('is drawn with coast, borders and names', async () => {
    const tile = readTile(await region.tile(...tileAddress({ lat: 52.37, lng: 4.9 }, 6)));
    expect(tile.water.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['ocean', 'lake']));
    expect(tile.boundaries.map(({ kind }) => kind)).toEqual(['country', 'region']);
    expect(tile.places.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Amsterdam', 'Den Haag']),
    );
    expect(tile.buildings).toBeUndefined();
  });
});

describe('Voorbeeldam', () => {
  test('is its own municipality in Flevoland, with seven neighbourhoods in two districts', () => {
    expect(sample).toHaveLength(7);
    expect(new Set(sample.map((each) => each.districtName)).size).toBe(2);
    expect(new Set(sample.map((each) => `${each.municipality}, ${each.province}`))).toEqual(
      new Set(['Voorbeeldam, Flevoland']),
    );
    expect(region.adjacentIds('sample-molenwijk').toSorted()).toEqual([
      'sample-binnenstad',
      'sample-bloemenbuurt',
      'sample-vissersbuurt',
    ]);
  });

  test('has land for 1.5 km around its centre, without gaps', async () => {
    const offset = fc.double({ min: -0.025, max: 0.025, noNaN: true });
    const land = sample.flatMap(({ id }) => region.outline(id).coordinates);
    await fc.assert(
      fc.property(offset, offset, (north, east) => {
        const point = approximatePoint({
          lat: SAMPLE_TOWN_CENTER.lat + north,
          lng: SAMPLE_TOWN_CENTER.lng + east,
        });
        return (
          distanceMeters(point, SAMPLE_TOWN_CENTER) > 1500 || contains(land, toPosition(point))
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('has exact postcodes', () => {
    expect(region.postcode('1376 AB')).toMatchObject({
      neighborhood: region.locate(SAMPLE_LANDMARKS.harbor),
      approximate: false,
    });
  });

  test('is drawn with named streets, canals, parks and buildings, and labelled as made up', async () => {
    const tile = readTile(await region.tile(...tileAddress(SAMPLE_TOWN_CENTER, 14)));
    expect(tile.roads).toContainEqual(
      expect.objectContaining({ kind: 'minor_road', name: 'Kerkstraat' }),
    );
    expect(tile.water).toContainEqual(expect.objectContaining({ name: 'Herengracht' }));
    expect(tile.landuse).toContainEqual(expect.objectContaining({ kind: 'park' }));
    expect(tile.places).toContainEqual(expect.objectContaining({ name: 'Voorbeeldam (fictief)' }));
    expect(tile.buildings.length).toBeGreaterThan(200);
  });
});
