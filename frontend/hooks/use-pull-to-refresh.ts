import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): Promise<void>;
}

/** The spinner turns only for the user's own pull, and not for a refresh in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await Promise.allSettled([refresh?.()]);
      setRefreshing(false);
    },
  };
}
