import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import latin from 'tileserver-gl-styles/fonts/Noto Sans Regular/0-255.pbf';
import latinExtended from 'tileserver-gl-styles/fonts/Noto Sans Regular/256-511.pbf';
import punctuation from 'tileserver-gl-styles/fonts/Noto Sans Regular/8192-8447.pbf';
import type { Lettering } from '@/lib/map/labels';

const FONT = 'NotoSans';
const RANGE_SIZE = 256;
const BUNDLED = new Map([
  [0, latin],
  [256, latinExtended],
  [8192, punctuation],
]);

async function unpackRange(folder: Directory, start: number): Promise<void> {
  const file = new File(folder, `${start}-${start + RANGE_SIZE - 1}.pbf`);
  const bundled = BUNDLED.get(start);
  // A tile waits for every range that its names use, so the other scripts get an empty file.
  if (bundled === undefined) return file.create({ overwrite: true });
  const { localUri, uri } = await Asset.fromModule(bundled).downloadAsync();
  await new File(localUri ?? uri).copy(file, { overwrite: true });
}

/** MapLibre Native reads glyphs from an address, so the bundled ones are laid out on disk once. */
export async function unpackGlyphs(): Promise<Lettering> {
  const folder = new Directory(Paths.document, 'glyphs', FONT);
  const complete = new File(folder, 'complete');
  if (!complete.exists) {
    folder.create({ intermediates: true, idempotent: true });
    await Promise.all(
      Array.from({ length: 256 }, (_, range) => unpackRange(folder, range * RANGE_SIZE)),
    );
    complete.create();
  }
  const glyphs = `${Paths.document.uri}glyphs/{fontstack}/{range}.pbf`;
  return { glyphs, regular: FONT, strong: FONT };
}
