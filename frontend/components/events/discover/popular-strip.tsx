import type { PopularEvent } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEventWording } from '@/hooks/use-event-wording';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CATEGORY_LOOKS } from '../category-looks';
import { Meta } from '../event-card';
import { EventCover } from '../event-cover';
import { Strip } from '../strip';

function PopularCard({ event }: { event: PopularEvent }): ReactNode {
  const t = useT();
  const wording = useEventWording();
  const navigation = useAppNavigation();
  return (
    <Tap
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
      className={cn(CARD_CLASSES, 'w-56 overflow-hidden')}
    >
      <EventCover event={event} className="h-[88px]" />
      <View className="gap-0.5 px-3 py-2">
        <Text
          variant="meta"
          tone={CATEGORY_LOOKS[event.category].tone}
          numberOfLines={1}
          className="font-bold"
        >
          {wording.when(event)}
        </Text>
        <Text variant="label" numberOfLines={1} className="font-bold">
          {event.title}
        </Text>
        <Meta icon="users" text={t('events.popular.neighbors', { count: event.neighborCount })} />
      </View>
    </Tap>
  );
}

export function PopularStrip({ events }: { events: PopularEvent[] }): ReactNode {
  const t = useT();
  return (
    <Strip title={t('events.popular.title')}>
      {events.map((event) => (
        <PopularCard key={event.id} event={event} />
      ))}
    </Strip>
  );
}
