import * as z from 'zod';
import { problem } from './errors.ts';

export const PAGE_SIZE = { default: 30, max: 100 } as const;

// PostgreSQL has no year 0, and nothing in a neighbourhood is planned centuries ahead.
const isPlausibleYear = (value: string): boolean => /^(19|20|21)/.test(value);

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true }).refine(isPlausibleYear, problem('invalid'));
export const day = z.iso.date().refine(isPlausibleYear, problem('invalid'));

/** A query parameter with several values, given once with commas or repeated. */
export function commaSeparated<Output>(
  values: z.ZodType<Output, string[]>,
): z.ZodType<Output, string | string[]> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((value) => [value].flat().flatMap((part) => part.split(',')))
    .pipe(values);
}

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.default),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function list<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Whether moderation lets others see a post. Only its author and moderators see the last two. */
export const moderationState = z.enum(['visible', 'under_review', 'hidden']);
export type ModerationState = z.infer<typeof moderationState>;
