import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import manifest from '../../../package.json' with { type: 'json' };
import { createPglite } from '../../core/embedded-database.ts';
import { POSTGRES_URL } from './databases.ts';

/** Creating an empty PGlite takes seconds and loading one does not, so test files share a dump. */
export default async function setup(project) {
  const path = `node_modules/.cache/empty-pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`;
  project.provide('emptyDatabase', path);
  if (POSTGRES_URL || existsSync(path)) return;
  const pglite = await createPglite();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.part`, Buffer.from(await dump.arrayBuffer()));
  renameSync(`${path}.part`, path);
}
