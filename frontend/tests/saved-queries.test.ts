import { CACHE_MAX_AGE_MS, queryClient } from '@/services/query-client';
import { restoreQueries } from '@/services/query-persistence';
import { userStorage } from '@/services/user-storage';

test.each([
  ['by release 0.1.0 opens', '0.1.0', 0, ['kept']],
  ['in another format is dropped', '0.0.1', 0, undefined],
  ['over a week ago is dropped', '0.1.0', CACHE_MAX_AGE_MS, undefined],
])('a list saved %s', async (_, version, age, expected) => {
  const row = { version, queryKey: ['help'], data: ['kept'], updatedAt: Date.now() - age };
  await userStorage.open();
  userStorage.setItem('query:["help"]', JSON.stringify(row));
  queryClient.clear();

  restoreQueries();

  expect(queryClient.getQueryData(['help'])).toEqual(expected);
});
