import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import type { AnyJob, Job } from '../../core/jobs.ts';
import { removePhotoFilesJob, removePhotos } from './removal.ts';

/** As long as an upload's link can last, so that a saved draft keeps its photos until then. */
const UNATTACHED_MS = 2 * DAY_MS;

export const sweepUploadsJob: Job = {
  name: 'sweep-uploads',
  schedule: '23 * * * *',
  run: (ctx) =>
    removePhotos(ctx, (eb) =>
      eb('holderId', 'is', null).and('createdAt', '<', addMs(ctx.clock.now(), -UNATTACHED_MS)),
    ),
};

export const photoJobs: readonly AnyJob[] = [removePhotoFilesJob, sweepUploadsJob];
