import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker,
  ViewAnnotation,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { SHAPE_SOURCE, shapeLayers } from '@/lib/map/shape-layers';
import { fromLngLat, shapeFeatures, toLngLat } from '@/lib/map/shapes';
import { mapStyle } from '@/lib/map/style';
import { FIT_PADDING, ZOOM, type MapTarget } from '@/lib/map/viewport';
import { unpackGlyphs } from '@/services/map-glyphs';
import { MOVE_MS, type CanvasMarker, type MapCanvasProps } from './canvas-props';

function cameraFor(target: MapTarget): InitialViewState {
  return 'bounds' in target
    ? { bounds: target.bounds, padding: FIT_PADDING }
    : { center: toLngLat(target.center), zoom: target.zoom };
}

function NativeMarker({ marker }: { marker: CanvasMarker }): ReactElement {
  const { point, anchor, label, view, onPress, onMove } = marker;
  // A dropped marker is placed anew, since its point may snap back to where it was.
  const [drops, setDrops] = useState(0);
  const content = (
    <View
      accessible
      collapsable={false}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onAccessibilityTap={onPress}
    >
      {view}
    </View>
  );
  return onMove ? (
    <ViewAnnotation
      key={drops}
      draggable
      anchor={anchor}
      lngLat={toLngLat(point)}
      onDragEnd={({ nativeEvent }) => {
        onMove(fromLngLat(nativeEvent.lngLat));
        setDrops(drops + 1);
      }}
    >
      {content}
    </ViewAnnotation>
  ) : (
    <Marker anchor={anchor} lngLat={toLngLat(point)} onPress={onPress}>
      {content}
    </Marker>
  );
}

export function MapCanvas({
  ref,
  label,
  scheme,
  tiles,
  initialTarget,
  shapes,
  markers,
  mode,
  onViewportChange,
  onPress,
  onLongPress,
  onFail,
}: MapCanvasProps): ReactElement | null {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [startTarget, setStartTarget] = useState(initialTarget);
  const hasLoaded = useRef(false);
  const earlyTarget = useRef<MapTarget>(null);
  const duration = useReducedMotion() ? 0 : MOVE_MS;
  const { data: lettering, isError } = useQuery({
    queryKey: ['map-glyphs'],
    queryFn: unpackGlyphs,
    staleTime: 'static',
    meta: { persist: false },
  });

  useEffect(() => {
    if (isError) onFail();
  }, [isError, onFail]);

  function moveTo(target: MapTarget): void {
    // The camera exists only once the map has been laid out.
    if (!camera.current) return setStartTarget(target);
    // Android drops a move until the style has loaded, so that one is made again.
    earlyTarget.current = hasLoaded.current ? null : target;
    void camera.current.setStop({ ...cameraFor(target), duration, easing: 'ease' });
  }

  useImperativeHandle(ref, () => ({ moveTo }));

  if (!lettering) return null;

  const takesGestures = mode !== 'still';
  const report = ({ bounds, zoom }: ViewState): void => onViewportChange?.({ bounds, zoom });

  function onStyleLoaded(): void {
    hasLoaded.current = true;
    if (earlyTarget.current) moveTo(earlyTarget.current);
    void map.current?.getViewState().then(report);
  }

  return (
    <NativeMap
      ref={map}
      testID="map"
      accessibilityLabel={label}
      mapStyle={mapStyle(scheme, tiles, lettering)}
      // Only a texture can be clipped to a card's corners and scrolled with a page.
      androidView={mode === 'full' ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={takesGestures}
      touchZoom={takesGestures}
      doubleTapZoom={takesGestures}
      doubleTapHoldZoom={takesGestures}
      onDidFinishLoadingStyle={onStyleLoaded}
      onRegionDidChange={({ nativeEvent }) => report(nativeEvent)}
      onPress={({ nativeEvent }) => onPress?.(fromLngLat(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLngLat(nativeEvent.lngLat))}
    >
      <Camera
        ref={camera}
        initialViewState={cameraFor(startTarget)}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
      />
      <GeoJSONSource id={SHAPE_SOURCE} data={shapeFeatures(shapes)}>
        {shapeLayers(scheme).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}
