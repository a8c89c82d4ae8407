import 'maplibre-gl/dist/maplibre-gl.css';
import { getVersion, Map as GlMap, Marker, setWorkerUrl, type CameraOptions } from 'maplibre-gl';
import { SHAPE_SOURCE, shapeLayers } from '@/lib/map/shape-layers';
import { shapeFeatures, toLngLat } from '@/lib/map/shapes';
import { mapStyle } from '@/lib/map/style';
import { ZOOM, type MapTarget } from '@/lib/map/viewport';
import { FONTS } from '@/lib/theme';
import { APP_PATH } from '@/services/server-address';
import { FIT_PADDING, MOVE_MS, type CanvasMarker, type MapCanvasProps } from './canvas-props';

// Metro bundles no workers, so this one is served as it comes: in development, from the root.
const WORKER_FOLDER = __DEV__ ? '' : `/${APP_PATH}`;
setWorkerUrl(`${WORKER_FOLDER}/maplibre-gl-worker.mjs?v=${getVersion()}`);

type Look = Pick<MapCanvasProps, 'scheme' | 'tiles' | 'shapes'>;

/** A maplibre-gl map. This file is fetched on demand, since the library outweighs the app. */
export interface WebMap {
  gl: GlMap;
  draw(look: Look): void;
  moveTo(target: MapTarget): void;
  createMarker(element: HTMLElement, anchor: CanvasMarker['anchor']): Marker;
}

export function createWebMap(
  container: HTMLElement,
  { mode, label, initialTarget }: Pick<MapCanvasProps, 'mode' | 'label' | 'initialTarget'>,
): WebMap {
  const gl = new GlMap({
    container,
    interactive: mode !== 'still',
    scrollZoom: mode === 'full',
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    maxPitch: 0,
    locale: { 'Map.Title': label },
  });
  gl.touchZoomRotate.disableRotation();
  gl.keyboard.disableRotation();
  // Missing tiles are expected, and the app already says when it is offline.
  gl.on('error', () => undefined);

  const cameraFor = (target: MapTarget): CameraOptions =>
    'bounds' in target
      ? (gl.cameraForBounds(target.bounds, { padding: FIT_PADDING }) ?? {})
      : { center: toLngLat(target.center), zoom: target.zoom };
  gl.jumpTo(cameraFor(initialTarget));

  return {
    gl,
    draw({ scheme, tiles, shapes }) {
      const style = mapStyle(scheme, tiles, { regular: FONTS.normal, strong: FONTS.bold });
      // The library applies only what differs from the style that it has.
      gl.setStyle({
        ...style,
        sources: {
          ...style.sources,
          [SHAPE_SOURCE]: { type: 'geojson', data: shapeFeatures(shapes) },
        },
        layers: [...style.layers, ...shapeLayers(scheme)],
      });
    },
    // The library skips the animation by itself for those who ask for reduced motion.
    moveTo: (target) => void gl.easeTo({ ...cameraFor(target), duration: MOVE_MS }),
    createMarker: (element, anchor) => new Marker({ element, anchor }),
  };
}
