import { dayOf } from '@buurtbaken/schemas/time';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useEventWording } from '@/hooks/use-event-wording';
import { useEventDays } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { pickDay, rangeOf, type DateChoice, type FilterProps } from '@/lib/events/filters';
import type { MonthCalendarProps } from './month-calendar';

interface CalendarSheetProps extends FilterProps {
  /** Passed in, because the screen loads it apart from the list. */
  MonthCalendar: ComponentType<MonthCalendarProps>;
  onClose(): void;
}

export function CalendarSheet({
  filters,
  onChange,
  MonthCalendar,
  onClose,
}: CalendarSheetProps): ReactNode {
  const t = useT();
  const now = useNow();
  const wording = useEventWording();
  const today = dayOf(now);
  const [range, setRange] = useState(rangeOf(filters.dates, now));
  const [hasPicked, setHasPicked] = useState(false);
  const [month, setMonth] = useState((range?.from ?? today).slice(0, 7));
  const marks = useEventDays(filters, month);

  function apply(dates: DateChoice): void {
    onChange({ dates });
    onClose();
  }

  return (
    <Sheet title={t('events.dates.title')} onClose={onClose}>
      <MonthCalendar
        month={month}
        today={today}
        range={range}
        markedDays={marks.data?.days ?? []}
        onMonthChange={setMonth}
        onPick={(day) => {
          // The first tap starts afresh, and does not stretch the dates that were in force.
          setRange(pickDay(hasPicked ? range : null, day));
          setHasPicked(true);
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        {range && (
          <Button variant="outline" label={t('common.clear')} onPress={() => apply(null)} />
        )}
        <Button
          label={
            range
              ? t('events.dates.show', { dates: wording.range(range) })
              : t('events.empty.anyDate')
          }
          onPress={() => apply(range)}
          className="grow"
        />
      </View>
      <Text variant="caption" className="text-center">
        {t(marks.error && !marks.data ? 'events.dates.noMarks' : 'events.dates.hint')}
      </Text>
    </Sheet>
  );
}
