import { isUtf8 } from 'node:buffer';
import { TIME_ZONE } from '@buurtbaken/schemas/time';
import { DateTime } from 'luxon';
import ical from 'node-ical';
import type { VEvent } from 'node-ical';
import { OperatorError } from '../../core/errors.ts';

/** The parser reads a time without a zone in the file's first zone, or else in the server's own. */
const DEFAULT_ZONE = `BEGIN:VTIMEZONE\nTZID:${TIME_ZONE}\nEND:VTIMEZONE`;

function decode(bytes: Buffer): string {
  // Some programs fold a line in the middle of a character, so lines are joined before decoding.
  const unfolded = Buffer.from(bytes.toString('latin1').replace(/(\r\n?|\n)[ \t]/g, ''), 'latin1');
  if (!isUtf8(unfolded)) throw new OperatorError('It is not UTF-8 text. Export it again as UTF-8.');
  return new TextDecoder()
    .decode(unfolded)
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}

/** A file that was cut off would look like one from which events were removed. */
function refuseIfIncomplete(text: string): void {
  const count = (line: string): number => `\n${text}`.split(`\n${line}`).length - 1;
  if (text === '') throw new OperatorError('It is empty.');
  if (!text.startsWith('BEGIN:VCALENDAR')) {
    throw new OperatorError('It is not an iCalendar file: it does not start with BEGIN:VCALENDAR.');
  }
  if (count('BEGIN:VCALENDAR') > 1) {
    throw new OperatorError('It holds several calendars. List each as a source of its own.');
  }
  if (count('END:VCALENDAR') !== 1 || count('BEGIN:') !== count('END:')) {
    throw new OperatorError('It is incomplete: a BEGIN line has no END line.');
  }
}

async function parseEvents(text: string): Promise<VEvent[]> {
  try {
    const components = await ical.async.parseICS(text.replace('\n', `\n${DEFAULT_ZONE}\n`));
    return Object.values(components).filter((component) => component?.type === 'VEVENT');
  } catch (error) {
    throw new OperatorError(`It is not valid iCalendar: ${(error as Error).message.slice(0, 200)}`);
  }
}

function isDate(value: string): boolean {
  return /^\d{8}(T\d{6}Z?)?$/.test(value) && DateTime.fromISO(value, { zone: 'UTC' }).isValid;
}

/**
 * The parser drops a rule that it cannot read, takes 31 February for March, and gives up on the
 * whole file over some other dates. These marks let the one event be left out, with its cause.
 */
function markPitfalls(text: string): string {
  return text
    .replace(/^RRULE[:;]/gm, 'X-HAD-RULE:yes\n$&')
    .replace(/^(?:DTSTART|DTEND|EXDATE)[:;].*/gm, (line) => {
      const valueAt = line.lastIndexOf(':') + 1;
      const values = line.slice(valueAt).replace(/\s/g, '');
      const isValid = values.split(',').every((value) => value === '' || isDate(value));
      return isValid ? line.slice(0, valueAt) + values : `X-BAD-DATE:${line.slice(0, 80)}`;
    });
}

/** One entry per UID, with its exceptions. */
export function parseCalendar(bytes: Buffer): Promise<VEvent[]> {
  const text = decode(bytes);
  refuseIfIncomplete(text);
  return parseEvents(markPitfalls(text));
}

type RawProperty = string | { val: string; params: { TZID?: string } };

/** The parser leaves RDATE as text, but reads EXDATE, which is written the same way. */
export async function extraDatesOf(event: VEvent): Promise<Date[]> {
  const lines = [(event.rdate ?? []) as RawProperty | RawProperty[]].flat().map((property) => {
    const { val, params } = typeof property === 'string' ? { val: property, params: {} } : property;
    const starts = val.replace(/\/[^,]*/g, '');
    return `EXDATE${params.TZID ? `;TZID="${params.TZID}"` : ''}:${starts}`;
  });
  if (lines.length === 0) return [];
  const [holder] = await parseEvents(
    ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join('\n'),
  );
  return Object.values(holder?.exdate ?? {});
}
