import { createHash } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import type { Basemap } from '../../../core/region.ts';
import { findAdjacent } from '../adjacency.ts';
import { fingerprint } from '../fingerprint.ts';
import { type Facts, TABLES } from '../installed/region-file.ts';
import { encodeShape } from '../installed/shape-codec.ts';
import { countryFeatures } from '../starter/country-map.ts';
import type { Area } from './neighborhoods.ts';
import type { PlacedPostcode } from './read-postcodes.ts';

export interface RegionWriter {
  addAreas(areas: readonly Area[]): void;
  addPostcodes(postcodes: readonly PlacedPostcode[]): void;
  addTile(id: number, data: Uint8Array): void;
  /** Returns once the whole region is on disk. */
  finish(basemap: Omit<Basemap, 'version'>): void;
  close(): void;
}

export function createRegionWriter(path: string): RegionWriter {
  const db = new DatabaseSync(path);
  // An unfinished file is thrown away, so it needs no journal.
  db.exec(`pragma journal_mode = off; ${TABLES} begin;`);
  const insertArea = db.prepare('insert into areas values (?, ?, ?, ?)');
  const insertShape = db.prepare('insert into shapes values (?, ?)');
  const insertPostcode = db.prepare('insert into postcodes values (?, ?, ?, ?)');
  const insertTile = db.prepare('insert into tiles values (?, ?)');
  const insertFact = db.prepare('insert into facts values (?, ?)');
  const [areaHash, tileHash] = [createHash('sha256'), createHash('sha256')];

  return {
    addAreas(areas) {
      const adjacent = findAdjacent(areas);
      for (const { id, neighborhood, bounds, shape } of areas) {
        const [described, encoded] = [JSON.stringify(neighborhood), encodeShape(shape)];
        insertArea.run(id, described, JSON.stringify(bounds), JSON.stringify(adjacent.get(id)));
        insertShape.run(id, encoded);
        areaHash.update(described).update(encoded);
      }
    },
    addPostcodes(postcodes) {
      for (const { code, lat, lng, areaId } of postcodes)
        insertPostcode.run(code, lat, lng, areaId);
    },
    addTile(id, data) {
      insertTile.run(id, data);
      tileHash.update(`${id}:`).update(data);
    },
    finish(basemap) {
      const overview = countryFeatures();
      const facts: Facts = {
        id: `installed-${fingerprint(areaHash.digest('hex'))}`,
        basemap: { ...basemap, version: fingerprint([tileHash.digest('hex'), overview]) },
        overview,
      };
      for (const [name, value] of Object.entries(facts))
        insertFact.run(name, JSON.stringify(value));
      db.exec('commit');
    },
    close: () => db.close(),
  };
}
