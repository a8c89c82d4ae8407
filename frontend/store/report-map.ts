import type { Point } from '@buurtbaken/schemas/geo';
import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { isOnMap } from '@buurtbaken/schemas/report-rules';
import type { ReportPin, ReportRange } from '@buurtbaken/schemas/reports';
import { createUserStore } from './create-user-store';

/** More than one hour brings, after which a report is no longer pointed out. */
const NOTICED_KEPT = 50;

interface ReportMapState {
  /** None stands for all. */
  categories: ReportCategory[];
  range: ReportRange;
  view: 'map' | 'list';
  order: 'newest' | 'nearest';
  /** Where the map should go as soon as it is in sight. */
  spotlight: Point | null;
  /** Reports that the map need not point out any more. */
  noticedIds: string[];
}

export const useReportMap = createUserStore<ReportMapState>('report-map', {
  categories: [],
  range: '24h',
  view: 'map',
  order: 'newest',
  spotlight: null,
  noticedIds: [],
});

export function toggleCategory(category: ReportCategory): void {
  useReportMap.setState(({ categories }) => ({
    categories: categories.includes(category)
      ? categories.filter((other) => other !== category)
      : [...categories, category],
  }));
}

export function markNoticed(ids: readonly string[]): void {
  useReportMap.setState(({ noticedIds }) => ({
    noticedIds: [...new Set([...ids, ...noticedIds])].slice(0, NOTICED_KEPT),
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
