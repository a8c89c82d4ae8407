import { approximatePoint, type Point } from '@buurtbaken/schemas/geo';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocation } from '@/hooks/use-location';
import { useMe } from '@/hooks/use-me';
import { useNeighborhoodAt } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { hasCode } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import type { MapShapes } from '@/lib/map/shapes';
import { contains, widened, ZOOM, type Viewport } from '@/lib/map/viewport';
import { BaseMap } from './base-map';
import type { CanvasMarker, MapHandle } from './canvas-props';
import { ZoomButtons } from './map-button';
import { Pin, type PinLook } from './pin';

interface LocationPickerProps {
  value: Point | null;
  onChange(point: Point): void;
  look: PinLook;
  /** Shows the pin where others will see it: on the grid of `approximatePoint`. */
  approximate?: boolean;
  /** What else to draw. None of it takes a tap, so the pin can go on top of it. */
  context?: Pick<MapShapes, 'dots' | 'area'>;
  error?: string;
}

const START_ZOOM = ZOOM.street - 0.5;
/** The map follows a pin that comes within this share of its edge. */
const EDGE_SHARE = 0.15;

export function LocationPicker({
  value,
  onChange,
  look,
  approximate,
  context,
  error,
}: LocationPickerProps): ReactNode {
  const t = useT();
  const { tones } = useTheme();
  const { neighborhood } = useMe();
  const location = useLocation();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const point = value && approximate ? approximatePoint(value) : value;
  const place = useNeighborhoodAt(point);

  const keepInView = useEffectEvent(() => {
    if (!point || (viewport && contains(widened(viewport.bounds, -EDGE_SHARE), point))) return;
    map.current?.moveTo({ center: point, zoom: viewport?.zoom ?? START_ZOOM });
  });
  useEffect(() => keepInView(), [point?.lat, point?.lng]);

  async function moveToPosition(): Promise<void> {
    const position = await location.locate();
    if (position) onChange(position);
  }

  const pin = (at: Point): CanvasMarker => ({
    // Android draws a draggable marker once, so another look takes another marker.
    key: look.tone,
    point: at,
    anchor: 'bottom',
    label: t('map.pin'),
    view: <Pin {...look} emphasis="strong" />,
    onMove: onChange,
  });
  const isNowhere = hasCode(place.error, 'outside_country', 'outside_area');
  const problem = error ?? (isNowhere ? errorText(place.error) : undefined);
  const name = place.data && [...new Set([place.data.name, place.data.municipality])].join(', ');

  return (
    <View className="gap-1.5">
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        <View className="h-52 sm:h-72">
          <BaseMap
            ref={map}
            mode="inline"
            label={t('map.picker')}
            initialTarget={{ center: point ?? neighborhood.center, zoom: START_ZOOM }}
            shapes={{
              ...context,
              blur:
                point && approximate ? { center: point, color: tones[look.tone].solid } : undefined,
            }}
            markers={point ? [pin(point)] : []}
            onViewportChange={setViewport}
            onPress={onChange}
          />
          <View pointerEvents="box-none" className="absolute right-2 top-2 gap-2">
            <ZoomButtons viewport={viewport} onMove={(target) => map.current?.moveTo(target)} />
          </View>
        </View>
        <View className="flex-row items-center gap-3 px-3.5 py-2.5">
          <Icon icon="map-pin" tone={look.tone} />
          <View className="flex-1">
            <Text variant="label" aria-live="polite">
              {point ? (name ?? t('map.pinned')) : t('map.noPlace')}
            </Text>
            <Text variant="caption">{t('map.pickHint')}</Text>
          </View>
        </View>
        {!location.isDenied && (
          <Button
            size="small"
            variant="ghost"
            icon="navigation"
            label={t('map.useCurrent')}
            loading={location.isLocating}
            className="rounded-none border-t border-border"
            onPress={moveToPosition}
          />
        )}
      </View>
      {problem ? <ErrorLine text={problem} /> : null}
    </View>
  );
}
