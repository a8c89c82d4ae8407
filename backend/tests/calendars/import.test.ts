import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { instantAt } from '@buurtbaken/schemas/time';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { CALENDAR_LIMITS } from '../../services/calendars/sources.ts';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { importCalendarsJob } from '../../services/events/jobs.ts';
import {
  ALMERE,
  alertTypes,
  attendee,
  createEvent,
  listed,
  pinAt,
  titles,
} from '../events/factories.ts';
import { decide, flagTimes, queueOf } from '../moderation/factories.ts';
import { realDataPath, realDataTest } from '../support/real-data.ts';
import { useTestApp } from '../support/test-app.ts';
import { calendarOf, entry, periodOf } from './files.ts';

const folder = mkdtempSync(join(tmpdir(), 'calendars-'));
afterAll(() => rmSync(folder, { recursive: true }));

const app = useTestApp({ env: { CALENDAR_SOURCES_FILE: join(folder, 'sources.json') } });
const LIBRARY = { id: 'bieb', name: 'De Waag', municipality: 'Voorbeeldam', scope: 'local' };
const WEEKLY = { RRULE: 'FREQ=WEEKLY;COUNT=3' };

async function importSources(sources) {
  writeFileSync(join(folder, 'sources.json'), JSON.stringify(sources));
  await importCalendarsJob.run(app.ctx);
}

function importFile(text, settings = {}) {
  writeFileSync(join(folder, 'bieb.ics'), text);
  return importSources([{ ...LIBRARY, file: 'bieb.ics', ...settings }]);
}

const importEntries = (...entries) => importFile(calendarOf(...entries.map(entry)));

/** Imports, and returns someone who is going to the last of the dates. */
async function guestAt(...entries) {
  await importEntries(...entries);
  const event = (await listed(await app.resident())).at(-1);
  const bram = await attendee(app, event);
  return { bram, event, reread: async () => (await bram.get(`/events/${event.id}`)).body };
}

test('an imported event is credited to its source, found by search, and nobody’s to edit', async () => {
  const file = calendarOf(entry({ URL: 'https://bieb.example/taalcafe' }));
  await importFile(file, { category: 'meeting', free: true, pin: pinAt('library') });
  const anna = await app.resident();
  const [{ id }] = await listed(anna, { q: 'taalcafe', category: 'meeting', free: true });
  expect((await anna.get(`/events/${id}`)).body).toMatchObject({
    place: 'De Waag',
    organizer: null,
    source: { name: 'De Waag', url: 'https://bieb.example/taalcafe' },
    ...pinAt('library'),
  });
  expect((await anna.patch(`/events/${id}`, { title: 'Van mij' })).status).toBe(403);
});

test('an event’s own position places it, unless that is abroad', async () => {
  await importEntries({ GEO: `${ALMERE.lat};${ALMERE.lng}` }, { UID: 'twee', GEO: '0;0' });
  expect(await listed(await app.resident())).toMatchObject([{ lat: null }]);
  expect(await listed(await app.resident({ home: ALMERE }))).toMatchObject([ALMERE]);
});

