import type { List } from '@buurtbaken/schemas/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** Takes items out of paged lists at once, since reading those again may fail or wait. */
export async function dropFromPages<Item>(
  queryKey: QueryKey,
  isGone: (item: Item) => boolean,
): Promise<void> {
  // A reply that is under way may predate this news.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<InfiniteData<List<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => !isGone(item)),
        })),
      },
  );
  void queryClient.invalidateQueries({ queryKey });
}
