import { REPORT_CATEGORIES, type ReportCategory } from '@buurtbaken/schemas/report-categories';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CARD_CLASSES } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { categoryLook } from '@/lib/report-looks';
import { CallButton } from './emergency';

/** Fire is only chosen once its notice has been acknowledged. */
export function CategoryGrid({
  onChoose,
}: {
  onChoose(category: ReportCategory): void;
}): ReactNode {
  const t = useT();
  const isLargeText = useLargeText();
  const [isWarning, setIsWarning] = useState(false);

  return (
    <>
      <View
        role="group"
        aria-label={t('reports.categories')}
        className="flex-row flex-wrap gap-2.5"
      >
        {REPORT_CATEGORIES.map((category) => (
          <Tap
            key={category}
            className={cn(
              CARD_CLASSES,
              'grow basis-2/5 gap-2 p-3',
              (isLargeText || category === 'other') && 'basis-full flex-row items-center gap-3',
            )}
            onPress={() => (category === 'fire' ? setIsWarning(true) : onChoose(category))}
          >
            <IconTile solid {...categoryLook(category)} size={42} />
            <View className="shrink">
              <Text variant="label" className="font-bold leading-5">
                {t(`categories.${category}.name`)}
              </Text>
              <Text variant="caption" className="text-xs">
                {t(`categories.${category}.hint`)}
              </Text>
            </View>
          </Tap>
        ))}
      </View>

      {isWarning && (
        <Sheet title={t('reportForm.fireTitle')} onClose={() => setIsWarning(false)}>
          <View className="flex-row items-center gap-3 pb-2">
            {!isLargeText && <IconTile {...categoryLook('fire')} size={56} />}
            <Text className="flex-1">{t('reportForm.fireText')}</Text>
          </View>
          <CallButton />
          <Button
            variant="outline"
            label={t('reportForm.fireAcknowledge')}
            onPress={() => onChoose('fire')}
          />
        </Sheet>
      )}
    </>
  );
}
