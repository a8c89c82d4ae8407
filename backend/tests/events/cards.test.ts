import * as fc from 'fast-check';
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
])('a list shows %s at once', async (_case, change) => {
  const shown = await shownEvent();
  expect(await listed(shown.bram)).toEqual(shown.before);
  await change(shown);
  expect(await listed(shown.bram)).not.toEqual(shown.before);
});

test.each(['date', 'distance', 'popular'])(
  'residents who ask together for a list by %s each get their own answer',
  async (sort) => {
    const { anna, event } = await shownEvent({ category: 'music' });
    const going = await attendee(app, event);
    const faraway = await app.resident({ home: ALMERE });
    const blocker = await app.resident();
    await block(app, blocker, anna);
    const ask = (resident, filter = {}) => listed(resident, { scope: 'regional', sort, ...filter });
    const lists = await Promise.all([
      ask(going),
      ask(blocker),
      ask(faraway, { category: 'music' }),
      ask(faraway, { category: 'sport' }),
    ]);
    expect(lists).toMatchObject([[{ isGoing: true }], [], [{ isGoing: false }], []]);
    expect(lists[2][0].distanceMeters).toBeGreaterThan(lists[0][0].distanceMeters);
  },
);

test('a card holds any text exactly as it was typed', async () => {
  const piece = fc.constantFrom('"', '\\', '\\u0041', '"},{"', "'", 'null', 'é', '🎉', '$1', '/');
  const text = fc
    .array(piece, { minLength: 1, maxLength: 4 })
    .map((pieces) => `Feest ${pieces.join('')}`);
  const { anna, bram, event } = await shownEvent();
  await fc.assert(
    fc.asyncProperty(fc.record({ title: text, place: text, price: text }), async (typed) => {
      expect((await anna.patch(`/events/${event.id}`, typed)).status).toBe(200);
      const [card] = await listed(bram);
      expect(card).toMatchObject(typed);
    }),
    { seed: 9, numRuns: 10 },
  );
});
