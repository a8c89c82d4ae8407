import { DAY_MS } from '@buurtbaken/schemas/time';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { hasCode } from '@/lib/api-error';

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What was deleted, hidden or blocked must not live on in the cache.
      if (hasCode(error, 'not_found', 'forbidden')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failures, error) => failures < 1 && hasCode(error, 'unavailable'),
    },
    // By default, writes made offline would be sent later by themselves.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