describe('importing again', () => {
  test.each([
    ['nothing changed', [WEEKLY], [WEEKLY], []],
    ['the title changed', [{}], [{ SUMMARY: 'Taalcafé XL' }], []],
    ['the UID changed', [WEEKLY], [{ ...WEEKLY, UID: 'nieuw' }], []],
    [
      'there are no UIDs',
      [{ UID: undefined }],
      [{ UID: undefined, DTEND: '20270313T120000Z' }],
      ['event_changed'],
    ],
    ['it moved to another day', [{}], [{ DTSTART: '20270320T090000Z' }], ['event_changed']],
    [
      'the series starts later',
      [WEEKLY],
      [{ ...WEEKLY, DTSTART: '20270313T100000Z' }],
      ['event_changed'],
    ],
    [
      'that one date got another place',
      [WEEKLY],
      [
        WEEKLY,
        {
          'RECURRENCE-ID': '20270327T090000Z',
          DTSTART: '20270327T090000Z',
          DURATION: 'PT2H',
          LOCATION: 'Kerk',
        },
      ],
      ['event_changed'],
    ],
  ])('keeps attendance and adds nothing when %s', async (_case, before, after, alerts) => {
    const { bram, reread } = await guestAt(...before);
    const { length } = await listed(bram);
    await importEntries(...after);
    await importEntries(...after);
    expect(await reread()).toMatchObject({
      status: 'upcoming',
      isGoing: true,
      title: after[0].SUMMARY ?? 'Taalcafé',
    });
    expect(await listed(bram)).toHaveLength(length);
    expect(await alertTypes(app, bram)).toEqual(alerts);
  });

  test('an unchanged file leaves the calendar export as it was', async () => {
    const { bram, event } = await guestAt({});
    const exported = async () => (await bram.get(`/events/${event.id}/calendar.ics`)).body;
    const before = await exported();
    app.clock.advance(3_600_000);
    await importEntries({});
    expect(await exported()).toBe(before);
  });

  test.each([
    ['is marked cancelled', () => importEntries({ ...WEEKLY, STATUS: 'CANCELLED' })],
    ['is excluded', () => importEntries({ ...WEEKLY, EXDATE: '20270327T090000Z' })],
    ['is gone', () => importEntries()],
    ['lost its source', () => importSources([])],
  ])('cancels, once, a date that %s, and revives it on its return', async (_case, change) => {
    const { bram, reread } = await guestAt(WEEKLY);
    await change();
    await change();
    expect((await reread()).status).toBe('cancelled');
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
    await importEntries(WEEKLY);
    expect(await reread()).toMatchObject({ status: 'upcoming', isGoing: true });
  });

  test.each([
    ['the file is cut off', () => importFile(calendarOf(entry()).slice(0, 40))],
    ['its entry is unreadable', () => importEntries({ DTSTART: 'binnenkort' })],
  ])('cancels nothing when %s', async (_case, change) => {
    const { reread } = await guestAt({});
    await change();
    expect((await reread()).status).toBe('upcoming');
  });

  test('what a moderator hid stays hidden', async () => {
    const { bram, event } = await guestAt({});
    await setEventVisibility(app.ctx, event.seriesId, 'hidden');
    await importEntries({ DESCRIPTION: 'Nieuw' });
    await importEntries({ UID: 'nieuw' });
    await importEntries({ UID: 'nieuw', DTSTART: '20270320T090000Z' });
    expect(await listed(bram)).toEqual([]);
  });

  test('a hidden series stays hidden when its source splits it', async () => {
    const { bram, event } = await guestAt(WEEKLY);
    await setEventVisibility(app.ctx, event.seriesId, 'hidden');
    await importEntries(
      { RRULE: 'FREQ=WEEKLY;COUNT=2' },
      { UID: 'rest', DTSTART: '20270327T090000Z' },
    );
    expect(await listed(bram)).toEqual([]);
  });
});

describe('an event that got a new UID', () => {
  test.each([1, 3])('is still the one that its %i flags are about', async (flags) => {
    const { bram, event } = await guestAt({});
    await flagTimes(app, flags, 'event', event);
    const before = await titles(bram);
    await importEntries({ UID: 'nieuw' });
    expect(await titles(bram)).toEqual(before);

    const joost = await app.resident({ role: 'moderator' });
    expect(await queueOf(joost)).toMatchObject([{ editedSince: false }]);
    await decide(joost, 'hide');
    expect(await titles(bram)).toEqual([]);
  });

  test('can be restored by a moderator', async () => {
    const { event, reread } = await guestAt({});
    const joost = await app.resident({ role: 'moderator' });
    await flagTimes(app, 1, 'event', event);
    const { body: decision } = await decide(joost, 'hide');
    await importEntries({ UID: 'nieuw' });
    await joost.post(`/moderation/decisions/${decision.id}/undo`, { action: 'restore' });
    expect(await reread()).toMatchObject({ status: 'upcoming', isGoing: true, editedAt: null });
  });

  test('keeps its guests when its time changes afterwards', async () => {
    const { bram, reread } = await guestAt(WEEKLY);
    await importEntries({ ...WEEKLY, UID: 'nieuw' });
    await importEntries({ ...WEEKLY, UID: 'nieuw', DTSTART: '20270313T100000Z' });
    expect(await reread()).toMatchObject({ status: 'upcoming', isGoing: true });
    expect(await alertTypes(app, bram)).toEqual(['event_changed']);
  });
});

