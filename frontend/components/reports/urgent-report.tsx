import { distanceMeters } from '@buurtbaken/schemas/geo';
import { urgentReports } from '@buurtbaken/schemas/report-rules';
import type { ReportPin } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING } from '@/components/map/map-button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Tap } from '@/components/ui/tap';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useKnownRows } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { categoryLook } from '@/lib/report-looks';
import { markNoticed, useReportMap } from '@/store/report-map';

/** Puts danger near home into words on the map, whatever the filters or the view leave out. */
export function UrgentReport({ pins }: { pins: readonly ReportPin[] }): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { home } = useMe();
  const rows = useKnownRows();
  const noticedIds = useReportMap((state) => state.noticedIds);
  const urgent = urgentReports(pins, home, now);
  const report = urgent
    .map(({ id }) => rows[id])
    .find((row) => row && !row.isMine && !noticedIds.includes(row.id));
  if (!report) return null;

  const look = categoryLook(report.category);
  const headline = [
    t(`categories.${report.category}.short`),
    format.distance(distanceMeters(home, report)),
    format.relative(report.createdAt),
  ];
  return (
    <Card className={cn('w-full max-w-md flex-row items-center gap-0 p-0 pr-1', FLOATING)}>
      <Tap
        className="flex-1 flex-row items-center gap-3 rounded-2xl p-2.5 pr-0"
        onPress={() => navigation.navigate('ReportDetail', { id: report.id })}
      >
        <IconTile solid {...look} size={40} />
        <View className="flex-1">
          <Text
            variant="meta"
            tone={look.tone}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {headline.join(' · ')}
          </Text>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {report.title}
          </Text>
        </View>
      </Tap>
      <IconButton
        icon="x"
        tone="muted"
        label={t('common.close')}
        onPress={() => markNoticed(urgent.map(({ id }) => id))}
      />
    </Card>
  );
}
