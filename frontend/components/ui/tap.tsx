import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';

export interface TapProps extends Omit<PressableProps, 'children' | 'onPress'> {
  children?: ReactNode;
  onPress?: () => unknown;
}

interface KeyEvent {
  nativeEvent: { key: string; repeat?: boolean };
  preventDefault(): void;
}

/** The base of every control: a role, room for a thumb, and a sign that it was pressed. */
export function Tap({ role = 'button', className, onPress, ...props }: TapProps): ReactNode {
  // In a browser, Pressable answers the space bar only as a button, and Enter never as a link.
  function pressOnKey(event: KeyEvent): void {
    const { key, repeat } = event.nativeEvent;
    if (key !== (role === 'link' ? 'Enter' : ' ') || props.disabled) return;
    event.preventDefault();
    if (!repeat) onPress?.();
  }
  const keyboard = process.env.EXPO_OS === 'web' && role !== 'button' && { onKeyDown: pressOnKey };

  return (
    <Pressable
      role={role}
      className={cn('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={() => onPress?.()}
      {...keyboard}
      {...props}
    />
  );
}
