import type { Photo } from '@buurtbaken/schemas/photos';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FieldFrame, type FieldLabels } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { usePhotoUploads } from '@/hooks/use-photo-uploads';
import { useT } from '@/hooks/use-t';
import { errorText } from '@/lib/error-text';
import { pickFromLibrary } from '@/services/photo-files';
import { CameraModal } from './camera-modal';
import { PhotoTile, UploadState } from './photo-tile';

interface PhotoPickerProps extends FieldLabels {
  max: number;
  /** Photos that are on the server, so that a draft can keep them. */
  value: Photo[];
  onChange(photos: Photo[]): void;
  /** True while a photo is on its way, or has failed and is not yet retried or removed. */
  onPendingChange?(isPending: boolean): void;
  /** False where only the library makes sense, as for a screenshot. */
  camera?: boolean;
}

export function PhotoPicker({
  max,
  value,
  onChange,
  onPendingChange,
  camera = true,
  ...labels
}: PhotoPickerProps): ReactNode {
  const t = useT();
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const { uploads, refusal, refuse, add, retry, remove } = usePhotoUploads(value, onChange);
  const count = value.length + uploads.length;
  const isPending = uploads.length > 0;

  const reportPending = useEffectEvent((pending: boolean) => onPendingChange?.(pending));
  useEffect(() => {
    reportPending(isPending);
  }, [isPending]);

  async function openLibrary(): Promise<void> {
    refuse(undefined);
    const files = await pickFromLibrary(max - count).catch((error: unknown) => {
      refuse(errorText(error));
      return [];
    });
    if (files.length > max - count) refuse(t('photos.tooMany', { count: max }));
    await add(files.slice(0, max - count));
  }

  return (
    <FieldFrame
      {...labels}
      hint={cameraState === 'denied' ? t('photos.cameraDenied') : labels.hint}
      error={refusal ?? uploads.find(({ failure }) => failure)?.failure ?? labels.error}
      aside={max > 1 && <Text variant="meta">{`${count}/${max}`}</Text>}
    >
      {count > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {value.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              number={index + 1}
              url={photo.thumbnailUrl}
              onRemove={() => onChange(value.filter(({ id }) => id !== photo.id))}
            />
          ))}
          {uploads.map((upload, index) => (
            <PhotoTile
              key={upload.key}
              number={value.length + index + 1}
              url={upload.uri}
              onRemove={() => remove(upload.key)}
            >
              <UploadState upload={upload} onRetry={() => retry(upload)} />
            </PhotoTile>
          ))}
        </View>
      )}
      {count < max && (
        <View className="flex-row flex-wrap gap-2">
          {camera && cameraState !== 'denied' && (
            <Button
              variant="outline"
              icon="camera"
              label={t('photos.camera')}
              onPress={() => setCameraState('open')}
              className="grow px-3"
            />
          )}
          <Button
            variant="outline"
            icon="image"
            label={t('photos.library')}
            onPress={openLibrary}
            className="grow px-3"
          />
        </View>
      )}
      {cameraState === 'open' && (
        <CameraModal
          onClose={() => setCameraState('closed')}
          onDenied={() => setCameraState('denied')}
          onPhoto={(file) => {
            setCameraState('closed');
            refuse(undefined);
            void add([file]);
          }}
        />
      )}
    </FieldFrame>
  );
}
