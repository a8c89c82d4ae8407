import { DATE_CHIPS } from '@buurtbaken/schemas/event-rules';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useEventWording } from '@/hooks/use-event-wording';
import { useT } from '@/hooks/use-t';
import type { FilterProps } from '@/lib/events/filters';

export function DateChips({
  filters,
  onChange,
  onOpenCalendar,
}: FilterProps & { onOpenCalendar(): void }): ReactNode {
  const t = useT();
  const wording = useEventWording();
  const picked = typeof filters.dates === 'string' ? null : filters.dates;
  return (
    <ChipRow label={t('events.dates.label')}>
      <Chip
        role="button"
        icon="calendar"
        label={picked ? wording.range(picked) : t('events.dates.pick')}
        selected={picked !== null}
        onPress={onOpenCalendar}
      />
      {DATE_CHIPS.map((chip) => (
        <Chip
          key={chip}
          label={t(`events.dates.${chip}`)}
          selected={filters.dates === chip}
          onPress={() => onChange({ dates: filters.dates === chip ? null : chip })}
        />
      ))}
    </ChipRow>
  );
}
