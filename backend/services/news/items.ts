import { hash } from 'node:crypto';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Tables } from '../../core/tables/index.ts';
import type { Article } from './read-feed.ts';
import type { NewsSource } from './sources.ts';
import { thumbnailKey } from './thumbnails.ts';

export const NEWS_DAYS = 14;

export interface AddedItem {
  id: string;
  images: URL[];
}

export function oldestKept(ctx: Context): Date {
  return addMs(ctx.clock.now(), -NEWS_DAYS * DAY_MS);
}

/** Adds the articles that are new, and follows corrections to the headlines of the others. */
export async function storeArticles(
  ctx: Context,
  { id: sourceId, name: source, kind, province }: NewsSource,
  articles: readonly Article[],
): Promise<AddedItem[]> {
  const now = ctx.clock.now();
  const added: AddedItem[] = [];
  for (const { key, title, url, images, publishedAt: claimed } of articles) {
    if (claimed < oldestKept(ctx)) continue;
    const feedKey = hash('sha256', key, 'base64url');
    // A date in the future would pin the item to the top of the list.
    const publishedAt = claimed > now ? now : claimed;
    const item = await ctx.db
      .insertInto('newsItems')
      .values({ sourceId, feedKey, source, kind, province, title, url, publishedAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (item) {
      added.push({ id: item.id, images });
      continue;
    }
    await ctx.db
      .updateTable('newsItems')
      .set({ title })
      .where((eb) => eb.and({ sourceId, feedKey }))
      .where('title', '<>', title)
      .execute();
  }
  return added;
}

/** Files go first, so that a run cut short leaves none that no row knows of. */
export async function removeItems(
  ctx: Context,
  which: ExpressionOrFactory<Tables, 'newsItems', SqlBool>,
): Promise<void> {
  const items = await ctx.db.selectFrom('newsItems').select('id').where(which).execute();
  for (const { id } of items) {
    await ctx.files.remove(thumbnailKey(id));
    await ctx.db.deleteFrom('newsItems').where('id', '=', id).execute();
  }
}
