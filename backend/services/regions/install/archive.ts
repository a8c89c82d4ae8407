import { stat } from 'node:fs/promises';
import { DAY_MS } from '@buurtbaken/schemas/time';
import {
  Compression,
  type Header,
  PMTiles,
  ResolvedValueCache,
  type Source,
  TileType,
} from 'pmtiles';
import * as z from 'zod';
import { OperatorError } from '../../../core/errors.ts';
import { downloadWithRetries, SourceError, isNotFound, isUrl } from './retrying-download.ts';
import { readBytes } from './source-files.ts';
import { reasonOf, type Workspace } from './workspace.ts';

export const DATE_PLACEHOLDER = '{date}';
/** Protomaps keeps its daily builds for a week. */
const BUILD_DAYS = 8;
const PROTOMAPS_LAYERS = ['earth', 'roads', 'water'];

const layerList = z.object({ vector_layers: z.array(z.object({ id: z.string() })) });

export interface Archive {
  name: string;
  reader: PMTiles;
  header: Header;
}

function rangeSource(work: Workspace, url: string): Source {
  return {
    getKey: () => url,
    getBytes(offset, length, _signal, expectedEtag) {
      async function read(response: Response): ReturnType<Source['getBytes']> {
        if (!response.headers.get('content-range')?.startsWith(`bytes ${offset}-`)) {
          throw new SourceError(url, 'the server does not answer range requests');
        }
        const etag = response.headers.get('etag') ?? undefined;
        if (expectedEtag && etag && etag !== expectedEtag) {
          throw new SourceError(url, 'the archive was replaced during the download');
        }
        return { data: await response.arrayBuffer(), etag };
      }
      return downloadWithRetries(work, url, read, {
        range: `bytes=${offset}-${offset + length - 1}`,
      });
    },
  };
}

async function fileSource(path: string): Promise<Source> {
  if (!(await stat(path)).isFile()) throw new OperatorError(`${path} is not a file.`);
  return {
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: new Uint8Array(await readBytes(path, offset, length)).buffer,
    }),
  };
}

/** Names the archive in an error from the reader, which knows only that some bytes made no sense. */
export function archiveFailure(name: string, error: unknown): unknown {
  if (error instanceof OperatorError || (error instanceof Error && 'syscall' in error))
    return error;
  return new OperatorError(
    `${name} is damaged, cut short or not a PMTiles archive (${reasonOf(error)}).`,
  );
}

async function openAt(work: Workspace, name: string): Promise<Archive> {
  const source = isUrl(name) ? rangeSource(work, name) : await fileSource(name);
  const reader = new PMTiles(source, new ResolvedValueCache());
  try {
    const header = await reader.getHeader();
    const layers = layerList.safeParse(await reader.getMetadata()).data?.vector_layers ?? [];
    const hasLayers = PROTOMAPS_LAYERS.every((id) => layers.some((layer) => layer.id === id));
    if (header.tileType !== TileType.Mvt || !hasLayers) {
      throw new OperatorError(
        `${name} is not a Protomaps basemap, which has vector tiles with the layers ${PROTOMAPS_LAYERS.join(', ')}.`,
      );
    }
    if (![Compression.Gzip, Compression.None].includes(header.tileCompression)) {
      throw new OperatorError(
        `${name} has tiles that are compressed with something other than gzip.`,
      );
    }
    return { name, reader, header };
  } catch (error) {
    throw archiveFailure(name, error);
  }
}

/** Opens a path or URL. With `{date}` in a URL, it takes the newest daily build that exists. */
export async function openArchive(work: Workspace, source: string, now: Date): Promise<Archive> {
  if (!source.includes(DATE_PLACEHOLDER)) return openAt(work, source);
  for (let daysAgo = 0; daysAgo < BUILD_DAYS; daysAgo++) {
    const day = new Date(now.getTime() - daysAgo * DAY_MS).toISOString().slice(0, 10);
    const url = source.replace(DATE_PLACEHOLDER, day.replaceAll('-', ''));
    try {
      return await openAt(work, url);
    } catch (error) {
      if (!isNotFound(error, url)) throw error;
    }
  }
  throw new OperatorError(`There is no build from the last ${BUILD_DAYS} days at ${source}.`);
}
