import { gunzipSync, gzipSync } from 'node:zlib';
import type { Bounds } from '@buurtbaken/schemas/geo';
import { Compression, type Entry, findTile, zxyToTileId } from 'pmtiles';
import { OperatorError } from '../../../core/errors.ts';
import { joinBounds, overlaps } from '../geometry.ts';
import { type Archive, archiveFailure } from './archive.ts';
import { formatMegabytes, type Workspace } from './workspace.ts';

/** Tiles near each other lie near each other in the archive, so one request fetches many. */
const MAX_REQUEST_BYTES = 8 * 1024 * 1024;
const MAX_GAP_BYTES = 16 * 1024;
const PARALLEL_REQUESTS = 4;
const MAX_DIRECTORY_DEPTH = 4;

type TileEntry = Pick<Entry, 'tileId' | 'offset' | 'length'>;

interface ByteRange {
  start: number;
  end: number;
  tiles: TileEntry[];
}

export interface CopiedTiles {
  count: number;
  bytes: number;
  maxZoom: number;
  streetBounds: Bounds;
}

/** The column and row of the Web Mercator tile at a position. */
export function tileAt(lng: number, lat: number, zoom: number): [x: number, y: number] {
  const down = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [Math.floor(((lng + 180) / 360) * 2 ** zoom), Math.floor(down * 2 ** zoom)];
}

function tileIdsIn(boxes: readonly Bounds[], minZoom: number, maxZoom: number): number[] {
  const ids = new Set<number>();
  for (const [west, south, east, north] of boxes) {
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      const [left, top] = tileAt(west, north, zoom);
      const [right, bottom] = tileAt(east, south, zoom);
      for (let x = left; x <= right; x++) {
        for (let y = top; y <= bottom; y++) ids.add(zxyToTileId(zoom, x, y));
      }
    }
  }
  return [...ids].sort((a, b) => a - b);
}

async function findEntry({ reader, header }: Archive, tileId: number): Promise<Entry | null> {
  let [offset, length] = [header.rootDirectoryOffset, header.rootDirectoryLength];
  for (let depth = 0; depth < MAX_DIRECTORY_DEPTH; depth++) {
    const directory = await reader.cache.getDirectory(reader.source, offset, length, header);
    const entry = findTile(directory, tileId);
    // An entry without a run length points to a deeper directory.
    if (!entry || entry.runLength > 0) return entry;
    [offset, length] = [header.leafDirectoryOffset + entry.offset, entry.length];
  }
  throw new Error('its directories nest too deeply');
}

async function planRanges(archive: Archive, tileIds: number[]): Promise<ByteRange[]> {
  const tiles: TileEntry[] = [];
  for (const tileId of tileIds) {
    const entry = await findEntry(archive, tileId);
    if (entry) tiles.push({ ...entry, tileId });
  }
  const ranges: ByteRange[] = [];
  for (const tile of tiles.sort((a, b) => a.offset - b.offset)) {
    const [start, end, last] = [tile.offset, tile.offset + tile.length, ranges.at(-1)];
    if (last && start - last.end <= MAX_GAP_BYTES && end - last.start <= MAX_REQUEST_BYTES) {
      last.end = Math.max(last.end, end);
      last.tiles.push(tile);
    } else {
      ranges.push({ start, end, tiles: [tile] });
    }
  }
  return ranges;
}

async function readRange(
  { reader, header }: Archive,
  { start, end, tiles }: ByteRange,
): Promise<[number, Uint8Array][]> {
  const { data } = await reader.source.getBytes(
    header.tileDataOffset + start,
    end - start,
    undefined,
    header.etag,
  );
  if (data.byteLength !== end - start) throw new Error('it ends before its last tile');
  return tiles.map(({ tileId, offset, length }) => {
    const tile = new Uint8Array(data, offset - start, length);
    if (header.tileCompression === Compression.None) return [tileId, gzipSync(tile)];
    // Unpacking verifies the tile's checksum.
    gunzipSync(tile);
    return [tileId, tile];
  });
}

/** Hands `save` each gzipped tile that touches one of the boxes, always in the same order. */
export async function copyTiles(
  work: Workspace,
  archive: Archive,
  wanted: { boxes: readonly Bounds[]; maxZoom: number },
  save: (tileId: number, data: Uint8Array) => void,
): Promise<CopiedTiles> {
  const { name, header } = archive;
  const { minLon, minLat, maxLon, maxLat } = header;
  const boxes = wanted.boxes
    .filter((box) => overlaps(box, [minLon, minLat, maxLon, maxLat]))
    .map(([west, south, east, north]): Bounds => [
      Math.max(west, minLon),
      Math.max(south, minLat),
      Math.min(east, maxLon),
      Math.min(north, maxLat),
    ]);
  const maxZoom = Math.min(wanted.maxZoom, header.maxZoom);
  const explain = (error: unknown): never => {
    throw archiveFailure(name, error);
  };

  work.report(`Streets: reading the index of ${name}`);
  const ranges = await planRanges(archive, tileIdsIn(boxes, header.minZoom, maxZoom)).catch(
    explain,
  );
  if (ranges.length === 0) throw new OperatorError(`${name} has no tiles of the chosen area.`);
  const sizeOf = (some: ByteRange[]): number =>
    some.reduce((sum, { start, end }) => sum + end - start, 0);
  const total = sizeOf(ranges);

  let [count, bytes] = [0, 0];
  while (ranges.length > 0) {
    const batch = ranges.splice(0, PARALLEL_REQUESTS);
    const tiles = await Promise.all(batch.map((range) => readRange(archive, range))).catch(explain);
    for (const [tileId, data] of tiles.flat()) save(tileId, data);
    count += tiles.flat().length;
    bytes += sizeOf(batch);
    work.report(`Streets: ${formatMegabytes(bytes)} of ${formatMegabytes(total)} copied`);
  }
  return { count, bytes, maxZoom, streetBounds: joinBounds(boxes) };
}
