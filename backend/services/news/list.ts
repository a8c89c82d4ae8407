import { id, instant } from '@buurtbaken/schemas/common';
import { newsCoverageOf } from '@buurtbaken/schemas/neighborhoods';
import type { NewsItem, NewsPage, NewsQuery } from '@buurtbaken/schemas/news';
import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../core/context.ts';
import { readCursor, toPage } from '../../core/paging.ts';
import type { NewsItemsTable } from '../../core/tables/news.ts';
import type { Resident } from '../accounts/viewer.ts';
import { oldestKept } from './items.ts';

const sortKey = z.tuple([instant, id]);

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
  { province = resident.neighborhood.province, kind, cursor, limit }: NewsQuery,
): Promise<NewsPage> {
  const after = readCursor(sortKey, cursor);
  let query = ctx.db
    .selectFrom('newsItems')
    .selectAll()
    .where('province', '=', province)
    .where('publishedAt', '>=', oldestKept(ctx));
  if (kind) query = query.where('kind', '=', kind);
  if (ctx.settings.mode === 'production') query = query.where('isSample', '=', false);
  if (after) {
    query = query.where(sql<boolean>`(published_at, id) < (${new Date(after[0])}, ${after[1]})`);
  }
  const rows = await query
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.publishedAt, row.id], presentItem);
  return { ...page, province, coverage: newsCoverageOf(province) };
}
