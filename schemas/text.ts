import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { problem } from './errors.ts';

export interface Length {
  min: number;
  max: number;
}

/** Room for the longest emoji, yet a bound on letters under endless accents. */
const CODE_UNITS_PER_CHARACTER = 16;
// Control characters and lone surrogates cannot be stored; direction overrides disguise text.
export const UNSAFE = /[^\P{Cc}\n\t]|\p{Cs}|[\u202a-\u202e\u2066-\u2069]/u;
const READABLE = /[^\s\u00ad\u115f\u1160\u200b-\u200f\u2060\u2800\u3164\ufe0f]/;

/** Length as people count it: an emoji is one character, however many code points it takes. */
export function characterCount(value: string): number {
  return countGraphemes(value);
}

function limitedText({ min, max }: Length, tidy: (value: string) => string): z.ZodString {
  return z
    .string()
    .refine((value) => value.length <= max * CODE_UNITS_PER_CHARACTER, {
      ...problem('too_long', max),
      abort: true,
    })
    .overwrite((value) => tidy(value).trim().normalize('NFC'))
    .refine((value) => !UNSAFE.test(value), problem('bad_characters'))
    .refine((value) => min === 0 || READABLE.test(value), problem('required'))
    .refine((value) => characterCount(value) >= min, problem('too_short', min))
    .refine((value) => characterCount(value) <= max, problem('too_long', max))
    .meta({ minLength: min, maxLength: max });
}

/** One line of text, such as a title. Runs of white space become one space. */
export function line(length: Length): z.ZodString {
  return limitedText(length, (value) => value.replace(/\s+/g, ' '));
}

/** Text that may hold line breaks. */
export function paragraph(length: Length): z.ZodString {
  return limitedText(length, (value) => value.replace(/\r\n?/g, '\n'));
}

/** Lower case without accents or punctuation, so that "Café" and "cafe" compare equal. */
export function searchForm(value: string): string {
  return value
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
