import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { serverUrl } from '@/services/server-address';
import type { MapCanvasProps } from './canvas-props';
import { MapCanvas } from './map-canvas';

type BaseMapProps = Omit<MapCanvasProps, 'scheme' | 'tiles' | 'onFail'>;

/** The region's streets in the app's theme, with their credits. It fills its parent. */
export function BaseMap(props: BaseMapProps): ReactNode {
  const t = useT();
  const { scheme } = useTheme();
  const region = useRegion();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="map"
        tone="neutral"
        text={t('map.failed')}
        action={
          props.mode === 'still'
            ? undefined
            : { label: t('common.retry'), onPress: () => setHasFailed(false) }
        }
        className="flex-1 justify-center gap-2 bg-subtle py-0"
      />
    );
  }

  const tiles = region
    ? { url: serverUrl(region.tileUrl), minZoom: region.minZoom, maxZoom: region.maxZoom }
    : null;
  return (
    <View className="flex-1 overflow-hidden bg-subtle">
      <MapCanvas {...props} scheme={scheme} tiles={tiles} onFail={() => setHasFailed(true)} />
      {region && (
        <View className="pointer-events-none absolute bottom-0 right-0 rounded-tl-md bg-card/90 pl-1.5 pr-2.5">
          <Text tone="body" allowFontScaling={false} className="text-[10px] leading-[14px]">
            {region.attribution.map(({ text }) => text.replaceAll(' ', '\u00a0')).join(' · ')}
          </Text>
        </View>
      )}
    </View>
  );
}
