import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { CLI } from '../../../scripts/harness/server-process.ts';
import { loadRegion } from '../../services/regions/load.ts';
import { searchPlaces } from '../../services/regions/search.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { writeSmallRegionSources } from './small-region.ts';
import { buildArchive } from './support/archive.ts';
import { ARCHIVE, useInstaller } from './support/sources.ts';
import { readTile, tileAddress } from './support/tiles.ts';

const { install, file, newFolder, defaults } = useInstaller();
const idsOf = (places) => places.map(({ id }) => id);

describe('an installed region', () => {
  let region, summary;
  beforeAll(async () => void ({ region, summary } = await install()));

  test('counts what it took and what it left out', () => {
    expect(summary).toMatchObject({
      neighborhoods: 6,
      municipalities: 4,
      withoutGeometry: 1,
      postcodes: 5,
    });
  });

  test('nests areas by their codes, and finds provinces by place', () => {
    expect(region.locate({ lat: 52.01, lng: 5.05 })).toMatchObject({
      id: 'BU051801A0',
      name: 'Café-kwartier',
      districtName: 'Wijk 01 Oostrand',
      municipality: "'s-Gravenhage",
      province: 'Fryslân',
      newsCoverage: 'full',
    });
    expect(region.neighborhood('BU08930000')).toMatchObject({
      province: 'Limburg',
      newsCoverage: 'partial',
    });
  });

  test.each([
    ['on the outer border', 52.02, 5.01, 'BU05180000'],
    ['in the canal, nearer its far quay', 52.01, 5.06025, 'BU03730000'],
    ['just offshore', 52.026, 5.03, 'BU05180001'],
    ['far out', 52.04, 5.03, undefined],
  ])('resolves a point %s', (_, lat, lng, id) => {
    expect(region.locate({ lat, lng })?.id).toBe(id);
  });

  test('knows neighbours, across a canal too', () => {
    expect(region.adjacentIds('BU051801A0').toSorted()).toEqual(['BU03730000', 'BU05180001']);
    expect(region.adjacentIds('BU08930000')).toEqual([]);
  });

  test('gives a postcode the centroid of its addresses, or falls back on its digits', () => {
    expect(region.postcode('2511 AA')).toMatchObject({
      point: { lat: 52.005, lng: 5.006 },
      neighborhood: { id: 'BU05180000' },
      approximate: false,
    });
    expect(region.postcode('2511 ZZ')).toMatchObject({
      neighborhood: { id: 'BU05180001' },
      approximate: true,
    });
    expect(region.postcode('9999 ZZ')).toBeUndefined();
  });

  test.each([
    ['den haag', ['BU05180000', 'BU05180001', 'BU051801A0']],
    ['s-hertogenbosch', ['BU07960000']],
    ['bergen', ['BU03730000', 'BU08930000']],
    ['centrum bergen fryslan', ['BU03730000']],
    ['oostrand', ['BU051801A0']],
    ['cafe', ['BU051801A0']],
  ])('finds "%s"', (q, ids) => {
    expect(idsOf(searchPlaces(region, { q, limit: 10 }).items)).toEqual(ids);
  });

  test("serves the archive's tiles with their credits, and an overview beyond them", async () => {
    const address = tileAddress({ lat: 52.01, lng: 5.01 }, 13);
    expect(
      gunzipSync(await region.tile(...address))
        .toString()
        .trim(),
    ).toBe(address.join('/'));
    expect(JSON.stringify(region.basemap.attribution)).toMatch(/OpenStreetMap.*CBS/);

    const groningen = readTile(await region.tile(...tileAddress({ lat: 53.22, lng: 6.57 }, 9)));
    expect(groningen.places.map(({ name }) => name)).toContain('Groningen');
  });

  test('keeps its id while the areas stay, and changes its tile version with the tiles', async () => {
    const other = (await install({ maxZoom: 11 })).region;
    expect(other.id).toBe(region.id);
    expect(other.basemap.maxZoom).toBe(11);
    expect(other.basemap.version).not.toBe(region.basemap.version);
  });
});

describe('choosing an area', () => {
  test("takes a municipality by any of its names, without the next one's postcodes", async () => {
    const { region, summary } = await install({ municipalities: ['den haag'] });
    expect(summary).toMatchObject({ neighborhoods: 3, postcodes: 3, postcodesOutside: 2 });
    expect(region.postcode('1861 AA')).toBeUndefined();
    expect(region.adjacentIds('BU051801A0')).toEqual(['BU05180001']);
  });

  test('takes provinces and municipalities together', async () => {
    const { region } = await install({ provinces: ['limburg'], municipalities: ['GM0373'] });
    expect(idsOf(region.neighborhoods())).toEqual(['BU03730000', 'BU07960000', 'BU08930000']);
  });
});

