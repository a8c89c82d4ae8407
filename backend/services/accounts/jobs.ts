import type { AnyJob, Job } from '../../core/jobs.ts';
import { disconnect, room } from '../../core/realtime.ts';

export const sweepExpiredJob: Job = {
  name: 'sweep-expired',
  schedule: '17 * * * *',
  async run(ctx) {
    const { db, clock } = ctx;
    const now = clock.now();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
    const ended = await db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .returning('tokenHash')
      .execute();
    for (const { tokenHash } of ended) disconnect(ctx, room.session(tokenHash));
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
  },
};

export const accountJobs: readonly AnyJob[] = [sweepExpiredJob];
