import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import type { CanvasMarker } from './canvas-props';
import type { WebMap } from './web-engine';

/** A pointer that travels further, in pixels, was dragging the map. */
const TAP_SLOP = 6;
const KEY_STEPS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-12, 0],
  ArrowRight: [12, 0],
  ArrowUp: [0, -12],
  ArrowDown: [0, 12],
};

interface WebMarkerProps {
  map: WebMap;
  marker: CanvasMarker;
}

export function WebMarker({ map, marker }: WebMarkerProps): ReactElement {
  const { point, anchor, label, view, onPress, onMove } = marker;
  const [placed] = useState(() => map.createMarker(document.createElement('div'), anchor));
  const pressedAt = useRef({ x: 0, y: 0 });
  const isDraggable = onMove !== undefined;

  const drop = useEffectEvent(() => {
    const { lat, lng } = placed.getLngLat();
    // Back first: the new point may snap to where the marker already was.
    placed.setLngLat([point.lng, point.lat]);
    onMove?.({ lat, lng });
  });

  useEffect(() => {
    placed.setLngLat([point.lng, point.lat]);
  }, [placed, point.lat, point.lng]);

  useEffect(() => {
    const dragEnd = placed.addTo(map.gl).setDraggable(isDraggable).on('dragend', drop);
    return () => {
      dragEnd.unsubscribe();
      placed.remove();
    };
  }, [map, placed, isDraggable]);

  function press({ clientX, clientY, detail }: MouseEvent): void {
    const travel = Math.hypot(clientX - pressedAt.current.x, clientY - pressedAt.current.y);
    const isFromKeyboard = detail === 0;
    if (isFromKeyboard || travel <= TAP_SLOP) onPress?.();
  }

  function nudge(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (!step || !onMove) return;
    // Stopped on the way down, or the map would pan as well.
    event.stopPropagation();
    event.preventDefault();
    const { x, y } = map.gl.project(placed.getLngLat());
    const { lat, lng } = map.gl.unproject([x + step[0], y + step[1]]);
    placed.setLngLat([lng, lat]);
    onMove({ lat, lng });
  }

  return createPortal(
    onPress || onMove ? (
      <button
        type="button"
        aria-label={label}
        title={label}
        className={`block rounded-xl transition-transform hover:scale-110 active:scale-95 motion-reduce:transition-none ${anchor === 'bottom' ? 'origin-bottom' : ''} ${isDraggable ? 'cursor-grab' : 'cursor-pointer'}`}
        onPointerDown={({ clientX, clientY }) => (pressedAt.current = { x: clientX, y: clientY })}
        onClick={press}
        onKeyDownCapture={nudge}
      >
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    placed.getElement(),
  );
}
