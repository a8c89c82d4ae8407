import * as z from 'zod';
import { day, id, list, moderationState, pageQuery } from './common.ts';
import { DESCRIPTION_LENGTH, TITLE_LENGTH } from './limits.ts';
import { line, paragraph } from './text.ts';
import { dayOf } from './time.ts';
import type { Day } from './time.ts';
import { person } from './users.ts';

export const HELP_POSTS_PER_HOUR = 10;

export const helpType = z.enum(['request', 'offer']);
export type HelpType = z.infer<typeof helpType>;

export const helpCategory = z.enum(['groceries', 'tools', 'pets', 'transport', 'other']);
export type HelpCategory = z.infer<typeof helpCategory>;

const helpStatus = z.enum(['open', 'fulfilled', 'closed', 'hidden']);
export type HelpStatus = z.infer<typeof helpStatus>;

export const helpPost = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  author: person.nullable(),
  neighborhoodId: z.string().nullable(),
  neighborhoodName: z.string().nullable(),
  type: helpType,
  category: helpCategory,
  title: z.string(),
  description: z.string(),
  needBy: z.string().nullable(),
  status: helpStatus,
  moderation: moderationState,
  isMine: z.boolean(),
  createdAt: z.string(),
});
export type HelpPost = z.infer<typeof helpPost>;

export const helpPosts = list(helpPost);

export const helpQuery = pageQuery.extend({
  type: helpType.optional(),
  category: helpCategory.optional(),
});
export type HelpQuery = z.infer<typeof helpQuery>;

export const newHelpPost = z.object({
  id: id.optional(),
  type: helpType,
  category: helpCategory,
  title: line(TITLE_LENGTH),
  description: paragraph(DESCRIPTION_LENGTH).default(''),
  needBy: day.nullable().default(null),
});
export type NewHelpPost = z.infer<typeof newHelpPost>;

export const helpEnding = z.object({ status: helpStatus.extract(['fulfilled', 'closed']) });
export type HelpEnding = z.infer<typeof helpEnding>['status'];

/** A post stays open for the whole of its need-by day, as Amsterdam counts it. */
export function isOverdue(needBy: Day | null, now: Date): boolean {
  return needBy !== null && needBy < dayOf(now);
}
