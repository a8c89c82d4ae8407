import { gzipSync } from 'node:zlib';
import { zxyToTileId } from 'pmtiles';
import { tileAt } from '../../../services/regions/install/copy-tiles.ts';

const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 50;

const varint = (value) =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];

function directory(items, runLength) {
  const columns = [
    [items.length],
    items.map(({ id }, index) => id - (items[index - 1]?.id ?? 0)),
    items.map(() => runLength),
    items.map(({ data }) => data.length),
    items.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Uint8Array.from(columns.flat().flatMap(varint)));
}

function endToEnd(items) {
  let end = 0;
  return items.map((item) => ({ ...item, offset: (end += item.data.length) - item.data.length }));
}

/** A small PMTiles v3 archive with leaf directories. Each tile holds its own "z/x/y". */
export function buildArchive({
  bounds = [4.6, 51.8, 5.6, 52.3],
  maxZoom = 13,
  layers = ['earth', 'roads', 'water'],
} = {}) {
  const all = [];
  for (let z = 0; z <= maxZoom; z++) {
    const [[left, top], [right, bottom]] = [
      tileAt(bounds[0], bounds[3], z),
      tileAt(bounds[2], bounds[1], z),
    ];
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        all.push({
          id: zxyToTileId(z, x, y),
          data: gzipSync(`${z}/${x}/${y}`.padEnd(2000), { level: 0 }),
        });
      }
    }
  }
  const tiles = endToEnd(all.sort((a, b) => a.id - b.id));
  const leaves = endToEnd(
    Object.values(Object.groupBy(tiles, (_, index) => Math.floor(index / ENTRIES_PER_LEAF))).map(
      (group) => ({
        id: group[0].id,
        data: directory(group, 1),
      }),
    ),
  );
  const sections = endToEnd(
    [
      directory(leaves, 0),
      gzipSync(JSON.stringify({ vector_layers: layers.map((id) => ({ id })) })),
      Buffer.concat(leaves.map(({ data }) => data)),
      Buffer.concat(tiles.map(({ data }) => data)),
    ].map((data) => ({ data })),
  );

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  sections.forEach(({ offset, data }, index) => {
    header.writeBigUInt64LE(BigInt(HEADER_BYTES + offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(data.length), 16 + index * 16);
  });
  // Clustered, gzipped directories, gzipped tiles, vector tiles, and the zoom range.
  header.set([1, 2, 2, 1, 0, maxZoom], 96);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4),
  );
  return Buffer.concat([header, ...sections.map(({ data }) => data)]);
}
