import { SIGN_IN_CODE_DIGITS } from '@buurtbaken/schemas/limits';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import {
  BACKUP_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
  SIGN_IN_CODE_TRIES,
} from '@buurtbaken/schemas/users';
import type { CodeRequest, CodeVerification, Language, Session } from '@buurtbaken/schemas/users';
import { sql } from 'kysely';
import type { Insertable } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { refund, spend, startAnew } from '../../core/rate-limit.ts';
import type { RateLimit } from '../../core/rate-limit.ts';
import { randomDigits, sign } from '../../core/secrets.ts';
import type { CodesTable } from '../../core/tables/accounts.ts';
import { presentUser } from './profile.ts';
import { startSession } from './sessions.ts';
import { signInMail } from './sign-in-mail.ts';

const CODE_LIFETIME_MS = SIGN_IN_CODE_MINUTES * MINUTE_MS;
/** No longer than a code lasts: an address that is refused another mail has a valid one. */
const UNUSED_CODES: RateLimit = { name: 'codes', max: 5, windowMs: CODE_LIFETIME_MS };
/** Counted per address and not per code, so that asking for a new code buys no guesses. */
const WRONG_GUESSES: readonly RateLimit[] = [
  { name: 'guesses-hourly', max: 10, windowMs: HOUR_MS },
  { name: 'guesses-daily', max: 20, windowMs: DAY_MS },
];

const emailHashOf = (ctx: Context, email: string): string => sign(ctx, 'email', email);
const codeHashOf = (ctx: Context, { email, code }: CodeVerification): string =>
  sign(ctx, 'code', email, code);

function codeRow(
  ctx: Context,
  { email, language }: CodeRequest,
  code: string,
): Insertable<CodesTable> {
  return {
    emailHash: emailHashOf(ctx, email),
    codeHash: codeHashOf(ctx, { email, code }),
    language,
    expiresAt: addMs(ctx.clock.now(), CODE_LIFETIME_MS),
  };
}

async function issueShortCode(ctx: Context, request: CodeRequest): Promise<string> {
  const code = randomDigits(SIGN_IN_CODE_DIGITS);
  const row = { ...codeRow(ctx, request, code), tries: 0 };
  await ctx.db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
  return code;
}

/**
 * Anyone can spend an address's guesses, or end its short code by asking for another. A backup
 * code is too long to guess, so it needs no such limit, and later codes leave it valid.
 */
async function issueBackupCode(ctx: Context, request: CodeRequest): Promise<string> {
  const code = randomDigits(BACKUP_CODE_DIGITS);
  await ctx.db
    .insertInto('backupCodes')
    .values(codeRow(ctx, request, code))
    .execute();
  return code;
}

/** Never looks at the accounts, so neither the reply nor its timing tells who has one. */
export async function sendCode(ctx: Context, request: CodeRequest): Promise<void> {
  const isRepeat = (await spend(ctx, UNUSED_CODES, request.email)) > 1;
  const code = await issueShortCode(ctx, request);
  const backupCode = isRepeat ? await issueBackupCode(ctx, request) : undefined;
  try {
    await ctx.mailer.send(signInMail(request, code, backupCode));
  } catch (error) {
    await refund(ctx, UNUSED_CODES, request.email);
    throw error;
  }
}

/** The language in which the code was asked for, if the code is right. */
type CodeCheck = (tx: Context, verification: CodeVerification) => Promise<Language | undefined>;

const checkShortCode: CodeCheck = async (tx, verification) => {
  const pending = await tx.db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('emailHash', '=', emailHashOf(tx, verification.email))
    .where('tries', '<', SIGN_IN_CODE_TRIES)
    .where('expiresAt', '>', tx.clock.now())
    .returning(['codeHash', 'language'])
    .executeTakeFirst();
  if (pending?.codeHash !== codeHashOf(tx, verification)) return undefined;
  for (const limit of WRONG_GUESSES) await refund(tx, limit, verification.email);
  return pending.language;
};

const checkBackupCode: CodeCheck = async (tx, verification) => {
  const used = await tx.db
    .deleteFrom('backupCodes')
    .where('emailHash', '=', emailHashOf(tx, verification.email))
    .where('codeHash', '=', codeHashOf(tx, verification))
    .where('expiresAt', '>', tx.clock.now())
    .returning('language')
    .executeTakeFirst();
  return used?.language;
};

async function admit(tx: Context, email: string, language: Language): Promise<Session> {
  for (const table of ['signInCodes', 'backupCodes'] as const)
    await tx.db.deleteFrom(table).where('emailHash', '=', emailHashOf(tx, email)).execute();
  await startAnew(tx, UNUSED_CODES, email);
  const user = await tx.db
    .insertInto('users')
    .values({ email, language, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { token: await startSession(tx, user.id), user: presentUser(tx, user) };
}

export async function verifyCode(ctx: Context, verification: CodeVerification): Promise<Session> {
  const { email, code } = verification;
  const isShort = code.length === SIGN_IN_CODE_DIGITS;
  // Paid before the check, so that guesses sent at once cannot all slip under the limit.
  if (isShort) for (const limit of WRONG_GUESSES) await spend(ctx, limit, email);
  const session = await transaction(ctx, async (tx) => {
    const language = await (isShort ? checkShortCode : checkBackupCode)(tx, verification);
    return language && admit(tx, email, language);
  });
  if (!session) throw new Refusal('invalid_code', 'This code is wrong, used or expired.');
  return session;
}
