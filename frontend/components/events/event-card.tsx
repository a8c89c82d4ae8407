import type { EventSummary } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon, type IconSource } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWithAttendance } from '@/hooks/use-attendance';
import { useEventWording } from '@/hooks/use-event-wording';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CATEGORY_LOOKS } from './category-looks';
import { EventCover } from './event-cover';
import { EventStatusPills } from './event-status';

export function Meta({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} size={13} tone="muted" />
      <Text variant="meta" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface EventCardProps {
  event: EventSummary;
  /** Runs before the event opens, to close the sheet that the card is in. */
  onOpen?(): void;
}

export function EventCard({ event: listed, onOpen }: EventCardProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const wording = useEventWording();
  const navigation = useAppNavigation();
  const { neighborhood } = useMe();
  const isLargeText = useLargeText();
  const event = useWithAttendance(listed);
  const { distanceMeters, goingCount, municipality, repeatEvery } = event;
  const place =
    municipality === neighborhood.municipality ? event.place : `${municipality}, ${event.place}`;
  const price = event.isFree ? t('events.free') : event.price;

  function open(): void {
    onOpen?.();
    navigation.push('EventDetail', { id: event.id });
  }

  return (
    <Tap onPress={open} className={cn(CARD_CLASSES, 'flex-row items-start gap-3 p-2.5')}>
      {!isLargeText && (
        <EventCover
          event={event}
          className="h-20 w-20 rounded-xl min-[360px]:h-24 min-[360px]:w-24"
        />
      )}
      <View className="flex-1 gap-0.5 self-center">
        <Text variant="meta" tone={CATEGORY_LOOKS[event.category].tone} className="font-bold">
          {wording.when(event)}
        </Text>
        <Text variant="subheading" numberOfLines={2} className="leading-[22px]">
          {event.title}
        </Text>
        <View className="flex-row">
          <Text numberOfLines={1} className="shrink text-sm">
            {place}
          </Text>
          {distanceMeters !== null && (
            <Text className="shrink-0 text-sm">{`\u00a0· ${format.distance(distanceMeters)}`}</Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pt-1">
          {goingCount > 0 && (
            <Meta icon="users" text={t('events.goingCount', { count: goingCount })} />
          )}
          {price ? <Meta icon="tag" text={price} /> : null}
          {repeatEvery && <Meta icon="repeat" text={t(`events.every.${repeatEvery}`)} />}
          <EventStatusPills event={event} />
        </View>
      </View>
    </Tap>
  );
}
