import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';

interface OverlayProps {
  label: string;
  onClose(): void;
  /** Places the content on the dimmed screen. */
  className: string;
  children: ReactNode;
}

/** A dimmed layer that holds the focus, and closes on a tap beside it, Back or Escape. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactNode {
  return (
    // Without an animation, iOS can show the next dialog or picker as soon as this one closes.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={cn('flex-1 items-center bg-scrim/60', className)}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 cursor-default"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
