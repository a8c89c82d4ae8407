import type { Point } from '@buurtbaken/schemas/geo';
import type { ReactElement, Ref } from 'react';
import type { MapScheme } from '@/lib/map/palette';
import type { MapShapes } from '@/lib/map/shapes';
import type { TileSource } from '@/lib/map/style';
import type { MapTarget, Viewport } from '@/lib/map/viewport';

export const MOVE_MS = 450;

export interface CanvasMarker {
  key: string;
  point: Point;
  anchor: 'center' | 'bottom';
  label: string;
  view: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onMove?: (point: Point) => void;
}

export interface MapHandle {
  moveTo(target: MapTarget): void;
}

/** What MapLibre Native and its web twin both take. */
export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  label: string;
  scheme: MapScheme;
  tiles: TileSource | null;
  initialTarget: MapTarget;
  shapes: MapShapes;
  markers: readonly CanvasMarker[];
  /** An `inline` map sits in a page that scrolls, and a `still` one takes no gestures at all. */
  mode: 'full' | 'inline' | 'still';
  onViewportChange?: (viewport: Viewport) => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  /** The device cannot draw maps, or the map's code could not be fetched. */
  onFail: () => void;
}
