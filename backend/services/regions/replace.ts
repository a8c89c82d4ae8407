import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { OperatorError } from '../../core/errors.ts';
import { PLACEMENTS } from './placements.ts';

/** Holds the region's id, followed during a change by the table and row that it has reached. */
const STATE_KEY = 'region';
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

/** Returns whether more is left. The lock makes servers take turns, each doing the next batch. */
async function placeNextBatch(tx: Context, mayBegin: boolean): Promise<boolean> {
  const { value } = await tx.db
    .selectFrom('serverState')
    .select('value')
    .where('key', '=', STATE_KEY)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (value === tx.region.id) return false;

  const [regionId, ...progress] = value.split(' ');
  const isUnderWay = regionId === tx.region.id;
  if (!isUnderWay && !mayBegin) {
    throw new OperatorError(
      'Another server is starting with a different region. Give all servers the same one.',
    );
  }
  if (!isUnderWay) tx.log.warn('The region has changed. Placing residents and posts again.');

  const [table = '0', afterId = BEFORE_ALL_IDS] = isUnderWay ? progress : [];
  const place = PLACEMENTS[Number(table)];
  const lastId = await place?.(tx, afterId);
  const next = lastId ? [table, lastId] : [Number(table) + 1];
  await tx.db
    .updateTable('serverState')
    .set({ value: [tx.region.id, ...(place ? next : [])].join(' ') })
    .where('key', '=', STATE_KEY)
    .execute();
  return place !== undefined;
}

/**
 * After a change of region, gives everything its areas again from its coordinates, since CBS
 * reuses codes. Each batch commits with its progress, so an interrupted start carries on.
 */
export async function placeEverythingAgain(ctx: Context): Promise<void> {
  await ctx.db
    .insertInto('serverState')
    .values({ key: STATE_KEY, value: ctx.region.id })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .execute();
  let isUnfinished = await transaction(ctx, (tx) => placeNextBatch(tx, true));
  while (isUnfinished) isUnfinished = await transaction(ctx, (tx) => placeNextBatch(tx, false));
}
