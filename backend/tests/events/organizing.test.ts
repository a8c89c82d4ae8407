import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { describe, expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { ALMERE, createEvent, eventInput, listed, pinAt, startingAt } from './factories.ts';

const app = useTestApp();

async function atTheLimit() {
  const anna = await app.resident();
  const events = [await createEvent(anna), await createEvent(anna, { scope: 'regional' })];
  return { anna, events };
}

describe('the limit', () => {
  test('acceptance check 5: a free user cannot save a third upcoming event', async () => {
    const { anna } = await atTheLimit();
    const refused = await anna.post('/events', eventInput());
    expect(refused).toMatchObject({ status: 429, body: { code: 'event_limit' } });
    expect(await listed(anna)).toHaveLength(2);
    expect((await anna.get('/events/quota')).body).toEqual({ used: 2, limit: 2 });
  });

  test('acceptance check 6: after subscribing, the third event is saved', async () => {
    const { anna } = await atTheLimit();
    expect((await anna.post('/subscription')).body.isSubscriber).toBe(true);
    await createEvent(anna);
    expect(await listed(anna)).toHaveLength(3);
    expect((await anna.get('/events/quota')).body).toEqual({ used: 3, limit: 10 });
  });

  test.each([
    [false, 3, 2],
    [true, 12, 10],
  ])('subscriber %s sends %i creates at once: %i are saved', async (subscriber, sent, saved) => {
    const anna = await app.resident({ subscriber });
    const replies = await Promise.all(
      Array.from({ length: sent }, () => anna.post('/events', eventInput())),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(sent - saved);
    expect(await listed(anna)).toHaveLength(saved);
  });

  test('cancelled and past events free a place, and a series takes one', async () => {
    const { anna, events } = await atTheLimit();
    await anna.post(`/events/${events[0].id}/cancel`);
    await createEvent(anna, { repeat: { every: 'week', until: '2027-05-01' } });
    expect((await anna.get('/events/quota')).body.used).toBe(2);
    app.clock.set('2027-03-13T16:00:00+01:00');
    expect((await anna.get('/events/quota')).body.used).toBe(1);
  });

  test('a lapsed subscriber keeps and can edit their events, but adds none', async () => {
    const anna = await app.resident();
    await anna.post('/subscription');
    const june = startingAt('2027-06-05T12:00Z');
    const [first] = await Promise.all([1, 2, 3].map(() => createEvent(anna, june)));
    app.clock.advance(31 * DAY_MS);
    expect((await anna.get('/events/quota')).body).toEqual({ used: 3, limit: 2 });
    expect((await anna.patch(`/events/${first.id}`, { title: 'Nieuwe naam' })).status).toBe(200);
    expect((await anna.post('/events', eventInput(june))).status).toBe(429);
  });
});

describe('creating', () => {
  test('the same draft sent again, even at the limit, is the same event', async () => {
    const anna = await app.resident();
    await createEvent(anna);
    const id = randomUUID();
    const both = await Promise.all([createEvent(anna, { id }), createEvent(anna, { id })]);
    expect(both.map((event) => event.id)).toEqual([id, id]);
    expect(await listed(anna)).toHaveLength(2);
    const other = await app.resident();
    expect((await other.post('/events', eventInput({ id }))).status).toBe(409);
  });

  test('the pin decides the municipality; without one no position is shown', async () => {
    const anna = await app.resident();
    expect(await createEvent(anna, ALMERE)).toMatchObject({ municipality: 'Almere', ...ALMERE });
    expect(await createEvent(anna)).toMatchObject({
      municipality: 'Voorbeeldam',
      province: 'Flevoland',
      lat: null,
      lng: null,
      distanceMeters: null,
      status: 'upcoming',
      organizer: { displayName: 'Anna' },
    });
  });

  test.each([
    [startingAt('2027-03-10T09:59Z'), 'startsAt', 'in_past'],
    [{ endsAt: '2027-03-13T09:00:00Z' }, 'endsAt', 'before_start'],
    [{ endsAt: '2029-03-13T09:00:00Z' }, 'endsAt', 'lasts_too_long'],
    [{ repeat: { every: 'week', until: '2028-03-14' } }, 'repeat.until', 'over_a_year'],
    [{ repeat: { every: 'week', until: '2027-03-12' } }, 'repeat.until', 'before_start'],
    [{ startsAt: 'zaterdag' }, 'startsAt', 'invalid'],
    [{ title: '     ' }, 'title', 'required'],
    [{ place: 'Plein\u0000' }, 'place', 'bad_characters'],
    [{ lat: 52.5 }, 'lng', 'required'],
    [{ capacity: 0 }, 'capacity', 'too_small'],
    [{ imageId: randomUUID() }, 'imageId', 'photo_unknown'],
  ])('refuses %j', async (fields, field, code) => {
    const anna = await app.resident();
    const { status, body } = await anna.post('/events', eventInput(fields));
    expect([status, body.fields[field].code]).toEqual([400, code]);
    expect(await listed(anna)).toEqual([]);
  });

  test('refuses a pin abroad and a suspended organiser', async () => {
    const anna = await app.resident();
    expect((await anna.post('/events', eventInput({ lat: 48.85, lng: 2.35 }))).status).toBe(422);
    const suspended = await app.resident({ suspendedUntil: new Date('2027-03-17') });
    expect((await suspended.post('/events', eventInput())).body.code).toBe('suspended');
  });

  test('a duplicate gets its own copy of my image, and nobody else can take it', async () => {
    const anna = await app.resident();
    const { id: imageId } = await uploadPhoto(anna);
    const original = await createEvent(anna, { imageId });
    const copy = await createEvent(anna, { imageId });
    const other = await app.resident();
    expect((await other.post('/events', eventInput({ imageId }))).status).toBe(400);

    const cleared = await anna.patch(`/events/${original.id}`, { imageId: null });
    expect(cleared.body.imageUrl).toBeNull();
    expect((await anna.get(original.imageUrl)).status).toBe(404);
    expect((await anna.get(copy.thumbnailUrl)).status).toBe(200);
  });
});

describe('editing', () => {
  test('a typo can be fixed once the event has begun, also when the times are sent along', async () => {
    const anna = await app.resident();
    const { id } = await createEvent(anna, { title: 'Romelmarkt' });
    app.clock.set('2027-03-13T11:00:00+01:00');
    const fixed = await anna.patch(`/events/${id}`, eventInput({ title: 'Rommelmarkt' }));
    expect(fixed.body).toMatchObject({ title: 'Rommelmarkt', status: 'upcoming' });
    const earlier = await anna.patch(`/events/${id}`, { startsAt: '2027-03-13T09:00:00+01:00' });
    expect(earlier.body.fields.startsAt.code).toBe('in_past');
  });

  test('leaves what is not sent, and clears what is null', async () => {
    const anna = await app.resident();
    const extras = { ...pinAt('market'), price: '€ 2', capacity: 5, category: 'market' };
    const { id } = await createEvent(anna, extras);
    expect((await anna.patch(`/events/${id}`, {})).body).toMatchObject(extras);
    const cleared = { lat: null, lng: null, price: null, capacity: null };
    expect((await anna.patch(`/events/${id}`, cleared)).body).toMatchObject({
      ...cleared,
      isFree: true,
      category: 'market',
    });
  });

  test('a start cannot pass the end that stays', async () => {
    const anna = await app.resident();
    const { id } = await createEvent(anna);
    const { body } = await anna.patch(`/events/${id}`, { startsAt: '2027-03-14T10:00:00Z' });
    expect(body.fields.endsAt.code).toBe('before_start');
  });

  test('only the organiser edits or cancels', async () => {
    const { id } = await createEvent(await app.resident());
    const other = await app.resident({ role: 'moderator' });
    expect((await other.patch(`/events/${id}`, { title: 'Gekaapt!' })).status).toBe(403);
    expect((await other.post(`/events/${id}/cancel`)).status).toBe(403);
  });

  test('a cancelled, hidden or past event stays as it is', async () => {
    const anna = await app.resident({ subscriber: true });
    const move = async ({ id }) =>
      (await anna.patch(`/events/${id}`, startingAt('2027-06-05T12:00Z'))).body.code;
    const [cancelled, hidden, past] = await Promise.all([1, 2, 3].map(() => createEvent(anna)));
    expect((await anna.post(`/events/${cancelled.id}/cancel`)).body.status).toBe('cancelled');
    await setEventVisibility(app.ctx, hidden.seriesId, 'under_review');
    expect([await move(cancelled), await move(hidden)]).toEqual(['event_closed', 'event_closed']);

    app.clock.set(past.endsAt);
    expect((await anna.get(`/events/${past.id}`)).body.status).toBe('past');
    expect(await move(past)).toBe('event_closed');
    expect((await anna.post(`/events/${past.id}/cancel`)).body.code).toBe('event_closed');
  });
});
