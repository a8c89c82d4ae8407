import type { ErrorCode } from '@buurtbaken/schemas/errors';
import { addMs } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { tooManyRequests } from './errors.ts';
import { sign } from './secrets.ts';

export interface RateLimit {
  name: string;
  max: number;
  /** The window opens with the first use. */
  windowMs: number;
  code?: ErrorCode;
}

/** Subjects may be e-mail or IP addresses, so only their keyed hash is stored. */
function counterKey(ctx: Context, limit: RateLimit, subject: string): string {
  return sign(ctx, 'rate', limit.name, subject);
}

/**
 * Counts one use, in the database so that all servers agree, and refuses past the limit. Returns
 * the uses in this window.
 */
export async function spend(ctx: Context, limit: RateLimit, subject: string): Promise<number> {
  const now = ctx.clock.now();
  const isOver = sql`rate_limits.resets_at <= ${now}`;
  const { uses, resetsAt } = await ctx.db
    .insertInto('rateLimits')
    .values({ key: counterKey(ctx, limit, subject), uses: 1, resetsAt: addMs(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${isOver} then 1 else rate_limits.uses + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['uses', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (uses > limit.max) throw tooManyRequests(resetsAt, limit.code);
  return uses;
}

export async function startAnew(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .deleteFrom('rateLimits')
    .where('key', '=', counterKey(ctx, limit, subject))
    .execute();
}

/** Gives back a use that turned out not to count. */
export async function refund(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  await ctx.db
    .updateTable('rateLimits')
    .set({ uses: sql`greatest(uses - 1, 0)` })
    .where('key', '=', counterKey(ctx, limit, subject))
    .execute();
}
