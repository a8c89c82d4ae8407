import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { usePreload } from '@/app/navigation/use-preload';
import { CalendarSheet } from '@/components/events/discover/calendar-sheet';
import { DateChips } from '@/components/events/discover/date-chips';
import { RefineChips } from '@/components/events/discover/refine-chips';
import { ResultList } from '@/components/events/discover/result-list';
import { ResultMap } from '@/components/events/discover/result-map';
import { ScopeBar } from '@/components/events/discover/scope-bar';
import { TabScreen } from '@/components/frame/tab-header';
import { Fab } from '@/components/ui/fab';
import { ViewSwitch } from '@/components/ui/view-switch';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEventFilters } from '@/hooks/use-event-filters';
import { useEventResults } from '@/hooks/use-event-results';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { useWideLayout } from '@/hooks/use-wide-layout';

const MonthCalendar = lazyScreen(() =>
  import('@/components/events/discover/month-calendar').then((file) => file.MonthCalendar),
);

export function EventsScreen(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { municipality, province } = useMe().neighborhood;
  const isWide = useWideLayout();
  const { typed, applied } = useEventFilters();
  const results = useEventResults(applied.filters);
  const { count } = results;
  const [prefersMap, setPrefersMap] = useState(false);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const showsMap = prefersMap && !isWide;

  usePreload(MonthCalendar);

  const chips = (
    <>
      <DateChips {...typed} onOpenCalendar={() => setIsPickingDates(true)} />
      <RefineChips {...typed} canSort={!showsMap} />
    </>
  );
  const floating = (
    <>
      {!isWide && (showsMap || count > 0) && (
        <ViewSwitch
          className="absolute bottom-6 left-3"
          to={showsMap ? 'list' : 'map'}
          onPress={() => setPrefersMap(!showsMap)}
        />
      )}
      <Fab label={t('events.form.newTitle')} onPress={() => navigation.navigate('NewEvent')} />
    </>
  );

  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'w-[520px] border-r border-border' : 'flex-1'}>
        <TabScreen
          title={t('tabs.Events')}
          count={
            count > 0
              ? t(results.query.hasNextPage ? 'events.countSoFar' : 'events.count', { count })
              : undefined
          }
          place={
            typed.filters.scope === 'local' ? municipality : t('events.province', { province })
          }
        >
          <ScopeBar {...typed} />
          {showsMap ? (
            <>
              {chips}
              <ResultMap filters={applied.filters}>{floating}</ResultMap>
            </>
          ) : (
            <>
              <ResultList onChange={applied.onChange} results={results} header={chips} />
              {floating}
            </>
          )}
        </TabScreen>
      </View>
      {isWide && <ResultMap filters={applied.filters} />}
      {isPickingDates && (
        <CalendarSheet
          {...applied}
          MonthCalendar={MonthCalendar}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </View>
  );
}
