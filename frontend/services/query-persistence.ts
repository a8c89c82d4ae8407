import type { Query, QueryKey } from '@tanstack/react-query';
import { CACHE_MAX_AGE_MS, queryClient } from './query-client';
import { userStorage } from './user-storage';

const PREFIX = 'query:';
const SAVE_DELAY_MS = 250;
// Android reads no row over 2 MB and keeps 6 MB in all; browsers keep about 5 MB.
const MAX_CHARACTERS = { row: 1_000_000, total: 2_400_000 };
const MAX_ROWS = 150;
/** The release that last changed a reply so that older copies no longer fit. Those are dropped. */
const FORMAT = '0.1.0';

interface Row {
  version: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const storedKeys = (): string[] => userStorage.keys().filter((key) => key.startsWith(PREFIX));

const written = new WeakMap<Query['state'], string>();

/** Only a query that has changed is written out again. */
function rowOf({ queryKey, state }: Query): string {
  const row: Row = { version: FORMAT, queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  const json = written.get(state) ?? JSON.stringify(row);
  written.set(state, json);
  return json;
}

/** One row per query, newest first until the room is used. `meta: { persist: false }` opts out. */
function saveQueries(): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({
      predicate: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
    })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_ROWS);

  const kept = new Map<string, string>();
  let room = MAX_CHARACTERS.total;
  for (const query of queries) {
    const json = rowOf(query);
    if (json.length > Math.min(room, MAX_CHARACTERS.row)) continue;
    room -= json.length;
    kept.set(PREFIX + query.queryHash, json);
  }

  for (const key of storedKeys()) if (!kept.has(key)) userStorage.removeItem(key);
  for (const [key, json] of kept) userStorage.setItem(key, json);
}

/** Restored data shows at once, and is fetched again as soon as a screen asks for it. */
export function restoreQueries(): void {
  for (const key of storedKeys()) {
    const row = JSON.parse(userStorage.getItem(key) ?? '{}') as Row;
    if (row.version === FORMAT && Date.now() - row.updatedAt < CACHE_MAX_AGE_MS) {
      queryClient.setQueryData(row.queryKey, row.data, { updatedAt: row.updatedAt });
    }
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the cache shortly after each change, until the returned function is called. */
export function persistQueries(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      saveQueries();
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
