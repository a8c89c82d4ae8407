import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Tap } from '@/components/ui/tap';
import type { Upload } from '@/hooks/use-photo-uploads';
import { useT } from '@/hooks/use-t';

interface PhotoTileProps {
  number: number;
  url?: string;
  onRemove(): void;
  children?: ReactNode;
}

export function PhotoTile({ number, url, onRemove, children }: PhotoTileProps): ReactNode {
  const t = useT();
  return (
    <View className="h-24 w-24 overflow-hidden rounded-xl bg-subtle">
      {url ? <Picture url={url} label={t('photos.photo', { number })} className="flex-1" /> : null}
      {children}
      <Tap
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 items-end p-1"
      >
        <View className="rounded-full bg-scrim/70 p-1">
          <Icon icon="x" size={16} tone="onSolid" />
        </View>
      </Tap>
    </View>
  );
}

export function UploadState({ upload, onRetry }: { upload: Upload; onRetry(): void }): ReactNode {
  const t = useT();
  const percent = Math.round(upload.progress * 100);
  return (
    <View className="absolute inset-0 justify-end bg-scrim/40 p-2">
      {upload.failure ? (
        <IconButton
          icon="refresh-cw"
          variant="primary"
          label={t('photos.retry')}
          onPress={onRetry}
        />
      ) : (
        <View
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-on-solid/40"
        >
          <View className="h-full bg-on-solid" style={{ width: `${Math.max(percent, 5)}%` }} />
        </View>
      )}
    </View>
  );
}
