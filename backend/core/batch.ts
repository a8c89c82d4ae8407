import DataLoader from 'dataloader';
import type { Context } from './context.ts';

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
