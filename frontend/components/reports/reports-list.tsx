import { nearestFirst } from '@buurtbaken/schemas/report-rules';
import type { ReportPins } from '@buurtbaken/schemas/reports';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/ui/paged-list';
import { Segmented } from '@/components/ui/segmented';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { FilteredReports } from '@/hooks/use-filtered-reports';
import { useMe } from '@/hooks/use-me';
import { batchAround } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { useReportMap } from '@/store/report-map';
import { CappedNotice } from './capped-notice';
import { NoReports } from './no-reports';
import { PinCard } from './report-card';
import { CategoryFilter, RangeToggle } from './report-filters';

interface ReportsListProps {
  query: UseQueryResult<ReportPins>;
  reports: FilteredReports;
}

/** The same reports as on the map, and the way that a screen reader goes through them. */
export function ReportsList({ query, reports }: ReportsListProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { home } = useMe();
  const order = useReportMap((state) => state.order);
  const pins = order === 'nearest' ? nearestFirst(reports.shown, home) : reports.shown;
  const open = (id: string): void => navigation.navigate('ReportDetail', { id });

  return (
    <PagedList
      query={query}
      items={pins}
      keyOf={({ id }) => id}
      renderItem={(pin, index) => (
        <PinCard pin={pin} batch={batchAround(pins, index)} onOpen={open} />
      )}
      empty={<NoReports reports={reports} />}
      header={
        <>
          <CappedNotice pins={query.data} />
          <CategoryFilter as="tiles" reports={reports} className="-mx-3" />
          <View className="flex-row flex-wrap gap-2">
            <RangeToggle className="grow" />
            <Segmented
              className="grow"
              label={t('reports.order.label')}
              options={[
                { value: 'newest', label: t('reports.order.newest') },
                { value: 'nearest', label: t('reports.order.nearest') },
              ]}
              value={order}
              onChange={(chosen) => useReportMap.setState({ order: chosen })}
            />
          </View>
        </>
      }
    />
  );
}
