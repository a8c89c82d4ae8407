import type { Context } from '../core/context.ts';

/** Refuses with 503 while the database is away. */
export async function checkReady(ctx: Context): Promise<void> {
  await ctx.db.selectFrom('serverState').select('key').limit(1).execute();
}
