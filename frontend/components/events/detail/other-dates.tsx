import type { EventDetail, SeriesDate } from '@buurtbaken/schemas/events';
import { inAmsterdam } from '@buurtbaken/schemas/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { Strip } from '../strip';

function DateTile({ date, onPress }: { date: SeriesDate; onPress(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOff = date.status === 'cancelled';
  const state = isOff ? t('events.cancelled') : date.isGoing && t('events.youAreGoing');
  return (
    <Tap
      aria-label={[format.date(date.startsAt, 'long'), state].filter(Boolean).join(', ')}
      onPress={onPress}
      className={cn(
        CARD_CLASSES,
        'min-w-[68px] items-center px-2 py-2',
        isOff && 'border-dashed border-input/50 bg-transparent',
      )}
    >
      <Text variant="meta">{format.date(date.startsAt, 'weekday')}</Text>
      <Text
        tone={isOff ? 'muted' : 'foreground'}
        className={cn('font-extrabold text-xl', isOff && 'line-through')}
      >
        {inAmsterdam(date.startsAt).day}
      </Text>
      <Text variant="meta">{format.date(date.startsAt, 'month')}</Text>
      {date.isGoing && !isOff && (
        <View className="absolute right-1 top-1 rounded-full bg-success p-0.5">
          <Icon icon="check" size={11} tone="onPrimary" />
        </View>
      )}
    </Tap>
  );
}

export function OtherDates({
  event,
  onOpen,
}: {
  event: EventDetail;
  onOpen(id: string): void;
}): ReactNode {
  const t = useT();
  if (event.otherDates.length === 0) return null;
  return (
    <Strip title={t('events.detail.otherDates')}>
      {event.otherDates.map((date) => (
        <DateTile key={date.id} date={date} onPress={() => onOpen(date.id)} />
      ))}
    </Strip>
  );
}
