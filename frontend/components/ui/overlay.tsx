import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReturnFocus } from '@/hooks/use-return-focus';
import { cn } from '@/lib/cn';
import { AboveKeyboard } from './above-keyboard';
import { Backdrop } from './backdrop';

/** Some of the dimmed screen always shows above the content. */
const HEADROOM = 24;

interface OverlayProps {
  label: string;
  onClose(): void;
  /** Places the content on the dimmed screen. */
  className: string;
  children: ReactNode;
}

/** A dimmed layer that holds the focus, and closes on a tap beside it, Back or Escape. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  useReturnFocus();
  return (
    // Without an animation, iOS can show the next dialog or picker as soon as this one closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60" onAccessibilityEscape={onClose}>
        <AboveKeyboard>
          <View
            className={cn('flex-1 items-center', className)}
            style={{ paddingTop: insets.top + HEADROOM }}
          >
            <Backdrop onPress={onClose} />
            {children}
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  );
}
