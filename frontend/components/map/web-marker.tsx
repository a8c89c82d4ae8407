import {
  useLayoutEffect,
  useRef,
  useState,
  type FocusEvent,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { cn } from '@/lib/cn';
import { isInTheClear, pixelOf, pointAt, type Camera, type Pixel } from '@/lib/map/camera';
import type { CanvasMarker } from './canvas-props';
import { useWebTap } from './use-web-tap';
import type { WebView } from './web-view';

const NO_SHIFT: Pixel = { x: 0, y: 0 };
const KEY_STEPS: Record<string, Pixel> = {
  ArrowLeft: { x: -12, y: 0 },
  ArrowRight: { x: 12, y: 0 },
  ArrowUp: { x: 0, y: -12 },
  ArrowDown: { x: 0, y: 12 },
};

/** In the capture phase, this keeps an event from the map, which would pan as well. */
const keepFromMap = (event: SyntheticEvent): void => event.stopPropagation();

interface WebMarkerProps {
  view: WebView;
  marker: CanvasMarker;
}

export function WebMarker({ view, marker }: WebMarkerProps): ReactElement {
  const { point, anchor, label, onPress, onMove } = marker;
  const { lat, lng } = point;
  const element = useRef<HTMLDivElement>(null);
  const { begin, travelOf, isDrag } = useWebTap();
  const [dragged, setDragged] = useState(NO_SHIFT);

  // Follows the camera without a render, since it moves in every frame.
  useLayoutEffect(() => {
    function place(camera: Camera | null): void {
      if (!camera || !element.current) return;
      const { x, y } = pixelOf(camera, { lat, lng });
      element.current.style.translate = `${Math.round(x + dragged.x)}px ${Math.round(y + dragged.y)}px`;
    }
    place(view.camera.getState());
    return view.camera.subscribe(place);
  }, [view, lat, lng, dragged]);

  function moveBy(shift: Pixel): void {
    const camera = view.camera.getState();
    if (!camera) return;
    const { x, y } = pixelOf(camera, point);
    onMove?.(pointAt(camera, { x: x + shift.x, y: y + shift.y }));
  }

  function grab(event: PointerEvent): void {
    begin(event);
    if (onMove) event.currentTarget.setPointerCapture(event.pointerId);
  }

  function press(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    if (isFromKeyboard || !isDrag(event)) onPress?.();
  }

  /** The keyboard's focus must not hide beyond the edge, or under the chips and buttons. */
  function bringIntoView({ currentTarget }: FocusEvent): void {
    const camera = view.camera.getState();
    if (!camera || !onPress || !currentTarget.matches(':focus-visible')) return;
    if (!isInTheClear(camera, point)) view.moveTo({ center: point, zoom: camera.zoom });
  }

  const dragging = onMove && {
    onMouseDownCapture: keepFromMap,
    onTouchStartCapture: keepFromMap,
    onPointerMove(event: PointerEvent) {
      if (event.currentTarget.hasPointerCapture(event.pointerId)) setDragged(travelOf(event));
    },
    onPointerUp(event: PointerEvent) {
      const isHeld = event.currentTarget.hasPointerCapture(event.pointerId);
      if (isHeld && isDrag(event)) moveBy(travelOf(event));
    },
    onLostPointerCapture: () => setDragged(NO_SHIFT),
    onKeyDownCapture(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      keepFromMap(event);
      event.preventDefault();
      moveBy(step);
    },
  };

  return (
    <div
      ref={element}
      className={cn(
        'absolute -translate-x-1/2 will-change-transform',
        anchor === 'bottom' ? '-translate-y-full' : '-translate-y-1/2',
      )}
    >
      {onPress || onMove ? (
        <button
          type="button"
          aria-label={label}
          title={label}
          className={cn(
            'block rounded-xl transition-transform hover:scale-110 active:scale-95 motion-reduce:transition-none',
            anchor === 'bottom' && 'origin-bottom',
            onMove ? 'cursor-grab' : 'cursor-pointer',
          )}
          onPointerDown={grab}
          onClick={press}
          onFocus={bringIntoView}
          {...dragging}
        >
          {marker.view}
        </button>
      ) : (
        <div role="img" aria-label={label}>
          {marker.view}
        </div>
      )}
    </div>
  );
}
