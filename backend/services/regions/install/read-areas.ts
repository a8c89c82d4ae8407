import { isDeepStrictEqual } from 'node:util';
import { OperatorError } from '../../../core/errors.ts';
import type { Shape } from '../geometry.ts';
import { areaDocuments, type RawFeature } from './area-documents.ts';
import { readProperties, readShape } from './area-features.ts';
import { isNotFound, isUrl } from './retrying-download.ts';
import type { Workspace } from './workspace.ts';

/** CBS's areas by code. Districts and municipalities need no outline, as their codes nest. */
export interface CbsAreas {
  names: Map<string, string>;
  /** Of neighbourhoods and provinces. Empty for an area without geometry. */
  shapes: Map<string, Shape>;
  /** The codes that came with a geometry, which may still enclose nothing. */
  drawn: Set<string>;
  years: Set<string>;
}

const NEIGHBORHOOD_COLLECTION = /(?<=\/)buurt_(?=[^/]*(\/items)?\/?(\?|$))/;

/** PDOK and Cartomap keep each level at an address that differs in one word. */
export function otherLevelsOf(url: string): string[] {
  if (!isUrl(url) || !NEIGHBORHOOD_COLLECTION.test(url)) return [];
  return ['wijk_', 'gemeente_', 'provincie_'].map((level) =>
    url.replace(NEIGHBORHOOD_COLLECTION, level).replace('provincie_niet_', 'provincie_'),
  );
}

/** Returns whether the feature was a CBS area. */
function addFeature(
  { names, shapes, drawn, years }: CbsAreas,
  raw: RawFeature,
  fileName: string,
): boolean {
  const area = readProperties(raw);
  if (!area?.isLand) return area !== undefined;
  const { code, name, parents, year } = area;

  if (year && years.add(year).size > 1) {
    throw new OperatorError(
      `${fileName} mixes the years ${[...years].join(' and ')}. CBS reuses codes, so give the areas of one year.`,
    );
  }
  for (const [parentCode, parentName] of parents) {
    if (!names.has(parentCode)) names.set(parentCode, parentName);
  }
  const hasOutline = /^(BU|PV)/.test(code);
  if (hasOutline && name && (names.get(code) ?? name) !== name) {
    throw new OperatorError(`${code} is both ${names.get(code)} and, in ${fileName}, ${name}.`);
  }
  if (name) names.set(code, name);

  if (hasOutline) {
    // An area may come as one feature for each of its parts, or twice where files overlap.
    const known = shapes.get(code) ?? [];
    const parts = readShape(raw.geometry, `${code} in ${fileName}`);
    const isNew = (part: Shape[number]): boolean =>
      !known.some((other) => isDeepStrictEqual(other, part));
    if (raw.geometry) drawn.add(code);
    shapes.set(code, [...known, ...parts.filter(isNew)]);
  }
  return true;
}

async function addSource(work: Workspace, areas: CbsAreas, source: string): Promise<void> {
  let total = 0;
  for await (const { name, features } of areaDocuments(work, source)) {
    const count = features.filter((raw) => addFeature(areas, raw, name)).length;
    if (count < features.length) {
      work.report(
        `Areas: left out ${features.length - count} features without a CBS code in ${name}`,
      );
    }
    total += count;
  }
  if (total === 0) {
    throw new OperatorError(
      `${source} holds no CBS areas. They need statcode and statnaam, or buurtcode and buurtnaam.`,
    );
  }
}

/** A lone URL of neighbourhoods brings the other levels along, where its server has them. */
export async function readAreas(work: Workspace, sources: readonly string[]): Promise<CbsAreas> {
  const areas: CbsAreas = {
    names: new Map(),
    shapes: new Map(),
    drawn: new Set(),
    years: new Set(),
  };
  for (const source of sources) await addSource(work, areas, source);

  for (const url of sources.length === 1 ? sources.flatMap(otherLevelsOf) : []) {
    await addSource(work, areas, url).catch((error: unknown) => {
      // Only a missing first page means that the level is not there.
      if (!isNotFound(error, url)) throw error;
      work.report(`Areas: going on without ${url}, which does not exist`);
    });
  }
  return areas;
}
