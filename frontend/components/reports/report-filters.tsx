import { REPORT_CATEGORIES, type ReportCategory } from '@buurtbaken/schemas/report-categories';
import { reportRange } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { CountTile } from '@/components/ui/count-tile';
import { Segmented } from '@/components/ui/segmented';
import type { FilteredReports } from '@/hooks/use-filtered-reports';
import { useT } from '@/hooks/use-t';
import { categoryLook } from '@/lib/report-looks';
import { toggleCategory, useReportMap } from '@/store/report-map';

export const showAllCategories = (): void => useReportMap.setState({ categories: [] });

interface CategoryFilterProps {
  reports: FilteredReports;
  as: 'chips' | 'tiles';
  /** A mouse cannot swipe to the chips that do not fit. */
  wrap?: boolean;
  className?: string;
}

/** Chips on the map and count tiles above the list: two looks of the same filter. */
export function CategoryFilter({ reports, as, ...row }: CategoryFilterProps): ReactNode {
  const t = useT();
  const chosen = useReportMap((state) => state.categories);
  const Option = as === 'chips' ? Chip : CountTile;
  // Zeroes would say that all is quiet.
  if (!reports.isKnown) return null;
  const option = (category: ReportCategory): ReactNode => (
    <Option
      key={category}
      {...categoryLook(category)}
      label={t(`categories.${category}.short`)}
      count={reports.counts[category] ?? 0}
      selected={chosen.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  );
  return (
    <ChipRow label={t('reports.categories')} {...row}>
      <Option
        label={t('common.all')}
        count={reports.inRange}
        selected={chosen.length === 0}
        onPress={showAllCategories}
      />
      {REPORT_CATEGORIES.map(option)}
    </ChipRow>
  );
}

export function RangeToggle({ className }: { className?: string }): ReactNode {
  const t = useT();
  return (
    <Segmented
      label={t('reports.period')}
      options={reportRange.options.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
      value={useReportMap((state) => state.range)}
      onChange={(range) => useReportMap.setState({ range })}
      className={className}
    />
  );
}
