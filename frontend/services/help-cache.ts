import type { HelpPost, HelpType } from '@buurtbaken/schemas/help';
import { dropFromPages } from './cached-pages';
import { queryClient } from './query-client';

export const helpKeys = {
  lists: ['help', 'list'] as const,
  list: (name: HelpType | 'mine') => ['help', 'list', name] as const,
  post: (id: string) => ['help', 'post', id] as const,
};

/** The reply to one of the user's own writes. */
export function applyHelpPost(post: HelpPost): void {
  queryClient.setQueryData(helpKeys.post(post.id), post);
  void queryClient.invalidateQueries({ queryKey: helpKeys.lists });
}

export function unlistHelpPost(id: string): Promise<void> {
  return dropFromPages<HelpPost>(helpKeys.lists, (post) => post.id === id);
}

/** For a post that was closed, hidden, restored or deleted: the server says anew what to show. */
export function forgetHelpPost({ id }: { id: string }): void {
  void queryClient.resetQueries({ queryKey: helpKeys.post(id) });
  void unlistHelpPost(id);
}
