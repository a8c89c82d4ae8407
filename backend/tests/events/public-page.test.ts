import { DomUtils, parseDocument } from 'htmlparser2';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { uploadPhoto } from '../support/images.ts';
import { useTestApp } from '../support/test-app.ts';
import { attendee, createEvent, pinAt, UTRECHT } from './factories.ts';

const app = useTestApp({ env: { PUBLIC_URL: 'https://buurt.example' } });

async function openPage(url, headers = {}) {
  const { status, body } = await app.client().request('GET', url, undefined, headers);
  const all = (tag) => DomUtils.getElementsByTagName(tag, parseDocument(body));
  const texts = (tag) => all(tag).map((element) => DomUtils.textContent(element));
  const meta = Object.fromEntries(
    all('meta').map(({ attribs }) => [attribs.property, attribs.content]),
  );
  return { status, body, texts, meta, data: texts('script').map((json) => JSON.parse(json)) };
}

async function publicEvent(fields = {}) {
  const anna = await app.resident();
  const { id: imageId } = await uploadPhoto(anna);
  return { anna, event: await createEvent(anna, { isPublic: true, imageId, ...fields }) };
}

test('is off by default, and then looks like an event that does not exist', async () => {
  const event = await createEvent(await app.resident());
  expect(event.shareUrl).toBe(`https://buurt.example/app/events/${event.id}`);
  const page = await openPage(`/e/${event.id}`);
  expect([page.status, page.texts('h1')]).toEqual([404, ['Evenement niet gevonden']]);
});

test('has Open Graph tags, schema.org data and an image, and names nobody', async () => {
  const { event } = await publicEvent({ ...pinAt('market'), price: '€ 2' });
  await attendee(app, event, { displayName: 'Bram Bezoeker' });
  const { meta, data, body } = await openPage(event.shareUrl);
  expect(meta).toMatchObject({
    'og:title': 'Rommelmarkt op het plein',
    'og:url': `https://buurt.example/e/${event.id}`,
    'og:description': expect.stringMatching(
      /^zaterdag 13 maart 2027.*10:00.*Marktplein, Voorbeeldam$/,
    ),
  });
  expect(data).toMatchObject([
    {
      '@type': 'Event',
      startDate: '2027-03-13T10:00:00+01:00',
      isAccessibleForFree: false,
      location: { name: 'Marktplein', geo: { latitude: pinAt('market').lat } },
    },
  ]);
  expect(body).not.toMatch(/Bram|Anna/);
  const image = await app.client().get(meta['og:image']);
  expect(await sharp(image.raw).metadata()).toMatchObject({ width: 1200, height: 630 });
});

test('what the organiser wrote stays text, and no position shows without a pin', async () => {
  const title = '"></title><script>alert(1)</script>';
  const description = '</script><!-- <img src=x onerror=alert(1)> &amp;';
  const { event } = await publicEvent({ title, description });
  const { texts, meta, data } = await openPage(event.shareUrl);
  expect([texts('h1'), texts('p'), meta['og:title']]).toEqual([[title], [description], title]);
  expect(data).toMatchObject([{ name: title, description }]);
  expect(data[0].location.geo).toBeUndefined();
});

test('says so, in the visitor’s language, when the event is cancelled', async () => {
  const { anna, event } = await publicEvent();
  await anna.post(`/events/${event.id}/cancel`);
  const { texts, data } = await openPage(event.shareUrl, { 'accept-language': 'en-GB,nl;q=0.8' });
  expect(texts('p')).toContain('This event has been cancelled.');
  expect(data[0].eventStatus).toBe('https://schema.org/EventCancelled');
});

test.each([
  ['switched off', (anna, { id }) => anna.patch(`/events/${id}`, { isPublic: false })],
  ['under review', (_anna, { seriesId }) => setEventVisibility(app.ctx, seriesId, 'under_review')],
])('the page and all that it links to end once the event is %s', async (_case, end) => {
  const { anna, event } = await publicEvent();
  const faraway = await app.resident({ home: UTRECHT });
  const statuses = async () => {
    const paths = ['', '/image.jpg', '/event.ics'].map((path) => event.shareUrl + path);
    const replies = [
      ...paths.map((path) => app.client().get(path)),
      faraway.get(`/events/${event.id}`),
    ];
    return (await Promise.all(replies)).map(({ status }) => status);
  };
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  await end(anna, event);
  expect(await statuses()).toEqual([404, 404, 404, 404]);
});

test.each([
  ['cancelled', (anna, path) => anna.post(`${path}/cancel`)],
  ['over', () => app.clock.set('2027-04-01T10:00:00Z')],
])('the page of an event that is %s can still be switched off', async (_state, close) => {
  const anna = await app.resident();
  const { id } = await createEvent(anna, { isPublic: true });
  await close(anna, `/events/${id}`);
  expect((await anna.patch(`/events/${id}`, { isPublic: false })).body.isPublic).toBe(false);
  expect((await app.client().get(`/e/${id}`)).status).toBe(404);
  expect((await anna.patch(`/events/${id}`, { isPublic: true })).body.code).toBe('event_closed');
});

test('an event without an image shows its illustration', async () => {
  const event = await createEvent(await app.resident(), { isPublic: true });
  const { texts } = await openPage(event.shareUrl);
  expect([texts('svg').length, texts('img').length]).toEqual([1, 0]);
});

test('an old link to a repeating event leads on to its next date', async () => {
  const { event } = await publicEvent({ repeat: { every: 'week', until: '2027-03-27' } });
  app.clock.set('2027-03-21T10:00:00Z');
  const { texts, body } = await openPage(event.shareUrl);
  expect(texts('a')[0]).toMatch(/^Volgende keer: zaterdag 27 maart/);
  expect(body).toContain(`/e/${event.otherDates[1].id}"`);
});
