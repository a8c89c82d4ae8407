import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

export interface BackdropProps {
  onPress(): void;
}

/** The area beside a sheet or dialog. It takes taps, and never the focus. */
export function Backdrop({ onPress }: BackdropProps): ReactNode {
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={onPress}
      className="absolute inset-0"
    />
  );
}
