import * as z from 'zod';
import { list, pageQuery } from './common.ts';
import { newsCoverage, province, PROVINCES } from './neighborhoods.ts';
import { searchForm } from './text.ts';

export const newsKind = z.enum(['local', 'police']);
export type NewsKind = z.infer<typeof newsKind>;

function officialName(name: string): string {
  const plain = searchForm(name).replace('friesland', 'fryslan');
  return PROVINCES.find((official) => searchForm(official) === plain) ?? name;
}

/** Also takes a province as people type it: "noord holland", "Fryslan" or "Friesland". */
export const provinceName = z.string().max(40).overwrite(officialName).pipe(province);

/** Without a province, the caller's own. Without a kind, both. */
export const newsQuery = pageQuery.extend({
  province: provinceName.optional(),
  kind: newsKind.optional(),
});
export type NewsQuery = z.infer<typeof newsQuery>;

const newsItem = z.object({
  id: z.string(),
  kind: newsKind,
  province,
  title: z.string(),
  source: z.string(),
  url: z.string(),
  /** A path on this server. */
  imageUrl: z.string().nullable(),
  publishedAt: z.string(),
  /** True for the made-up items of local mode. */
  isSample: z.boolean(),
});
export type NewsItem = z.infer<typeof newsItem>;

export const newsPage = list(newsItem).extend({ province, coverage: newsCoverage });
export type NewsPage = z.infer<typeof newsPage>;
