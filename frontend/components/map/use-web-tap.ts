import { useRef, type MouseEvent } from 'react';
import type { Pixel } from '@/lib/map/camera';

/** A pointer that travels further, in pixels, was dragging. */
const TAP_SLOP = 6;

interface WebTap {
  /** For `onPointerDown`. */
  begin(event: MouseEvent): void;
  travelOf(event: MouseEvent): Pixel;
  isDrag(event: MouseEvent): boolean;
}

/** Tells a tap from a drag, which on a map also ends in a click. */
export function useWebTap(): WebTap {
  const start = useRef<Pixel>({ x: 0, y: 0 });
  const travelOf = ({ clientX, clientY }: MouseEvent): Pixel => ({
    x: clientX - start.current.x,
    y: clientY - start.current.y,
  });
  return {
    begin: ({ clientX, clientY }) => void (start.current = { x: clientX, y: clientY }),
    travelOf,
    isDrag(event) {
      const { x, y } = travelOf(event);
      return Math.hypot(x, y) > TAP_SLOP;
    },
  };
}
