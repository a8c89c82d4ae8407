import type { List } from '@buurtbaken/schemas/common';
import type { HelpPost, HelpType } from '@buurtbaken/schemas/help';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';

export const helpKeys = {
  lists: ['help', 'list'] as const,
  list: (name: HelpType | 'mine') => ['help', 'list', name] as const,
  post: (id: string) => ['help', 'post', id] as const,
};

const refreshLists = (): void => void queryClient.invalidateQueries({ queryKey: helpKeys.lists });

/** The reply to one of the user's own writes. */
export function applyHelpPost(post: HelpPost): void {
  queryClient.setQueryData(helpKeys.post(post.id), post);
  refreshLists();
}

/** Takes a post out of the cached lists at once, since reading them again may fail or wait. */
export async function unlistHelpPost(id: string): Promise<void> {
  // A reply that is under way may predate this news.
  await queryClient.cancelQueries({ queryKey: helpKeys.lists });
  queryClient.setQueriesData<InfiniteData<List<HelpPost>>>(
    { queryKey: helpKeys.lists },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.filter((post) => post.id !== id),
        })),
      },
  );
  refreshLists();
}

/** For when a post was hidden, restored or deleted: the server says anew who may see it. */
export function forgetHelpPost({ id }: { id: string }): void {
  void queryClient.resetQueries({ queryKey: helpKeys.post(id) });
  void unlistHelpPost(id);
}
