import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';

export const CARD_CLASSES = 'rounded-2xl border border-border bg-card';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cn(CARD_CLASSES, 'gap-3 p-4', className)} {...props} />;
}

interface SectionProps {
  title: string;
  /** A small control at the end of the heading's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subheading" role="heading" aria-level={2} className="max-w-full">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
