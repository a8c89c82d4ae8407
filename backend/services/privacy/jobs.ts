import type { AnyJob } from '../../core/jobs.ts';

export const privacyJobs: readonly AnyJob[] = [];
