import { inAmsterdam } from '@buurtbaken/schemas/time';
import { OperatorError } from '../../core/errors.ts';
import { readCalendar } from './read.ts';
import type { CalendarDate } from './read.ts';
import { calendarUrl, fetchCalendar } from './sources.ts';

function describe({ startsAt, endsAt, content: { title, place } }: CalendarDate): string {
  const times = [startsAt, endsAt].map((time) => inAmsterdam(time).toFormat('yyyy-MM-dd HH:mm'));
  return `${times.join(' to ')}  ${title}${place && ` (${place})`}`;
}

/** What an import of this file or address would hold, in Amsterdam time. It stores nothing. */
export async function previewCalendar(fileOrUrl: string, now: Date): Promise<string> {
  try {
    const bytes = await fetchCalendar({
      url: calendarUrl.safeParse(fileOrUrl).data,
      file: fileOrUrl,
    });
    const { dates, notes } = await readCalendar(bytes, now);
    return [...dates.map(describe), ...notes, `Dates to import: ${dates.length}`].join('\n');
  } catch (error) {
    throw new OperatorError(`Cannot import this calendar. ${(error as Error).message}`);
  }
}
