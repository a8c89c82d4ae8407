import { distanceMeters } from '@buurtbaken/schemas/geo';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import * as fc from 'fast-check';
import { cameraFor, pixelOf, pointAt } from '@/lib/map/camera';
import { clusterIndex } from '@/lib/map/clusters';
import { SHAPE_SOURCE, shapeLayers } from '@/lib/map/shape-layers';
import { fromLngLat, shapeFeatures } from '@/lib/map/shapes';
import { mapStyle } from '@/lib/map/style';
import { FIT_PADDING, ZOOM } from '@/lib/map/viewport';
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

describe('the camera', () => {
  const size = { width: 390, height: 640 };
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const point = fc.record({ lat: degrees(50.7, 53.6), lng: degrees(3.3, 7.3) });
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 112 });

  test('puts the corners of a map tile 512 pixels apart', () => {
    // Tile 8424/5406 at zoom 14, by the formula of the XYZ scheme.
    const corner = (x, y) => ({
      lng: (x / 2 ** 14) * 360 - 180,
      lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** 14))) * 180) / Math.PI,
    });
    const camera = { ...size, center: corner(8424, 5406), zoom: 14 };
    const { x, y } = pixelOf(camera, corner(8425, 5407));
    expect(x).toBeCloseTo(size.width / 2 + 512);
    expect(y).toBeCloseTo(size.height / 2 + 512);
  });

  test('finds a point back from its pixel', () =>
    check(point, point, degrees(ZOOM.min, ZOOM.max), (center, spot, zoom) => {
      const camera = { ...size, center, zoom };
      expect(distanceMeters(pointAt(camera, pixelOf(camera, spot)), spot)).toBeLessThan(0.01);
    }));

  test('fits bounds clear of the chips and buttons', () =>
    check(point, degrees(0, 1), degrees(0, 1), ({ lat, lng }, up, across) => {
      const camera = cameraFor({ bounds: [lng, lat, lng + across, lat + up] }, size);
      const southWest = pixelOf(camera, { lat, lng });
      const northEast = pixelOf(camera, { lat: lat + up, lng: lng + across });
      expect(southWest.x).toBeGreaterThan(FIT_PADDING.left - 1);
      expect(southWest.y).toBeLessThan(size.height - FIT_PADDING.bottom + 1);
      expect(northEast.x).toBeLessThan(size.width - FIT_PADDING.right + 1);
      expect(northEast.y).toBeGreaterThan(FIT_PADDING.top - 1);
    }));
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

  test('are coarser in a crowd, and still hold every place', () => {
    const grid = Array.from({ length: 144 }, (_, id) => ({
      id: `${id}`,
      lat: CENTER.lat + Math.floor(id / 12) * 0.0018,
      lng: CENTER.lng + (id % 12) * 0.003,
    }));
    expect(clusterIndex(grid.slice(0, 60))({ bounds, zoom: 14 })).toHaveLength(60);
    const clusters = clusterIndex(grid)({ bounds, zoom: 14 });
    expect(clusters.length).toBeLessThan(60);
    expect(idsOf(clusters.flatMap((cluster) => cluster.places))).toEqual(idsOf(grid));
  });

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
