import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createZstdDecompress } from 'node:zlib';
import { unzipSync } from 'fflate';
import { OperatorError } from '../../../core/errors.ts';
import { downloadWithRetries, isUrl } from './retrying-download.ts';
import { reasonOf, type Workspace } from './workspace.ts';

/** A zip is unpacked in memory. */
const MAX_ZIP_BYTES = 1_000_000_000;
const COMPRESSED = /\.(gz|zst|zip)$/i;
const NOT_DATA = /(^|\/)(\.|__MACOSX\/|readme|licen[cs]e)/i;

/** An uncompressed file on disk, and the name that the operator knows it by. */
export interface SourceFile {
  name: string;
  path: string;
}

/** Fewer bytes where the file ends first. Not through `openAsBlob`, which misreads files past 4 GB. */
export function readBytes(path: string, offset: number, length: number): Promise<Buffer> {
  return buffer(createReadStream(path, { start: offset, end: offset + length - 1 }));
}

export async function refuseIfMissing(source: string): Promise<void> {
  if (isUrl(source)) return;
  await stat(source).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new OperatorError(`${source} does not exist.`) : error;
  });
}

const newPath = (work: Workspace): string => join(work.folder, randomUUID());

async function unzip(work: Workspace, file: SourceFile, wanted: RegExp): Promise<SourceFile[]> {
  let total = 0;
  const entries = unzipSync(await readFile(file.path), {
    filter({ name, originalSize }) {
      if (!wanted.test(name) || NOT_DATA.test(name)) return false;
      total += originalSize;
      if (total > MAX_ZIP_BYTES) throw new Error('it holds more than 1 GB, so unzip it first');
      return true;
    },
  });
  if (Object.keys(entries).length === 0) throw new Error('it holds no file of the right kind');
  return Promise.all(
    Object.entries(entries).map(async ([name, bytes]) => {
      const path = newPath(work);
      await writeFile(path, bytes);
      return { name: `${name} in ${file.name}`, path };
    }),
  );
}

const DECOMPRESSORS = { '1f8b': createGunzip, '28b52ffd': createZstdDecompress };

/** Goes by a file's first bytes, since a server may have unpacked what its name calls packed. */
async function unpack(work: Workspace, file: SourceFile, wanted: RegExp): Promise<SourceFile[]> {
  const magic = (await readBytes(file.path, 0, 4)).toString('hex');
  const [, decompressor] =
    Object.entries(DECOMPRESSORS).find(([start]) => magic.startsWith(start)) ?? [];
  try {
    if (magic === '504b0304') return await unzip(work, file, wanted);
    if (!decompressor) return [file];
    const path = newPath(work);
    await pipeline(createReadStream(file.path), decompressor(), createWriteStream(path));
    return [{ name: file.name, path }];
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    throw new OperatorError(`${file.name} is damaged or cannot be unpacked: ${reasonOf(error)}.`);
  }
}

/** The files behind a URL, a path or a folder. `wanted` picks them from a folder or a zip. */
export async function* sourceFiles(
  work: Workspace,
  source: string,
  wanted: RegExp,
): AsyncGenerator<SourceFile> {
  if (isUrl(source)) {
    const path = newPath(work);
    await downloadWithRetries(work, source, (response) => writeFile(path, response.body ?? ''));
    yield* await unpack(work, { name: source, path }, wanted);
  } else if ((await stat(source)).isDirectory()) {
    const names = (await readdir(source))
      .filter((name) => !NOT_DATA.test(name))
      .filter((name) => wanted.test(name.replace(COMPRESSED, '')) || name.endsWith('.zip'));
    if (names.length === 0) throw new OperatorError(`${source} holds no file of the right kind.`);
    for (const path of names.sort().map((name) => join(source, name))) {
      yield* await unpack(work, { name: path, path }, wanted);
    }
  } else {
    yield* await unpack(work, { name: source, path: source }, wanted);
  }
}
