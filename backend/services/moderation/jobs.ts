import type { AnyJob } from '../../core/jobs.ts';

export const moderationJobs: readonly AnyJob[] = [];
