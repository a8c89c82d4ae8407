import { dirname } from 'node:path';
import { gzipSync, zstdCompressSync } from 'node:zlib';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { decodeShape, encodeShape } from '../../services/regions/installed/shape-codec.ts';
import { readPostcodes } from '../../services/regions/install/read-postcodes.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import {
  ALL_AREAS,
  collection,
  feature,
  LEVELS,
  POSTCODE_TABLE,
  useInstaller,
} from './support/sources.ts';

const { install, file, newFolder } = useInstaller();
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('areas', () => {
  const installAreas = (content) => install({ areas: [file('areas.json', content)] });
  const clean = collection(ALL_AREAS);
  const box = [5, 52, 5.02, 52.02];

  test.each([
    ['with a byte order mark', `\ufeff${clean}`],
    ['in UTF-16', utf16(clean)],
    ['in Windows-1252', Buffer.from(clean, 'latin1')],
    ['gzipped', gzipSync(clean)],
    ['in another order, and twice', collection([...ALL_AREAS, ...ALL_AREAS].reverse())],
    ['with upper-case properties', clean.replace(/stat(code|naam)/g, (name) => name.toUpperCase())],
    ['with heights', clean.replace(/(\d)\]/g, '$1,0]')],
  ])('are the same %s', async (_, content) => {
    expect((await installAreas(content)).region.id).toBe((await install()).region.id);
  });

  test('are read from a folder with a file for each level', async () => {
    const folder = dirname(file('README.txt', 'From CBS'));
    for (const [level, features] of Object.entries(LEVELS))
      file(`${level}.geojson`, collection(features), folder);
    expect((await install({ areas: [folder] })).region.id).toBe((await install()).region.id);
  });

  test('are read from TopoJSON, where an outline may have collapsed', async () => {
    const area = (statcode, arcs) => ({
      type: 'Polygon',
      arcs,
      properties: { statcode, statnaam: statcode },
    });
    const { region, summary } = await installAreas(
      JSON.stringify({
        type: 'Topology',
        transform: { scale: [0.01, 0.01], translate: [5, 52] },
        arcs: [
          [
            [0, 0],
            [2, 0],
          ],
          [
            [2, 0],
            [0, 2],
            [-2, 0],
            [0, -2],
          ],
        ],
        objects: {
          buurt: {
            type: 'GeometryCollection',
            geometries: [area('BU03440000', [[0, 1]]), area('BU03440001', [[0, -1]])],
          },
        },
      }),
    );
    expect(region.bounds('BU03440000')).toEqual(box);
    expect(summary).toMatchObject({ neighborhoods: 1, withoutSurface: 1 });
  });

  test('may be neighbourhoods alone, without their open water', async () => {
    const buurt = (buurtcode, water) => ({
      ...feature('', '', box),
      properties: { buurtcode, buurtnaam: 'Haven', water },
    });
    const { region } = await installAreas(
      collection([buurt('BU06870000', 'NEE'), buurt('BU06879997', 'JA')]),
    );
    expect(region.neighborhoods()).toMatchObject([
      { name: 'Haven', municipality: 'Middelburg', province: 'Zeeland' },
    ]);
  });

  test('put an enclave in its own neighbourhood, and the centre of the ring around it on that ring', async () => {
    const [ring, enclave] = [
      feature('BU03440000', 'Ring', box),
      feature('BU03440001', 'Dorp', [5.005, 52.005, 5.015, 52.015]),
    ];
    ring.geometry.coordinates.push(...enclave.geometry.coordinates);
    const { region } = await installAreas(collection([ring, enclave]));
    expect(region.neighborhoods().map(({ center }) => region.locate(center).name)).toEqual([
      'Ring',
      'Dorp',
    ]);
    expect(region.adjacentIds('BU03440001')).toEqual(['BU03440000']);
  });

  const only = (...features) => collection(features);
  test.each([
    [/projected.*RD/, only(feature('BU03440000', 'Oost', [136_000, 455_000, 137_000, 456_000]))],
    [/wrong way round/, only(feature('BU03440000', 'Oost', [52, 5, 52.02, 5.02]))],
    [/outside the Netherlands/, only(feature('BU03440000', 'Oost', [2, 48, 2.1, 48.1]))],
    [
      /not a valid polygon/,
      only({ ...feature('BU03440000', 'Oost'), geometry: { type: 'Point', coordinates: [5, 52] } }),
    ],
    [/no CBS areas/, only(feature('NL-1', 'Oost', box))],
    [/no neighbourhoods/, collection(LEVELS.provincie)],
    [/do not name GM0001/, only(feature('BU00010000', 'Oost', box))],
    [
      /both Oost and.*West/,
      only(feature('BU03440000', 'Oost', box), feature('BU03440000', 'West', box)),
    ],
    [
      /mixes the years 2024 and 2025/,
      only(...[2024, 2025].map((jaarcode) => feature('BU03440000', 'Oost', box, { jaarcode }))),
    ],
    [
      /one page of a longer list/,
      collection(ALL_AREAS, { links: [{ rel: 'next', href: '?cursor=2' }] }),
    ],
    [/cut short/, clean.slice(0, 500)],
    [/a web page/, '<!doctype html><title>Onderhoud</title>'],
    [/not JSON/, POSTCODE_TABLE],
    [/no list of features/, '{"1011": [52.37, 4.9]}'],
    [/is empty/, ''],
  ])('are refused: %s', async (message, content) => {
    await expect(installAreas(content)).rejects.toThrow(message);
  });

  test('keep their outlines on disk', async () => {
    const position = fc.tuple(
      fc.integer({ min: 3e6, max: 7e6 }),
      fc.integer({ min: 50e6, max: 54e6 }),
    );
    const shapes = fc.array(
      fc.array(fc.array(position.map((pair) => pair.map((units) => units / 1e6)))),
    );
    await fc.assert(
      fc.property(shapes, (shape) => void expect(decodeShape(encodeShape(shape))).toEqual(shape)),
      { seed: 1, numRuns: 50 },
    );
  });

  realDataTest('are read from a detailed "wijken en buurten" file', async () => {
    const { region } = await install({
      areas: [realDataPath('geo/baarn_buurten.geojson')],
      postcodes: [file('baarn.csv', '3743AA,52.2117,5.2875')],
    });
    expect(region.neighborhoods()).toHaveLength(21);
    expect(region.postcode('3743 AA').neighborhood).toMatchObject({
      name: 'Centrum',
      municipality: 'Baarn',
      province: 'Utrecht',
    });
    for (const { id } of region.neighborhoods()) expect(region.adjacentIds(id)).not.toEqual([]);
  });
});

