import type { Point } from '@buurtbaken/schemas/geo';
import type { ReportPin } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useReportRows } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { ReportCard } from './report-card';
import { SeenTooButton } from './seen-too-button';

const MOST_OFFERED = 2;

interface SimilarReportsProps {
  pins: readonly ReportPin[];
  from: Point;
  onConfirmed(id: string): void;
}

/** Offers "Seen too" in place of a second report about the same thing. */
export function SimilarReports({ pins, from, onConfirmed }: SimilarReportsProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const offered = pins.slice(0, MOST_OFFERED);
  const rows = useReportRows(offered.map(({ id }) => id));
  if (offered.length === 0) return null;

  return (
    <View
      aria-live="polite"
      className="gap-2.5 rounded-2xl border border-primary/20 bg-primary-tint p-3"
    >
      <View className="px-1">
        <Text variant="subheading" role="heading">
          {t('reportForm.similarTitle')}
        </Text>
        <Text className="text-sm">{t('reportForm.similarHint')}</Text>
      </View>
      {offered.map((pin) => {
        const row = rows[pin.id];
        return (
          <View key={pin.id} className="gap-2">
            <ReportCard
              pin={pin}
              row={row && { ...row, description: '' }}
              from={from}
              onOpen={(id) => navigation.navigate('ReportDetail', { id })}
            />
            {row && !row.isMine && (
              <SeenTooButton report={row} onConfirmed={() => onConfirmed(pin.id)} />
            )}
          </View>
        );
      })}
    </View>
  );
}
