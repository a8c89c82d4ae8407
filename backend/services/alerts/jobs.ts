import type { AnyJob } from '../../core/jobs.ts';

export const alertJobs: readonly AnyJob[] = [];
