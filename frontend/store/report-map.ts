import type { Point } from '@buurtbaken/schemas/geo';
import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { isOnMap } from '@buurtbaken/schemas/report-rules';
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

/** Sends the map to a report, and widens whichever filter would hide it. */
export function revealReport(pin: ReportPin): void {
  const { category, lat, lng } = pin;
  useReportMap.setState(({ categories, range }) => ({
    categories: categories.length === 0 ? [] : [...new Set([...categories, category])],
    range: isOnMap(pin, range, new Date()) ? range : '7d',
    spotlight: { lat, lng },
  }));
}
