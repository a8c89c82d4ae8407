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
      {/* The frame sets the tile off from the page, which is nearly the colour of its tint. */}
      <View className="rounded-3xl border border-border bg-card p-1.5">
        <IconTile icon={icon} tone={tone} size={56} />
      </View>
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
