import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { CLI, spawnServer } from '../../../scripts/harness/server-process.ts';
import { createPglite } from '../../core/embedded-database.ts';
import { SAMPLE_TOWN_CENTER } from '../../services/regions/sample-town.ts';
import { createPostgresDatabase, POSTGRES_URL } from '../support/databases.ts';
import { blankImage } from '../support/images.ts';
import { remoteClient, signIn } from '../support/remote-client.ts';
import { temporaryFolder } from '../support/temporary-folder.ts';

const SLOW = { timeout: 240_000 };

async function start(settings) {
  const server = await spawnServer(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

const refusal = (settings) =>
  start({ DATA_DIR: temporaryFolder(), ...settings }).catch(({ message }) => message);

test.each([
  [{ PORT: 'http' }, 'Bad setting. PORT: must be a number up to 65535.\n'],
  [
    { DATABASE_URL: 'mysql://localhost' },
    'Bad setting. DATABASE_URL: must start with postgres://.\n',
  ],
  [{ MAIL_FROM: 'Buurtbaken' }, 'Bad setting. MAIL_FROM: must hold an e-mail address.\n'],
  [
    { S3_URL: 'http://127.0.0.1/photos' },
    'S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.\n',
  ],
  [
    { NODE_ENV: 'production' },
    'Production mode needs DATABASE_URL (PostgreSQL), SMTP_URL, PUBLIC_URL, an installed region (run "buurtbaken region").\n',
  ],
])('%o stops start-up with one line', async (settings, line) => {
  expect(await refusal(settings)).toBe(line);
});

test('a command refuses to make a database of its own', () => {
  const env = { DATA_DIR: temporaryFolder() };
  const { status, stderr } = spawnSync(process.execPath, [CLI, 'sign-out', '--all'], { env });
  expect([status, readdirSync(env.DATA_DIR)]).toEqual([1, []]);
  expect(String(stderr)).toContain('There is no database in');
});

test.runIf(POSTGRES_URL)(
  'a command refuses a PostgreSQL that no server has used',
  SLOW,
  async () => {
    const { url, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    const env = { DATA_DIR: temporaryFolder(), DATABASE_URL: url };
    const { status, stderr } = spawnSync(process.execPath, [CLI, 'sign-out', '--all'], { env });
    expect(status).toBe(1);
    expect(String(stderr)).toContain('No server has used the database');
  },
);

test.runIf(POSTGRES_URL)(
  'a PostgreSQL database that cannot hold every text is refused',
  async () => {
    const { url, drop } = await createPostgresDatabase(
      "encoding 'LATIN1' locale 'C' template template0",
    );
    onTestFinished(drop);
    expect(await refusal({ DATABASE_URL: url })).toBe(
      'Cannot use the database at DATABASE_URL: its encoding must be UTF8.\n',
    );
  },
);

test(
  'an acknowledged report and its photo outlive kill -9, and the lock does not',
  SLOW,
  async () => {
    const settings = { DATA_DIR: temporaryFolder() };
    const first = await start(settings);
    expect(await refusal(settings)).toMatch(
      /^The database in .* is in use by another Buurtbaken process\..*\n$/,
    );

    const anna = await signIn(first, 'resident@example.test');
    const photo = await anna.upload(await blankImage().jpeg().toBuffer());
    const draft = {
      category: 'nuisance',
      title: 'Harde muziek',
      description: '',
      ...SAMPLE_TOWN_CENTER,
    };
    const { body: posted } = await anna.post('/reports', { ...draft, photoIds: [photo.body.id] });
    await first.stop('SIGKILL');

    const annaAgain = remoteClient((await start(settings)).address, anna.token);
    const { body: report } = await annaAgain.get(`/reports/${posted.id}`);
    expect(report.title).toBe(draft.title);
    expect((await annaAgain.get(report.photoUrls[0])).status).toBe(200);
  },
);

test(
  'a taken port is named, SIGTERM drains, and newer data is refused unchanged',
  SLOW,
  async () => {
    const settings = { DATA_DIR: temporaryFolder() };
    const server = await start(settings);
    const { port } = new URL(server.address);
    expect(await refusal({ PORT: port, DATABASE_URL: 'memory:' })).toMatch(
      /^Port \d+ is already in use\..*\n$/,
    );

    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const underWay = request(`${server.address}/auth/code`, {
      method: 'POST',
      headers,
      agent: false,
    });
    await once(underWay, 'continue');
    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => fetch(`${server.address}/health`).catch(() => 'closed')).toBe('closed');
    const [response] = await once(underWay.end('{"email":"anna@example.nl"}'), 'response');
    expect([response.statusCode, await exitCode]).toEqual([204, 0]);

    const database = await createPglite({ dataDir: join(settings.DATA_DIR, 'database') });
    await database.exec(
      `insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')`,
    );
    await database.close();
    expect(await refusal(settings)).toContain('written by a newer Buurtbaken');
  },
);
