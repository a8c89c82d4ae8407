import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { decodeBuffer } from 'encoding-sniffer';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import * as z from 'zod';
import { OperatorError } from '../../../core/errors.ts';
import { isUrl } from './retrying-download.ts';
import { type SourceFile, sourceFiles } from './source-files.ts';
import { formatCount, reasonOf, type Workspace } from './workspace.ts';

const AREA_FILE = /\.(geo|topo)?json$/i;
/** Just under the longest text that Node can hold. */
const MAX_FILE_BYTES = 500_000_000;

const rawFeature = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
export type RawFeature = z.infer<typeof rawFeature>;

/** A GeoJSON file, or one page of an OGC API such as PDOK's. */
const collection = z.object({
  features: z.array(rawFeature),
  links: z.array(z.object({ rel: z.string().optional(), href: z.string() })).optional(),
  numberMatched: z.number().optional().catch(undefined),
});
type Collection = z.infer<typeof collection>;

const isTopology = (json: unknown): json is Topology =>
  z.object({ type: z.literal('Topology') }).safeParse(json).success;

function fromTopology(topology: Topology): { features: unknown[] } {
  const features = Object.values(topology.objects).flatMap((object): unknown[] =>
    object.type === 'GeometryCollection'
      ? feature(topology, object).features
      : [feature(topology, object)],
  );
  return { features };
}

async function readCollection({ name, path }: SourceFile): Promise<Collection> {
  const refusal = (reason: string): OperatorError =>
    new OperatorError(`${name} is not GeoJSON or TopoJSON: ${reason}.`);
  if ((await stat(path)).size > MAX_FILE_BYTES) {
    throw new OperatorError(`${name} is larger than 500 MB. Split it, for instance by province.`);
  }
  const bytes = await readFile(path);
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  const text = decodeBuffer(bytes, { defaultEncoding }).trim();
  if (text === '') throw refusal('it is empty');
  if (text.startsWith('<')) throw refusal('it is a web page or XML');
  if (!/^[[{]/.test(text)) throw refusal('it is not JSON');

  let json: unknown;
  try {
    json = JSON.parse(text);
    if (isTopology(json)) json = fromTopology(json);
  } catch (error) {
    throw refusal(`it is damaged or cut short (${reasonOf(error)})`);
  }
  const parsed = collection.safeParse(json);
  if (!parsed.success) throw refusal('it holds no list of features');
  return parsed.data;
}

function addNextPage(url: string, { links }: Collection, visited: Set<string>): void {
  const href = links?.find((link) => link.rel === 'next')?.href;
  if (href === undefined) return;
  const next = URL.parse(href, url);
  if (next?.origin !== new URL(url).origin) {
    throw new OperatorError(`${url} continues on another server, at ${href}.`);
  }
  if (visited.has(next.href)) throw new OperatorError(`The pages of ${url} run in a circle.`);
  visited.add(next.href);
}

/** The features of a source, a file or a page at a time, with the name of where they came from. */
export async function* areaDocuments(
  work: Workspace,
  source: string,
): AsyncGenerator<{ name: string; features: RawFeature[] }> {
  const visited = new Set([source]);
  let [count, expected] = [0, 0];

  // Each next page is added to the set, and so gets its turn in this loop.
  for (const page of visited) {
    for await (const file of sourceFiles(work, page, AREA_FILE)) {
      const document = await readCollection(file);
      count += document.features.length;
      expected = Math.max(expected, document.numberMatched ?? 0);
      if (isUrl(page)) addNextPage(page, document, visited);
      else if (file.name === source && document.links?.some((link) => link.rel === 'next')) {
        throw new OperatorError(`${source} is one page of a longer list. Give the list's URL.`);
      }
      work.report(`Areas: ${formatCount(count)} read from ${source}`);
      yield { name: file.name, features: document.features };
    }
  }
  if (count < expected) {
    throw new OperatorError(`${source} gave only ${count} of its ${expected} areas.`);
  }
}
