import type { AnyJob, Job } from '../../core/jobs.ts';

export const sweepExpiredJob: Job = {
  name: 'sweep-expired',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
  },
};

export const accountJobs: readonly AnyJob[] = [sweepExpiredJob];
