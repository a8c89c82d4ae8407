import {
  daysOfEvent,
  rangeOfChip,
  type DateChip,
  type DayRange,
} from '@buurtbaken/schemas/event-rules';
import type {
  EventCategory,
  EventScope,
  EventSort,
  EventSummary,
} from '@buurtbaken/schemas/events';
import { searchForm } from '@buurtbaken/schemas/text';
import type { Day } from '@buurtbaken/schemas/time';

/** A chip stays a chip, so that "today" moves on at midnight. */
export type DateChoice = DateChip | DayRange | null;

export interface EventFilters {
  scope: EventScope;
  dates: DateChoice;
  categories: EventCategory[];
  isFree: boolean;
  search: string;
  sort: EventSort;
}

/** What narrows the list apart from its scope and dates. */
export const NO_REFINEMENTS = {
  categories: [],
  isFree: false,
  search: '',
} satisfies Partial<EventFilters>;

export const INITIAL_FILTERS: EventFilters = {
  scope: 'local',
  dates: null,
  sort: 'date',
  ...NO_REFINEMENTS,
};

export interface FilterProps {
  filters: EventFilters;
  onChange(change: Partial<EventFilters>): void;
}

export function hasRefinements({ categories, isFree, search }: EventFilters): boolean {
  return categories.length > 0 || isFree || search.trim() !== '';
}

export function rangeOf(dates: DateChoice, now: Date): DayRange | null {
  return typeof dates === 'string' ? rangeOfChip(dates, now) : dates;
}

/** The filters other than dates, as the API takes them. Equal filters give an equal query. */
export function filterQuery({
  scope,
  categories,
  isFree,
  search,
}: EventFilters): Record<string, string | undefined> {
  return {
    scope,
    category: [...categories].sort().join(',') || undefined,
    free: isFree ? 'true' : undefined,
    q: search.trim() || undefined,
  };
}

/** The server's filters for use without it. A card has no description, and typos find nothing. */
export function narrowed(events: EventSummary[], filters: EventFilters, now: Date): EventSummary[] {
  const { categories, isFree, search } = filters;
  const range = rangeOf(filters.dates, now);
  return events.filter((event) => {
    const { from, to } = daysOfEvent(event);
    return (
      (!range || (from <= range.to && to >= range.from)) &&
      (categories.length === 0 || categories.includes(event.category)) &&
      (!isFree || event.isFree) &&
      searchForm(`${event.title} ${event.place}`).includes(searchForm(search))
    );
  });
}

/** A first tap picks a day, a later day makes it a range, and the same day again clears it. */
export function pickDay(range: DayRange | null, day: Day): DayRange | null {
  if (!range || range.from !== range.to || day < range.from) return { from: day, to: day };
  return day === range.from ? null : { from: range.from, to: day };
}
