import { distanceMeters } from '@buurtbaken/schemas/geo';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import * as fc from 'fast-check';
import { clusterIndex } from '@/lib/map/clusters';
import { SHAPE_SOURCE, shapeLayers } from '@/lib/map/shape-layers';
import { fromLngLat, shapeFeatures } from '@/lib/map/shapes';
import { mapStyle } from '@/lib/map/style';
import { ZOOM } from '@/lib/map/viewport';
import { storeTilesAround } from '@/services/offline-tiles';

const CENTER = { lat: 52.09, lng: 5.12 };
const TILES = { url: 'https://buurt.example/tiles/{z}/{x}/{y}', minZoom: 0, maxZoom: 15 };
const LETTERING = { glyphs: 'file:///glyphs/{fontstack}/{range}.pbf', regular: 'A', strong: 'B' };

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  test.each([TILES, null])('is valid with tiles %j', (tiles) => {
    const style = mapStyle(scheme, tiles, LETTERING);
    style.sources[SHAPE_SOURCE] = { type: 'geojson', data: shapeFeatures({}) };
    style.layers.push(...shapeLayers(scheme));

    expect(validateStyleMin(style)).toEqual([]);
  });

  test('needs no sprite and names no host but our own', () => {
    const json = JSON.stringify(mapStyle(scheme, TILES, LETTERING));

    expect(json).not.toContain('icon-image');
    expect(json.match(/https?:\/\/[^/"]+/g)).toEqual(['https://buurt.example']);
  });
});

test('the edge of the area is the same distance from its centre all around', () => {
  const { features } = shapeFeatures({ area: { center: CENTER, radiusMeters: 5000 } });
  const edge = features.find(({ properties }) => properties.role === 'edge');

  for (const position of edge.geometry.coordinates) {
    expect(distanceMeters(CENTER, fromLngLat(position))).toBeCloseTo(5000, -1);
  }
});

describe('clusters', () => {
  const bounds = [5, 52, 5.3, 52.2];
  // Steps of about a metre, over a few scales, so that spots often coincide or nearly do.
  const step = fc.oneof(fc.nat(2), fc.nat(30), fc.nat(3000));
  const places = fc.array(fc.tuple(step, step), { maxLength: 60 }).map((steps) =>
    steps.map(([up, across], id) => ({
      id: `${id}`,
      lat: CENTER.lat + up / 1e5,
      lng: CENTER.lng + across / 1e5,
    })),
  );
  const zooms = fc.double({ min: ZOOM.min, max: ZOOM.max, noNaN: true });
  const check = (property) => fc.assert(fc.property(places, zooms, property), { seed: 112 });
  const idsOf = (list) => list.map(({ id }) => id).sort();

  test('hold every place exactly once, at any zoom', () =>
    check((all, zoom) => {
      const clusters = clusterIndex(all)({ bounds, zoom });
      expect(idsOf(clusters.flatMap((cluster) => cluster.places))).toEqual(idsOf(all));
      expect(new Set(clusters.map(({ key }) => key)).size).toBe(clusters.length);
    }));

  test('either fall apart further in, or lie on one spot', () =>
    check((all, zoom) => {
      const clustersIn = clusterIndex(all);
      for (const { places: members, point, splitZoom } of clustersIn({ bounds, zoom })) {
        if (splitZoom === null) {
          for (const member of members) expect(distanceMeters(point, member)).toBeLessThan(25);
          continue;
        }
        const parts = clustersIn({ bounds, zoom: splitZoom }).filter((part) =>
          members.includes(part.places[0]),
        );
        expect(splitZoom).toBeGreaterThan(zoom);
        expect(parts.length).toBeGreaterThan(1);
      }
    }));
});

describe('offline tiles', () => {
  const region = { tileUrl: '/tiles/{z}/{x}/{y}?v=1', maxZoom: 15 };

  async function storedPack(state) {
    await storeTilesAround(CENTER, region);
    const [{ metadata }] = OfflineManager.createPack.mock.lastCall;
    const pack = { id: 'old', metadata, status: async () => ({ state }), resume: jest.fn() };
    OfflineManager.createPack.mockClear();
    OfflineManager.deletePack.mockClear();
    OfflineManager.getPacks.mockResolvedValueOnce([pack]);
    return pack;
  }

  test('a download that was cut off goes on, and does not start again', async () => {
    const pack = await storedPack('inactive');
    await storeTilesAround(CENTER, region);

    expect(pack.resume).toHaveBeenCalledTimes(1);
    expect(OfflineManager.createPack).not.toHaveBeenCalled();
  });

  test.each([
    ['a move', { lat: 51.5, lng: 3.6 }, region],
    ['new tiles', CENTER, { ...region, tileUrl: '/tiles/{z}/{x}/{y}?v=2' }],
  ])('after %s they are replaced', async (_, center, newRegion) => {
    await storedPack('complete');
    await storeTilesAround(center, newRegion);

    expect(OfflineManager.deletePack).toHaveBeenCalledWith('old');
    expect(OfflineManager.createPack).toHaveBeenCalledTimes(1);
  });
});
