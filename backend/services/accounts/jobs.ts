import type { AnyJob, Job } from '../../core/jobs.ts';
import { endSessions } from './sessions.ts';

export const sweepExpiredJob: Job = {
  name: 'sweep-expired',
  schedule: '17 * * * *',
  async run(ctx) {
    const { db, clock } = ctx;
    const now = clock.now();
    for (const table of ['signInCodes', 'backupCodes'] as const)
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    await endSessions(ctx, (eb) => eb('expiresAt', '<=', now));
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
  },
};

export const accountJobs: readonly AnyJob[] = [sweepExpiredJob];
