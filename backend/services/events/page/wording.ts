import { TIME_ZONE } from '@buurtbaken/schemas/time';
import type { Language } from '@buurtbaken/schemas/users';
import type { Times } from '../recurrence.ts';

const nl = {
  locale: 'nl-NL',
  when: 'Wanneer',
  where: 'Waar',
  entry: 'Entree',
  free: 'Gratis',
  repeats: 'Herhaling',
  week: 'Elke week',
  fortnight: 'Om de week',
  month: 'Elke maand',
  cancelled: 'Dit evenement gaat niet door.',
  skipped: 'Deze datum gaat niet door.',
  past: 'Dit evenement is voorbij.',
  next: 'Volgende keer',
  open: 'Openen in Buurtbaken',
  addToCalendar: 'Zet in je agenda',
  missing: 'Evenement niet gevonden',
  missingHint: 'Het bestaat niet meer, of het is alleen te zien voor buurtbewoners.',
};

export type Wording = typeof nl;

export const WORDING: Record<Language, Wording> = {
  nl,
  en: {
    locale: 'en-GB',
    when: 'When',
    where: 'Where',
    entry: 'Entry',
    free: 'Free',
    repeats: 'Repeats',
    week: 'Every week',
    fortnight: 'Every other week',
    month: 'Every month',
    cancelled: 'This event has been cancelled.',
    skipped: 'This date has been cancelled.',
    past: 'This event is over.',
    next: 'Next time',
    open: 'Open in Buurtbaken',
    addToCalendar: 'Add to calendar',
    missing: 'Event not found',
    missingHint: 'It no longer exists, or only residents of the area can see it.',
  },
};

export function formatPeriod({ locale }: Wording, { startsAt, endsAt }: Times): string {
  const format = { dateStyle: 'full', timeStyle: 'short', timeZone: TIME_ZONE } as const;
  return new Intl.DateTimeFormat(locale, format).formatRange(startsAt, endsAt);
}
