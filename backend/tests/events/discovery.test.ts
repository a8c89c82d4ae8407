import { distanceMeters } from '@buurtbaken/schemas/geo';
import { eventList, eventPins } from '@buurtbaken/schemas/events';
import { describe, expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { retireEventsJob } from '../../services/events/upkeep.ts';
import { block } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import {
  ALMERE,
  attendee,
  createEvent,
  createEvents,
  listed,
  pinAt,
  startingAt,
  titles,
  UTRECHT,
} from './factories.ts';

const app = useTestApp();
const on = (day) => ({ from: day, to: day });
const marks = async (resident, query) => (await resident.get('/events/days', query)).body.days;

describe('scope', () => {
  test('Local is all in my municipality; Regional is the regional ones in my province', async () => {
    const [, , nextDoor, regional, faraway] = await createEvents(app, [
      { title: 'Hier lokaal' },
      { title: 'Hier regionaal', scope: 'regional' },
      { title: 'Almere lokaal', ...ALMERE },
      { title: 'Almere regionaal', scope: 'regional', ...ALMERE },
      { title: 'Utrecht regionaal', scope: 'regional', ...UTRECHT },
    ]);
    const anna = await app.resident();
    expect((await titles(anna)).sort()).toEqual(['Hier lokaal', 'Hier regionaal']);
    expect((await titles(anna, { scope: 'regional' })).sort()).toEqual([
      'Almere regionaal',
      'Hier regionaal',
    ]);
    const status = async ({ id }) => (await anna.get(`/events/${id}`)).status;
    expect(await Promise.all([nextDoor, regional, faraway].map(status))).toEqual([404, 200, 404]);
    expect((await anna.put(`/events/${faraway.id}/attendance`)).status).toBe(404);
  });

  test('an event follows its pin to another municipality, and stays open to those going', async () => {
    const anna = await app.resident();
    const event = await createEvent(anna);
    const bram = await attendee(app, event);
    await anna.patch(`/events/${event.id}`, UTRECHT);
    expect(await listed(bram)).toEqual([]);
    expect(await listed(await app.resident({ home: UTRECHT }))).toHaveLength(1);
    expect((await bram.get(`/events/${event.id}`)).status).toBe(200);
    expect((await bram.delete(`/events/${event.id}/attendance`)).body.isGoing).toBe(false);
  });

  test.each([
    ['hidden', (_bram, _anna, event) => setEventVisibility(app.ctx, event.seriesId, 'hidden')],
    ['from someone blocked', (bram, anna) => block(app, bram, anna)],
  ])('an event that is %s is nowhere to be seen', async (_case, conceal) => {
    const anna = await app.resident();
    const event = await createEvent(anna, pinAt('market'));
    const bram = await attendee(app, event);
    await attendee(app, event);
    await conceal(bram, anna, event);
    for (const path of ['', '/pins', '/popular', '/mine']) {
      expect((await bram.get(`/events${path}`)).body.items, path).toEqual([]);
    }
    expect(await marks(bram, { month: '2027-03' })).toEqual([]);
    expect((await bram.get(`/events/${event.id}`)).status).toBe(404);
    expect((await anna.get('/events/mine?view=organizing')).body.items).toHaveLength(1);
  });
});

describe('days', () => {
  test('a fair from 4 to 6 June is listed on 5 June, with its end', async () => {
    const anna = await app.resident();
    await createEvent(anna, { startsAt: '2027-06-04T10:00:00Z', endsAt: '2027-06-06T16:00:00Z' });
    expect(await listed(anna, on('2027-06-05'))).toMatchObject([
      { endsAt: '2027-06-06T16:00:00.000Z' },
    ]);
    expect(await listed(anna, on('2027-06-07'))).toEqual([]);
    expect(await marks(anna, { month: '2027-06' })).toEqual([
      '2027-06-04',
      '2027-06-05',
      '2027-06-06',
    ]);
  });

  test('00:30 on Saturday is Saturday, whatever zone it was sent in', async () => {
    const anna = await app.resident();
    await createEvent(anna, {
      startsAt: '2027-03-12T18:30:00-05:00',
      endsAt: '2027-03-13T23:00:00Z',
    });
    expect(await listed(anna, on('2027-03-12'))).toEqual([]);
    expect(await listed(anna, on('2027-03-13'))).toHaveLength(1);
    expect(await marks(anna, { month: '2027-03' })).toEqual(['2027-03-13']);
  });

  test('an event is listed while under way, and gone once it ends', async () => {
    const anna = await app.resident();
    const event = await createEvent(anna, { endsAt: '2027-03-15T10:00:00Z' });
    app.clock.set('2027-03-14T12:00:00Z');
    await retireEventsJob.run(app.ctx);
    expect(await listed(anna)).toHaveLength(1);
    expect(await listed(anna, on('2027-03-13'))).toEqual([]);
    expect(await marks(anna, { month: '2027-03' })).toEqual(['2027-03-14', '2027-03-15']);
    app.clock.set(event.endsAt);
    expect(await listed(anna)).toEqual([]);
    await retireEventsJob.run(app.ctx);
    expect((await anna.get(`/events/${event.id}`)).body.status).toBe('past');
  });
});

test('filters by category and free entry, in the list, the marks and the map', async () => {
  await createEvents(app, [
    { title: 'Gratis concert', category: 'music', price: 'Gratis', ...pinAt('park') },
    { title: 'Duur concert', category: 'music', price: '€ 10', ...startingAt('2027-03-14T12:00Z') },
    { title: 'Hardlopen', category: 'sport', ...pinAt('mill'), ...startingAt('2027-03-15T12:00Z') },
  ]);
  const anna = await app.resident();
  expect(await titles(anna, { category: 'music' })).toEqual(['Gratis concert', 'Duur concert']);
  const query = { category: 'music,sport', free: 'true' };
  expect(await titles(anna, query)).toEqual(['Gratis concert', 'Hardlopen']);
  expect(await marks(anna, { ...query, month: '2027-03' })).toEqual(['2027-03-13', '2027-03-15']);
  const pins = (await anna.get('/events/pins', { category: 'music' })).body;
  expect(eventPins.parse(pins)).toMatchObject({ items: [pinAt('park')], capped: false });
});

test('the map shows a series once, at its soonest date in the range', async () => {
  const anna = await app.resident();
  await createEvent(anna, { ...pinAt('park'), repeat: { every: 'week', until: '2027-04-30' } });
  const { items } = (await anna.get('/events/pins', { from: '2027-03-15' })).body;
  expect(items).toMatchObject([{ startsAt: '2027-03-20T09:00:00.000Z' }]);
});

test('sorts by distance from home, with events without a pin last', async () => {
  await createEvents(app, [
    { title: 'Zonder pin', scope: 'regional' },
    { title: 'In Almere', scope: 'regional', ...ALMERE },
    { title: 'Op de markt', scope: 'regional', ...pinAt('market') },
  ]);
  const anna = await app.resident();
  const { body } = await anna.get('/events', { scope: 'regional', sort: 'distance' });
  expect(eventList.parse(body)).toEqual(body);
  expect(body.items.map(({ title }) => title)).toEqual(['Op de markt', 'In Almere', 'Zonder pin']);
  const expected = distanceMeters({ lat: anna.homeLat, lng: anna.homeLng }, ALMERE);
  expect(Math.abs(body.items[1].distanceMeters - expected)).toBeLessThan(2);
});

test('popular counts own and adjacent neighbourhoods, and names nobody', async () => {
  const [quiet, busy, elsewhere] = await createEvents(app, [{}, {}, {}]);
  const livingIn = (name) => ({ home: { neighborhoodId: `sample-${name}` } });
  const anna = await attendee(app, quiet, livingIn('molenwijk'));
  await attendee(app, quiet, livingIn('molenwijk'));
  await attendee(app, busy, livingIn('molenwijk'));
  const bram = await attendee(app, busy, { ...livingIn('bloemenbuurt'), displayName: 'Bram' });
  await attendee(app, elsewhere, livingIn('vogelbuurt'));
  const { body, raw } = await anna.get('/events/popular');
  expect(body.items).toMatchObject([
    { id: busy.id, neighborCount: 2 },
    { id: quiet.id, neighborCount: 1, goingCount: 2 },
  ]);
  expect(String(raw)).not.toMatch(new RegExp(`Bram|${bram.id}`));
});

test('popular has a series once, at the date that most neighbours go to', async () => {
  const [series] = await createEvents(app, [{ repeat: { every: 'week', until: '2027-04-03' } }]);
  const [second, third] = series.otherDates;
  for (const date of [series, second, second, third, third]) await attendee(app, date);
  const { body } = await (await app.resident()).get('/events/popular');
  expect(body.items).toMatchObject([{ id: second.id, neighborCount: 2 }]);
});

test('my events: going, organising and past', async () => {
  const anna = await app.resident();
  const weekly = await createEvent(anna, { repeat: { every: 'week', until: '2027-03-27' } });
  const [theirs] = await createEvents(app, [startingAt('2027-03-14T12:00Z')]);
  await anna.put(`/events/${theirs.id}/attendance`);
  const mine = async (query) => (await anna.get('/events/mine', query)).body;
  expect((await mine({ view: 'going' })).items).toMatchObject([{ id: theirs.id, isGoing: true }]);
  expect((await mine({ view: 'organizing' })).items).toMatchObject([{ id: weekly.id }]);

  app.clock.set('2027-03-15T12:00Z');
  expect((await mine({ view: 'going' })).items).toEqual([]);
  expect((await mine({ view: 'organizing' })).items).toMatchObject([
    { id: weekly.otherDates[0].id },
  ]);
  const newest = await mine({ view: 'past', limit: 1 });
  const rest = await mine({ view: 'past', cursor: newest.nextCursor });
  expect([...newest.items, ...rest.items]).toMatchObject([{ id: theirs.id }, { id: weekly.id }]);
});

test.each([
  '/events?from=2027-02-30',
  '/events?from=2027-03-12&to=2027-03-11',
  '/events?category=karaoke',
  '/events?cursor=nonsense',
  '/events?q=a%00',
  '/events/days?month=2027-13',
  '/events/not-an-id',
])('refuses %s', async (url) => {
  expect((await (await app.resident()).get(url)).status).toBe(400);
});
