import type { AnyJob } from '../core/jobs.ts';
import { accountJobs } from './accounts/jobs.ts';
import { demoJobs } from './demo/jobs.ts';
import { photoJobs } from './photos/jobs.ts';
import { reportJobs } from './reports/jobs.ts';
import { alertJobs } from './alerts/jobs.ts';
import { eventJobs } from './events/jobs.ts';
import { moderationJobs } from './moderation/jobs.ts';
import { newsJobs } from './news/jobs.ts';
import { privacyJobs } from './privacy/jobs.ts';

export const allJobs: readonly AnyJob[] = [
  ...accountJobs,
  ...photoJobs,
  ...demoJobs,
  ...reportJobs,
  ...alertJobs,
  ...eventJobs,
  ...moderationJobs,
  ...newsJobs,
  ...privacyJobs,
];
