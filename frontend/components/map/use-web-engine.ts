import { useEffect, useEffectEvent, useState } from 'react';
import { checkConnection } from '@/services/connectivity';
import { useConnectivity, useIsOnline } from '@/store/connectivity';
import type { MapCanvasProps } from './canvas-props';
import { loadWebEngine, type EngineFactory } from './load-web-engine';
import type { WebEngine } from './web-engine';
import type { WebView } from './web-view';

/** Starting MapLibre holds up the page. A map that is only part of a page lets the rest go first. */
const START_DELAY_MS = { full: 0, inline: 300, still: 600 };

function useIsInSight(element: HTMLElement | null): boolean {
  const [isInSight, setIsInSight] = useState(false);
  useEffect(() => {
    if (!element) return undefined;
    const observer = new IntersectionObserver((entries) =>
      setIsInSight(entries.at(-1)?.isIntersecting ?? false),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, [element]);
  return isInSight;
}

/** Puts MapLibre under the pins once the map is in sight, and keeps its drawing up to date. */
export function useWebEngine(
  container: HTMLElement | null,
  pins: HTMLElement,
  view: WebView,
  { mode, label, scheme, tiles, shapes, onLongPress, onFail }: MapCanvasProps,
): void {
  const [engine, setEngine] = useState<WebEngine | null>(null);
  const isInSight = useIsInSight(container);
  const isOnline = useIsOnline();
  const fail = useEffectEvent(onFail);

  const start = useEffectEvent((createEngine: EngineFactory) => {
    const pose = view.camera.getState();
    if (!container || !pose) return;
    const created = createEngine(container, { mode, label, pose, pins });
    view.attach(created);
    setEngine(created);
  });

  useEffect(() => {
    if (engine || !isInSight) return undefined;
    let isWanted = true;
    const timer = setTimeout(() => {
      loadWebEngine()
        .then((createEngine) => isWanted && start(createEngine))
        .catch(async () => {
          await checkConnection();
          // Offline the pins stay, on bare ground, until the connection is back.
          if (isWanted && useConnectivity.getState().isOnline) fail();
        });
    }, START_DELAY_MS[mode]);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [engine, isInSight, isOnline, mode]);

  useEffect(() => engine?.drawShapes(shapes), [engine, shapes]);
  useEffect(() => engine?.drawStreets(scheme, tiles), [engine, scheme, tiles]);
  useEffect(() => (isOnline ? engine?.mendStreets() : undefined), [engine, isOnline]);
  useEffect(() => onLongPress && engine?.onLongPress(onLongPress), [engine, onLongPress]);
  useEffect(() => engine?.remove, [engine]);
}
