import { dayOf, instantAt, TIME_ZONE } from '@buurtbaken/schemas/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { LOCALES } from '@/lib/format';
import { wallClockOf } from '@/lib/wall-clock';
import { useLanguage } from '@/store/language';
import { Button } from './button';
import { INPUT_CLASSES } from './field-frame';
import { Icon } from './icon';
import type { MomentInputProps } from './moment-input-props';
import { Sheet } from './sheet';
import { Tap } from './tap';
import { Text } from './text';

const NOON = '12:00';
/** A time alone is picked on a day on which the clocks do not change. */
const PLAIN_DAY = '2030-01-15';

/** Opens the system's picker: a dialog on Android, and a sheet on iOS. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
  min,
  max,
}: MomentInputProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const shown = value === '' ? t('common.choose') : isDate ? format.date(value) : value;
  const options = {
    mode,
    timeZoneName: TIME_ZONE,
    minimumDate: min ? instantAt(min) : undefined,
    maximumDate: max ? instantAt(max, '23:59') : undefined,
  };

  function choose(moment: Date): void {
    setDraft(null);
    const { day, time } = wallClockOf(moment);
    onChange(isDate ? day : time);
  }

  function open(): void {
    Keyboard.dismiss();
    const start = isDate
      ? instantAt(value || min || dayOf(new Date()), NOON)
      : instantAt(PLAIN_DAY, value || NOON);
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      ...options,
      value: start,
      is24Hour: true,
      onValueChange: (_event, moment) => choose(moment),
    });
  }

  return (
    <>
      <Tap
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className={cn(
          INPUT_CLASSES,
          'flex-1 flex-row items-center gap-2',
          isInvalid && 'border-danger',
        )}
      >
        <Text tone={value ? 'foreground' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon icon={isDate ? 'calendar' : 'clock'} size={18} tone="muted" />
      </Tap>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <View className="items-center">
            <DateTimePicker
              {...options}
              value={draft}
              locale={LOCALES[language]}
              display={isDate ? 'inline' : 'spinner'}
              onValueChange={(_event, moment) => setDraft(moment)}
            />
          </View>
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}
