import type { Photo } from '@buurtbaken/schemas/photos';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { FullScreen } from './full-screen';
import { ZoomedPhoto } from './zoomed-photo';

const MAX_ZOOM = 4;

interface PhotoViewerProps {
  photos: readonly Photo[];
  label: string;
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ photos, label, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomed = isZoomed && photos[index];
  const labelOf = (position: number): string =>
    `${t('photos.photo', { number: position + 1 })}: ${label}`;

  function show(next: number): void {
    const wrapped = (next + photos.length) % photos.length;
    setIndex(wrapped);
    pager.current?.scrollTo({ x: wrapped * width, animated: false });
  }

  const paging = photos.length > 1 && (
    <>
      <IconButton
        icon="chevron-left"
        variant="overlay"
        label={t('photos.previous')}
        onPress={() => show(index - 1)}
      />
      <Text
        variant="label"
        tone="onSolid"
        aria-live="polite"
        className="rounded-full bg-scrim/60 px-3 py-1"
      >
        {t('photos.position', { number: index + 1, total: photos.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="overlay"
        label={t('photos.next')}
        onPress={() => show(index + 1)}
      />
    </>
  );

  const controls = (
    <>
      {paging}
      <IconButton
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        variant="overlay"
        label={t(isZoomed ? 'map.zoomOut' : 'map.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </>
  );

  return (
    <FullScreen label={label} onClose={onClose} controls={controls}>
      {zoomed ? (
        <ZoomedPhoto url={zoomed.url} label={labelOf(index)} />
      ) : (
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onContentSizeChange={() => show(index)}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, position) => (
            // iOS zooms a scroll view with a pinch.
            <ScrollView key={photo.id} maximumZoomScale={MAX_ZOOM} style={{ width }}>
              <View style={{ width, height }}>
                <Picture
                  url={photo.url}
                  fit="contain"
                  label={labelOf(position)}
                  className="flex-1 bg-transparent"
                />
              </View>
            </ScrollView>
          ))}
        </ScrollView>
      )}
    </FullScreen>
  );
}