describe('a failed install', () => {
  let before;
  beforeAll(async () => void (before = await install()));
  const archive = (bytes) => ({ tiles: file('streets.pmtiles', bytes) });

  test.each([
    [{ municipalities: ['Atlantis'] }, /no municipality called "Atlantis"/],
    [{ municipalities: ['Bergen'] }, /GM0373 in Fryslân or GM0893 in Limburg/],
    [{ provinces: ['Holland'] }, /"Holland" is not a province/],
    [{ provinces: ['Zeeland'] }, /nothing in Zeeland/],
    [{ municipalities: ['Den Bosch'] }, /None of the postcodes/],
    [{ areas: ['missing.geojson'] }, /missing.geojson does not exist/],
    [{ tiles: defaults.areas[0] }, /not a PMTiles archive/],
    [archive(''), /not a PMTiles archive/],
    [archive(ARCHIVE.subarray(0, ARCHIVE.length / 10)), /cut short/],
    [archive(Buffer.from(ARCHIVE).fill(7, (ARCHIVE.length / 16) >> 0)), /damaged/],
    [archive(buildArchive({ maxZoom: 2, layers: ['transportation'] })), /not a Protomaps basemap/],
    [
      archive(buildArchive({ maxZoom: 2, bounds: [6, 53, 6.1, 53.1] })),
      /no tiles of the chosen area/,
    ],
  ])('names its cause and leaves the old region (%$)', async (options, message) => {
    await expect(install({ ...options, dataDir: before.dataDir })).rejects.toThrow(message);
    expect((await loadRegion(before.dataDir)).basemap).toEqual(before.region.basemap);
    expect(readdirSync(join(before.dataDir, 'region'))).toEqual(['install.lock', 'region.sqlite']);
  });
});

test('reads an archive of more than 4 GB', async () => {
  const [tileDataField, farOffset] = [56, 5 * 2 ** 30];
  const tileData = ARCHIVE.subarray(Number(ARCHIVE.readBigUInt64LE(tileDataField)));
  const index = Buffer.from(ARCHIVE.subarray(0, -tileData.length));
  index.writeBigUInt64LE(BigInt(farOffset), tileDataField);
  const tiles = file('planet.pmtiles', index);
  // The gap is a hole in the file, and takes no room on disk.
  await using sparse = await open(tiles, 'r+');
  await sparse.write(tileData, 0, tileData.length, farOffset);
  expect((await install({ tiles })).region.basemap).toEqual((await install()).region.basemap);
});

test('a running server keeps its region until its next start', async () => {
  const running = await install();
  const next = await install({ dataDir: running.dataDir, municipalities: ['GM0893'] });
  expect(next.region.id).not.toBe(running.region.id);
  expect(running.region.postcode('2511 AB').neighborhood.name).toBe('Duinzicht');
});

test('of two installs at once, one is refused', async () => {
  const dataDir = newFolder();
  const results = await Promise.allSettled([install({ dataDir }), install({ dataDir })]);
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('Another install'),
  ]);
});

test('without an install there is the starter region, and a damaged one is named', async () => {
  expect((await loadRegion(newFolder())).kind).toBe('starter');
  const { dataDir } = await install();
  writeFileSync(join(dataDir, 'region/region.sqlite'), 'not a database');
  await expect(loadRegion(dataDir)).rejects.toThrow(/cannot be read.*Install it again/);
});

describe('the command', () => {
  const sources = writeSmallRegionSources(newFolder()).flags;
  const run = (...flags) =>
    promisify(execFile)(process.execPath, [CLI, 'region', ...sources, ...flags], {
      env: { DATA_DIR: newFolder() },
    });

  test('shows progress and a summary', async () => {
    const { stdout } = await run('--municipality', 'Den Haag');
    expect(stdout).toMatch(
      /Areas:.*Postcodes:.*Streets:.*Neighbourhoods +3.*1 without geometry.*next start/s,
    );
  });

  test('fails with one line', async () => {
    await expect(run('--municipality', 'Atlantis')).rejects.toMatchObject({
      code: 1,
      stderr: 'The areas hold no municipality called "Atlantis".\n',
    });
  });
});

realDataTest(
  'installs the real areas of 2015, the addresses of Zeeland and the streets of Wageningen',
  async () => {
    const { region, summary } = await install({
      areas: [realDataPath('geo/areas-2015')],
      postcodes: [realDataPath('geo/Zeeland.csv.zst')],
      tiles: realDataPath('geo/wageningen.pmtiles'),
    });
    const wageningen = { lat: 51.967, lng: 5.664 };
    expect(summary).toMatchObject({
      municipalities: 393,
      withoutGeometry: 665,
      postcodesOutside: 0,
    });
    expect(summary.neighborhoods + summary.withoutGeometry + summary.withoutSurface).toBe(12_237);
    expect(region.postcode('4301 AA')).toMatchObject({
      neighborhood: {
        municipality: 'Schouwen-Duiveland',
        province: 'Zeeland',
        newsCoverage: 'partial',
      },
      approximate: false,
    });
    expect(region.locate(wageningen)).toMatchObject({
      municipality: 'Wageningen',
      province: 'Gelderland',
    });
    expect(
      readTile(await region.tile(...tileAddress(wageningen, 15))).roads.map(({ name }) => name),
    ).toContain('Hoogstraat');
    expect(searchPlaces(region, { q: 'den haag', limit: 1 }).items[0].municipality).toBe(
      "'s-Gravenhage",
    );
  },
);
