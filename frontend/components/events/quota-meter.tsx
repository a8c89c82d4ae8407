import type { EventQuota } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';

export function QuotaMeter({ used, limit }: EventQuota): ReactNode {
  const t = useT();
  return (
    <View className="flex-row items-center justify-between gap-3 px-1">
      <Text variant="meta" className="shrink">
        {t('events.limit.used', { used, limit })}
      </Text>
      <View aria-hidden className="w-20 flex-row gap-0.5">
        {Array.from({ length: limit }, (_, slot) => (
          <View
            key={slot}
            className={cn('h-2 flex-1 rounded-full', slot < used ? 'bg-primary' : 'bg-input/40')}
          />
        ))}
      </View>
    </View>
  );
}
