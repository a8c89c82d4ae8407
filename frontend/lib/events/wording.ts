import { daysOfEvent, type DayRange } from '@buurtbaken/schemas/event-rules';
import type { EventSummary } from '@buurtbaken/schemas/events';
import { DAY_MS, type Day } from '@buurtbaken/schemas/time';
import type { Format } from '@/lib/format';
import type { Translate } from '@/lib/i18n';

type Timed = Pick<EventSummary, 'startsAt' | 'endsAt' | 'allDay'>;

export interface EventWording {
  /** "Sat 5 Jun · 19:00 – 21:00", "Fri 4 Jun – Sun 6 Jun" */
  when(event: Timed): string;
  /** The same in full, as a line of dates and a line of times. */
  whenInFull(event: Timed): { dates: string; times: string };
  /** "until 02:00" on its last day, and "until 6 Jun" before that. */
  until(event: Timed, day: Day): string;
  /** "5 Jun", "4 Jun – 6 Jun" */
  range(range: DayRange): string;
}

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** A party that runs past midnight is one evening to its guests, not two days. */
function lastsDays(event: Timed): boolean {
  const { from, to } = daysOfEvent(event);
  const isShort = Date.parse(event.endsAt) - Date.parse(event.startsAt) <= DAY_MS / 2;
  return from !== to && !isShort;
}

export function createEventWording(t: Translate, format: Format): EventWording {
  const long = (day: Day): string => format.date(day, 'long');
  const named = (day: Day): string => [...new Set([format.day(day, 'long'), long(day)])].join(', ');
  const hours = ({ startsAt, endsAt, allDay }: Timed): string =>
    allDay ? t('events.allDay') : `${format.time(startsAt)}–${format.time(endsAt)}`;

  return {
    when(event) {
      const { from, to } = daysOfEvent(event);
      if (lastsDays(event)) return capitalize(`${format.date(from)} – ${format.date(to)}`);
      return capitalize(`${format.day(from)} · ${hours(event)}`);
    },
    whenInFull(event) {
      const { from, to } = daysOfEvent(event);
      if (!lastsDays(event)) return { dates: capitalize(named(from)), times: hours(event) };
      const [start, end] = [format.time(event.startsAt), format.time(event.endsAt)];
      return {
        dates: capitalize(t('events.dayRange', { from: long(from), to: long(to) })),
        times: event.allDay ? t('events.allDay') : t('events.timeRange', { start, end }),
      };
    },
    until(event, day) {
      const { to } = daysOfEvent(event);
      return to === day && !event.allDay
        ? t('events.untilTime', { time: format.time(event.endsAt) })
        : t('events.untilDay', { day: format.date(to, 'plain') });
    },
    range: ({ from, to }) =>
      [...new Set([from, to])].map((day) => format.date(day, 'plain')).join(' – '),
  };
}
