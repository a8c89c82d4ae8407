import type { ReactNode } from 'react';
import type { BackdropProps } from './backdrop';

/** A `Pressable` always has a tab index, so the modal would give it the focus first. */
export function Backdrop({ onPress }: BackdropProps): ReactNode {
  return <div onClick={onPress} className="absolute inset-0" />;
}
