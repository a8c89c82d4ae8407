import type { AnyJob } from '../../core/jobs.ts';

export const eventJobs: readonly AnyJob[] = [];
