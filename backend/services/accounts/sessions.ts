import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import { CompiledQuery } from 'kysely';
import { batched } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../core/errors.ts';
import { disconnect, room } from '../../core/realtime.ts';
import { hashToken, randomToken } from '../../core/secrets.ts';
import type { Viewer } from './viewer.ts';

export const SESSION_DAYS = 180;

const SESSIONS_PER_QUERY = 64;

// Runs before every request, so it is written out once instead of being built each time.
const VIEWERS_BY_TOKEN = `
  select u.id, u.email, u.display_name, u.role, u.language, u.neighborhood_id, u.home_lat,
    u.home_lng, u.postcode, u.badge, u.subscription_expires_at, u.suspended_until,
    u.deletion_requested_at, u.created_at, s.token_hash as session_id,
    array(select blocked_id::text from blocks where blocker_id = u.id) as blocked_ids
  from sessions s join users u on u.id = s.user_id
  where s.token_hash = any($1) and s.expires_at > $2`;

const viewerBySession = batched(async (ctx, sessionIds: readonly string[]) => {
  const query = CompiledQuery.raw(VIEWERS_BY_TOKEN, [sessionIds, ctx.clock.now()]);
  const { rows } = await ctx.db.executeQuery<Viewer>(query);
  return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
}, SESSIONS_PER_QUERY);

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = randomToken();
  const expiresAt = addMs(ctx.clock.now(), SESSION_DAYS * DAY_MS);
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

export async function authenticate(ctx: Context, token: unknown): Promise<Viewer> {
  const viewer = typeof token === 'string' && (await viewerBySession(ctx, hashToken(token)));
  if (!viewer) throw new Refusal('unauthorized', 'Sign in first.');
  return viewer;
}

export async function signOut(ctx: Context, { sessionId }: Viewer): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('tokenHash', '=', sessionId).execute();
  disconnect(ctx, room.session(sessionId));
}

export async function signOutEverywhere(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  disconnect(ctx, room.user(userId));
}
