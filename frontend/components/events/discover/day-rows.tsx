import type { EventSummary } from '@buurtbaken/schemas/events';
import type { Day } from '@buurtbaken/schemas/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/rows';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEventWording } from '@/hooks/use-event-wording';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { capitalize } from '@/lib/events/wording';
import { EventCover } from '../event-cover';

const CONTINUING_SHOWN = 2;

export function DayHeading({ day }: { day: Day }): ReactNode {
  const format = useFormat();
  const [name, date] = [format.day(day, 'long'), format.date(day, 'long')];
  return (
    <View className="-mb-0.5 flex-row flex-wrap items-baseline gap-x-2 px-1 pt-1.5">
      <Text variant="subheading" role="heading">
        {capitalize(name)}
      </Text>
      {name !== date && <Text variant="caption">{date}</Text>}
    </View>
  );
}

/** Events that got their card on an earlier day, as slim rows. */
export function ContinuingEvents({ day, events }: { day: Day; events: EventSummary[] }): ReactNode {
  const t = useT();
  const wording = useEventWording();
  const navigation = useAppNavigation();
  // By day, since the list reuses this component for other days.
  const [expandedDay, setExpandedDay] = useState<Day>();
  const showsAll = expandedDay === day || events.length <= CONTINUING_SHOWN + 1;

  return (
    <RowGroup>
      {(showsAll ? events : events.slice(0, CONTINUING_SHOWN)).map((event) => (
        <Tap
          key={event.id}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
          className="-ml-1.5 flex-row items-center gap-3 py-1.5"
        >
          <EventCover event={event} className="h-10 w-10 rounded-lg" />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {event.title}
            </Text>
            <Text variant="meta">
              {t('events.continues', { until: wording.until(event, day) })}
            </Text>
          </View>
        </Tap>
      ))}
      {!showsAll && (
        <Button
          variant="ghost"
          size="small"
          label={t('events.showMore', { count: events.length - CONTINUING_SHOWN })}
          onPress={() => setExpandedDay(day)}
        />
      )}
    </RowGroup>
  );
}