test('broken sources are logged with their cause, and harm no other', async () => {
  const answers = {
    '/good': (response) => response.end(calendarOf(entry())),
    '/moved': (response) => response.writeHead(301, { location: '/good' }).end(),
    '/gone': (response) => response.writeHead(404).end(),
    '/huge': (response) => response.end(Buffer.alloc(CALENDAR_LIMITS.maxBytes + 1)),
  };
  const server = createServer(({ url }, response) => answers[url](response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const url = (path) => `http://127.0.0.1:${server.address().port}/${path}`;

  await importSources([
    { ...LIBRARY, id: 'gone', url: url('gone') },
    { ...LIBRARY, id: 'huge', url: url('huge') },
    { ...LIBRARY, id: 'missing', file: 'missing.ics' },
    { ...LIBRARY, id: 'nowhere', url: url('good'), municipality: 'Rommeldam' },
    { ...LIBRARY, id: 'twice', url: url('good'), municipality: 'Bergen' },
    { ...LIBRARY, id: 'moved', url: url('moved') },
  ]);
  expect(await titles(await app.resident())).toEqual(['Taalcafé']);
  const logged = app.logLines.map((line) => JSON.parse(line)).filter(({ cause }) => cause);
  expect(Object.fromEntries(logged.map(({ source, cause }) => [source, cause]))).toEqual({
    gone: 'The server answered 404.',
    huge: 'It is larger than 5242880 bytes.',
    missing: expect.stringContaining('no such file'),
    nowhere: 'This server knows no municipality "Rommeldam".',
    twice: expect.stringMatching(/Several municipalities.*Limburg/),
  });
});

test('a faulty list of sources is refused, and changes nothing', async () => {
  const { reread } = await guestAt({});
  await expect(importSources([LIBRARY])).rejects.toThrow('either a url or a file');
  expect((await reread()).status).toBe('upcoming');
});

test('an exported event imports as it was, and whole days export as days', async () => {
  const anna = await app.resident();
  const { id, title, place, startsAt, endsAt } = await createEvent(anna, pinAt('mill'));
  await importFile((await anna.get(`/events/${id}/calendar.ics`)).body);
  const same = { title, place, startsAt, endsAt, ...pinAt('mill') };
  expect(await listed(anna)).toMatchObject([same, same]);

  const { bram, event } = await guestAt({ 'DTSTART;VALUE=DATE': '20270328' });
  expect((await bram.get(`/events/${event.id}/calendar.ics`)).body).toContain(
    'DTSTART;VALUE=DATE:20270328\r\nDTEND;VALUE=DATE:20270329',
  );
});

// For each file: the day of the import, its dates in the year from then, and those of a few days.
realDataTest.each([
  [
    'Office-2012-owa',
    '2020-10-28',
    89,
    '2020-11-05',
    [
      '2020-10-28 03:30 to 2020-10-28 05:00',
      '2020-10-28 18:30 to 2020-10-28 20:00',
      '2020-11-02 19:30 to 2020-11-02 21:00',
      '2020-11-05 19:30 to 2020-11-05 21:00',
    ],
  ],
  [
    'biweekly-exdate-until',
    '2017-07-01',
    48,
    '2017-08-14',
    [
      '2017-07-03 16:00 to 2017-07-04 02:00',
      '2017-07-31 16:00 to 2017-08-01 02:00',
      '2017-08-14 16:00 to 2017-08-15 02:00',
    ],
  ],
  ['discourse_no_dtend', '2019-01-01', 4, '2019-01-31', ['2019-01-17 18:00 to 2019-01-17 19:00']],
  [
    'machbar_16_feb_2019',
    '2019-02-23',
    326,
    '2019-02-27',
    ['2019-02-24 11:00 to 2019-02-24 15:00', '2019-02-27 19:00 to 2019-02-27 21:00'],
  ],
  ['meetup-timed-tz', '2011-11-01', 1, '2011-11-30', ['2011-11-10 03:00 to 2011-11-10 05:00']],
  [
    'sabredav-school-holidays',
    '2018-07-20',
    1,
    '2018-07-20',
    ['2018-07-02 00:00 to 2018-08-11 00:00'],
  ],
])('%s imports with the right dates, also twice', async (name, day, count, to, expected) => {
  app.clock.set(instantAt(day));
  const sources = [{ ...LIBRARY, file: realDataPath('calendars', `${name}.ics`) }];
  await importSources(sources);
  await importSources(sources);
  expect((await listed(await app.resident(), { to })).map(periodOf)).toEqual(expected);
  expect(await app.ctx.db.selectFrom('events').select('id').execute()).toHaveLength(count);
});
