import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { OperatorError } from '../../core/errors.ts';
import { MAX_DATES_PER_SOURCE, readCalendar } from '../../services/calendars/read.ts';
import { calendarOf, entry, periodOf } from './files.ts';

const NOW = new Date('2027-03-10T10:00:00Z');
const read = (file) => readCalendar(Buffer.from(file), NOW);
const periods = async (...entries) => (await read(calendarOf(...entries))).dates.map(periodOf);

// The parser writes to the console about what it cannot read.
beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());

const TUESDAYS = {
  'DTSTART;TZID=Europe/Amsterdam': '20270323T190000',
  'DTEND;TZID=Europe/Amsterdam': '20270323T210000',
  RRULE: 'FREQ=WEEKLY;COUNT=3',
};
const evening = (day) => `2027-${day} 19:00 to 2027-${day} 21:00`;

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('on a server in %s', (zone) => {
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['a weekly rule', [TUESDAYS], ['03-23', '03-30', '04-06'].map(evening)],
    [
      'times without a zone',
      [
        {
          DTSTART: '20270323T190000',
          DURATION: 'PT2H',
          RRULE: 'FREQ=WEEKLY;COUNT=3',
          EXDATE: '20270406T190000',
        },
      ],
      ['03-23', '03-30'].map(evening),
    ],
    [
      'a Windows zone',
      [{ 'DTSTART;TZID="W. Europe Standard Time"': '20270330T190000', DURATION: 'PT2H' }],
      [evening('03-30')],
    ],
    [
      'added dates',
      [
        {
          ...TUESDAYS,
          RRULE: undefined,
          'RDATE;TZID=Europe/Amsterdam': '20270401T190000,20270323T190000',
          RDATE: '20270402T170000Z',
        },
      ],
      ['03-23', '04-01', '04-02'].map(evening),
    ],
    [
      'a moved and a cancelled date',
      [
        TUESDAYS,
        { 'RECURRENCE-ID': '20270330T170000Z', DTSTART: '20270331T170000Z', DURATION: 'PT2H' },
        { 'RECURRENCE-ID': '20270406T170000Z', DTSTART: '20270406T170000Z', STATUS: 'CANCELLED' },
      ],
      ['03-23', '03-31'].map(evening),
    ],
    [
      'exceptions without their series',
      ['20270330T170000Z', '20270406T170000Z'].map((start) => ({
        'RECURRENCE-ID': start,
        DTSTART: start,
        DURATION: 'PT2H',
      })),
      ['03-30', '04-06'].map(evening),
    ],
    [
      'whole days',
      [
        {
          'DTSTART;VALUE=DATE': '20270327',
          'DTEND;VALUE=DATE': '20270329',
          RRULE: 'FREQ=WEEKLY;COUNT=3',
          'EXDATE;VALUE=DATE': '20270403',
        },
      ],
      ['2027-03-27 00:00 to 2027-03-29 00:00', '2027-04-10 00:00 to 2027-04-12 00:00'],
    ],
    [
      'a space that a fold left in a date',
      [{ DTSTART: '20270323 \r\n T180000Z', DURATION: 'PT2H' }],
      [evening('03-23')],
    ],
    ['no end', [{ DTSTART: '20270310T093000Z' }], ['2027-03-10 10:30 to 2027-03-10 11:30']],
    [
      'what is private or over',
      [{ CLASS: 'PRIVATE' }, { UID: 'twee', DTSTART: '20270309T090000Z' }],
      [],
    ],
  ])('reads %s', async (_case, entries, expected) => {
    vi.stubEnv('TZ', zone);
    expect(await periods(...entries.map(entry))).toEqual(expected);
  });
});

