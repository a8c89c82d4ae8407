import type { Province } from '@buurtbaken/schemas/neighborhoods';
import { newsPage, type NewsKind, type NewsPage } from '@buurtbaken/schemas/news';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

const newsKeys = {
  list: (province: Province, kind?: NewsKind) => ['news', province, kind ?? 'all'] as const,
};

export function useNews(province: Province, kind?: NewsKind): PagedQuery<NewsPage> {
  return usePagedQuery({
    queryKey: newsKeys.list(province, kind),
    path: '/news',
    schema: newsPage,
    query: { province, kind },
  });
}
