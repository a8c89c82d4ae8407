import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { spawnServer } from '../../../scripts/harness/server-process.ts';
import { writeSmallRegionSources } from '../regions/small-region.ts';
import { signIn } from '../support/remote-client.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';

// As in the operator's own shell: the host's Node, and nothing that `npm run` added.
const PATH = process.env.PATH.split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);
const inherited = Object.entries(process.env).filter(
  ([name]) => !/^(npm_|INIT_CWD|NODE_ENV|VITEST)/.test(name),
);
const env = { ...Object.fromEntries(inherited), PATH };

async function run(cwd, program, ...args) {
  const { stdout } = await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 });
  return stdout.trim();
}

async function tarball(folder) {
  return join(folder, await run('.', 'npm', 'pack', '--silent', '--pack-destination', folder));
}

test.each([
  ['a packed tarball', tarball],
  ['a git URL', () => `git+${pathToFileURL('.').href.replace(/\/$/, '')}`],
])('installing %s gives a command that serves the app', async (_name, source) => {
  const host = temporaryFolder();
  writeFileSync(join(host, 'package.json'), '{}');
  await run(host, 'npm', 'install', '--prefer-offline', '--no-audit', await source(host));
  const command = join(host, 'node_modules/.bin/buurtbaken');
  const buurtbaken = (...args) => run(host, command, ...args);

  expect(await buurtbaken('--version')).toBe(manifest.version);
  expect(await buurtbaken('--help')).toMatch(/start[^]+region[^]+moderator[^]+feedback/);

  const server = await spawnServer({ PATH }, [command], host);
  onTestFinished(() => server.stop());
  const resident = await signIn(server, 'resident@example.test');
  const page = String((await resident.get('/app/reports')).body);
  expect((await resident.get(page.match(/<script src="([^"]+)"/)[1])).status).toBe(200);
  expect((await resident.get('/reports?range=7d')).body.items).not.toEqual([]);
  await resident.post('/game/start');
  expect((await resident.post('/game/guesses', { word: 'fiets' })).body.guesses).toHaveLength(1);
  await resident.post('/feedback', { text: 'Fijne app' });
  expect(await server.stop()).toBe(0);

  expect(await buurtbaken('feedback')).toContain('Fijne app');
  expect(await buurtbaken('moderator', 'grant', 'resident@example.test')).toContain(
    'resident@example.test',
  );
  expect(await buurtbaken('region', ...(await writeSmallRegionSources(host)).flags)).toContain(
    'Installed the region',
  );
});
