import { distanceMeters } from '@buurtbaken/schemas/geo';
import type { Report } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniMap } from '@/components/map/mini-map';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { reportLook } from '@/lib/report-looks';

export function ReportPlace({ report }: { report: Report }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { home } = useMe();
  const { lat, lng, approximate } = report;
  const fromHome = t('report.fromHome', {
    distance: format.distance(distanceMeters(home, report)),
  });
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
        <Text variant="meta">
          {approximate ? `${fromHome} · ${t('report.approximate')}` : fromHome}
        </Text>
      </View>
    </Card>
  );
}
