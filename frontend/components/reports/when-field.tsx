import { addMs, dayOf, HOUR_MS, inAmsterdam, instantAt } from '@buurtbaken/schemas/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Segmented } from '@/components/ui/segmented';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';

interface WhenFieldProps {
  /** Null stands for the moment of posting. */
  value: string | null;
  onChange(value: string | null): void;
  error?: string;
}

export function WhenField({ value, onChange, error }: WhenFieldProps): ReactNode {
  const t = useT();
  const now = useNow();
  const anHourAgo = inAmsterdam(addMs(now, -HOUR_MS)).startOf('hour').toJSDate();
  const day = dayOf(value ?? anHourAgo);
  const time = inAmsterdam(value ?? anHourAgo).toFormat('HH:mm');

  // A browser reports a half-typed day or time as empty, which leaves the last whole one.
  const change = (moment: Date): void => {
    if (!Number.isNaN(moment.getTime())) onChange(moment.toISOString());
  };

  return (
    <FieldFrame label={t('reportForm.when')} error={error}>
      <Segmented
        label={t('reportForm.when')}
        options={[
          { value: 'now', label: t('reportForm.now') },
          { value: 'earlier', label: t('reportForm.earlier') },
        ]}
        value={value ? 'earlier' : 'now'}
        onChange={(choice) => (choice === 'now' ? onChange(null) : change(instantAt(day, time)))}
      />
      {value && (
        <View className="flex-row flex-wrap gap-3 pt-1">
          <DateField
            label={t('reportForm.day')}
            value={day}
            max={dayOf(now)}
            onChange={(chosen) => change(instantAt(chosen, time))}
            className="min-w-40 flex-[3]"
          />
          <TimeField
            label={t('reportForm.time')}
            value={time}
            onChange={(chosen) => change(instantAt(day, chosen))}
            className="min-w-36 flex-[2]"
          />
        </View>
      )}
    </FieldFrame>
  );
}
