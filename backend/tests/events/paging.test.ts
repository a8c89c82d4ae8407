import { daysOfEvent } from '@buurtbaken/schemas/event-rules';
import { boundsAround } from '@buurtbaken/schemas/geo';
import { addDays, HOUR_MS } from '@buurtbaken/schemas/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { START, useTestApp } from '../support/test-app.ts';
import { ALMERE, attendee, createEvents, listed, pinAt } from './factories.ts';

const app = useTestApp();
const ids = (events) => events.map(({ id }) => id);

/** Many share a start, a pin or a count, so that ties fall on the edges of pages. */
async function crowdedAgenda() {
  const shapes = fc.record({
    start: fc.constantFrom(1, 13, 37, 38, 61, 100),
    hours: fc.constantFrom(1, 23, 24, 25, 72),
    pin: fc.constantFrom({}, pinAt('market'), pinAt('mill')),
  });
  const at = (hours) => new Date(START.getTime() + hours * HOUR_MS);
  const events = await createEvents(
    app,
    (await fc.sample(shapes, { seed: 4, numRuns: 18 })).map(({ start, hours, pin }) => ({
      startsAt: at(start),
      endsAt: at(start + hours),
      ...pin,
    })),
  );
  for (const event of [...events.slice(0, 7), ...events.slice(0, 3)]) await attendee(app, event);
  return events;
}

async function scroll(resident, query, betweenPages = async () => {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await resident.get('/events', { ...query, ...(cursor && { cursor }) });
    items.push(...body.items);
    cursor = body.nextCursor;
    await betweenPages();
  } while (cursor);
  return items;
}

test('any sort, range and page size gives each event that runs in the range once', async () => {
  const events = await crowdedAgenda();
  const anna = await app.resident();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('date', 'distance', 'popular'),
      fc.integer({ min: 1, max: 7 }),
      fc.nat(6),
      fc.nat(3),
      async (sort, limit, offset, length) => {
        const from = addDays('2027-03-10', offset);
        const to = addDays(from, length);
        const paged = ids(await scroll(anna, { sort, from, to, limit }));
        expect(paged).toEqual(ids(await listed(anna, { sort, from, to })));
        const running = events.filter((event) => {
          const days = daysOfEvent(event);
          return days.from <= to && days.to >= from;
        });
        expect(paged.sort()).toEqual(ids(running).sort());
      },
    ),
    { seed: 4, numRuns: 25 },
  );
});

test('by popularity, people joining and leaving between pages cause no repeats or gaps', async () => {
  const events = await crowdedAgenda();
  const anna = await app.resident();
  for (const { id } of events.slice(0, 9)) await anna.put(`/events/${id}/attendance`);
  const before = await listed(anna, { sort: 'popular' });
  const counts = before.map(({ goingCount }) => goingCount);
  expect(counts).toEqual(counts.toSorted((a, b) => b - a));

  let page = 0;
  const paged = await scroll(anna, { sort: 'popular', limit: 3 }, async () => {
    await anna.delete(`/events/${before[page].id}/attendance`);
    for (let joins = 0; joins < 3; joins++) await attendee(app, before.at(-1 - page));
    page++;
  });
  expect(ids(paged)).toEqual(ids(before));
});

test('by distance, near and far events come nearest first at any page size', async () => {
  const home = pinAt('market');
  const pins = [0, 199, 200, 201, 399, 400, 800, 1700].flatMap((meters) => {
    const [west, , , north] = boundsAround(home, meters);
    return [
      { ...home, lat: north },
      { ...home, lng: west },
    ];
  });
  const places = [{}, ALMERE, ...pins.toReversed()];
  await createEvents(
    app,
    places.map((pin) => ({ scope: 'regional', ...pin })),
  );
  for (const resident of [await app.resident({ home }), await app.resident({ home: ALMERE })]) {
    const far = ({ distanceMeters }) => distanceMeters ?? Number.MAX_VALUE;
    const expected = (await listed(resident, { scope: 'regional' })).sort(
      (a, b) => far(a) - far(b),
    );
    expect(expected).toHaveLength(places.length);
    for (const limit of [1, 5, 30]) {
      const paged = await scroll(resident, { scope: 'regional', sort: 'distance', limit });
      expect(ids(paged)).toEqual(ids(expected));
    }
  }
});

test.each([-(2 ** 31), 450_000, 2 ** 31 - 1])(
  'a cursor with the rank %i is answered',
  async (rank) => {
    const [{ id, startsAt }] = await createEvents(app, [pinAt('mill')]);
    const cursor = Buffer.from(JSON.stringify([startsAt, id, rank, -1])).toString('base64url');
    const anna = await app.resident();
    for (const sort of ['distance', 'popular']) {
      expect(await listed(anna, { sort, cursor })).toHaveLength(rank < 0 ? 1 : 0);
    }
  },
);
