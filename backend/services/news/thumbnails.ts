import type { Context } from '../../core/context.ts';
import { download } from '../../core/download.ts';
import { notFound } from '../../core/errors.ts';
import { reencode } from '../photos/images.ts';
import type { AddedItem } from './items.ts';
import type { NewsSource } from './sources.ts';

const IMAGE_LIMITS = { maxBytes: 5 * 2 ** 20, timeoutMs: 10_000 };
/** Bounds the time that one source's image host can take from the others. */
const FAILURES_PER_RUN = 3;

export function thumbnailKey(itemId: string): string {
  return `news/${itemId}.jpg`;
}

function isAllowed(source: NewsSource, url: URL): boolean {
  return source.imageHosts.includes(url.host);
}

async function copyThumbnail(
  ctx: Context,
  source: NewsSource,
  itemId: string,
  url: URL,
): Promise<void> {
  const mayRedirectTo = (target: URL): boolean => isAllowed(source, target);
  const image = await download(url.href, { ...IMAGE_LIMITS, mayRedirectTo });
  if (!image) return;
  await ctx.files.put(thumbnailKey(itemId), await reencode(image.bytes, 'thumbnail'));
  await ctx.db
    .updateTable('newsItems')
    .set({ hasThumbnail: true })
    .where('id', '=', itemId)
    .execute();
}

/** Copies thumbnails to our own store, so that no publisher learns who reads the list. */
export async function copyThumbnails(
  ctx: Context,
  source: NewsSource,
  items: readonly AddedItem[],
): Promise<void> {
  if (source.headlinesOnly) return;
  const unlistedHosts = new Set<string>();
  let failures = 0;
  for (const { id, images } of items) {
    const url = images.find((image) => isAllowed(source, image));
    if (!url) {
      for (const { host } of images) unlistedHosts.add(host);
    } else if (failures < FAILURES_PER_RUN) {
      await copyThumbnail(ctx, source, id, url).catch((error: Error) => {
        failures++;
        ctx.log.warn({ source: source.id, cause: error.message }, 'news thumbnail failed');
      });
    }
  }
  if (unlistedHosts.size > 0) {
    const hosts = [...unlistedHosts];
    ctx.log.warn({ source: source.id, hosts }, 'news thumbnails are on hosts outside imageHosts');
  }
}

export async function readThumbnail(ctx: Context, itemId: string): Promise<Buffer> {
  const bytes = await ctx.files.get(thumbnailKey(itemId));
  if (!bytes) throw notFound('thumbnail');
  return bytes;
}
