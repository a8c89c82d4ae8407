import {
  kindsOf,
  type ReportCategory,
  type ReportKind,
} from '@buurtbaken/schemas/report-categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { categoryLook } from '@/lib/report-looks';

interface CategoryCardProps {
  category: ReportCategory;
  kind: ReportKind | null;
  onChangeKind(kind: ReportKind | null): void;
  onChangeCategory(): void;
}

/** The chosen category at the head of the form, with its optional kinds. */
export function CategoryCard({
  category,
  kind,
  onChangeKind,
  onChangeCategory,
}: CategoryCardProps): ReactNode {
  const t = useT();
  const look = categoryLook(category);
  return (
    <Card className="gap-0 overflow-hidden p-0 pb-2">
      <Tap
        className="flex-row flex-wrap items-center gap-x-3 p-3 pb-1.5 pr-4"
        onPress={onChangeCategory}
      >
        <IconTile solid {...look} size={42} />
        <View className="min-w-32 flex-1">
          <Text variant="subheading">{t(`categories.${category}.short`)}</Text>
        </View>
        <Text tone="primary" className="ml-auto font-bold text-sm">
          {t('reportForm.change')}
        </Text>
      </Tap>
      <ChipRow label={`${t('reportForm.kind')} (${t('common.optional')})`}>
        {kindsOf(category).map((option) => (
          <Chip
            key={option}
            tone={look.tone}
            label={t(`kinds.${option}`)}
            selected={option === kind}
            onPress={() => onChangeKind(option === kind ? null : option)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
