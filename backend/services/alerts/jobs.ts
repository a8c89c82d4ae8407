import { ALERT_KEPT_DAYS } from '@buurtbaken/schemas/alerts';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import type { AnyJob, Job } from '../../core/jobs.ts';

export const sweepAlertsJob: Job = {
  name: 'sweep-alerts',
  schedule: '41 * * * *',
  async run({ db, clock }) {
    const oldest = addMs(clock.now(), -ALERT_KEPT_DAYS * DAY_MS);
    await db.deleteFrom('alerts').where('createdAt', '<', oldest).execute();
  },
};

export const alertJobs: readonly AnyJob[] = [sweepAlertsJob];
