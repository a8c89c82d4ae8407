import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { isOnMap } from '@buurtbaken/schemas/report-rules';
import type { ReportPin } from '@buurtbaken/schemas/reports';
import { useMemo } from 'react';
import { useReportMap } from '@/store/report-map';
import { useNow } from './use-now';

type CategoryCounts = Partial<Record<ReportCategory, number>>;

export interface FilteredReports {
  /** What the map and the list show. */
  shown: ReportPin[];
  /** Per category within the range, whichever categories are chosen. */
  counts: CategoryCounts;
  inRange: number;
  inWeek: number;
  /** False until there are pins, from the server or the cache. */
  isKnown: boolean;
}

export function useFilteredReports(week: readonly ReportPin[] | undefined): FilteredReports {
  const now = useNow();
  const range = useReportMap((state) => state.range);
  const categories = useReportMap((state) => state.categories);

  return useMemo(() => {
    const inRange = week?.filter((pin) => isOnMap(pin, range, now)) ?? [];
    const counts: CategoryCounts = {};
    for (const { category } of inRange) counts[category] = (counts[category] ?? 0) + 1;
    const shown = inRange.filter(
      (pin) => categories.length === 0 || categories.includes(pin.category),
    );
    return {
      shown,
      counts,
      inRange: inRange.length,
      inWeek: week?.length ?? 0,
      isKnown: week !== undefined,
    };
  }, [week, range, categories, now]);
}
