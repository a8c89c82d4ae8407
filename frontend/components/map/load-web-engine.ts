import { APP_PATH } from '@/services/server-address';
import type { EngineOptions, WebEngine } from './web-engine';

export type EngineFactory = (container: HTMLElement, options: EngineOptions) => WebEngine;

// Metro bundles no workers, so this one is served as it comes: in development, from the root.
const WORKER_PATH = `${__DEV__ ? '' : `/${APP_PATH}`}/maplibre-gl-worker.mjs`;

let loading: Promise<EngineFactory> | undefined;

/** Left to itself, MapLibre would fetch its worker only after its own script, and only once. */
async function fetchWorker(): Promise<string> {
  const response = await fetch(WORKER_PATH);
  if (!response.ok) throw new Error(`The map's worker answered ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

/** Fetches MapLibre's two scripts. After a failure, the next call tries again. */
export function loadWebEngine(): Promise<EngineFactory> {
  loading ??= Promise.all([import('./web-engine'), fetchWorker()]).then(
    ([{ createEngine }, workerUrl]): EngineFactory =>
      (container, options) =>
        createEngine(container, workerUrl, options),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
