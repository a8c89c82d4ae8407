import { describe, expect, test } from 'vitest';
import { transaction } from '../../core/context.ts';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { eventRemindersJob } from '../../services/events/notices.ts';
import { decide, flagTimes } from '../moderation/factories.ts';
import { settle } from '../reports/factories.ts';
import { useTestApp } from '../support/test-app.ts';
import { alertTypes, ALMERE, attendee, createEvent, listed, UTRECHT } from './factories.ts';

const app = useTestApp();
const WEEKLY = { repeat: { every: 'week', until: '2027-03-27' } };

async function hide(event) {
  await flagTimes(app, 1, 'event', event);
  await decide(await app.resident({ role: 'moderator' }), 'hide');
}

describe('an event that a moderator hides', () => {
  test('its guests are told once, without its text, and get no reminder', async () => {
    const anna = await app.resident();
    const event = await createEvent(anna, WEEKLY);
    const bram = await attendee(app, event);
    await bram.put(`/events/${event.otherDates[0].id}/attendance`);
    await anna.patch(`/events/${event.id}`, { place: 'Sporthal' });
    await app.runJobs();
    const socket = await bram.connect();

    await hide(event);
    app.clock.set('2027-03-13T09:00:00+01:00');
    await eventRemindersJob.run(app.ctx);
    await app.runJobs();

    const notice = { type: 'event_cancelled', isRemoved: true, title: '', place: null };
    expect((await bram.get('/alerts')).body).toMatchObject({
      items: [{ ...notice, startsAt: event.startsAt }],
      unreadCount: 1,
    });
    await expect.poll(() => socket.received('alert:new')).toMatchObject([notice]);
  });

  test('its guests are not told again when the organiser then cancels it', async () => {
    const anna = await app.resident();
    const event = await createEvent(anna);
    const bram = await attendee(app, event);
    await hide(event);
    await app.runJobs();

    expect((await anna.post(`/events/${event.id}/cancel`)).status).toBe(200);
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
    await transaction(app.ctx, (tx) => setEventVisibility(tx, event.seriesId, 'visible'));
    expect(await alertTypes(app, bram)).toEqual(['event_cancelled']);
  });

  test('a date that passed while it was hidden does not read as cancelled afterwards', async () => {
    const event = await createEvent(await app.resident(), WEEKLY);
    const bram = await attendee(app, event);
    await hide(event);
    await app.runJobs();
    app.clock.set('2027-03-15T09:00:00+01:00');

    const joost = await app.resident({ role: 'moderator' });
    const [decision] = (await joost.get('/moderation/decisions')).body.items;
    await joost.post(`/moderation/decisions/${decision.id}/undo`, { action: 'restore' });

    expect(await alertTypes(app, bram)).toEqual([]);
  });

  test('when it is shown again, no notice says that it is off', async () => {
    const event = await createEvent(await app.resident());
    const bram = await attendee(app, event);
    await hide(event);
    await app.runJobs();
    await transaction(app.ctx, (tx) => setEventVisibility(tx, event.seriesId, 'visible'));
    expect(await alertTypes(app, bram)).toEqual(['event_changed']);
  });

  test.each([
    ['local', [true, false, false]],
    ['regional', [true, true, false]],
  ])('a %s one leaves the open apps that can list it', async (scope, expected) => {
    const event = await createEvent(await app.resident(), { scope });
    const residents = await Promise.all(
      [undefined, ALMERE, UTRECHT].map((home) => app.resident({ home })),
    );
    const sockets = await Promise.all(residents.map((resident) => resident.connect()));
    await flagTimes(app, 3, 'event', event);

    await Promise.all(residents.map((resident, at) => settle(resident, sockets[at])));
    expect(sockets.map((socket) => socket.received('event:removed'))).toEqual(
      expected.map((hears) => (hears ? [{ seriesId: event.seriesId }] : [])),
    );
  });
});

test('blocking an organiser gives up the places at their events, and no others', async () => {
  const [anna, cees] = [await app.resident(), await app.resident()];
  const full = await createEvent(anna, { capacity: 1 });
  const other = await createEvent(cees);
  const bram = await attendee(app, full);
  await bram.put(`/events/${other.id}/attendance`);

  await bram.put(`/blocks/${anna.id}`);

  expect((await cees.put(`/events/${full.id}/attendance`)).body.goingCount).toBe(1);
  expect(await listed(bram)).toMatchObject([{ id: other.id, isGoing: true }]);
});

test('a date that is put back at once is not reported as cancelled', async () => {
  const anna = await app.resident();
  const event = await createEvent(anna, WEEKLY);
  const bram = await attendee(app, event);
  await anna.put(`/events/${event.id}/skip`);
  await anna.delete(`/events/${event.id}/skip`);
  expect(await alertTypes(app, bram)).toEqual(['event_changed']);
});

test('a series that is made longer again cannot bring back an overbooked date', async () => {
  const anna = await app.resident();
  const event = await createEvent(anna, WEEKLY);
  const url = `/events/${event.id}`;
  for (let guests = 0; guests < 2; guests++) await attendee(app, event.otherDates[1]);
  const shorter = await anna.patch(url, {
    repeat: { every: 'week', until: '2027-03-20' },
    capacity: 1,
  });
  expect(shorter.status).toBe(200);
  expect((await anna.patch(url, WEEKLY)).body.fields.capacity.code).toBe('below_going');
});
