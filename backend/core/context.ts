import type { Kysely } from 'kysely';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import { isDeadlock } from './errors.ts';
import type { FileStore } from './files.ts';
import type { Mailer } from './mail.ts';
import type { SocketServer } from './realtime.ts';
import type { Region } from './region.ts';
import type { Settings } from './settings.ts';
import type { Tables } from './tables/index.ts';

/** All that a service may touch. */
export interface Context {
  settings: Settings;
  db: Kysely<Tables>;
  clock: Clock;
  log: Logger;
  region: Region;
  files: FileStore;
  mailer: Mailer;
  queue: PgBoss;
  sockets: SocketServer;
  /** Made once per database, and so shared by all its servers. */
  signingKey: string;
  /** Runs an effect once the current transaction has committed, or at once outside one. */
  afterCommit(effect: () => void): void;
}

const DEADLOCK_RETRIES = 2;

/**
 * Runs `work` in one transaction, or joins the one under way. Use only `tx` inside: the embedded
 * database has a single connection, so the outer context would wait for ever. After a deadlock
 * `work` runs again, so effects outside the database belong in `afterCommit`.
 */
export async function transaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  for (let retries = 0; ; retries++) {
    const effects: (() => void)[] = [];
    try {
      const result = await ctx.db
        .transaction()
        .execute((db) => work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }));
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}
