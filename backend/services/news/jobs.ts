import type { AnyJob } from '../../core/jobs.ts';

export const newsJobs: readonly AnyJob[] = [];
