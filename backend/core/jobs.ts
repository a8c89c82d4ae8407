import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { TIME_ZONE } from '@buurtbaken/schemas/time';
import type { Context } from './context.ts';
import type { Database } from './database.ts';

/** A job may run again after a crash, so running it twice must do no harm. */
export interface Job<Payload = void> {
  name: string;
  /** A cron expression in Amsterdam time. A scheduled job also runs when a server starts. */
  schedule?: string;
  /** The payload is stored: put ids in it, never personal data. */
  run(ctx: Context, payload: Payload): Promise<void>;
}

export type AnyJob = Job<never>;

/** A job whose server has been silent for this long is given to another. */
const HEARTBEAT_SECONDS = 10;
const DAY_SECONDS = 86_400;

export async function openQueue(
  database: Database,
  jobs: readonly AnyJob[],
  log: Logger,
): Promise<PgBoss> {
  const queue = new PgBoss({
    ...database.queueConnection,
    useListenNotify: true,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
  });
  queue.on('error', (err) => log.warn({ err }, 'job queue error'));
  await queue.start();
  for (const { name, schedule } of jobs) {
    await queue.createQueue(name, {
      notify: true,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      deleteAfterSeconds: DAY_SECONDS,
      // A schedule comes round again by itself, and never needs two runs at once.
      ...(schedule
        ? { policy: 'exclusive', retryLimit: 0, expireInSeconds: 3600 }
        : { retryLimit: 50, retryDelay: 1, retryBackoff: true, retryDelayMax: 600 }),
    });
  }
  return queue;
}

/** Inside a transaction, the job exists if and only if that transaction commits. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await ctx.queue.send(job.name, payload, { db: fromKysely(ctx.db.withoutPlugins()) });
}

async function runLogged(
  ctx: Context,
  job: AnyJob,
  payload: never,
): Promise<'completed' | 'failed'> {
  try {
    await job.run(ctx, payload);
    return 'completed';
  } catch (err) {
    ctx.log.error({ err, job: job.name }, 'job failed');
    return 'failed';
  }
}

export async function startWorkers(ctx: Context, jobs: readonly AnyJob[]): Promise<void> {
  const options = {
    batchSize: 4,
    burstWhenBatchFull: true,
    notifyPollingIntervalSeconds: 5,
    perJobResults: true,
  } as const;
  for (const job of jobs) {
    await ctx.queue.work<never, unknown, typeof options>(job.name, options, (batch) =>
      Promise.all(
        batch.map(async ({ id, data }) => ({ id, status: await runLogged(ctx, job, data) })),
      ),
    );
    if (job.schedule) {
      await ctx.queue.schedule(job.name, job.schedule, null, { tz: TIME_ZONE });
      await ctx.queue.send(job.name);
    }
  }
}
