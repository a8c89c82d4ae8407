import { addDays, dayOf, DAY_MS, HOUR_MS, MINUTE_MS, TIME_ZONE } from '@buurtbaken/schemas/time';
import type { Language } from '@buurtbaken/schemas/users';
import { TRANSLATORS } from './i18n';

export const LOCALES: Record<Language, string> = { nl: 'nl-NL', en: 'en-GB' };

const DATE_STYLES = {
  /** 5 Jun */
  plain: { day: 'numeric', month: 'short' },
  /** Sat 5 Jun */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 5 June */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 5 June 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** Jun */
  month: { month: 'short' },
  /** June 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 19:00 */
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** Nearer than this, a date without its year can be read in only one way. */
const YEAR_SHOWN_BEYOND_MS = 300 * DAY_MS;

/** An instant, or a day as `YYYY-MM-DD`. */
type Moment = Date | string;

/** Dates and times are Amsterdam's, whatever zone the phone is in. */
export interface Format {
  date(moment: Moment, style?: DateStyle): string;
  time(instant: Moment): string;
  /** "Today", "Tomorrow", "Yesterday", or the date. */
  day(moment: Moment, style?: DateStyle): string;
  /** "Sat 5 Jun, 19:00" */
  dateTime(instant: Moment): string;
  /** The time alone today, and with its date on other days. */
  when(instant: Moment): string;
  /** "5 min ago", and the date after a week. */
  relative(instant: Moment): string;
  /** "250 m", "1.2 km" */
  distance(meters: number): string;
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(
  language: Language,
  moment: Moment,
  style: DateStyle,
  withYear: boolean,
): string {
  const key = `${language} ${style} ${withYear}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      ...(withYear && { year: 'numeric' }),
      timeZone: TIME_ZONE,
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

export function createFormat(language: Language, now: Date): Format {
  const t = TRANSLATORS[language];
  const isFarOff = (moment: Moment): boolean =>
    Math.abs(new Date(moment).getTime() - now.getTime()) > YEAR_SHOWN_BEYOND_MS;
  const date: Format['date'] = (moment, style = 'short') =>
    formatDate(language, moment, style, 'day' in DATE_STYLES[style] && isFarOff(moment));
  const time: Format['time'] = (instant) => date(instant, 'time');
  const dateTime: Format['dateTime'] = (instant) => `${date(instant)}, ${time(instant)}`;

  return {
    date,
    time,
    dateTime,
    when: (instant) => (dayOf(instant) === dayOf(now) ? time(instant) : dateTime(instant)),
    day(moment, style) {
      const [day, today] = [dayOf(moment), dayOf(now)];
      if (day === today) return t('common.today');
      if (day === addDays(today, 1)) return t('common.tomorrow');
      if (day === addDays(today, -1)) return t('common.yesterday');
      return date(moment, style);
    },
    // Hermes has no Intl.RelativeTimeFormat.
    relative(instant) {
      const age = now.getTime() - new Date(instant).getTime();
      if (age < MINUTE_MS) return t('time.justNow');
      if (age < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
      if (age < DAY_MS) return t('time.hoursAgo', { count: Math.floor(age / HOUR_MS) });
      if (age < 7 * DAY_MS) return t('time.daysAgo', { count: Math.floor(age / DAY_MS) });
      return date(instant, 'plain');
    },
    distance(meters) {
      const rounded = Math.max(10, Math.round(meters / 10) * 10);
      if (rounded < 1000) return `${rounded}\u00a0m`;
      const kilometers = (meters / 1000).toFixed(meters < 9950 ? 1 : 0);
      return `${language === 'nl' ? kilometers.replace('.', ',') : kilometers}\u00a0km`;
    },
  };
}
