import type { DayRange } from '@buurtbaken/schemas/event-rules';
import { addDays, mondayOf, type Day } from '@buurtbaken/schemas/time';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index would also bring its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { capitalize } from '@/lib/events/wording';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Room for six weeks in every month, so that the arrows stay under the finger. */
const STYLE = { paddingLeft: 0, paddingRight: 0, minHeight: 6 * 44 };

export interface MonthCalendarProps {
  /** As `YYYY-MM`. */
  month: string;
  today: Day;
  range: DayRange | null;
  markedDays: Day[];
  onMonthChange(month: string): void;
  onPick(day: Day): void;
}

// The library passes its own props to a day, and takes "today" from the phone's time zone.
const DayContext = createContext<MonthCalendarProps | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const t = useT();
  const format = useFormat();
  const calendar = use(DayContext);
  if (!calendar || !date) return null;

  const { today, range, markedDays, onPick } = calendar;
  const day = date.dateString;
  const isPast = day < today;
  const isMarked = !isPast && markedDays.includes(day);
  const isInRange = range !== null && range.from <= day && day <= range.to;
  const isEnd = day === range?.from || day === range?.to;
  const name = format.date(day, 'long');

  return (
    <Tap
      role="checkbox"
      aria-checked={isInRange}
      aria-label={isMarked ? t('events.dates.hasEvents', { day: name }) : name}
      disabled={isPast}
      onPress={() => onPick(day)}
      className={cn('w-full min-w-0 items-center justify-center', isPast && 'opacity-40')}
    >
      {isInRange && (
        <View
          className={cn(
            'absolute inset-y-0.5 bg-primary-tint',
            day === range.from ? 'left-1/2' : 'left-0',
            day === range.to ? 'right-1/2' : 'right-0',
          )}
        />
      )}
      <View
        className={cn(
          'h-10 w-10 items-center justify-center rounded-full border',
          day === today ? 'border-primary' : 'border-transparent',
          isEnd && 'bg-primary',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.3}
          tone={isEnd ? 'onPrimary' : isMarked ? 'foreground' : 'body'}
          className={isMarked || isEnd ? 'font-bold' : 'font-normal'}
        >
          {date.day}
        </Text>
        {isMarked && (
          <View
            className={cn(
              'absolute bottom-1 h-[5px] w-[5px] rounded-full',
              isEnd ? 'bg-on-primary' : 'bg-primary',
            )}
          />
        )}
      </View>
    </Tap>
  );
}

const NoHeader = (): ReactNode => null;

export function MonthCalendar(calendar: MonthCalendarProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { month, today, onMonthChange } = calendar;
  const first = `${month}-01`;
  const turn = (days: number): void => onMonthChange(addDays(first, days).slice(0, 7));
  const week = Array.from({ length: 7 }, (_, offset) => addDays(mondayOf(today), offset));

  return (
    <Card className="-mx-3 gap-0 p-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('events.dates.previousMonth')}
          disabled={first <= today}
          onPress={() => turn(-1)}
        />
        <Text
          variant="subheading"
          maxFontSizeMultiplier={1.3}
          aria-live="polite"
          className="flex-1 text-center"
        >
          {capitalize(format.date(first, 'monthYear'))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('events.dates.nextMonth')}
          onPress={() => turn(31)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {week.map((day) => (
          <Text key={day} variant="meta" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
            {format.date(day, 'weekday')}
          </Text>
        ))}
      </View>
      <DayContext value={calendar}>
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={CalendarDay}
          theme={THEME}
          style={STYLE}
        />
      </DayContext>
    </Card>
  );
}
