import type { List } from '@buurtbaken/schemas/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** Takes items out of a paged list at once, so that they are gone even if no refresh follows. */
export function dropFromPages<Item>(queryKey: QueryKey, isGone: (item: Item) => boolean): void {
  queryClient.setQueryData<InfiniteData<List<Item>>>(
    queryKey,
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
