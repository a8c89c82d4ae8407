import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { embeddedDatabase, openDatabase } from '../../core/database.ts';
import { createPglite } from '../../core/embedded-database.ts';
import { createLog } from '../../core/log.ts';
import { readSettings } from '../../core/settings.ts';
import { buildApi } from '../../server/http.ts';
import { openContext } from '../../server/open-context.ts';
import { resolveHome } from '../../services/accounts/home.ts';
import { startSession } from '../../services/accounts/sessions.ts';
import { allJobs } from '../../services/jobs.ts';
import { starterRegion } from '../../services/regions/load.ts';
import { SAMPLE_TOWN_CENTER } from '../../services/regions/sample-town.ts';
import { createClient } from './client.ts';
import { createPostgresDatabase, POSTGRES_URL } from './databases.ts';

/** Where every test's clock starts: a Wednesday, 11:00 in Amsterdam. */
export const START = new Date('2027-03-10T10:00:00Z');

async function emptyDatabase(app, env) {
  const postgres = POSTGRES_URL && (await createPostgresDatabase());
  const settings = readSettings({ DATA_DIR: app.dataDir, DATABASE_URL: postgres?.url, ...env });
  if (postgres) return { settings, database: await openDatabase(settings), drop: postgres.drop };
  const loadDataDir = new Blob([readFileSync(inject('emptyDatabase'))]);
  return { settings, database: embeddedDatabase(await createPglite({ loadDataDir })) };
}

async function clearTables({ db, queue }) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely_|server_state)'`.execute(db);
  await sql`truncate ${sql.join(rows.map(({ tablename }) => sql.id(tablename)))}`.execute(db);
  await queue.deleteAllJobs();
}

/**
 * The real server for one test file, on an in-memory database or on PostgreSQL. Each test starts
 * with empty tables and the clock at START. Jobs run only when the test says so.
 * `restore(db, dataDir)` instead stores data before the server opens, which the tests then share.
 */
export function useTestApp({ env = {}, region = starterRegion, restore } = {}) {
  let now = START;
  let shutDown;

  const app = {
    mails: [],
    logLines: [],
    sockets: [],
    clock: {
      now: () => now,
      set: (instant) => void (now = new Date(instant)),
      advance: (milliseconds) => void (now = new Date(now.getTime() + milliseconds)),
    },

    client: (token?) => createClient(app, token),

    /** A signed-in resident. Other options, such as `role`, are columns of the user. */
    async resident({ home = SAMPLE_TOWN_CENTER, subscriber = false, ...columns } = {}) {
      const user = await app.ctx.db
        .insertInto('users')
        .values({
          email: `${randomUUID()}@example.test`,
          displayName: 'Anna',
          subscriptionExpiresAt: subscriber ? new Date('2099-01-01') : null,
          createdAt: now,
          ...resolveHome(app.ctx, home),
          ...columns,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      // Started in the future, so that the session outlasts any move of the clock.
      const token = await startSession(
        { ...app.ctx, clock: { now: () => new Date('2099-01-01') } },
        user.id,
      );
      return { ...user, ...app.client(token) };
    },

    /** Runs the enqueued jobs, and those that they enqueue. Scheduled ones: `job.run(app.ctx)`. */
    async runJobs() {
      for (const job of allJobs) {
        const [next] = await app.ctx.queue.fetch(job.name);
        if (!next) continue;
        await job.run(app.ctx, next.data);
        await app.ctx.queue.complete(job.name, next.id);
        return app.runJobs();
      }
    },

    storedFiles: () =>
      readdirSync(app.dataDir, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name)),
  };

  beforeAll(async () => {
    app.dataDir = mkdtempSync(join(tmpdir(), 'buurtbaken-'));
    const { settings, database, drop } = await emptyDatabase(
      app,
      typeof env === 'function' ? await env() : env,
    );
    await restore?.(database.db, app.dataDir);
    const write = (line) => {
      app.logLines.push(line);
      if (line.includes('unexpected error')) console.error(JSON.parse(line).err.stack);
    };
    const { ctx, close } = await openContext(database, {
      settings,
      region: await region(),
      clock: app.clock,
      log: createLog('debug', { write }),
      ...(!settings.smtpUrl && { mailer: { send: async (mail) => void app.mails.push(mail) } }),
    });
    app.ctx = ctx;
    app.api = await buildApi(ctx);
    app.address = await app.api.listen({ host: '127.0.0.1', port: 0 });
    shutDown = () => app.api.close().then(close).then(drop);
  });

  beforeEach(async () => {
    now = START;
    app.mails.length = 0;
    app.logLines.length = 0;
    if (restore) return;
    rmSync(join(app.dataDir, 'files'), { recursive: true, force: true });
    await clearTables(app.ctx);
  });

  afterEach(() => {
    for (const socket of app.sockets.splice(0)) socket.disconnect();
  });

  afterAll(async () => {
    await shutDown?.();
    rmSync(app.dataDir, { recursive: true, force: true });
  });

  return app;
}
