import * as z from 'zod';
import { id } from './common.ts';
import { paragraph } from './text.ts';

export const FEEDBACK_LENGTH = { min: 1, max: 2000 } as const;

export const newFeedback = z.object({
  id: id.optional(),
  text: paragraph(FEEDBACK_LENGTH),
  screenshotId: id.nullish(),
});
export type NewFeedback = z.infer<typeof newFeedback>;

export const feedback = z.object({ id: z.string(), text: z.string(), createdAt: z.string() });
export type Feedback = z.infer<typeof feedback>;
