import { describe, expect, test } from 'vitest';
import { transaction } from '../../core/context.ts';
import { releaseEventsOf } from '../../services/events/erasure.ts';
import { eventRemindersJob } from '../../services/events/notices.ts';
import { decide, flagTimes } from '../moderation/factories.ts';
import { settle } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { alertTypes, attendee, createEvent, pinAt, startingAt } from './factories.ts';

const app = useTestApp();

async function eventWithGuest(fields = {}) {
  const anna = await app.resident();
  const event = await createEvent(anna, fields);
  return { anna, event, url: `/events/${event.id}`, bram: await attendee(app, event) };
}

async function remindAt(instant) {
  app.clock.set(instant);
  await eventRemindersJob.run(app.ctx);
}

describe('going', () => {
  test('fast taps count once', async () => {
    const { bram, url } = await eventWithGuest({ capacity: 1 });
    const again = await Promise.all([1, 2, 3].map(() => bram.put(`${url}/attendance`)));
    for (const { body } of again) expect(body).toMatchObject({ goingCount: 1, isGoing: true });
    await Promise.all([1, 2, 3].map(() => bram.delete(`${url}/attendance`)));
    expect((await bram.get(url)).body).toMatchObject({ goingCount: 0, isGoing: false });
  });

  test('full at two; one leaves; of those who join at once exactly one gets the place', async () => {
    const { bram, event, url } = await eventWithGuest({ capacity: 2 });
    await attendee(app, event);
    const hopefuls = await Promise.all([1, 2, 3, 4].map(() => app.resident()));
    expect((await hopefuls[0].put(`${url}/attendance`)).body.code).toBe('event_full');
    expect((await bram.delete(`${url}/attendance`)).body.goingCount).toBe(1);
    const replies = await Promise.all(hopefuls.map((one) => one.put(`${url}/attendance`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect((await bram.get(url)).body.goingCount).toBe(2);
  });

  test('the capacity cannot drop below those who are going, also in a race', async () => {
    const { anna, url } = await eventWithGuest({ capacity: 5 });
    const cees = await app.resident();
    const replies = await Promise.all([
      anna.patch(url, { capacity: 1 }),
      cees.put(`${url}/attendance`),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    const { goingCount, capacity } = (await anna.get(url)).body;
    expect(goingCount).toBeLessThanOrEqual(capacity);
  });

  test('nobody joins a cancelled or past event', async () => {
    const { anna, url } = await eventWithGuest();
    const past = await createEvent(anna);
    await anna.post(`${url}/cancel`);
    expect((await anna.put(`${url}/attendance`)).body.code).toBe('event_closed');
    app.clock.set(past.endsAt);
    expect((await anna.put(`/events/${past.id}/attendance`)).body.code).toBe('event_closed');
  });

  test('an erased guest frees their place', async () => {
    const { anna, bram, url } = await eventWithGuest();
    await app.ctx.db.deleteFrom('users').where('id', '=', bram.id).execute();
    expect((await anna.get(url)).body.goingCount).toBe(0);
  });
});

describe('notices', () => {
  test('one reminder, two hours ahead, live and in the inbox', async () => {
    const { bram, event } = await eventWithGuest();
    const socket = await bram.connect();
    await remindAt('2027-03-13T07:59:00+01:00');
    expect(await alertTypes(app, bram)).toEqual([]);
    await remindAt('2027-03-13T08:00:00+01:00');
    await remindAt('2027-03-13T08:01:00+01:00');
    expect(await alertTypes(app, bram)).toEqual(['event_reminder']);
    await expect.poll(() => socket.received('alert:new')).toMatchObject([{ eventId: event.id }]);
  });

  test('going, then cancelled: one cancellation notice and no reminder', async () => {
    const { anna, bram, url } = await eventWithGuest();
    const replies = await Promise.all([1, 2].map(() => anna.post(`${url}/cancel`)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    await remindAt('2027-03-13T09:00:00+01:00');
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
  });

  test.each([
    [{ endsAt: '2027-03-13T17:00:00+01:00' }, ['event_changed']],
    [{ place: 'Sporthal' }, ['event_changed']],
    [pinAt('mill'), ['event_changed']],
    [{ title: 'Grote rommelmarkt', place: 'Marktplein', lat: null, lng: null }, []],
  ])('changing %j sends %j', async (change, expected) => {
    const { anna, bram, url } = await eventWithGuest();
    await anna.put(`${url}/attendance`);
    await anna.patch(url, change);
    expect(await alertTypes(app, bram)).toEqual(expected);
    expect(await alertTypes(app, anna)).toEqual([]);
  });

  test('an event that is put off after its reminder gets another', async () => {
    const { anna, bram, url } = await eventWithGuest();
    await remindAt('2027-03-13T09:00:00+01:00');
    await anna.patch(url, startingAt('2027-03-20T12:00Z'));
    await remindAt('2027-03-20T11:00Z');
    expect(await alertTypes(app, bram)).toEqual([
      'event_changed',
      'event_reminder',
      'event_reminder',
    ]);
  });

  test('when the organiser is erased, their event is cancelled and anonymous', async () => {
    const { anna, bram, url } = await eventWithGuest({ isPublic: true, ...pinAt('mill') });
    await transaction(app.ctx, (tx) => releaseEventsOf(tx, anna.id));
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
    expect((await bram.get(url)).body).toMatchObject({
      status: 'cancelled',
      organizer: null,
      isPublic: false,
    });
    expect(await app.ctx.db.selectFrom('events').select(['pinLat', 'pinLng']).execute()).toEqual([
      { pinLat: null, pinLng: null },
    ]);
  });
});

test('a cancellation made under review is told once the event is restored, and not before', async () => {
  const { anna, event, url, bram } = await eventWithGuest();
  const socket = await bram.connect();
  await flagTimes(app, 3, 'event', event);
  await anna.post(`${url}/cancel`);
  expect(await alertTypes(app, bram)).toEqual([]);
  await settle(bram, socket);
  expect(socket.received('alert:new')).toEqual([]);

  await decide(await app.resident({ role: 'moderator' }), 'dismiss');
  expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
});
