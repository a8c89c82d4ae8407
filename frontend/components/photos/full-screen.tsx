import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { useT } from '@/hooks/use-t';

interface FullScreenProps {
  label: string;
  onClose(): void;
  /** A row at the bottom. */
  controls?: ReactNode;
  children: ReactNode;
}

/** The dark frame of the camera and the photo viewer. */
export function FullScreen({ label, onClose, controls, children }: FullScreenProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim">
        {children}
        <View className="absolute right-3" style={{ top: insets.top + 12 }}>
          <IconButton icon="x" variant="overlay" label={t('common.close')} onPress={onClose} />
        </View>
        <View
          className="absolute inset-x-0 flex-row items-center justify-center gap-4"
          style={{ bottom: insets.bottom + 24 }}
        >
          {controls}
        </View>
      </View>
    </Modal>
  );
}
