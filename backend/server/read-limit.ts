import { addMs, MINUTE_MS } from '@buurtbaken/schemas/time';
import type { Context } from '../core/context.ts';
import { tooManyRequests } from '../core/errors.ts';

/** A mobile network puts many phones behind one address, and each of them loads tiles and photos. */
const ACCOUNTS_PER_NETWORK = 10;

/** Each counts one read, and refuses past the limit. */
export interface ReadLimit {
  byAccount(userId: string): void;
  byNetwork(network: string): void;
}

/**
 * Counted in this server's memory, since a count in the database would cost more than the read.
 * All counts start again together, so only the callers of one minute are remembered.
 */
export function createReadLimit({ clock, settings: { readsPerMinute } }: Context): ReadLimit {
  const reads = new Map<string, number>();
  let resetsAt = new Date(0);

  function count(caller: string, max: number): void {
    if (max === 0) return;
    const now = clock.now();
    if (now.getTime() >= resetsAt.getTime()) {
      reads.clear();
      resetsAt = addMs(now, MINUTE_MS);
    }
    const earlier = reads.get(caller) ?? 0;
    if (earlier >= max) throw tooManyRequests(resetsAt);
    reads.set(caller, earlier + 1);
  }

  return {
    byAccount: (userId) => count(userId, readsPerMinute),
    byNetwork: (network) => count(network, readsPerMinute * ACCOUNTS_PER_NETWORK),
  };
}
