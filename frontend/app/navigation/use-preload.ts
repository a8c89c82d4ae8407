import { useEffect } from 'react';
import type { Preloadable } from './feature';

type Lazy = Pick<Preloadable<object>, 'preload'>;

/** Long enough for the screen in sight to have the network to itself. */
const DELAY_MS = 1500;

/** On the web, fetches the scripts of `screens` one by one, so that each opens at once and offline. */
export function usePreload(screens: Lazy | readonly Lazy[]): void {
  useEffect(() => {
    if (process.env.EXPO_OS !== 'web') return undefined;
    const timer = setTimeout(async () => {
      // A screen that fails here tries again when it is opened.
      for (const screen of [screens].flat()) await screen.preload?.().catch(() => undefined);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [screens]);
}
