import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { PagedList } from '@/components/ui/paged-list';
import type { EventResults } from '@/hooks/use-event-results';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { hasRefinements, type FilterProps } from '@/lib/events/filters';
import { withAd, type ListRow } from '@/lib/events/list-rows';
import { EventCard } from '../event-card';
import { ContinuingEvents, DayHeading } from './day-rows';
import { NoResults } from './no-results';
import { PopularStrip } from './popular-strip';
import { RefineChips } from './refine-chips';

function renderRow(row: ListRow): ReactNode {
  switch (row.type) {
    case 'day':
      return <DayHeading day={row.day} />;
    case 'event':
      return <EventCard event={row.event} />;
    case 'continuing':
      return <ContinuingEvents day={row.day} events={row.events} />;
    case 'ad':
      return <AdSlot kind="banner" />;
  }
}

export function ResultList({
  filters,
  onChange,
  results,
}: FilterProps & { results: EventResults }): ReactNode {
  const { query, shown, rows } = results;
  const isSubscriber = useIsSubscriber();
  const list = useRef<FlashListRef<ListRow>>(null);
  const isBrowsing =
    shown.scope === 'local' && shown.sort === 'date' && !shown.dates && !hasRefinements(shown);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [shown]);

  return (
    <PagedList
      ref={list}
      query={query}
      items={isSubscriber ? rows : withAd(rows)}
      keyOf={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      header={
        <>
          <View className="-mx-3 -mb-1 -mt-2.5">
            <RefineChips canSort filters={filters} onChange={onChange} />
          </View>
          {isBrowsing && <PopularStrip />}
        </>
      }
      empty={<NoResults filters={shown} onChange={onChange} />}
      footer={
        rows.length === 0 &&
        query.data && (
          <View className="pt-2.5">
            <AdSlot kind="banner" />
          </View>
        )
      }
    />
  );
}
