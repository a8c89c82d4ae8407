import type { AnyJob } from '../../core/jobs.ts';
import { eventNoticeJob, eventRemindersJob } from './notices.ts';
import { retireEventsJob } from './upkeep.ts';

export const eventJobs: readonly AnyJob[] = [eventNoticeJob, eventRemindersJob, retireEventsJob];
