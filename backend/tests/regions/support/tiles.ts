import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { tileAt } from '../../../services/regions/install/copy-tiles.ts';

export const tileAddress = ({ lat, lng }, zoom) => [zoom, ...tileAt(lng, lat, zoom)];

/** The properties of each feature in a gzipped tile, by layer. */
export function readTile(bytes) {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(bytes)));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index).properties),
    ]),
  );
}
