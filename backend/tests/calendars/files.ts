import { inAmsterdam } from '@buurtbaken/schemas/time';

/** An entry on the Saturday after the test clock's start. A key may carry parameters. */
export function entry(properties = {}) {
  const isTimed = !Object.keys(properties).some((key) => key.startsWith('DTSTART'));
  const times = { DTSTART: '20270313T090000Z', DTEND: '20270313T110000Z' };
  const all = { UID: 'een', SUMMARY: 'Taalcafé', ...(isTimed && times), ...properties };
  const lines = Object.entries(all).filter(([, value]) => value !== undefined);
  return ['BEGIN:VEVENT', ...lines.map((line) => line.join(':')), 'END:VEVENT'].join('\r\n');
}

export function calendarOf(...entries) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...entries, 'END:VCALENDAR', ''].join('\r\n');
}

/** As "2027-03-13 10:00 to 2027-03-13 12:00", in Amsterdam. */
export function periodOf({ startsAt, endsAt }) {
  return [startsAt, endsAt]
    .map((time) => inAmsterdam(time).toFormat('yyyy-MM-dd HH:mm'))
    .join(' to ');
}
