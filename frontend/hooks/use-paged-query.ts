import type { List } from '@buurtbaken/schemas/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import { api, type Query } from '@/services/api';

export type Pages<Page> = InfiniteData<Page, string | null>;
export type PagedQuery<Page> = UseInfiniteQueryResult<Pages<Page>>;

interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  path: string;
  /** The schema of one page. */
  schema: z.ZodType<Page>;
  query?: Query;
  enabled?: boolean;
  /** Goes on showing the last list while that of a new key loads, as when typing a search. */
  keepPrevious?: boolean;
}

/** A list of the API that is read page by page through `nextCursor`. */
export function usePagedQuery<Page extends List<unknown>>({
  queryKey,
  path,
  schema,
  query,
  enabled,
  keepPrevious,
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  return useInfiniteQuery<Page, Error, Pages<Page>, QueryKey, string | null>({
    queryKey,
    enabled,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, schema, { query: { ...query, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
  });
}

export function itemsOf<Item>(data: Pages<List<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
