import { TIME_ZONE } from '@buurtbaken/schemas/time';
import { DateTime } from 'luxon';

/** Zones that Dutch feeds write and RFC 2822 does not know. */
const OFFSETS: Record<string, string> = { CEST: '+0200', CET: '+0100', UTC: '+0000' };

function asRfc2822(text: string): string {
  return (
    text
      // The weekday adds nothing, and feeds get it wrong.
      .replace(/^[a-z]+,?\s+/i, '')
      .replace(/ (\d:\d\d)/, ' 0$1')
      .replace(/(GMT|UTC)(?=[+-])/, '')
      .replace(/[A-Z]+$/, (zone) => OFFSETS[zone] ?? zone)
      .replace(/([+-]\d\d):(\d\d)$/, '$1$2')
  );
}

/** Reads the dates of RSS and Atom. An ISO time without an offset is Amsterdam's. */
export function readFeedDate(text: string): Date | undefined {
  if (text.length > 60) return undefined;
  const date = /^\d{4}-/.test(text)
    ? DateTime.fromISO(text.replace(' ', 'T').replace(' ', ''), { zone: TIME_ZONE })
    : DateTime.fromRFC2822(asRfc2822(text));
  return date.isValid ? date.toJSDate() : undefined;
}
