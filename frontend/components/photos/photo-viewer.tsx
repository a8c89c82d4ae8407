import type { Photo } from '@buurtbaken/schemas/photos';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { FullScreen } from './full-screen';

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

  function show(next: number): void {
    const wrapped = (next + photos.length) % photos.length;
    setIndex(wrapped);
    pager.current?.scrollTo({ x: wrapped * width, animated: false });
  }

  const controls = photos.length > 1 && (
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

  return (
    <FullScreen label={label} onClose={onClose} controls={controls}>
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
                label={`${t('photos.photo', { number: position + 1 })}: ${label}`}
                className="flex-1 bg-transparent"
              />
            </View>
          </ScrollView>
        ))}
      </ScrollView>
    </FullScreen>
  );
}
