import { EVENT_CATEGORIES, eventSort, type EventCategory } from '@buurtbaken/schemas/events';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { RadioRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks/use-t';
import { useWideLayout } from '@/hooks/use-wide-layout';
import type { FilterProps } from '@/lib/events/filters';
import { CATEGORY_LOOKS } from '../category-looks';

const SORT_ICONS = { date: 'calendar', distance: 'navigation', popular: 'trending-up' } as const;

function SortChip({ filters, onChange }: FilterProps): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon={ArrowUpDown}
        label={t(filters.sort === 'date' ? 'events.sortAction' : `events.sorts.${filters.sort}`)}
        selected={filters.sort !== 'date'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('events.sort')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('events.sort')}>
            {eventSort.options.map((sort) => (
              <RadioRow
                key={sort}
                icon={SORT_ICONS[sort]}
                label={t(`events.sorts.${sort}`)}
                selected={sort === filters.sort}
                onPress={() => {
                  onChange({ sort });
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Order, free entry and categories. A map has no order. */
export function RefineChips({
  filters,
  onChange,
  canSort,
}: FilterProps & { canSort: boolean }): ReactNode {
  const t = useT();
  const { categories, isFree } = filters;
  // A mouse cannot swipe a row.
  const wrap = useWideLayout();
  // The row starts afresh between list and map, and must not hide a filter that is on.
  const [order] = useState(() => [...new Set([...categories, ...EVENT_CATEGORIES])]);

  function toggle(category: EventCategory): void {
    const others = categories.filter((other) => other !== category);
    onChange({ categories: others.length < categories.length ? others : [...others, category] });
  }

  return (
    <ChipRow label={t('events.refine')} wrap={wrap} className={wrap ? 'px-3' : undefined}>
      {canSort && <SortChip filters={filters} onChange={onChange} />}
      <Chip
        icon="tag"
        label={t('events.freeFilter')}
        selected={isFree}
        onPress={() => onChange({ isFree: !isFree })}
      />
      {order.map((category) => (
        <Chip
          key={category}
          {...CATEGORY_LOOKS[category]}
          label={t(`events.categories.${category}`)}
          selected={categories.includes(category)}
          onPress={() => toggle(category)}
        />
      ))}
    </ChipRow>
  );
}
