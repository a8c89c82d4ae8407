import { describe, expect, test } from 'vitest';
import { SAMPLE_TOWN_CENTER } from '../../services/regions/sample-town.ts';
import { useTestApp } from '../support/test-app.ts';
import { readTile, tileAddress } from './support/tiles.ts';

const app = useTestApp();
const get = async (path, query?) => (await app.resident()).get(path, query);
const namesOf = (places) => places.map(({ name }) => name);

describe('lookup', () => {
  test('finds the neighbourhood at a point, also before onboarding', async () => {
    const newcomer = await app.resident({ displayName: null, neighborhoodId: null });
    const { body } = await newcomer.get('/neighborhoods/lookup', SAMPLE_TOWN_CENTER);
    expect(body).toMatchObject({
      name: 'Binnenstad',
      point: SAMPLE_TOWN_CENTER,
      approximate: false,
      candidates: [],
    });
  });

  test.each([' 3511ab ', '3511 ab'])(
    'follows the postcode "%s" with places to choose from',
    async (postcode) => {
      const { body } = await get('/neighborhoods/lookup', { postcode });
      expect(body).toMatchObject({ name: 'Utrecht', approximate: true });
      expect(body.candidates[0].id).toBe(body.id);
      expect(namesOf(body.candidates)).toContain('De Bilt');
    },
  );

  test.each(['0123 AB', '3511 SS', '3511'])('refuses the postcode "%s"', async (postcode) => {
    const { status, body } = await get('/neighborhoods/lookup', { postcode });
    expect([status, body.fields]).toEqual([400, { postcode: { code: 'postcode_format' } }]);
  });

  test.each([{}, { lat: 52 }, { lat: '', lng: '' }, { lat: 'north', lng: 5 }, { lat: 91, lng: 5 }])(
    'refuses %j',
    async (query) => {
      expect((await get('/neighborhoods/lookup', query)).body.code).toBe('invalid_input');
    },
  );

  test('says that a point is abroad', async () => {
    const { status, body } = await get('/neighborhoods/lookup', { lat: 48.85, lng: 2.35 });
    expect([status, body.code]).toEqual([422, 'outside_country']);
  });

  test('is not for strangers', async () => {
    expect((await app.client().get('/neighborhoods/lookup', SAMPLE_TOWN_CENTER)).status).toBe(401);
  });
});

describe('search', () => {
  const search = async (q, more = {}) => (await get('/neighborhoods/search', { q, ...more })).body;

  test.each([
    ['den haag', { name: 'Den Haag' }],
    ["'s-Gravenhage", { name: 'Den Haag' }],
    ['s-hertogenbosch', { name: "'s-Hertogenbosch" }],
    ['Fryslan', { province: 'Fryslân' }],
    ['utre', { name: 'Utrecht' }],
    ['voorbeeldam', { name: 'Binnenstad' }],
    ['nieuwland voorbeeld', { districtName: 'Nieuwland' }],
    ['hengelo gelderland', { name: 'Hengelo', municipality: 'Bronckhorst' }],
  ])('puts the right place first for "%s"', async (q, place) => {
    expect((await search(q)).items[0]).toMatchObject(place);
  });

  test('shows namesakes side by side', async () => {
    const provinces = (await search('Bergen')).items.slice(0, 2).map(({ province }) => province);
    expect(provinces.toSorted()).toEqual(['Limburg', 'Noord-Holland']);
  });

  test('pages', async () => {
    const first = await search('voorbeeldam', { limit: 4 });
    const second = await search('voorbeeldam', { limit: 4, cursor: first.nextCursor });
    expect(new Set(namesOf([...first.items, ...second.items])).size).toBe(7);
    expect(second.nextCursor).toBeNull();
  });

  test.each(['%%', "'; --", '<script>'])('finds nothing for %s', async (q) => {
    expect((await search(q)).items).toEqual([]);
  });

  test.each(['a', 'a\0b', 'x'.repeat(81)])('refuses %j', async (q) => {
    expect((await search(q)).fields).toHaveProperty('q');
  });
});

test('a neighbourhood comes with its outline and bounds', async () => {
  const { body } = await get('/neighborhoods/sample-binnenstad');
  expect(body.outline.coordinates[0][0].length).toBeGreaterThan(6);
  expect(body.bounds.map((degrees) => degrees.toFixed(2))).toEqual([
    '5.21',
    '52.52',
    '5.23',
    '52.54',
  ]);
  expect((await get('/neighborhoods/nowhere')).status).toBe(404);
});

describe('the map', () => {
  const address = tileAddress(SAMPLE_TOWN_CENTER, 15).join('/');

  test('is described to anyone, and its tiles may be kept for good', async () => {
    const { body } = await app.client().get('/region');
    expect(body).toMatchObject({
      kind: 'starter',
      sampleTown: { name: 'Binnenstad', isSample: true },
    });

    const { headers, raw } = await app.client().get(body.tileUrl.replace('{z}/{x}/{y}', address));
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(readTile(raw)).toHaveProperty('roads');
  });

  test("does not let a cache keep a tile under another region's version", async () => {
    const { headers } = await app.client().get(`/tiles/${address}`, { v: 'other' });
    expect(headers['cache-control']).toBe('no-store');
  });

  test.each([
    ['10/0/0', 204],
    ['20/0/0', 204],
    ['2/4/0', 400],
    ['99/0/0', 400],
    ['1/-1/x', 400],
  ])('answers tile %s with %i', async (tile, status) => {
    expect((await app.client().get(`/tiles/${tile}`)).status).toBe(status);
  });

  test('has a style with absolute addresses, for offline use', async () => {
    const { body } = await app.client().get('/tiles/style.json');
    expect(body.sources.basemap.tiles).toEqual([
      expect.stringMatching(/^http:\/\/.+\/tiles\/\{z\}\/\{x\}\/\{y\}\?v=/),
    ]);
  });
});
