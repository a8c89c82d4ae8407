import { createReadStream } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { PLACE_LENGTH } from '@buurtbaken/schemas/event-rules';
import { eventCategory, eventScope } from '@buurtbaken/schemas/events';
import { point } from '@buurtbaken/schemas/geo';
import { line } from '@buurtbaken/schemas/text';
import * as z from 'zod';
import { download, readAtMost } from '../../core/download.ts';
import { readSettingsFile } from '../../core/settings-file.ts';

export const CALENDAR_LIMITS = { maxBytes: 5 * 2 ** 20, timeoutMs: 30_000 };

export const webUrl: z.ZodType<string, string> = z
  .url({ protocol: /^https?$/, normalize: true })
  .max(2000);

/** A "subscribe" button gives a webcal: address, which stands for a web address. */
export const calendarUrl: z.ZodType<string, string> = z
  .string()
  .overwrite((url) => url.replace(/^webcal:/i, 'https:'))
  .pipe(webUrl);

// Strict, so that a misspelt setting is pointed out and not ignored.
const calendarSource = z
  .strictObject({
    id: z.string().regex(/^[\w-]{1,60}$/, 'must be letters, digits and dashes'),
    name: line(PLACE_LENGTH),
    url: calendarUrl.optional(),
    file: z.string().min(1).optional(),
    municipality: z.string(),
    scope: eventScope,
    category: eventCategory.default('other'),
    free: z.boolean().default(false),
    pin: point.optional(),
    website: webUrl.optional(),
  })
  .refine(({ url, file }) => !url !== !file, 'Give a source either a url or a file');
export type CalendarSource = z.infer<typeof calendarSource>;

const calendarSources = z
  .array(calendarSource)
  .refine(
    (sources) => new Set(sources.map(({ id }) => id)).size === sources.length,
    'Each source needs an id of its own',
  );

/** A source's `file` is relative to the list that names it. */
export async function loadCalendarSources(listFile: string): Promise<CalendarSource[]> {
  const sources = await readSettingsFile(listFile, calendarSources);
  return sources.map((source) => ({
    ...source,
    file: source.file && resolve(dirname(listFile), source.file),
  }));
}

export async function fetchCalendar({
  url,
  file = '',
}: Pick<CalendarSource, 'url' | 'file'>): Promise<Buffer> {
  if (!url) return readAtMost(createReadStream(file), CALENDAR_LIMITS.maxBytes);
  // Always the whole file: also an unchanged one yields new dates as the year ahead moves on.
  return (await download(url, CALENDAR_LIMITS))?.bytes ?? Buffer.alloc(0);
}
