import { useMemo, useState } from 'react';
import { INITIAL_FILTERS, type EventFilters, type FilterProps } from '@/lib/events/filters';
import { useDebounced } from './use-debounced';

/** The filters as `typed` for the controls, and as `applied` once the typing has paused. */
export function useEventFilters(): Record<'typed' | 'applied', FilterProps> {
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const { scope, dates, categories, isFree, sort } = filters;
  const paused = useDebounced(filters.search);
  const search = filters.search === '' ? '' : paused;
  const applied = useMemo(
    () => ({ scope, dates, categories, isFree, sort, search }),
    [scope, dates, categories, isFree, sort, search],
  );
  const onChange = (change: Partial<EventFilters>): void =>
    setFilters((current) => ({ ...current, ...change }));
  return { typed: { filters, onChange }, applied: { filters: applied, onChange } };
}
