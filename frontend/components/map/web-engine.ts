import type { Point } from '@buurtbaken/schemas/geo';
import { Map as GlMap, prewarm, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import type { Camera } from '@/lib/map/camera';
import { SHAPE_SOURCE, shapeLayers } from '@/lib/map/shape-layers';
import { shapeFeatures, toLngLat, type MapShapes } from '@/lib/map/shapes';
import { mapStyle, TILE_SOURCE } from '@/lib/map/style';
import { ZOOM } from '@/lib/map/viewport';
import { FONTS } from '@/lib/theme';
import { MOVE_MS, type MapCanvasProps } from './canvas-props';

const TAP_MS = 100;

type Pose = Pick<Camera, 'center' | 'zoom'>;

/** MapLibre GL: it draws the streets and shapes, and turns gestures into moves. */
export interface WebEngine {
  drawStreets(scheme: MapCanvasProps['scheme'], tiles: MapCanvasProps['tiles']): void;
  drawShapes(shapes: MapShapes): void;
  /** Asks again for the tiles that could not be fetched. */
  mendStreets(): void;
  resize(): void;
  easeTo(pose: Pose): void;
  onMove(listener: (pose: Pose) => void): void;
  onRest(listener: () => void): void;
  /** Listens until the returned function is called. */
  onLongPress(listener: (point: Point) => void): () => void;
  remove(): void;
}

export interface EngineOptions extends Pick<MapCanvasProps, 'mode' | 'label'> {
  pose: Pose;
  /** The element that holds the markers. */
  pins: HTMLElement;
}

/** Among MapLibre's own elements, a pan or a pinch can also start on a pin. */
function adopt(gl: GlMap, pins: HTMLElement): void {
  // Moving an element loses the tap that is under way on it, and its focus.
  if (pins.matches(':active')) return void setTimeout(() => adopt(gl, pins), TAP_MS);
  const focused = pins.querySelector<HTMLElement>(':focus');
  gl.getCanvasContainer().append(pins);
  focused?.focus();
}

export function createEngine(
  container: HTMLElement,
  workerUrl: string,
  { mode, label, pose, pins }: EngineOptions,
): WebEngine {
  setWorkerUrl(workerUrl);
  // Keeps the worker for the next map.
  prewarm();
  const gl = new GlMap({
    container,
    center: toLngLat(pose.center),
    zoom: pose.zoom,
    interactive: mode !== 'still',
    scrollZoom: mode === 'full',
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    trackResize: false,
    // A test validates the style.
    validateStyle: false,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    maxPitch: 0,
    locale: { 'Map.Title': label },
  });
  gl.touchZoomRotate.disableRotation();
  gl.keyboard.disableRotation();
  adopt(gl, pins);

  let features = shapeFeatures({});
  let hasGaps = false;
  const showShapes = (): void => void gl.getSource<GeoJSONSource>(SHAPE_SOURCE)?.setData(features);

  // Missing tiles are expected, and the app already says when it is offline.
  gl.on('error', () => (hasGaps = true));
  gl.on('style.load', showShapes);

  return {
    drawStreets(scheme, tiles) {
      const style = mapStyle(scheme, tiles, { regular: FONTS.normal, strong: FONTS.bold });
      // The library applies only what differs from the style that it has.
      gl.setStyle({
        ...style,
        sources: { ...style.sources, [SHAPE_SOURCE]: { type: 'geojson', data: features } },
        layers: [...style.layers, ...shapeLayers(scheme)],
      });
    },
    drawShapes(shapes) {
      features = shapeFeatures(shapes);
      showShapes();
    },
    mendStreets() {
      if (hasGaps && gl.getSource(TILE_SOURCE)) gl.refreshTiles(TILE_SOURCE);
      hasGaps = false;
    },
    // Without the redraw, the canvas would be blank for a frame.
    resize: () => void gl.resize().redraw(),
    // The library skips the animation by itself for those who ask for reduced motion.
    easeTo: ({ center, zoom }) =>
      void gl.easeTo({ center: toLngLat(center), zoom, duration: MOVE_MS }),
    onMove: (listener) =>
      void gl.on('move', () => listener({ center: gl.getCenter(), zoom: gl.getZoom() })),
    onRest: (listener) => void gl.on('moveend', listener),
    onLongPress: (listener) =>
      gl.on('contextmenu', ({ lngLat: { lat, lng } }) => listener({ lat, lng })).unsubscribe,
    remove: () => gl.remove(),
  };
}
