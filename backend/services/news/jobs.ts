import type { AnyJob, Job } from '../../core/jobs.ts';
import { oldestKept, removeItems } from './items.ts';
import { loadNewsSources } from './sources.ts';

export const gatherNewsJob: Job = {
  name: 'gather-news',
  schedule: '*/15 * * * *',
  async run(ctx) {
    if (!ctx.settings.newsGathering) return;
    // Loaded on demand, so that a server that gathers nothing does without the parsers.
    const { gatherNews } = await import('./gather.ts');
    await gatherNews(ctx, await loadNewsSources(ctx.settings.newsSourcesFile));
  },
};

export const expireNewsJob: Job = {
  name: 'expire-news',
  schedule: '41 * * * *',
  run: (ctx) => removeItems(ctx, (eb) => eb('publishedAt', '<', oldestKept(ctx))),
};

export const newsJobs: readonly AnyJob[] = [gatherNewsJob, expireNewsJob];
