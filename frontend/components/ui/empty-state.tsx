import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Button, type ButtonProps } from './button';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconSource;
  text: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({
  icon,
  text,
  hint,
  tone,
  action,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={cn('items-center gap-4 px-6 py-12', className)}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View className="max-w-sm gap-1">
        <Text variant="subheading" className="text-center">
          {text}
        </Text>
        {hint ? <Text className="text-center">{hint}</Text> : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
