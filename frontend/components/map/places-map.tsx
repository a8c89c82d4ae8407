import { boundsAround, type Bounds, type Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useLocation } from '@/hooks/use-location';
import { useMe } from '@/hooks/use-me';
import { useNeighborhood } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { clusterIndex, type Cluster } from '@/lib/map/clusters';
import { contains, extended, ZOOM, type MapTarget, type Viewport } from '@/lib/map/viewport';
import { BaseMap } from './base-map';
import type { CanvasMarker, MapHandle } from './canvas-props';
import { ClusterBadge } from './cluster-badge';
import { FLOATING, MapButton, ZoomButtons } from './map-button';
import { NoStreetsNotice } from './no-streets-notice';
import { Pin, type PinLook } from './pin';

export interface MapPlace extends Point, PinLook {
  id: string;
  label: string;
}

interface PlacesMapProps {
  ref?: Ref<MapHandle>;
  label: string;
  places: readonly MapPlace[];
  /** By default the map opens on home. */
  initialBounds?: Bounds;
  /** Draws the edge of the area in which the resident sees reports. */
  showsArea?: boolean;
  /** Floats along the top edge, such as chips. */
  header?: ReactNode;
  /** Floats beneath the header, such as a message. */
  notice?: ReactNode;
  onPressPlace(id: string): void;
  /** For places that no zoom tells apart. */
  onPressStack(ids: string[]): void;
  onLongPress?(point: Point): void;
}

/** So that fitting a single place does not zoom in as far as the map goes. */
const FIT_RADIUS_METERS = 150;

/** Many places as pins and clusters, around the resident's home. It fills its parent. */
export function PlacesMap({
  ref,
  label,
  places,
  initialBounds,
  showsArea,
  header,
  notice,
  onPressPlace,
  onPressStack,
  onLongPress,
}: PlacesMapProps): ReactNode {
  const t = useT();
  const { home, neighborhood } = useMe();
  const outlined = useNeighborhood(neighborhood.id);
  const location = useLocation();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [position, setPosition] = useState<Point | null>(null);
  const clustersIn = useMemo(() => clusterIndex(places), [places]);
  const { center } = neighborhood;
  const shapes = useMemo(
    () => ({
      home: outlined?.outline,
      area: showsArea ? { center, radiusMeters: VISIBLE_RADIUS_METERS } : undefined,
      position,
    }),
    [outlined, showsArea, center, position],
  );

  const homeTarget = { center: home, zoom: ZOOM.neighborhood };
  const moveTo = (target: MapTarget): void => map.current?.moveTo(target);
  const goHome = (): void => moveTo(outlined ? { bounds: outlined.bounds } : homeTarget);
  useImperativeHandle(ref, () => ({ moveTo }));

  async function goToPosition(): Promise<void> {
    const point = await location.locate();
    if (!point) return;
    setPosition(point);
    moveTo({ center: point, zoom: ZOOM.street });
  }

  // In a crowd, a cluster can outlast the zoom at which it would fall apart.
  const zoomToSplit = (splitZoom: number): number =>
    Math.max(splitZoom + 0.4, (viewport?.zoom ?? 0) + 1);

  function markerOf({ key, point, places: members, splitZoom }: Cluster<MapPlace>): CanvasMarker {
    const [first] = members;
    if (members.length === 1) {
      const view = <Pin tone={first.tone} icon={first.icon} emphasis={first.emphasis} />;
      const onPress = (): void => onPressPlace(first.id);
      return { key, point, anchor: 'bottom', label: first.label, view, onPress };
    }
    return {
      key,
      point,
      anchor: 'center',
      label: t(splitZoom === null ? 'map.stack' : 'map.cluster', { count: members.length }),
      view: <ClusterBadge looks={members} />,
      onPress: () =>
        splitZoom === null
          ? onPressStack(members.map(({ id }) => id))
          : moveTo({ center: point, zoom: zoomToSplit(splitZoom) }),
    };
  }

  const [anyPlace] = places;
  const isAllOutOfView = viewport && !places.some((place) => contains(viewport.bounds, place));

  return (
    <View className="flex-1">
      <BaseMap
        key={`${home.lat},${home.lng}`}
        ref={map}
        mode="full"
        label={label}
        initialTarget={initialBounds ? { bounds: initialBounds } : homeTarget}
        shapes={shapes}
        markers={viewport ? clustersIn(viewport).map(markerOf) : []}
        onViewportChange={setViewport}
        onLongPress={onLongPress}
      />

      <View pointerEvents="box-none" className="absolute inset-x-0 top-1.5 z-10 gap-1.5">
        {header}
        <View pointerEvents="box-none" className="items-center gap-2 px-3">
          {notice}
          {anyPlace && isAllOutOfView && (
            <Button
              size="small"
              variant="outline"
              icon="maximize"
              label={t('map.outOfView', { count: places.length })}
              className={cn('rounded-full border-border px-4', FLOATING)}
              onPress={() =>
                moveTo({ bounds: extended(boundsAround(anyPlace, FIT_RADIUS_METERS), places) })
              }
            />
          )}
          {viewport && <NoStreetsNotice viewport={viewport} onGoHome={goHome} />}
        </View>
      </View>

      <View pointerEvents="box-none" className="absolute bottom-24 right-6 gap-2">
        <View pointerEvents="box-none" className="hidden gap-2 sm:flex">
          <ZoomButtons viewport={viewport} onMove={moveTo} />
        </View>
        <MapButton icon="home" label={t('map.home')} onPress={goHome} />
        {!location.isDenied && (
          <MapButton
            icon="navigation"
            tone="primary"
            label={t('map.myLocation')}
            loading={location.isLocating}
            onPress={goToPosition}
          />
        )}
      </View>
    </View>
  );
}
