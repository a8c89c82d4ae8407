import type { Point } from '@buurtbaken/schemas/geo';
import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import type { ReportPin, ReportRange } from '@buurtbaken/schemas/reports';
import { createUserStore } from './create-user-store';

interface ReportMapState {
  /** None stands for all. */
  categories: ReportCategory[];
  range: ReportRange;
  view: 'map' | 'list';
  order: 'newest' | 'nearest';
  /** Where the map should go as soon as it is in sight. */
  spotlight: Point | null;
}

export const useReportMap = createUserStore<ReportMapState>('report-map', {
  categories: [],
  range: '24h',
  view: 'map',
  order: 'newest',
  spotlight: null,
});

export function toggleCategory(category: ReportCategory): void {
  useReportMap.setState(({ categories }) => ({
    categories: categories.includes(category)
      ? categories.filter((other) => other !== category)
      : [...categories, category],
  }));
}

/** Makes sure that the resident sees the report that they have just posted. */
export function revealReport({ category, lat, lng }: ReportPin): void {
  useReportMap.setState(({ categories }) => ({
    categories: categories.length === 0 ? [] : [...new Set([...categories, category])],
    spotlight: { lat, lng },
  }));
}
