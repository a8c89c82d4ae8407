import { DatabaseSync } from 'node:sqlite';
import type { Bounds } from '@buurtbaken/schemas/geo';
import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { zxyToTileId } from 'pmtiles';
import { OperatorError } from '../../../core/errors.ts';
import type { PostcodeMatch, Region } from '../../../core/region.ts';
import type { Shape } from '../geometry.ts';
import { createLocator } from '../locator.ts';
import { createTileCutter } from '../tiles/tile-cutter.ts';
import { type Facts, FORMAT_VERSION } from './region-file.ts';
import { decodeShape } from './shape-codec.ts';

interface Area {
  neighborhood: Neighborhood;
  bounds: Bounds;
}

/** Prepares a query for one row, whose type the table's definition vouches for. */
function rowReader<Row>(
  db: DatabaseSync,
  query: string,
): (key: string | number) => Row | undefined {
  const statement = db.prepare(query);
  return (key) => statement.get(key) as Row | undefined;
}

function readRegion(db: DatabaseSync): Region {
  if (db.prepare('pragma user_version').get()?.user_version !== FORMAT_VERSION) {
    throw new Error('it is not in the format of this version');
  }
  const factRow = rowReader<{ json: string }>(db, 'select json from facts where name = ?');
  const adjacencyRow = rowReader<{ json: string }>(
    db,
    'select adjacent_ids as json from areas where id = ?',
  );
  const shapeRow = rowReader<{ shape: Uint8Array }>(db, 'select shape from shapes where id = ?');
  const tileRow = rowReader<{ data: Uint8Array }>(db, 'select data from tiles where id = ?');
  const postcodeRow = rowReader<{ lat: number; lng: number; areaId: string }>(
    db,
    'select lat, lng, area_id as areaId from postcodes where code = ?',
  );

  const fact = <Name extends keyof Facts>(name: Name): Facts[Name] =>
    JSON.parse(factRow(name)?.json ?? '');
  function shapeOf(id: string): Shape | undefined {
    const row = shapeRow(id);
    return row && decodeShape(row.shape);
  }

  const areas = Array.from(
    db.prepare('select neighborhood, bounds from areas order by id').iterate(),
    (row): Area => ({
      neighborhood: JSON.parse(String(row.neighborhood)),
      bounds: JSON.parse(String(row.bounds)),
    }),
  );
  const byId = new Map(areas.map((area) => [area.neighborhood.id, area]));
  const neighborhoods = areas.map((area) => area.neighborhood);
  const locate = createLocator(areas, (area) => shapeOf(area.neighborhood.id) ?? []);
  const basemap = fact('basemap');
  const overviewTile = createTileCutter(() => fact('overview'), basemap.maxZoom);

  function matchPostcode(code: string, approximate: boolean): PostcodeMatch | undefined {
    const row = postcodeRow(code);
    const neighborhood = row && byId.get(row.areaId)?.neighborhood;
    return neighborhood && { neighborhood, point: { lat: row.lat, lng: row.lng }, approximate };
  }

  return {
    id: fact('id'),
    kind: 'installed',
    basemap,
    neighborhood: (id) => byId.get(id)?.neighborhood,
    neighborhoods: () => neighborhoods,
    locate: (point) => locate(point)?.neighborhood,
    postcode: (code) => matchPostcode(code, false) ?? matchPostcode(code.slice(0, 4), true),
    adjacentIds: (id) => JSON.parse(adjacencyRow(id)?.json ?? '[]'),
    bounds: (id) => byId.get(id)?.bounds,
    outline(id) {
      const coordinates = shapeOf(id);
      return coordinates && { type: 'MultiPolygon', coordinates };
    },
    tile: async (z, x, y) => tileRow(zxyToTileId(z, x, y))?.data ?? overviewTile(z, x, y),
  };
}

/** Keeps names and bounding boxes in memory. Outlines, postcodes and tiles stay on disk. */
export function openInstalledRegion(path: string): Region {
  try {
    return readRegion(new DatabaseSync(path, { readOnly: true }));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`The region in ${path} cannot be read: ${reason}. Install it again.`);
  }
}
