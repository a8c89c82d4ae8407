import type { AnyJob, Job } from '../../core/jobs.ts';
import { eventNoticeJob, eventRemindersJob } from './notices.ts';
import { retireEventsJob } from './upkeep.ts';

export const importCalendarsJob: Job = {
  name: 'import-calendars',
  schedule: '17 * * * *',
  async run(ctx) {
    const file = ctx.settings.calendarSourcesFile;
    if (!file) return;
    // Loaded on demand, so that a server without sources does without the parser.
    const { importCalendars } = await import('../calendars/import.ts');
    await importCalendars(ctx, file);
  },
};

export const eventJobs: readonly AnyJob[] = [
  eventNoticeJob,
  eventRemindersJob,
  retireEventsJob,
  importCalendarsJob,
];
