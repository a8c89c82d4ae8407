import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { useSyncExternalStore } from 'react';

const TICK_MS = MINUTE_MS / 2;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = new Date();

/** Timers stand still while the app sleeps, so a render may find the last tick too old. */
function readClock(): Date {
  if (Math.abs(Date.now() - now.getTime()) >= TICK_MS) now = new Date();
  return now;
}

function tick(): void {
  now = new Date();
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(tick, TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The present to within half a minute, for what ages on screen. All callers share one timer. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, readClock);
}
