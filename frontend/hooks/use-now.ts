import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { useSyncExternalStore } from 'react';

const TICK_MS = MINUTE_MS / 2;
let now = new Date();

function readClock(): Date {
  if (Math.abs(Date.now() - now.getTime()) >= TICK_MS) now = new Date();
  return now;
}

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The present to within a minute, for what ages on screen. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, readClock);
}
