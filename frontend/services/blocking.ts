import { queryClient } from './query-client';

/** Any cached list may hold the posts or the score of someone just blocked, so all are dropped. */
export function applyBlockChange({ isBlocked }: { isBlocked: boolean }): Promise<void> {
  return isBlocked ? queryClient.resetQueries() : queryClient.invalidateQueries();
}
