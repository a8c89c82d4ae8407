import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { postgresProgram, startPostgres } from '../../../scripts/harness/postgres-cluster.ts';
import { spawnServer } from '../../../scripts/harness/server-process.ts';
import { blankImage } from '../support/images.ts';
import { remoteClient } from '../support/remote-client.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';
import { startDeployment } from './deployment.ts';

/** Runs the manual's own code block, so that the two cannot drift apart. */
function runFromManual(firstWord, settings, cwd) {
  const [, script] = readFileSync('docs/running.md', 'utf8').match(
    new RegExp(`\`\`\`sh\n(${firstWord}[^\`]+)`),
  );
  const PATH = `${dirname(postgresProgram('pg_dump'))}:${process.env.PATH}`;
  execFileSync('sh', ['-ec', script], { cwd, env: { PATH, ...settings } });
}

test('a backup of a running server restores on another machine', async () => {
  const { settings, home, startServer, newResident } = await startDeployment();
  const server = await startServer();
  const anna = await newResident(server, 'anna');
  const photo = await anna.upload(await blankImage().jpeg().toBuffer());
  const { body: report } = await anna.post('/reports', {
    category: 'fire',
    title: 'Brand in café',
    description: '',
    photoIds: [photo.body.id],
    ...home,
  });

  const vault = temporaryFolder();
  runFromManual('pg_dump', settings, vault);
  await server.stop();

  const newDatabase = await startPostgres();
  onTestFinished(newDatabase.remove);
  const newMachine = { DATABASE_URL: newDatabase.url, DATA_DIR: join(temporaryFolder(), 'data') };
  runFromManual('pg_restore', newMachine, vault);

  const restored = remoteClient((await startServer(newMachine)).address, anna.token);
  expect((await restored.get(`/reports/${report.id}`)).body).toMatchObject({
    title: report.title,
    createdAt: report.createdAt,
  });
  expect((await restored.get(report.photoUrls[0])).status).toBe(200);
});

test('production removes the demo that local mode left, and local mode refuses production data', async () => {
  const { settings, startServer } = await startDeployment();
  const localMode = { DATABASE_URL: settings.DATABASE_URL, DATA_DIR: temporaryFolder() };
  await (await spawnServer(localMode)).stop();
  await (await startServer()).stop();

  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  const tables = ['users', 'reports', 'events', 'help_posts', 'messages', 'news_items', 'photos'];
  const { rows } = await client.query(
    tables.map((table) => `select '${table}' from ${table}`).join(' union '),
  );
  await client.end();
  expect(rows).toEqual([]);

  await expect(spawnServer(localMode).then((server) => server.stop())).rejects.toThrow(
    'Set NODE_ENV=production',
  );
});
