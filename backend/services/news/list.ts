import { newsCoverageOf } from '@buurtbaken/schemas/neighborhoods';
import type { NewsItem, NewsPage, NewsQuery } from '@buurtbaken/schemas/news';
import type { Selectable } from 'kysely';
import type { Context } from '../../core/context.ts';
import { newestFirst } from '../../core/paging.ts';
import type { NewsItemsTable } from '../../core/tables/news.ts';
import type { Resident } from '../accounts/viewer.ts';
import { oldestKept } from './items.ts';

function presentItem(row: Selectable<NewsItemsTable>): NewsItem {
  return {
    id: row.id,
    kind: row.kind,
    province: row.province,
    title: row.title,
    source: row.source,
    url: row.url,
    imageUrl: row.hasThumbnail ? `/news/${row.id}/thumbnail` : null,
    publishedAt: row.publishedAt.toISOString(),
    isSample: row.isSample,
  };
}

export async function listNews(
  ctx: Context,
  resident: Resident,
  { province = resident.neighborhood.province, kind, ...page }: NewsQuery,
): Promise<NewsPage> {
  let query = ctx.db
    .selectFrom('newsItems')
    .selectAll()
    .where('province', '=', province)
    .where('publishedAt', '>=', oldestKept(ctx));
  if (kind) query = query.where('kind', '=', kind);
  if (ctx.settings.mode === 'production') query = query.where('isSample', '=', false);
  const items = await newestFirst(query, 'publishedAt', page, presentItem);
  return { ...items, province, coverage: newsCoverageOf(province) };
}
