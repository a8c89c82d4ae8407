import { point } from '@buurtbaken/schemas/geo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/frame/screen';
import { CategoryGrid } from '@/components/reports/category-grid';
import { EmergencyStrip } from '@/components/reports/emergency';
import { NewReportForm } from '@/components/reports/new-report-form';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useReportPins } from '@/hooks/use-reports';
import { useStartingPoint } from '@/hooks/use-starting-point';
import { useT } from '@/hooks/use-t';
import { blankReport } from '@/lib/report-form';
import type { ScreenProps } from '@/lib/routes';
import { newId } from '@/lib/uuid';
import { discardDraft, useReportDraft } from '@/store/report-draft';

export function NewReportScreen({ route }: ScreenProps<'NewReport'>): ReactNode {
  const t = useT();
  const startingPoint = useStartingPoint();
  const pressedPoint = point.safeParse(route.params).data;
  const [draft] = useState(() => {
    const { values } = useReportDraft.getState();
    return values && { ...values, ...pressedPoint };
  });
  const [initial, setInitial] = useState(draft);
  // The reply to an earlier attempt may have been lost.
  const isPosted = useReportPins().data?.items.some(({ id }) => id === draft?.id);

  function startOver(): void {
    discardDraft();
    setInitial(null);
  }

  if (!initial) {
    return (
      <Screen title={t('reports.add')}>
        <EmergencyStrip title={t('report.inDoubt')} />
        <View className="gap-1">
          <Text variant="heading">{t('reportForm.what')}</Text>
          <Text className="text-sm">{t('reportForm.whatHint')}</Text>
        </View>
        <CategoryGrid
          onChoose={(category) =>
            setInitial(blankReport(newId(), category, pressedPoint ?? startingPoint.point))
          }
        />
      </Screen>
    );
  }

  const isRestored = initial === draft;
  return (
    <NewReportForm
      initial={initial}
      start={startingPoint}
      isPlaced={isRestored || pressedPoint !== undefined}
      notice={
        isRestored && (
          <Notice
            icon="edit-3"
            text={t(isPosted ? 'reportForm.postedAfterAll' : 'reportForm.restored')}
            action={{ label: t('reportForm.startOver'), onPress: startOver }}
          />
        )
      }
    />
  );
}
