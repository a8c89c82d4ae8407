import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { PagedList } from '@/components/ui/paged-list';
import type { EventResults } from '@/hooks/use-event-results';
import { usePopularEvents } from '@/hooks/use-events';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useNow } from '@/hooks/use-now';
import { hasRefinements, type FilterProps } from '@/lib/events/filters';
import { withExtraRow, type ListRow } from '@/lib/events/list-rows';
import { stillToCome } from '@/lib/events/status';
import { EventCard } from '../event-card';
import { ContinuingEvents, DayHeading } from './day-rows';
import { NoResults } from './no-results';
import { PopularStrip } from './popular-strip';

interface ResultListProps extends Pick<FilterProps, 'onChange'> {
  results: EventResults;
  /** Runs from edge to edge, and scrolls away with the list. */
  header: ReactNode;
}

export function ResultList({ results, header, onChange }: ResultListProps): ReactNode {
  const { query, shown, rows } = results;
  const isSubscriber = useIsSubscriber();
  const list = useRef<FlashListRef<ListRow>>(null);
  const isBrowsing =
    shown.scope === 'local' && shown.sort === 'date' && !shown.dates && !hasRefinements(shown);
  const popular = stillToCome(usePopularEvents().data?.items ?? [], useNow());
  const content = isBrowsing && popular.length > 0 ? withExtraRow(rows, 'popular') : rows;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [shown]);

  function renderRow(row: ListRow): ReactNode {
    switch (row.type) {
      case 'day':
        return <DayHeading day={row.day} />;
      case 'event':
        return <EventCard event={row.event} />;
      case 'continuing':
        return <ContinuingEvents day={row.day} events={row.events} />;
      case 'popular':
        return <PopularStrip events={popular} />;
      case 'ad':
        return <AdSlot kind="banner" />;
    }
  }

  return (
    <PagedList
      ref={list}
      query={query}
      items={isSubscriber ? content : withExtraRow(content, 'ad')}
      keyOf={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      // Three screens ahead, so that a fast scroll does not outrun the next page.
      onEndReachedThreshold={3}
      header={<View className="-mx-3 -mb-1 -mt-2.5">{header}</View>}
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
