import type { EventSummary, Repeat } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniMap } from '@/components/map/mini-map';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useEventWording } from '@/hooks/use-event-wording';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { statusAt } from '@/lib/events/status';
import { openInMaps } from '@/services/outside-apps';
import { CATEGORY_LOOKS } from '../category-looks';
import { Fact } from '../fact';

/** When, what it costs and where. While people can still join, their count is in the footer. */
export function EventFacts({
  event,
  repeat,
}: {
  event: EventSummary;
  repeat?: Repeat | null;
}): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const { dates, times } = useEventWording().whenInFull(event);
  const { lat, lng, place, municipality, distanceMeters } = event;
  const look = CATEGORY_LOOKS[event.category];
  const price = event.isFree ? t('events.freeEntry') : event.price;
  const distance =
    distanceMeters !== null &&
    t('events.detail.fromHome', { distance: format.distance(distanceMeters) });

  return (
    <RowGroup>
      <Fact icon="calendar" tone={look.tone} text={dates} detail={times}>
        {repeat && (
          <Text variant="caption">
            {`${t(`events.every.${repeat.every}`)}, ${t('events.untilDay', { day: format.date(repeat.until, 'full') })}`}
          </Text>
        )}
      </Fact>
      {statusAt(event, now) !== 'upcoming' && event.goingCount > 0 && (
        <Fact
          icon="users"
          tone={look.tone}
          text={t('events.signedUp', { count: event.goingCount })}
        />
      )}
      {price ? <Fact icon="tag" tone={look.tone} text={price} /> : null}
      <View>
        <Fact
          icon="map-pin"
          tone={look.tone}
          text={place}
          detail={[municipality, distance].filter(Boolean).join(' · ')}
        />
        {lat !== null && lng !== null && (
          <>
            <MiniMap
              point={{ lat, lng }}
              look={look}
              label={t('events.detail.map', { place })}
              className="h-36 sm:h-48"
            />
            <Button
              variant="ghost"
              size="small"
              icon="navigation"
              label={t('events.detail.openInMaps')}
              onPress={() => openInMaps({ lat, lng }, place)}
            />
          </>
        )}
      </View>
    </RowGroup>
  );
}
