import type { AnyJob } from '../../core/jobs.ts';

export const reportJobs: readonly AnyJob[] = [];
