import { addDays, dayOf, inAmsterdam, instantAt } from '@buurtbaken/schemas/time';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { onDay, repeatDays } from '../../services/events/recurrence.ts';
import { useTestApp } from '../support/test-app.ts';
import { alertTypes, attendee, createEvent, listed, startingAt } from './factories.ts';

const app = useTestApp();
const starts = async (resident) => (await listed(resident)).map(({ startsAt }) => startsAt);

/** Tuesdays at 19:00: 23 and 30 March and 6 April, around the change to summer time. */
async function weeklyChoir() {
  const anna = await app.resident();
  await createEvent(anna, {
    ...startingAt('2027-03-23T19:00+01:00'),
    repeat: { every: 'week', until: '2027-04-06' },
  });
  const dates = await listed(anna);
  return { anna, dates, urls: dates.map(({ id }) => `/events/${id}`) };
}

test('weekly at 19:00 from 23 March is also at 19:00 on 30 March', async () => {
  const { anna } = await weeklyChoir();
  expect(await starts(anna)).toEqual([
    '2027-03-23T18:00:00.000Z',
    '2027-03-30T17:00:00.000Z',
    '2027-04-06T17:00:00.000Z',
  ]);
});

test('attendance is per date, and the detail lists the other dates', async () => {
  const { dates, urls } = await weeklyChoir();
  const bram = await attendee(app, dates[1]);
  expect((await bram.get(urls[0])).body).toMatchObject({
    isGoing: false,
    repeat: { every: 'week', until: '2027-04-06' },
    otherDates: [
      { id: dates[1].id, startsAt: dates[1].startsAt, isGoing: true, goingCount: 1 },
      { id: dates[2].id, isGoing: false },
    ],
  });
});

test('a new time holds for the dates to come, keeps attendance and sends one notice', async () => {
  const { anna, dates, urls } = await weeklyChoir();
  const bram = await attendee(app, dates[1]);
  await bram.put(`${urls[2]}/attendance`);
  app.clock.set('2027-03-23T19:30+01:00');
  await anna.patch(urls[2], { title: 'Koor zingt', ...startingAt('2027-04-06T20:00+02:00') });
  expect(await listed(bram)).toMatchObject([
    { id: dates[0].id, title: 'Koor zingt', startsAt: dates[0].startsAt },
    { id: dates[1].id, startsAt: '2027-03-30T18:00:00.000Z', isGoing: true },
    { id: dates[2].id, startsAt: '2027-04-06T18:00:00.000Z', isGoing: true },
  ]);
  expect(await alertTypes(app, bram)).toEqual(['event_changed']);
});

test.each([
  [startingAt('2027-03-24T19:00+01:00'), 'startsAt', 'day_fixed'],
  [{ repeat: { every: 'month', until: '2027-06-01' } }, 'repeat.every', 'interval_fixed'],
  [{ repeat: { every: 'week', until: '2028-03-24' } }, 'repeat.until', 'over_a_year'],
  [{ endsAt: '2027-03-31T10:00:00Z' }, 'endsAt', 'lasts_too_long'],
])('a series refuses %j', async (change, field, code) => {
  const { anna, urls } = await weeklyChoir();
  expect((await anna.patch(urls[0], change)).body.fields[field].code).toBe(code);
});

test('a series can be made longer and shorter, and a single event can start repeating', async () => {
  const { anna, dates, urls } = await weeklyChoir();
  const bram = await attendee(app, dates[2]);
  await anna.patch(urls[0], { repeat: { every: 'week', until: '2027-04-20' } });
  expect(await starts(anna)).toHaveLength(5);
  await anna.patch(urls[1], { repeat: null });
  expect(await starts(anna)).toHaveLength(2);
  expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);

  expect((await anna.patch(urls[0], { repeat: null })).body.repeat).toBeNull();
  await anna.patch(urls[0], { repeat: { every: 'month', until: '2027-04-30' } });
  expect(await starts(anna)).toEqual(['2027-03-23T18:00:00.000Z', '2027-04-23T17:00:00.000Z']);
});

describe('skipping', () => {
  test('takes one date off, also across an edit, until it is put back', async () => {
    const { anna, dates, urls } = await weeklyChoir();
    const bram = await attendee(app, dates[1]);
    expect((await bram.put(`${urls[1]}/skip`)).status).toBe(403);
    const skipped = await anna.put(`${urls[1]}/skip`);
    expect(skipped.body).toMatchObject({ status: 'cancelled', skipped: true });
    await anna.patch(urls[0], { place: 'De kerk' });
    expect(await starts(anna)).toHaveLength(2);
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);

    await anna.delete(`${urls[1]}/skip`);
    expect((await listed(bram))[1]).toMatchObject({ id: dates[1].id, isGoing: true });
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled', 'event_changed']);
  });

  test('is no way round the limit', async () => {
    const { anna, urls } = await weeklyChoir();
    for (const url of urls) await anna.put(`${url}/skip`);
    await createEvent(anna);
    await createEvent(anna);
    expect((await anna.delete(`${urls[0]}/skip`)).body.code).toBe('event_limit');
  });

  test('cancelling ends the whole series for good, with one notice', async () => {
    const { anna, dates, urls } = await weeklyChoir();
    const bram = await attendee(app, dates[0]);
    await bram.put(`${urls[1]}/attendance`);
    await anna.put(`${urls[2]}/skip`);
    await anna.post(`${urls[1]}/cancel`);
    expect((await anna.delete(`${urls[2]}/skip`)).body.code).toBe('event_closed');
    expect(await starts(anna)).toEqual([]);
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
  });
});

describe('recurrence', () => {
  const anyDay = fc.nat(1500).map((days) => addDays('2027-01-01', days));
  const clock = (instant) => inAmsterdam(instant).toFormat('HH:mm');

  test('the days agree with plain calendar arithmetic; a short month takes its last day', async () => {
    const steps = { week: ['weeks', 1], fortnight: ['weeks', 2], month: ['months', 1] };
    const property = (first, every, length) => {
      const until = addDays(first, length);
      const [unit, size] = steps[every];
      const expected = Array.from({ length: 54 }, (_, count) =>
        inAmsterdam(instantAt(first))
          .plus({ [unit]: count * size })
          .toISODate(),
      ).filter((day) => day <= until);
      expect(repeatDays(first, { every, until })).toEqual(expected);
    };
    await fc.assert(
      fc.property(anyDay, fc.constantFrom(...Object.keys(steps)), fc.nat(366), property),
      {
        seed: 4,
        numRuns: 60,
        examples: [['2027-01-31', 'month', 366]],
      },
    );
  });

  test('any times keep their place on the clock on any other day', async () => {
    const time = fc.constantFrom('00:00', '01:59', '03:00', '19:30', '23:59');
    const property = (first, day, start, end) => {
      const times = {
        startsAt: instantAt(first, start),
        endsAt: instantAt(addDays(first, 1), end),
      };
      const { startsAt, endsAt } = onDay(times, day);
      expect([dayOf(startsAt), clock(startsAt), clock(endsAt)]).toEqual([day, start, end]);
    };
    await fc.assert(fc.property(anyDay, anyDay, time, time, property), {
      seed: 4,
      examples: [['2027-03-20', '2027-03-27', '19:30', '03:00']],
    });
  });

  test('a start in the hour that spring skips moves on, and keeps its length', () => {
    const times = {
      startsAt: instantAt('2027-03-21', '02:30'),
      endsAt: instantAt('2027-03-21', '03:15'),
    };
    expect(Object.values(onDay(times, '2027-03-28')).map(clock)).toEqual(['03:30', '04:15']);
  });
});
