import { createStore, type StoreApi } from 'zustand';
import { cameraFor, type Camera, type Size } from '@/lib/map/camera';
import type { MapTarget } from '@/lib/map/viewport';
import type { WebEngine } from './web-engine';

/**
 * What a map on the web looks at. It works without MapLibre, which outweighs the rest of the app,
 * so that pins show and can be opened before the streets are there.
 */
export interface WebView {
  /** Changes with every frame of a move. It is null until the map has a size. */
  camera: StoreApi<Camera | null>;
  resize(size: Size): void;
  moveTo(target: MapTarget): void;
  /** From here on the engine moves the camera. */
  attach(engine: WebEngine): void;
  /** Calls `listener` each time that the camera has come to rest. */
  onRest(listener: (camera: Camera) => void): () => void;
}

export function createWebView(initialTarget: MapTarget): WebView {
  const camera = createStore<Camera | null>(() => null);
  const atRest = createStore<Camera | null>(() => null);
  let firstTarget = initialTarget;
  let engine: WebEngine | null = null;

  function jumpTo(next: Camera): void {
    camera.setState(next, true);
    atRest.setState(next, true);
  }

  return {
    camera,
    resize({ width, height }) {
      const current = camera.getState();
      // A map on a screen that is out of sight keeps its view.
      if (width === 0 || height === 0) return;
      if (width === current?.width && height === current.height) return;
      jumpTo(cameraFor(current ?? firstTarget, { width, height }));
      engine?.resize();
    },
    moveTo(target) {
      const current = camera.getState();
      if (!current) firstTarget = target;
      else if (engine) engine.easeTo(cameraFor(target, current));
      else jumpTo(cameraFor(target, current));
    },
    attach(next) {
      engine = next;
      engine.onMove((pose) => camera.setState(pose));
      engine.onRest(() => atRest.setState(camera.getState(), true));
    },
    onRest: (listener) => atRest.subscribe((rested) => rested && listener(rested)),
  };
}