describe('text', () => {
  const contentOf = async (properties) =>
    (await read(calendarOf(entry(properties)))).dates[0].content;

  test('is plain, and within the limits of any event', async () => {
    expect(
      await contentOf({
        SUMMARY: `\u0000${'👩‍🚒'.repeat(100)}`,
        'LOCATION;LANGUAGE=nl': 'Zaal <1>\\nKerkstraat 2\\, Baarn',
        DESCRIPTION: '<p>Soep &amp\\; brood</p><script>alert(1)</script>Kom<br>op tijd',
        URL: 'javascript:alert(1)',
      }),
    ).toMatchObject({
      title: `${'👩‍🚒'.repeat(79)}…`,
      place: 'Zaal <1> Kerkstraat 2, Baarn',
      description: 'Soep & brood\nKom\nop tijd',
      url: undefined,
    });
  });

  test('reads the same however the lines are folded or ended', async () => {
    const clean = calendarOf(entry({ DESCRIPTION: 'Eén café in Fryslân', ...TUESDAYS }));
    const expected = await read(clean);
    const property = async (width, newline, start) => {
      const lines = Buffer.from(clean).toString('latin1').split('\r\n');
      const folded = lines.map((line) =>
        line.replace(new RegExp(`.{${width}}(?=.)`, 'g'), `$&${newline} `),
      );
      const bytes = Buffer.concat([
        Buffer.from(start),
        Buffer.from(folded.join(newline), 'latin1'),
      ]);
      expect(await read(bytes)).toEqual(expected);
    };
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 30 }),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.constantFrom('', '\ufeff', '\n\n'),
        property,
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('bounds', () => {
  test('an endless rule gives a year, and says so', async () => {
    const { dates, notes } = await read(
      calendarOf(entry({ DTSTART: '19700101T120000Z', RRULE: 'FREQ=DAILY' })),
    );
    expect(dates).toHaveLength(365);
    expect(notes).toEqual(['"Taalcafé" repeats without end. It is imported 365 days ahead.']);
  });

  test('megabytes of spaces do not hold the server up', async () => {
    const DESCRIPTION = `Soep${' '.repeat(4_000_000)}brood`;
    expect((await read(calendarOf(entry({ DESCRIPTION })))).dates).toHaveLength(1);
  });

  test('of too many dates the soonest are kept, and it says so', async () => {
    const daily = [1, 2, 3, 4, 5, 6].map((UID) => entry({ UID, RRULE: 'FREQ=DAILY;COUNT=350' }));
    const { dates, notes } = await read(calendarOf(...daily));
    expect(dates).toHaveLength(MAX_DATES_PER_SOURCE);
    expect(notes).toEqual(['It has 2100 dates. Only the first 2000 are imported.']);
  });

  test.each([
    [{ RRULE: 'FREQ=SECONDLY' }, 'repeats by the hour'],
    [{ RRULE: 'FREQ=DAILY;BYHOUR=1,2,3;BYMINUTE=1,2,3' }, 'more than 4 times a day'],
    [{ RRULE: 'FREQ=SOMETIMES' }, 'repeat rule is not valid'],
    [{ DTSTART: '13-03-2027 10:00' }, '"DTSTART:13-03-2027 10:00" is not a valid date'],
    [{ DTSTART: '20270231T100000Z' }, '"DTSTART:20270231T100000Z" is not a valid date'],
    [{ DTSTART: 'morgen', RRULE: 'FREQ=DAILY' }, '"DTSTART:morgen" is not a valid date'],
    [{ DTSTART: undefined }, 'it has no start'],
    [{ 'DTSTART;TZID=Polder/Tijd': '20270313T100000' }, 'time zone "Polder/Tijd" is unknown'],
    [{ DTEND: '20270312T100000Z' }, 'ends before it starts'],
    [{ SUMMARY: undefined }, 'has no title'],
  ])('%j is left out with its cause, and the rest is read', async (properties, cause) => {
    const { dates, notes } = await read(calendarOf(entry(properties), entry({ UID: 'twee' })));
    expect(dates).toMatchObject([{ uid: 'twee' }]);
    expect(notes).toEqual([expect.stringContaining(cause)]);
  });
});

test.each([
  ['a web page', '<!doctype html><p>Log in</p>', 'not an iCalendar file'],
  ['an empty file', '', 'It is empty'],
  ['a file that was cut off', calendarOf(entry()).slice(0, -30), 'incomplete'],
  ['two calendars', calendarOf(entry()).repeat(2), 'several calendars'],
  ['Windows-1252', Buffer.from(calendarOf(entry()), 'latin1'), 'not UTF-8'],
])('refuses %s', async (_case, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test('a damaged file gives sound dates or an explained refusal', async () => {
  const clean = calendarOf(entry(TUESDAYS), entry({ UID: 'twee', GEO: '52.1;5.1' }));
  const junk = fc.oneof(fc.string({ maxLength: 4 }), fc.constantFrom('\n', ';', ':', '9', '"'));
  const property = async (at, length, text) => {
    const result = await read(clean.slice(0, at) + text + clean.slice(at + length)).catch(
      (error) => error,
    );
    if (result instanceof OperatorError) return;
    expect(result.dates.filter(({ startsAt, endsAt }) => !(endsAt > startsAt))).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(fc.nat(clean.length), fc.nat(12), junk, property), {
    seed: 4,
    numRuns: 200,
  });
});
