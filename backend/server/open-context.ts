import { Server } from 'socket.io';
import { systemClock } from '../core/clock.ts';
import type { Context } from '../core/context.ts';
import type { Database } from '../core/database.ts';
import { createFileStore } from '../core/files.ts';
import { openQueue } from '../core/jobs.ts';
import { createLog } from '../core/log.ts';
import { createMailer } from '../core/mail.ts';
import { migrate } from '../core/migrate.ts';
import type { SocketServer } from '../core/realtime.ts';
import { loadSigningKey } from '../core/secrets.ts';
import { joinCluster } from '../core/socket-cluster.ts';
import { migrations } from '../migrations/index.ts';
import { allJobs } from '../services/jobs.ts';

type Parts = Pick<Context, 'settings' | 'region'> &
  Partial<Pick<Context, 'clock' | 'log' | 'mailer'>>;

/** How long running jobs get to finish. One that is cut short runs again elsewhere. */
const JOB_DRAIN_MS = 10_000;

/** Brings the database up to date and connects the services. `close` closes the database too. */
export async function openContext(
  database: Database,
  parts: Parts,
): Promise<{ ctx: Context; close(): Promise<void> }> {
  const { settings, log = createLog(settings.logLevel) } = parts;
  await migrate(database.db, migrations);
  const queue = await openQueue(database, allJobs, log);
  const sockets: SocketServer = new Server({ serveClient: false });
  const leaveCluster = database.url ? joinCluster(sockets, database.url, log) : undefined;

  const ctx: Context = {
    clock: systemClock,
    mailer: createMailer(settings),
    ...parts,
    log,
    db: database.db,
    files: createFileStore(settings),
    queue,
    sockets,
    signingKey: await loadSigningKey(database.db),
    afterCommit: (effect) => effect(),
  };
  return {
    ctx,
    async close() {
      await queue.stop({ timeout: JOB_DRAIN_MS });
      await leaveCluster?.();
      await database.close();
    },
  };
}
