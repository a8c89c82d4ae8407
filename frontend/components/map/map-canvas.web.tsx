import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { cn } from '@/lib/cn';
import { pointAt, viewportOf, type Camera } from '@/lib/map/camera';
import { MAP_PALETTES } from '@/lib/map/palette';
import type { MapCanvasProps } from './canvas-props';
import { useWebEngine } from './use-web-engine';
import { useWebTap } from './use-web-tap';
import { WebMarker } from './web-marker';
import { createWebView } from './web-view';

const createPinLayer = (): HTMLElement =>
  Object.assign(document.createElement('div'), { className: 'absolute left-0 top-0' });

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { ref, scheme, markers, mode, initialTarget, onViewportChange, onPress } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [pins] = useState(createPinLayer);
  const [view] = useState(() => createWebView(initialTarget));
  const tap = useWebTap();
  useWebEngine(container, pins, view, props);
  useImperativeHandle(ref, () => ({ moveTo: view.moveTo }));

  const report = useEffectEvent((camera: Camera) => onViewportChange?.(viewportOf(camera)));
  useEffect(() => view.onRest(report), [view]);

  useEffect(() => {
    if (!container) return undefined;
    container.append(pins);
    const observer = new ResizeObserver(([entry]) => entry && view.resize(entry.contentRect));
    observer.observe(container);
    return () => observer.disconnect();
  }, [container, pins, view]);

  function press(event: MouseEvent): void {
    const camera = view.camera.getState();
    if (!camera || tap.isDrag(event) || event.nativeEvent.composedPath().includes(pins)) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onPress?.(pointAt(camera, { x: event.clientX - left, y: event.clientY - top }));
  }

  return (
    <div
      ref={setContainer}
      data-testid="map"
      className={cn(
        'absolute inset-0 select-none overflow-clip',
        mode !== 'still' && 'cursor-grab touch-none active:cursor-grabbing',
      )}
      style={{ backgroundColor: MAP_PALETTES[scheme].land }}
      onPointerDown={tap.begin}
      onClick={press}
    >
      {createPortal(
        markers.map((marker) => <WebMarker key={marker.key} view={view} marker={marker} />),
        pins,
      )}
    </div>
  );
}
