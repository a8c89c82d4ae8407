import { type ReactNode } from 'react';
import { View } from 'react-native';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { usePreload } from '@/app/navigation/use-preload';
import { TabHeader } from '@/components/frame/tab-header';
import { FLOATING } from '@/components/map/map-button';
import { RangeToggle } from '@/components/reports/report-filters';
import { ReportsMap } from '@/components/reports/reports-map';
import { Fab } from '@/components/ui/fab';
import { ViewSwitch } from '@/components/ui/view-switch';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { useReportPins } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { cn } from '@/lib/cn';
import { useReportMap } from '@/store/report-map';

const ReportsList = lazyScreen(() =>
  import('@/components/reports/reports-list').then((file) => file.ReportsList),
);

export function MapScreen(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isWide = useWideLayout();
  const showsList = useReportMap((state) => state.view === 'list') || isWide;
  const otherView = showsList ? 'map' : 'list';
  const query = useReportPins();
  const reports = useFilteredReports(query.data?.items);
  const hasPins = query.data !== undefined;
  const total = t('reports.count', { count: reports.inRange });
  const count =
    reports.shown.length < reports.inRange
      ? t('reports.countOf', { shown: reports.shown.length, total })
      : total;

  usePreload(ReportsList);

  return (
    <View className={cn('flex-1 bg-background', isWide && 'flex-row')}>
      <View className={isWide ? 'w-[420px]' : showsList ? 'flex-1' : 'pb-2'}>
        <TabHeader title={t('reports.title')} count={hasPins ? count : undefined} />
        {showsList && (
          <View className="w-full max-w-readable flex-1 self-center">
            <ReportsList query={query} reports={reports} />
          </View>
        )}
      </View>
      {/* The map stays mounted behind the list, so that it keeps its view. */}
      <View
        className={cn(
          'flex-1 overflow-hidden border-border',
          isWide ? 'border-l' : 'border-t',
          showsList && !isWide && 'hidden',
        )}
      >
        <ReportsMap query={query} reports={reports} isBesideList={showsList} />
      </View>
      {!isWide && (
        <View
          pointerEvents="box-none"
          className="absolute bottom-6 left-3 right-20 flex-row flex-wrap gap-2"
        >
          <ViewSwitch to={otherView} onPress={() => useReportMap.setState({ view: otherView })} />
          {!showsList && <RangeToggle className={FLOATING} />}
        </View>
      )}
      <Fab label={t('reports.add')} onPress={() => navigation.navigate('NewReport')} />
    </View>
  );
}
