import DataLoader from 'dataloader';
import { CompiledQuery, sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from './context.ts';

/** Few enough that a busy server still spreads its work over several connections. */
const ASKS_PER_QUERY = 8;

/**
 * Lets requests that arrive together share one query, since the trip to the database costs more
 * than a small read. Nothing is remembered: each answer is read after it was asked for.
 * `readMany` returns one value for each key, in the same order.
 */
export function batched<Key, Value>(
  readMany: (ctx: Context, keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize: number,
): (ctx: Context, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Context, DataLoader<Key, Value>>();
  const options = { cache: false, maxBatchSize, batchScheduleFn: setImmediate };

  return (ctx, key) => {
    let loader = loaders.get(ctx);
    if (!loader)
      loaders.set(ctx, (loader = new DataLoader((keys) => readMany(ctx, keys), options)));
    return loader.load(key);
  };
}

/**
 * A batched query that is built once. `select` must give exactly one row. It reads what a request
 * asks for from the row `ask`, whose columns have the SQL `types`. One failing ask fails all that
 * share its trip, so check the values first.
 */
export function sharedQuery<Ask, Row>(
  types: Record<keyof Ask, string>,
  select: RawBuilder<Row>,
): (ctx: Context, ask: Ask) => Promise<Row> {
  const columns = Object.entries<string>(types).map(([name, type]) => `"${name}" ${type}`);
  const query = sql`
    select answer.*
    from rows from (json_to_recordset(${'[]'}) as (${sql.raw(columns.join())})) with ordinality ask,
      lateral (${select}) answer
    order by ask.ordinality`;
  let compiled: CompiledQuery | undefined;

  return batched(async ({ db }, asks: readonly Ask[]) => {
    compiled ??= query.compile(db);
    const { rows } = await db.executeQuery<Row>(
      CompiledQuery.raw(compiled.sql, compiled.parameters.with(0, JSON.stringify(asks))),
    );
    return rows;
  }, ASKS_PER_QUERY);
}
