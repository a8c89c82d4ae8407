import type { AnyJob, Job } from '../../core/jobs.ts';
import { removeOldEvidence } from './evidence.ts';

export const sweepEvidenceJob: Job = {
  name: 'sweep-evidence',
  schedule: '41 4 * * *',
  run: removeOldEvidence,
};

export const moderationJobs: readonly AnyJob[] = [sweepEvidenceJob];
