import { addDays, dayOf, instantAt } from '@buurtbaken/schemas/time';

export const dayIn = (days) => addDays(dayOf(new Date()), days);

/** An evening on that day, unless other times are given. */
export function on(day, from = '19:00', to = '21:00', lastDay = day) {
  return {
    startsAt: instantAt(day, from).toISOString(),
    endsAt: instantAt(lastDay, to).toISOString(),
  };
}

export function organize(organizer, fields = {}) {
  return organizer.post('/events', {
    title: 'Buurtborrel',
    description: 'Neem iets lekkers mee.',
    place: 'Marktplein',
    scope: 'local',
    ...on(dayIn(3)),
    ...fields,
  });
}
