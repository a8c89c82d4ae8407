import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING } from '@/components/map/map-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { FilteredReports } from '@/hooks/use-filtered-reports';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { useReportMap } from '@/store/report-map';
import { showAllCategories } from './report-filters';

interface NoReportsProps {
  reports: FilteredReports;
  /** A small card that leaves the map in sight. */
  floating?: boolean;
}

/** Says why nothing shows, and offers the filter that would show something. */
export function NoReports({ reports, floating }: NoReportsProps): ReactNode {
  const t = useT();
  const range = useReportMap((state) => state.range);
  const isFiltered = reports.inRange > 0;
  const text = t(isFiltered ? 'reports.empty.filtered' : `reports.empty.${range}`);
  const look = isFiltered
    ? ({ icon: 'filter', tone: 'primary' } as const)
    : ({ icon: 'shield', tone: 'success' } as const);
  const showWeek = {
    label: t('reports.showWeek'),
    onPress: () => useReportMap.setState({ range: '7d' }),
  };
  const showAll = { label: t('reports.showAll'), onPress: showAllCategories };
  const action = reports.inWeek === 0 ? undefined : isFiltered ? showAll : showWeek;

  if (!floating) return <EmptyState {...look} text={text} action={action} />;
  return (
    <Card role="status" className={cn('w-full max-w-sm gap-2 p-3', FLOATING)}>
      <View className="flex-row items-center gap-3">
        <IconTile {...look} size={40} />
        <Text variant="label" className="flex-1 text-sm">
          {text}
        </Text>
      </View>
      {action && <Button size="small" variant="secondary" {...action} />}
    </Card>
  );
}
