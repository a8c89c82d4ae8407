import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Shape } from '../geometry.ts';

const { resolve } = createRequire(import.meta.url);

function readPackageFile(specifier: string): Buffer {
  return readFileSync(resolve(specifier));
}

/**
 * The entries that hold `marker`, from a package's JSON array of flat objects. Parsing all of the
 * world's 17 MB of places to keep 1% would cost every start a second and 100 MB.
 */
export function readEntriesWith(specifier: string, marker: string): unknown[] {
  const file = readPackageFile(specifier);
  const entries: unknown[] = [];
  for (let at = file.indexOf(marker); at >= 0; at = file.indexOf(marker, at + 1)) {
    const text = file.toString('utf8', file.lastIndexOf('{', at), file.indexOf('}', at) + 1);
    entries.push(JSON.parse(text));
  }
  return entries;
}

/**
 * Reads countries from world-atlas by name. Its arcs stay text until a country needs them: as
 * arrays, those of the whole world take 100 MB.
 */
export function openAtlas(): (name: string) => Shape {
  const text = readPackageFile('world-atlas/countries-10m.json').toString();
  const start = text.lastIndexOf('"arcs":[[[') + '"arcs":['.length;
  const end = text.lastIndexOf(']]]') + ']]'.length;
  const arcs = text.slice(start, end).split(/(?<=\]\]),/);
  const atlas: Topology<{ countries: GeometryCollection<{ name?: string }> }> = JSON.parse(
    text.slice(0, start) + text.slice(end),
  );

  return (name) => {
    const country = atlas.objects.countries.geometries.find(
      ({ properties }) => properties && 'name' in properties && properties.name === name,
    );
    if (country?.type !== 'Polygon' && country?.type !== 'MultiPolygon') return [];
    const polygons = country.type === 'Polygon' ? [country.arcs] : country.arcs;
    // A negative index, as its ones' complement, names an arc that is followed backwards.
    for (const index of polygons.flat(2).map((arc) => (arc < 0 ? ~arc : arc))) {
      atlas.arcs[index] ??= JSON.parse(arcs[index] ?? '[]');
    }
    return feature(atlas, { type: 'MultiPolygon', arcs: polygons }).geometry.coordinates as Shape;
  };
}
