import * as z from 'zod';
import { addMs, DAY_MS } from './time.ts';

/** How long a resident can change their mind. The law allows 30 days in all. */
export const DELETION_GRACE_DAYS = 14;

export const deletionRequest = z.object({ requestedAt: z.string(), erasesAt: z.string() });
export type DeletionRequest = z.infer<typeof deletionRequest>;

/** A resident's own data, with one key for each kind. */
export const personalData = z.looseObject({ exportedAt: z.string() });
export type PersonalData = z.infer<typeof personalData>;

export function erasureTime(requestedAt: Date | string): Date {
  return addMs(new Date(requestedAt), DELETION_GRACE_DAYS * DAY_MS);
}
