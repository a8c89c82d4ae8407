import * as z from 'zod';
import { problem } from './errors.ts';
import { point } from './geo.ts';
import { DISPLAY_NAME_LENGTH, SIGN_IN_CODE_DIGITS } from './limits.ts';
import { neighborhood, neighborhoodId, postcode } from './neighborhoods.ts';
import { line } from './text.ts';

export const HOME_CHANGES_PER_DAY = 5;
export const SIGN_IN_CODE_MINUTES = 10;
export const SIGN_IN_CODE_TRIES = 5;
export const BACKUP_CODE_DIGITS = 20;

export const language = z.enum(['nl', 'en']);
export type Language = z.infer<typeof language>;

export const badge = z.enum(['star', 'heart', 'shield', 'sun', 'anchor', 'feather']);
export type Badge = z.infer<typeof badge>;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .refine((value) => value.length <= 254 && z.regexes.email.test(value), problem('email_format'));

export const codeRequest = z.object({ email, language: language.default('nl') });
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeVerification = z.object({
  email,
  code: z
    .string()
    .overwrite((value) => value.replace(/[\s-]/g, ''))
    .refine(
      (value) =>
        [SIGN_IN_CODE_DIGITS, BACKUP_CODE_DIGITS].some((digits) => value.length === digits) &&
        /^\d+$/.test(value),
      problem('code_format'),
    ),
});
export type CodeVerification = z.infer<typeof codeVerification>;

/** A point, a postcode or a neighbourhood. With a postcode, a neighbourhood says which place. */
const homeChoice = z
  .object({ ...point.shape, postcode, neighborhoodId })
  .partial()
  .refine(
    (home) =>
      (home.lat !== undefined && home.lng !== undefined) ||
      home.postcode !== undefined ||
      home.neighborhoodId !== undefined,
    problem('required'),
  );
export type HomeChoice = z.infer<typeof homeChoice>;

export const displayName = line(DISPLAY_NAME_LENGTH);

export const profileChange = z
  .object({ displayName, home: homeChoice, language, badge: badge.nullable() })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;

/** The signed-in user. Without a name or a neighbourhood, onboarding is still to do. */
export const user = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(['resident', 'moderator']),
  language,
  neighborhoodId: z.string().nullable(),
  neighborhood: neighborhood.nullable(),
  home: point.nullable(),
  postcode: z.string().nullable(),
  badge: badge.nullable(),
  isSubscriber: z.boolean(),
  subscriptionExpiresAt: z.string().nullable(),
  suspendedUntil: z.string().nullable(),
  deletionRequestedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

/** All that residents learn of each other. The field that holds it is null after erasure. */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  badge: badge.nullable(),
  neighborhoodName: z.string().nullable(),
});
export type Person = z.infer<typeof person>;
