import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS } from '@buurtbaken/schemas/limits';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import { SIGN_IN_CODE_MINUTES, SIGN_IN_CODE_TRIES } from '@buurtbaken/schemas/users';
import type { CodeRequest, CodeVerification, Session } from '@buurtbaken/schemas/users';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { refund, spend } from '../../core/rate-limit.ts';
import type { RateLimit } from '../../core/rate-limit.ts';
import { sign } from '../../core/secrets.ts';
import { presentUser } from './profile.ts';
import { startSession } from './sessions.ts';
import { signInMail } from './sign-in-mail.ts';

const UNUSED_CODES: RateLimit = { name: 'codes', max: 5, windowMs: 15 * MINUTE_MS };
/** Counted per address and not per code, so that asking for a new code buys no guesses. */
const WRONG_GUESSES: readonly RateLimit[] = [
  { name: 'guesses-hourly', max: 10, windowMs: HOUR_MS },
  { name: 'guesses-daily', max: 20, windowMs: DAY_MS },
];

/** Never looks at the accounts, so neither the reply nor its timing tells who has one. */
export async function sendCode(ctx: Context, request: CodeRequest): Promise<void> {
  const { email, language } = request;
  await spend(ctx, UNUSED_CODES, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const fresh = {
    codeHash: sign(ctx, 'code', email, code),
    language,
    tries: 0,
    expiresAt: addMs(ctx.clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insertInto('signInCodes')
    .values({ emailHash: sign(ctx, 'email', email), ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
  try {
    await ctx.mailer.send(signInMail(request, code));
  } catch (error) {
    await refund(ctx, UNUSED_CODES, email);
    throw error;
  }
}

async function redeemCode(
  tx: Context,
  { email, code }: CodeVerification,
): Promise<Session | undefined> {
  const now = tx.clock.now();
  const emailHash = sign(tx, 'email', email);
  const pending = await tx.db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('emailHash', '=', emailHash)
    .where('tries', '<', SIGN_IN_CODE_TRIES)
    .where('expiresAt', '>', now)
    .returning(['codeHash', 'language'])
    .executeTakeFirst();
  if (pending?.codeHash !== sign(tx, 'code', email, code)) return undefined;

  await tx.db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  for (const limit of [UNUSED_CODES, ...WRONG_GUESSES]) await refund(tx, limit, email);
  const user = await tx.db
    .insertInto('users')
    .values({ email, language: pending.language, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { token: await startSession(tx, user.id), user: presentUser(tx, user) };
}

export async function verifyCode(ctx: Context, verification: CodeVerification): Promise<Session> {
  // Paid before the check, so that guesses sent at once cannot all slip under the limit.
  for (const limit of WRONG_GUESSES) await spend(ctx, limit, verification.email);
  const session = await transaction(ctx, (tx) => redeemCode(tx, verification));
  if (!session) throw new Refusal('invalid_code', 'This code is wrong, used or expired.');
  return session;
}
