import type { EventSummary } from '@buurtbaken/schemas/events';
import { dayOf } from '@buurtbaken/schemas/time';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { PagedList } from '@/components/ui/paged-list';
import { useEventList } from '@/hooks/use-events';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useNow } from '@/hooks/use-now';
import { itemsOf } from '@/hooks/use-paged-query';
import { useSettled } from '@/hooks/use-settled';
import { groupByDay } from '@/lib/events/day-groups';
import { hasRefinements, rangeOf, type EventFilters, type FilterProps } from '@/lib/events/filters';
import { dayRows, eventRows, withAd, type ListRow } from '@/lib/events/list-rows';
import { stillToCome } from '@/lib/events/status';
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

function rowsOf(
  listed: EventSummary[],
  filters: EventFilters,
  now: Date,
  hasMore: boolean,
): ListRow[] {
  // An event that moves between two page loads can come twice.
  const events = stillToCome([...new Map(listed.map((event) => [event.id, event])).values()], now);
  if (filters.sort !== 'date') return eventRows(events);
  const today = dayOf(now);
  const range = rangeOf(filters.dates, now);
  const from = range && range.from > today ? range.from : today;
  return dayRows(groupByDay(events, { from, to: range?.to }, hasMore));
}

export function ResultList({ filters, onChange }: FilterProps): ReactNode {
  const now = useNow();
  const isSubscriber = useIsSubscriber();
  const query = useEventList(filters);
  const list = useRef<FlashListRef<ListRow>>(null);
  // The last results stay while new ones load, and must keep the grouping that they had.
  const shown = useSettled(filters, !query.isPlaceholderData);
  const rows = rowsOf(itemsOf(query.data), shown, now, query.hasNextPage);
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
          <View className="-mx-3 -mb-1.5 -mt-2.5">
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
