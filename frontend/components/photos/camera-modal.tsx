import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { useT } from '@/hooks/use-t';
import type { LocalPhoto } from '@/services/photo-files';
import { FullScreen } from './full-screen';

interface CameraModalProps {
  onPhoto(photo: LocalPhoto): void;
  /** Permission is denied, or there is no camera that works. */
  onDenied(): void;
  onClose(): void;
}

export function CameraModal({ onPhoto, onDenied, onClose }: CameraModalProps): ReactNode {
  const t = useT();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'asking' | 'busy' | 'ready'>('asking');
  const giveUp = useEffectEvent(onDenied);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setState('busy') : giveUp()),
      () => giveUp(),
    );
  }, []);

  function takePhoto(): void {
    setState('busy');
    camera.current?.takePictureAsync().then(onPhoto, onDenied);
  }

  if (state === 'asking') return null;
  const shutter = (
    <Tap
      aria-label={t('photos.shutter')}
      disabled={state !== 'ready'}
      onPress={takePhoto}
      className="rounded-full border-4 border-on-solid p-1"
    >
      <View
        className={
          state === 'ready'
            ? 'h-16 w-16 rounded-full bg-on-solid'
            : 'h-16 w-16 rounded-full bg-on-solid/40'
        }
      />
    </Tap>
  );
  return (
    <FullScreen label={t('photos.camera')} onClose={onClose} controls={shutter}>
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => setState('ready')}
        onMountError={onDenied}
        style={StyleSheet.absoluteFill}
      />
    </FullScreen>
  );
}
