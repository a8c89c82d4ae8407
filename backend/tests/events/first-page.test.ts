import { DAY_MS } from '@buurtbaken/schemas/time';
import { expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { block } from '../reports/factories.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { ALMERE, attendee, createEvent, listed, pinAt, startingAt } from './factories.ts';

const app = useTestApp();

/** An event whose card the server has just shown to someone. */
async function shownEvent(fields = {}) {
  const anna = await app.resident();
  const { id: imageId } = await uploadPhoto(anna);
  const event = await createEvent(anna, {
    scope: 'regional',
    imageId,
    ...pinAt('mill'),
    ...fields,
  });
  const bram = await app.resident();
  return { anna, bram, event, before: await listed(bram) };
}

test.each([
  ['a new title', ({ anna, event }) => anna.patch(`/events/${event.id}`, { title: 'Andere naam' })],
  [
    'a new time',
    ({ anna, event }) => anna.patch(`/events/${event.id}`, startingAt('2027-04-01T10:00Z')),
  ],
  ['a removed image', ({ anna, event }) => anna.patch(`/events/${event.id}`, { imageId: null })],
  ['one more going', ({ event }) => attendee(app, event)],
  ['a cancellation', ({ anna, event }) => anna.post(`/events/${event.id}/cancel`)],
  ['hiding', ({ event }) => setEventVisibility(app.ctx, event.seriesId, 'under_review')],
  ['a block', ({ anna, bram }) => block(app, bram, anna)],
  ['the end', ({ event }) => app.clock.set(event.endsAt)],
])('the first page shows %s at once', async (_case, change) => {
  const shown = await shownEvent();
  expect(await listed(shown.bram)).toEqual(shown.before);
  await change(shown);
  const after = await listed(shown.bram);
  expect(after).not.toEqual(shown.before);
  expect(after).toEqual(await listed(shown.bram, { category: 'other' }));
});

test('residents who ask together each get their own answer', async () => {
  const { anna, event } = await shownEvent();
  const going = await attendee(app, event);
  const faraway = await app.resident({ home: ALMERE });
  const blocker = await app.resident();
  await block(app, blocker, anna);
  const askAll = () =>
    Promise.all(
      [going, faraway, blocker].map((resident) => listed(resident, { scope: 'regional' })),
    );
  const [first, second] = [await askAll(), await askAll()];
  expect(second).toEqual(first);
  expect(second).toMatchObject([[{ isGoing: true }], [{ isGoing: false }], []]);
  expect(second[1][0].distanceMeters).toBeGreaterThan(second[0][0].distanceMeters);
});

test('its image links still work days later', async () => {
  const { bram } = await shownEvent(startingAt('2027-04-01T10:00Z'));
  app.clock.advance(3 * DAY_MS);
  const [{ thumbnailUrl }] = await listed(bram);
  expect((await bram.get(thumbnailUrl)).status).toBe(200);
});
