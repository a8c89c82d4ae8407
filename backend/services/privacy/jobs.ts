import type { AnyJob, Job } from '../../core/jobs.ts';
import { eraseDueAccounts } from './erasure.ts';

export const eraseAccountsJob: Job = {
  name: 'erase-accounts',
  schedule: '47 * * * *',
  run: eraseDueAccounts,
};

export const privacyJobs: readonly AnyJob[] = [eraseAccountsJob];
