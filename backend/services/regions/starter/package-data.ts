import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export function readPackageFile(specifier: string): Buffer {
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
