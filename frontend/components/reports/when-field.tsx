import { addMs, dayOf, HOUR_MS, inAmsterdam } from '@buurtbaken/schemas/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Segmented } from '@/components/ui/segmented';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { instantOf, wallClockOf, type WallClock } from '@/lib/wall-clock';

interface WhenFieldProps {
  /** Null stands for the moment of posting. It is empty while a day or time is half typed. */
  value: string | null;
  onChange(value: string | null): void;
  error?: string;
}

export function WhenField({ value, onChange, error }: WhenFieldProps): ReactNode {
  const t = useT();
  const now = useNow();
  const anHourAgo = inAmsterdam(addMs(now, -HOUR_MS)).startOf('hour').toJSDate();
  // Held as typed, since a browser's field starts over when it is given any other value.
  const [clock, setClock] = useState(() =>
    value === '' ? { day: '', time: '' } : wallClockOf(value ?? anHourAgo),
  );

  function change(next: WallClock): void {
    setClock(next);
    onChange(instantOf(next));
  }

  return (
    <FieldFrame
      label={t('reportForm.when')}
      error={error && value === '' ? t('events.form.incompleteMoment') : error}
    >
      <Segmented
        label={t('reportForm.when')}
        options={[
          { value: 'now', label: t('reportForm.now') },
          { value: 'earlier', label: t('reportForm.earlier') },
        ]}
        value={value === null ? 'now' : 'earlier'}
        onChange={(choice) => (choice === 'now' ? onChange(null) : change(clock))}
      />
      {value !== null && (
        <View className="flex-row flex-wrap gap-3 pt-1">
          <DateField
            label={t('reportForm.day')}
            value={clock.day}
            max={dayOf(now)}
            onChange={(day) => change({ ...clock, day })}
            className="min-w-40 flex-[3]"
          />
          <TimeField
            label={t('reportForm.time')}
            value={clock.time}
            onChange={(time) => change({ ...clock, time })}
            className="min-w-36 flex-[2]"
          />
        </View>
      )}
    </FieldFrame>
  );
}
