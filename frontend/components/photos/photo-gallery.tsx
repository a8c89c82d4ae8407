import type { Photo } from '@buurtbaken/schemas/photos';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Tap } from '@/components/ui/tap';
import { useT } from '@/hooks/use-t';
import { PhotoViewer } from './photo-viewer';

interface PhotoGalleryProps {
  photos: readonly Photo[];
  /** What they show, such as the post's title. */
  label: string;
}

/** The first photo large and the others beside it. A tap opens the viewer. */
export function PhotoGallery({ photos, label }: PhotoGalleryProps): ReactNode {
  const t = useT();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [first, ...others] = photos.map((photo, index) => (
    <Tap
      key={index}
      aria-label={t('photos.open', { number: index + 1 })}
      onPress={() => setOpenIndex(index)}
      className="flex-1"
    >
      <Picture url={index === 0 ? photo.url : photo.thumbnailUrl} className="flex-1" />
    </Tap>
  ));
  if (!first) return null;

  return (
    <View className="aspect-video w-full flex-row gap-1 overflow-hidden rounded-2xl">
      <View className="flex-[2]">{first}</View>
      {others.length > 0 && <View className="flex-1 gap-1">{others}</View>}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          label={label}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
