import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { download } from '../../core/download.ts';
import { removeItems, storeArticles } from './items.ts';
import type { AddedItem } from './items.ts';
import { readFeed } from './read-feed.ts';
import type { NewsSource } from './sources.ts';
import { copyThumbnails } from './thumbnails.ts';

export const FEED_LIMITS = { maxBytes: 2 * 2 ** 20, timeoutMs: 15_000 };

/**
 * Drops what was gathered from sources that have since been switched off, removed or changed. A
 * changed source is then read anew, so that `headlinesOnly`, for one, applies to all its items.
 */
async function forgetOtherSources(ctx: Context, sources: readonly NewsSource[]): Promise<void> {
  const current = sources.map((source) => JSON.stringify(source));
  await ctx.db
    .deleteFrom('newsFetches')
    .where(sql<boolean>`settings <> all(${current}::text[])`)
    .execute();
  const known = ctx.db.selectFrom('newsFetches').select('sourceId');
  await removeItems(ctx, (eb) => eb('isSample', '=', false).and('sourceId', 'not in', known));
}

async function gatherSource(ctx: Context, source: NewsSource): Promise<AddedItem[]> {
  const validators = await ctx.db
    .selectFrom('newsFetches')
    .select(['etag', 'lastModified'])
    .where('sourceId', '=', source.id)
    .executeTakeFirst();
  const answer = await download(source.url, { ...FEED_LIMITS, validators });
  if (!answer) return [];

  const { articles, leftOut } = readFeed(answer.bytes, source.url, answer.contentType);
  if (leftOut.length > 0) {
    const details = { source: source.id, count: leftOut.length, causes: leftOut.slice(0, 3) };
    ctx.log.warn(details, 'news items left out');
  }
  return transaction(ctx, async (tx) => {
    await tx.db
      .insertInto('newsFetches')
      .values({ sourceId: source.id, settings: JSON.stringify(source), ...answer.validators })
      .onConflict((conflict) => conflict.column('sourceId').doUpdateSet(answer.validators))
      .execute();
    return storeArticles(tx, source, articles);
  });
}

/** One source at a time, to bound memory; and headlines before thumbnails, which are slower. */
export async function gatherNews(ctx: Context, sources: readonly NewsSource[]): Promise<void> {
  const enabled = sources.filter((source) => source.enabled);
  await forgetOtherSources(ctx, enabled);

  const added = new Map<NewsSource, AddedItem[]>();
  for (const source of enabled) {
    try {
      added.set(source, await gatherSource(ctx, source));
    } catch (error) {
      ctx.log.warn({ source: source.id, cause: (error as Error).message }, 'news source failed');
    }
  }
  for (const [source, items] of added) await copyThumbnails(ctx, source, items);
}
