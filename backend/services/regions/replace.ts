import type { Context } from '../../core/context.ts';

export async function placeEverythingAgain(ctx: Context): Promise<void> {
  await ctx.db
    .insertInto('serverState')
    .values({ key: 'region', value: ctx.region.id })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value: ctx.region.id }))
    .execute();
}
