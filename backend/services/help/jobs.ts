import type { AnyJob } from '../../core/jobs.ts';

export const helpJobs: readonly AnyJob[] = [];
