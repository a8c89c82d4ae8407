import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import { CompiledQuery } from 'kysely';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { batched } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import { OperatorError, Refusal } from '../../core/errors.ts';
import { disconnect, room } from '../../core/realtime.ts';
import { hashToken, randomToken } from '../../core/secrets.ts';
import type { Tables } from '../../core/tables/index.ts';
import type { Viewer } from './viewer.ts';

/** A session ends once it has gone unused for `idle` days, and after `max` whatever its use. */
export const SESSION_DAYS = { idle: 60, max: 180 } as const;

const SESSIONS_PER_QUERY = 64;

const RENEWED_EXPIRY = `least(
  $2::timestamptz + interval '${SESSION_DAYS.idle * 24} hours',
  s.started_at + interval '${SESSION_DAYS.max * 24} hours')`;

// Runs before every request, so it is written out once instead of being built each time.
const VIEWERS_BY_TOKEN = `
  select u.id, u.email, u.display_name, u.role, u.language, u.neighborhood_id, u.home_lat,
    u.home_lng, u.postcode, u.badge, u.subscription_expires_at, u.suspended_until,
    u.deletion_requested_at, u.created_at, s.token_hash as session_id,
    array(select blocked_id::text from blocks where blocker_id = u.id) as blocked_ids,
    s.expires_at + interval '24 hours' <= ${RENEWED_EXPIRY} as needs_renewal
  from sessions s join users u on u.id = s.user_id
  where s.token_hash = any($1) and s.expires_at > $2`;

const RENEW = `update sessions s set expires_at = ${RENEWED_EXPIRY} where token_hash = any($1)`;

const viewerBySession = batched(async (ctx, sessionIds: readonly string[]) => {
  const now = ctx.clock.now();
  const { rows } = await ctx.db.executeQuery<Viewer & { needsRenewal: boolean }>(
    CompiledQuery.raw(VIEWERS_BY_TOKEN, [sessionIds, now]),
  );
  // At most once a day for each session, so that nearly every request only reads.
  const due = rows.filter((row) => row.needsRenewal).map((row) => row.sessionId);
  if (due.length > 0) await ctx.db.executeQuery(CompiledQuery.raw(RENEW, [due, now]));
  return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
}, SESSIONS_PER_QUERY);

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  const startedAt = ctx.clock.now();
  const expiresAt = addMs(startedAt, SESSION_DAYS.idle * DAY_MS);
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, startedAt, expiresAt })
    .execute();
  return token;
}

export async function authenticate(ctx: Context, token: unknown): Promise<Viewer> {
  const viewer = typeof token === 'string' && (await viewerBySession(ctx, hashToken(token)));
  if (!viewer) throw new Refusal('unauthorized', 'Sign in first.');
  return viewer;
}

/** Also closes their sockets, on every server. Returns how many have ended. */
export async function endSessions(
  ctx: Context,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<number> {
  const ended = await ctx.db.deleteFrom('sessions').where(which).returning('tokenHash').execute();
  disconnect(
    ctx,
    ended.map(({ tokenHash }) => room.session(tokenHash)),
  );
  return ended.length;
}

export async function signOut(ctx: Context, { sessionId }: Viewer): Promise<void> {
  await endSessions(ctx, (eb) => eb('tokenHash', '=', sessionId));
}

export async function signOutEverywhere(ctx: Context, userId: string): Promise<void> {
  await endSessions(ctx, (eb) => eb('userId', '=', userId));
}

/** For the operator: ends the sessions of one address, or of everyone. Returns how many. */
export async function revokeSessions(ctx: Context, email?: string): Promise<number> {
  if (email === undefined) return endSessions(ctx, (eb) => eb.lit(true));
  const { id } = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new OperatorError(`${email} has no account.`));
  return endSessions(ctx, (eb) => eb('userId', '=', id));
}
