import type { Day } from '@buurtbaken/schemas/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/hooks/use-t';
import { FieldFrame, type FieldLabels } from './field-frame';
import { IconButton } from './icon-button';
import { MomentInput } from './moment-input';

interface TimeFieldProps extends FieldLabels {
  /** Empty when nothing is chosen. */
  value: string;
  onChange(value: string): void;
}

interface DateFieldProps extends TimeFieldProps {
  min?: Day;
  max?: Day;
}

function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  ...labels
}: DateFieldProps & { mode: 'date' | 'time' }): ReactNode {
  const t = useT();
  return (
    <FieldFrame {...labels}>
      <View className="flex-row items-center gap-1">
        <MomentInput
          {...{ mode, value, onChange, min, max }}
          label={labels.label}
          isInvalid={Boolean(labels.error)}
        />
        {labels.optional && value !== '' && (
          <IconButton
            icon="x"
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** A day in Amsterdam, as `YYYY-MM-DD`. */
export function DateField(props: DateFieldProps): ReactNode {
  return <MomentField mode="date" {...props} />;
}

/** A time on Amsterdam's clocks, as `HH:mm`. */
export function TimeField(props: TimeFieldProps): ReactNode {
  return <MomentField mode="time" {...props} />;
}
