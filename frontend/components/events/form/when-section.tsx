import { lastRepeatDay } from '@buurtbaken/schemas/event-rules';
import { repeatInterval } from '@buurtbaken/schemas/events';
import { addDays, dayOf, type Day } from '@buurtbaken/schemas/time';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { ErrorLine, FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { useEventWording } from '@/hooks/use-event-wording';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { movedEnd } from '@/lib/events/form';
import { instantOf, isComplete, type WallClock } from '@/lib/wall-clock';
import { FormSection, type SectionProps } from './form-section';

const SUGGESTED_SERIES_DAYS = 12 * 7;

type ViewRef = Ref<ComponentRef<typeof View>>;

interface ClockFieldsProps {
  ref?: ViewRef;
  name: 'start' | 'end';
  value: WallClock;
  onChange(value: WallClock): void;
  min: Day;
  error?: string;
  isDayFixed?: boolean;
}

function ClockFields({
  ref,
  name,
  value,
  onChange,
  min,
  error,
  isDayFixed,
}: ClockFieldsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const dayLabel = t(`events.form.${name}Day`);
  return (
    <View ref={ref} className="gap-1.5">
      <View className="flex-row flex-wrap gap-2.5">
        <View className="min-w-[144px] flex-[4]">
          {isDayFixed ? (
            <FieldFrame label={dayLabel}>
              <View className="min-h-12 justify-center rounded-xl bg-subtle px-3">
                <Text>{format.date(value.day)}</Text>
              </View>
            </FieldFrame>
          ) : (
            <DateField
              label={dayLabel}
              min={min}
              value={value.day}
              onChange={(day) => onChange({ ...value, day })}
            />
          )}
        </View>
        <TimeField
          label={t(`events.form.${name}Time`)}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          className="min-w-[124px] flex-[3]"
        />
      </View>
      {error ? (
        <ErrorLine text={isComplete(value) ? error : t('events.form.incompleteMoment')} />
      ) : null}
    </View>
  );
}

/** In words, since a browser may show a date in another country's order and without its weekday. */
function Summary({ start, end }: Record<'start' | 'end', WallClock>): ReactNode {
  const wording = useEventWording();
  const [startsAt, endsAt] = [instantOf(start), instantOf(end)];
  if (startsAt === '' || endsAt <= startsAt) return null;
  const { dates, times } = wording.whenInFull({ startsAt, endsAt, allDay: false });
  return <Text variant="caption" className="-mt-1.5">{`${dates} · ${times}`}</Text>;
}

interface WhenSectionProps extends SectionProps {
  isSavedSeries: boolean;
  /** Is given the first picker that has an error. */
  refusedRef: ViewRef;
}

export function WhenSection({ control, isSavedSeries, refusedRef }: WhenSectionProps): ReactNode {
  const t = useT();
  const today = dayOf(useNow());
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const every = useController({ control, name: 'repeat.every', rules: { deps: 'repeat.until' } });
  const until = useController({ control, name: 'repeat.until' });
  const refused = [start, end, until].find(({ fieldState }) => fieldState.error);
  // A browser empties a date or time while it is typed; the end follows the last whole start.
  const [wholeStart, setWholeStart] = useState(
    isComplete(start.field.value) ? start.field.value : { day: today, time: '' },
  );

  function changeStart(next: WallClock): void {
    start.field.onChange(next);
    if (!isComplete(next)) return;
    end.field.onChange(movedEnd(end.field.value, wholeStart, next));
    setWholeStart(next);
  }

  function changeInterval(interval: typeof every.field.value): void {
    every.field.onChange(interval);
    if (interval !== 'never' && until.field.value === '')
      until.field.onChange(addDays(wholeStart.day, SUGGESTED_SERIES_DAYS));
  }

  return (
    <FormSection title={t('events.form.when')}>
      <ClockFields
        ref={refused === start ? refusedRef : undefined}
        name="start"
        min={wholeStart.day < today ? wholeStart.day : today}
        isDayFixed={isSavedSeries}
        value={start.field.value}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <ClockFields
        ref={refused === end ? refusedRef : undefined}
        name="end"
        min={wholeStart.day}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      <Summary start={start.field.value} end={end.field.value} />
      {!isSavedSeries && (
        <FieldFrame label={t('events.form.repeat')}>
          <ChipRow wrap label={t('events.form.repeat')}>
            {(['never', ...repeatInterval.options] as const).map((interval) => (
              <Chip
                key={interval}
                role="radio"
                label={t(`events.every.${interval}`)}
                selected={interval === every.field.value}
                onPress={() => changeInterval(interval)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {every.field.value !== 'never' && (
        <View ref={refused === until ? refusedRef : undefined}>
          <DateField
            label={t('events.form.until')}
            hint={t('events.form.untilHint')}
            min={wholeStart.day}
            max={lastRepeatDay(wholeStart.day)}
            value={until.field.value}
            onChange={until.field.onChange}
            error={until.fieldState.error?.message}
          />
        </View>
      )}
    </FormSection>
  );
}
