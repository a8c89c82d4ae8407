import { join } from 'node:path';
import type { Basemap } from '../../../core/region.ts';
import type { MapFeature } from '../tiles/features.ts';

/** An installed region is one SQLite file, so that a rename switches all of it at once. */
export const regionFolder = (dataDir: string): string => join(dataDir, 'region');
export const regionFile = (dataDir: string): string => join(regionFolder(dataDir), 'region.sqlite');

/** Raise it when the tables change; the server then asks for a new install. */
export const FORMAT_VERSION = 1;

export const TABLES = `
  pragma user_version = ${FORMAT_VERSION};
  create table facts (name text primary key, json text not null);
  -- neighborhood, bounds and adjacent_ids are JSON.
  create table areas (id text primary key, neighborhood text, bounds text, adjacent_ids text);
  create table shapes (id text primary key, shape blob not null);
  -- code is "3511 AB", or "3511" for the middle of all that share those digits.
  create table postcodes (code text primary key, lat real, lng real, area_id text) without rowid;
  -- id is the tile's PMTiles number, and data is gzipped.
  create table tiles (id integer primary key, data blob not null);`;

export interface Facts {
  id: string;
  basemap: Basemap;
  /** The country's coast, borders and names, for where the archive has no tiles. */
  overview: MapFeature[];
}
