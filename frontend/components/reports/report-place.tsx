import type { Report } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniMap } from '@/components/map/mini-map';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useReportPins } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { reportLook } from '@/lib/report-looks';
import { revealReport, useReportMap } from '@/store/report-map';

export function ReportPlace({ report }: { report: Report }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const hasPin = useReportPins().data?.items.some(({ id }) => id === report.id);
  const { lat, lng, approximate } = report;

  function showOnMap(): void {
    revealReport(report);
    useReportMap.setState({ view: 'map' });
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <Card className="gap-0 overflow-hidden p-0">
      <MiniMap
        point={{ lat, lng }}
        look={reportLook(report)}
        label={t('report.mapLabel')}
        approximate={approximate}
        className="rounded-none"
      />
      <View className="px-4 py-3">
        <Text variant="label">{report.neighborhoodName ?? t('map.pinned')}</Text>
        {approximate && <Text variant="meta">{t('report.approximate')}</Text>}
      </View>
      {hasPin && (
        <Button
          size="small"
          variant="ghost"
          icon="map"
          label={t('report.showOnMap')}
          className="rounded-none border-t border-border"
          onPress={showOnMap}
        />
      )}
    </Card>
  );
}
