import { EVENT_PINS_PER_REPLY, type EventSummary } from '@buurtbaken/schemas/events';
import { boundsAround } from '@buurtbaken/schemas/geo';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapHandle } from '@/components/map/canvas-props';
import { PlacesMap, type MapPlace } from '@/components/map/places-map';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { useEventPins } from '@/hooks/use-events';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import type { EventFilters } from '@/lib/events/filters';
import { stillToCome } from '@/lib/events/status';
import { extended } from '@/lib/map/viewport';
import { CATEGORY_LOOKS } from '../category-looks';
import { EventCard } from '../event-card';

/** Home stays in view, so that a pin can be judged by how far off it is. */
const AROUND_HOME_METERS = 400;

interface PinMapProps {
  events: EventSummary[];
  isCapped: boolean;
  /** Floats over the map while no event is picked. */
  children?: ReactNode;
}

function PinMap({ events, isCapped, children }: PinMapProps): ReactNode {
  const t = useT();
  const { home } = useMe();
  const map = useRef<MapHandle>(null);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const picked = events.filter(({ id }) => pickedIds.includes(id));
  const previewed = picked.length === 1 ? picked[0] : undefined;
  const unpick = (): void => setPickedIds([]);

  const places = events.flatMap(({ id, lat, lng, title, category }): MapPlace[] =>
    lat === null || lng === null
      ? []
      : [
          {
            id,
            lat,
            lng,
            label: title,
            ...CATEGORY_LOOKS[category],
            emphasis: id === previewed?.id ? 'strong' : undefined,
          },
        ],
  );
  const bounds = extended(boundsAround(home, AROUND_HOME_METERS), places);
  const showAll = useEffectEvent(() => map.current?.moveTo({ bounds }));
  const boundsKey = bounds.join();
  useEffect(() => showAll(), [boundsKey]);

  const notice = isCapped
    ? t('events.map.capped', { count: EVENT_PINS_PER_REPLY })
    : places.length === 0 && t('events.map.empty');

  return (
    <View className="flex-1">
      <PlacesMap
        ref={map}
        label={t('events.map.label')}
        places={places}
        initialBounds={bounds}
        notice={notice && <Notice text={notice} className="w-full max-w-md" />}
        onPressPlace={(id) => setPickedIds([id])}
        onPressStack={setPickedIds}
      />
      {previewed ? (
        <View
          pointerEvents="box-none"
          className="absolute bottom-7 w-full max-w-md self-center px-3 pt-7"
        >
          <View className="rounded-2xl bg-card shadow-lg shadow-scrim/30">
            <EventCard event={previewed} />
          </View>
          <IconButton
            variant="outline"
            icon="x"
            label={t('common.close')}
            onPress={unpick}
            className="absolute left-2 top-0"
          />
        </View>
      ) : (
        children
      )}
      {picked.length > 1 && (
        <Sheet title={t('events.map.samePlace', { count: picked.length })} onClose={unpick}>
          {picked.map((event) => (
            <EventCard key={event.id} event={event} onOpen={unpick} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

export function ResultMap({
  filters,
  children,
}: {
  filters: EventFilters;
  children?: ReactNode;
}): ReactNode {
  const now = useNow();
  const query = useEventPins(filters);
  return (
    <View className="flex-1 justify-center">
      <QueryView query={query} loading={<Spinner />}>
        {({ items, capped }) => (
          <PinMap events={stillToCome(items, now)} isCapped={capped}>
            {children}
          </PinMap>
        )}
      </QueryView>
      {!query.data && children}
    </View>
  );
}
