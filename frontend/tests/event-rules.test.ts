import { daysOfEvent } from '@buurtbaken/schemas/event-rules';
import { addDays } from '@buurtbaken/schemas/time';
import * as fc from 'fast-check';
import { on } from '../../backend/tests/events/remote-events.ts';
import { groupByDay } from '@/lib/events/day-groups';
import { INITIAL_FILTERS, narrowed, pickDay } from '@/lib/events/filters';
import { blankValues, changesOf, copyValuesOf, eventForm, movedEnd } from '@/lib/events/form';
import { splitLinks } from '@/lib/events/links';
import { distinctResults, resultRows, withExtraRow } from '@/lib/events/list-rows';
import { createEventWording } from '@/lib/events/wording';
import { createFormat } from '@/lib/format';
import { TRANSLATORS } from '@/lib/i18n';

const NOW = new Date('2027-06-01T10:00:00Z');
const event = (id, times, fields = {}) => ({
  id,
  seriesId: id,
  status: 'upcoming',
  allDay: false,
  ...times,
  ...fields,
});
const fair = event('fair', on('2027-06-04', '12:00', '22:00', '2027-06-06'));
const ids = (events) => events.map(({ id }) => id);

/** Up to twelve events in June and July, in the server's order. */
const agendas = fc.array(fc.tuple(fc.nat(30), fc.nat(20)), { maxLength: 12 }).map((runs) =>
  runs
    .sort(([a], [b]) => a - b)
    .map(([start, days], index) => {
      const day = addDays('2027-06-02', start);
      return event(`event ${index}`, on(day, '10:00', '16:00', addDays(day, days)));
    }),
);