describe('postcodes', () => {
  async function read(content, report = () => {}) {
    const path = file('postcodes', content);
    return Object.fromEntries(
      await readPostcodes({ folder: dirname(path), report, retryDelayMs: 0 }, [path]),
    );
  }
  const clean = 'postcode,lat,lon\n3511AB,52.09,5.11\n';
  const geoNames = 'NL\t3511 AB\t"t Goy\tUtrecht\t09\tUtrecht\t0344\t\t\t52.09\t5.11\t6\n';

  test.each([
    [
      "GeoNames' zip",
      zipSync({ 'readme.txt': Buffer.from('About'), 'NL_full.txt': Buffer.from(geoNames) }),
    ],
    ["GeoNames' file saved by a spreadsheet", '"NL";"3511 AB";"Utrecht";;;;;;;52,09;5,11;6'],
    ['Zstandard', zstdCompressSync(clean)],
    [
      'a Dutch spreadsheet',
      '\ufeffsep=;\r\n"Plaats; wijk";Lengtegraad;Breedtegraad;Postcode\r\n"Utrecht; C";5,11;52,09;3511 ab\r\n;;;\r\n',
    ],
    ['UTF-16 with tabs', utf16(clean.replaceAll(',', '\t'))],
    [
      'Windows-1252',
      Buffer.from('postcode,lat,lon,provincie\n3511AB,52.09,5.11,Fryslân', 'latin1'),
    ],
    ['a table without headings', '3511 AB,52.09,5.11'],
    [
      'a table with grid coordinates too',
      'PC4,PC6,x,y,Latitude,Longitude\n3511,3511AB,136000,455000,52.09,5.11',
    ],
  ])('are read from %s', async (_, content) => {
    expect(await read(content)).toEqual({ '3511 AB': { lat: 52.09, lng: 5.11 } });
  });

  test('may be four-digit centres, which are always approximate', async () => {
    const { region } = await install({
      postcodes: [file('pc4.csv', 'pc4,lat,lng\n2511,52.01,5.05')],
    });
    expect(region.postcode('2511 AA')).toMatchObject({
      point: { lat: 52.01, lng: 5.05 },
      approximate: true,
    });
  });

  test('are read from a folder with a file for each province', async () => {
    const folder = newFolder();
    file('West.csv.zst', zstdCompressSync('postcode;lat;lon\n2511AA;52.01;5.01'), folder);
    file('Oost.csv.zst', zstdCompressSync('postcode;lat;lon\n5854AA;52.01;5.31'), folder);
    expect((await install({ postcodes: [folder] })).summary.postcodes).toBe(2);
  });

  test('leave out a rare bad row, and say so', async () => {
    const lines = [];
    const centroids = await read(`${clean}${'3511AB,52.09,5.11\n'.repeat(40)}3511AB,0,0`, (line) =>
      lines.push(line),
    );
    expect(centroids).toEqual({ '3511 AB': { lat: 52.09, lng: 5.11 } });
    expect(lines.at(-1)).toMatch(/1 of 42 rows.*outside the Netherlands/);
  });

  test('get the mean of their addresses, in any order', async () => {
    const address = fc.tuple(
      fc.constantFrom('1011 AA', '1011 AB', '9999 ZZ'),
      fc.integer({ min: 51_000, max: 53_000 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(address, { minLength: 1 }), async (addresses) => {
        const centroids = await read(
          addresses.map(([code, lat]) => `${code};${lat / 1000};5`).join('\n'),
        );
        for (const [code, own] of Map.groupBy(addresses, ([code]) => code)) {
          expect(centroids[code].lat).toBeCloseTo(
            own.reduce((sum, [, lat]) => sum + lat, 0) / own.length / 1000,
            5,
          );
        }
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test.each([
    [/projected.*RD/, 'postcode,x,y\n3511AB,136000,455000'],
    [/wrong way round/, 'postcode,lat,lon\n3511AB,5.11,52.09'],
    [/not numbers/, 'postcode;lat;lon\n3511AB;5.209.123;511.456.1'],
    [/no Dutch postcode/, 'postcode,lat,lon\nSW1A 1AA,51.5,-0.14'],
    [/columns postcode, lat and lon/, 'postcode,straat\n3511AB,Kerkstraat'],
    [/two columns called lat/, 'postcode,lat,lat,lon\n3511AB,52,53,5'],
    [/not a valid table/, `${clean}"3511AC,52,5`],
    [/holds no postcodes/, 'postcode,lat,lon\n'],
    [/is empty/, ''],
    [/damaged/, zstdCompressSync(POSTCODE_TABLE).subarray(0, 60)],
    [/damaged/, zipSync({ 'NL.txt': Buffer.from(geoNames) }).subarray(0, 60)],
  ])('are refused: %s', async (message, content) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});
