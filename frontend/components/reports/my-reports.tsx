import type { ReactNode } from 'react';
import { Card, Section } from '@/components/ui/card';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryView, Skeleton } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { itemsOf } from '@/hooks/use-paged-query';
import { useMyReports } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { ReportCard } from './report-card';

/** For the profile: all of the resident's reports, also those that have left the map. */
export function MyReports(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useMyReports();
  const rows = itemsOf(query.data);
  const open = (id: string): void => navigation.navigate('ReportDetail', { id });

  return (
    <Section title={t('reports.mine')}>
      <QueryView query={query} loading={<Skeleton cards={1} />}>
        {() =>
          rows.length === 0 ? (
            <Card>
              <Text>{t('reports.mineEmpty')}</Text>
            </Card>
          ) : (
            rows.map((row) => <ReportCard key={row.id} pin={row} row={row} onOpen={open} />)
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </Section>
  );
}