describe('day groups', () => {
  it('shows a fair on each of its days', () => {
    const groups = groupByDay([fair], { from: '2027-06-01' }, false);
    expect(
      groups.map(({ day, events, continuing }) => [day, ids(events), ids(continuing)]),
    ).toEqual([
      ['2027-06-04', ['fair'], []],
      ['2027-06-05', [], ['fair']],
      ['2027-06-06', [], ['fair']],
    ]);
  });

  it('stays within the chosen days', () => {
    expect(groupByDay([fair], { from: '2027-06-05', to: '2027-06-05' }, false)).toEqual([
      { day: '2027-06-05', events: [fair], continuing: [] },
    ]);
  });

  it('puts what starts on a day before what began earlier', () => {
    const concert = event('concert', on('2027-06-05'));
    const [saturday] = groupByDay([fair, concert], { from: '2027-06-05' }, false);
    expect(ids(saturday.events)).toEqual(['concert', 'fair']);
  });

  it('holds back the days to which a next page may add', () => {
    expect(groupByDay([fair], { from: '2027-06-01' }, true)).toHaveLength(1);
  });

  it('does not let a year-long exhibition fill the list', () => {
    const exhibition = event('exhibition', on('2027-06-02', '10:00', '17:00', '2028-05-30'));
    expect(groupByDay([exhibition], { from: '2027-06-01' }, false)).toHaveLength(7);
  });

  it('gives each event one card, and a place under every listed day on which it runs', async () => {
    await fc.assert(
      fc.property(agendas, fc.boolean(), (events, hasMore) => {
        const groups = groupByDay(events, { from: '2027-06-01' }, hasMore);
        expect(groups.flatMap((group) => group.events)).toEqual(events);
        for (const group of groups) {
          const running = events.filter(
            (one) => daysOfEvent(one).from <= group.day && group.day <= daysOfEvent(one).to,
          );
          expect([...group.continuing, ...group.events]).toEqual(running);
        }
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('result rows', () => {
  it('has one banner, and never right under a heading', async () => {
    await fc.assert(
      fc.property(agendas, (events) => {
        const types = withExtraRow(
          resultRows([...events, event('last', on('2027-08-01'))], INITIAL_FILTERS, NOW, false),
          'ad',
        ).map(({ type }) => type);
        expect(types.filter((type) => type === 'ad')).toHaveLength(1);
        expect(['event', 'continuing']).toContain(types[types.indexOf('ad') - 1]);
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  it('leaves out repeats, and cached events that have ended', () => {
    const ended = event('ended', on('2027-05-31'));
    expect(ids(distinctResults([ended, fair, fair], 'date', NOW))).toEqual(['fair']);
  });

  it('lists every date of a series by date, and only the first by distance', () => {
    const dates = ['2027-06-02', '2027-06-09'].map((day) =>
      event(day, on(day), { seriesId: 'choir' }),
    );
    expect(distinctResults(dates, 'date', NOW)).toHaveLength(2);
    expect(ids(distinctResults(dates, 'distance', NOW))).toEqual(['2027-06-02']);
  });
});

it.each([
  ['a first day', null, '05', ['05', '05']],
  ['a later day', ['05', '05'], '08', ['05', '08']],
  ['an earlier day', ['05', '05'], '03', ['03', '03']],
  ['the same day', ['05', '05'], '05', null],
  ['a day after a range', ['05', '08'], '09', ['09', '09']],
])('the calendar takes %s', (_name, before, day, after) => {
  const range = (days) => days && { from: `2027-06-${days[0]}`, to: `2027-06-${days[1]}` };
  expect(pickDay(range(before), `2027-06-${day}`)).toEqual(range(after));
});

it.each([
  [on('2027-06-01'), 'Vandaag · 19:00–21:00'],
  [on('2027-06-05', '00:30', '03:00'), 'Za 5 jun · 00:30–03:00'],
  [on('2027-06-05', '22:00', '02:00', '2027-06-06'), 'Za 5 jun · 22:00–02:00'],
  [fair, 'Vr 4 jun – zo 6 jun'],
  [{ ...on('2027-06-05', '00:00', '00:00', '2027-06-06'), allDay: true }, 'Za 5 jun · Hele dag'],
  [on('2028-06-03'), 'Za 3 jun 2028 · 19:00–21:00'],
])('a card words its dates (%#)', (times, text) => {
  expect(createEventWording(TRANSLATORS.nl, createFormat('nl', NOW)).when(times)).toBe(text);
});

it.each([
  [{ dates: { from: '2027-06-05', to: '2027-06-05' } }, ['fair']],
  [{ dates: 'today' }, ['jazz']],
  [{ isFree: true }, ['fair']],
  [{ categories: ['music', 'sport'] }, ['jazz']],
  [{ search: ' CAFE ' }, ['jazz']],
])('offline, the saved list is narrowed by %j', (filters, expected) => {
  const saved = [
    event('jazz', on('2027-06-01'), { title: 'Jazz', place: 'Het café', category: 'music' }),
    { ...fair, title: 'Kermis', place: 'Markt', category: 'children', isFree: true },
  ];
  expect(ids(narrowed(saved, { ...INITIAL_FILTERS, ...filters }, NOW))).toEqual(expected);
});

describe('links in a description', () => {
  it.each([
    ['Zie https://buurt.example/a?b=1.', ['https://buurt.example/a?b=1']],
    ['(www.buurt.example), of bel', ['https://www.buurt.example']],
    ['javascript:alert(1) en tel:112', []],
  ])('%p has %j', (text, urls) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
  });

  it('never changes the text', async () => {
    const words = fc.oneof(fc.string(), fc.webUrl(), fc.constant('www.'));
    await fc.assert(
      fc.property(fc.array(words), (list) => {
        const parts = splitLinks(list.join(''));
        expect(parts.map(({ text }) => text).join('')).toBe(list.join(''));
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('the event form', () => {
  const filled = { ...blankValues(NOW), title: 'Buurtborrel', place: 'Marktplein' };
  const refusedFields = (change) =>
    eventForm.safeParse({ ...filled, ...change }).error?.issues.map(({ path }) => path.join('.'));

  it("reads times on Amsterdam's clocks", () => {
    expect(eventForm.parse(filled)).toMatchObject({
      startsAt: '2027-06-02T12:00:00.000Z',
      repeat: null,
      capacity: null,
      price: null,
    });
  });

  it.each([
    ['12', 12],
    [' 1.000 ', 1000],
    ['1,500', 1500],
  ])('reads %p as a capacity', (capacity, places) => {
    expect(eventForm.parse({ ...filled, capacity }).capacity).toBe(places);
  });

  it.each([
    [{ capacity: '2,5' }, 'capacity'],
    [{ capacity: '0' }, 'capacity'],
    [{ capacity: '1e3' }, 'capacity'],
    [{ startsAt: { day: '', time: '14:00' } }, 'startsAt'],
    [{ startsAt: { day: '0020-06-02', time: '14:00' } }, 'startsAt'],
    [{ endsAt: { day: '2027-06-02', time: '13:00' } }, 'endsAt'],
    [{ repeat: { every: 'week', until: '2028-07-01' } }, 'repeat.until'],
  ])('refuses %j beside its field', (change, field) => {
    expect(new Set(refusedFields(change))).toEqual(new Set([field]));
  });

  it('keeps the length on the clock when the start moves across daylight saving', () => {
    const at = (day, time) => ({ day, time });
    expect(
      movedEnd(at('2027-03-21', '04:00'), at('2027-03-20', '22:00'), at('2027-03-27', '22:00')),
    ).toEqual(at('2027-03-28', '04:00'));
  });

  it('sends only what changed, and a pin as a whole', () => {
    const before = { ...filled, pin: { lat: 52, lng: 5 } };
    const changed = (change) => changesOf(before, eventForm.parse({ ...before, ...change }));
    expect(changed({ title: 'Straatborrel' })).toEqual({ title: 'Straatborrel' });
    expect(changed({ pin: { lat: 52.1, lng: 5 } })).toEqual({ lat: 52.1, lng: 5 });
    expect(changed({ pin: null })).toEqual({ lat: null, lng: null });
  });

  it('copies a past event to its next weekday, at the same time and not public', () => {
    const past = { ...on('2027-01-09'), lat: null, lng: null, isPublic: true };
    expect(copyValuesOf(past, NOW)).toMatchObject({
      startsAt: { day: '2027-06-05', time: '19:00' },
      isPublic: false,
    });
  });
});
