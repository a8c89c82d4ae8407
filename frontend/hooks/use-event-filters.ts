import { useMemo, useState } from 'react';
import { INITIAL_FILTERS, type EventFilters, type FilterProps } from '@/lib/events/filters';
import { useEventScope } from '@/store/events';
import { useDebounced } from './use-debounced';

/** The filters as `typed` for the controls, and as `applied` once the typing has paused. */
export function useEventFilters(): Record<'typed' | 'applied', FilterProps> {
  const [filters, setFilters] = useState(() => ({
    ...INITIAL_FILTERS,
    ...useEventScope.getState(),
  }));
  const { scope, dates, categories, isFree, sort } = filters;
  const paused = useDebounced(filters.search);
  const search = filters.search === '' ? '' : paused;
  const applied = useMemo(
    () => ({ scope, dates, categories, isFree, sort, search }),
    [scope, dates, categories, isFree, sort, search],
  );

  function onChange(change: Partial<EventFilters>): void {
    if (change.scope) useEventScope.setState({ scope: change.scope });
    setFilters((current) => ({ ...current, ...change }));
  }

  return { typed: { filters, onChange }, applied: { filters: applied, onChange } };
}
