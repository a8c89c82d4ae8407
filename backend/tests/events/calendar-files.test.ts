import ical from 'node-ical';
import { describe, expect, test } from 'vitest';
import { setEventVisibility } from '../../services/events/moderation.ts';
import { CALENDAR_LINK_MS } from '../../services/events/calendar-links.ts';
import { useTestApp } from '../support/test-app.ts';
import { attendee, createEvent, createEvents, pinAt, UTRECHT } from './factories.ts';

const app = useTestApp();

/** Files are written with ical-generator and read back here with node-ical. */
async function readCalendar(client, url) {
  const { status, headers, body } = await client.get(url);
  expect([status, headers['content-type']]).toEqual([200, 'text/calendar; charset=utf-8']);
  return Object.values(ical.sync.parseICS(body)).filter(({ type }) => type === 'VEVENT');
}

test.each([
  'Neem mee:\nsoep, brood; thee',
  `Café 👩‍🚒 ${'één lange regel '.repeat(30)}\\ einde`,
  'Hoi\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Nep',
])('the description %j reads back the same', async (description) => {
  const anna = await app.resident();
  const text = { title: 'Soep, brood; "thee"', place: 'Zaal "De Kolk", 1; hoog: ja', description };
  const { id, startsAt, endsAt } = await createEvent(anna, { ...text, ...pinAt('market') });
  expect(await readCalendar(anna, `/events/${id}/calendar.ics`)).toMatchObject([
    {
      summary: text.title,
      location: text.place,
      description,
      start: new Date(startsAt),
      end: new Date(endsAt),
      geo: { lat: pinAt('market').lat },
    },
  ]);
});

test('moved to 15:00, the file has the same UID and a higher SEQUENCE', async () => {
  const anna = await app.resident();
  const { id } = await createEvent(anna);
  const read = async () => (await readCalendar(anna, `/events/${id}/calendar.ics`))[0];
  const before = await read();
  await anna.patch(`/events/${id}`, { startsAt: '2027-03-13T15:00:00+01:00' });
  const after = await read();
  expect(after).toMatchObject({ uid: before.uid, start: new Date('2027-03-13T14:00Z') });
  expect(after.geo).toBeUndefined();
  expect(Number(after.sequence)).toBeGreaterThan(Number(before.sequence));
});

describe('a signed link', () => {
  async function linkedEvent() {
    const anna = await app.resident();
    const event = await createEvent(anna);
    return { event, url: (await anna.post(`/events/${event.id}/calendar-link`)).body.url };
  }

  test('opens without a session, for a short while', async () => {
    const { event, url } = await linkedEvent();
    expect((await app.client().get(`/events/${event.id}/calendar.ics`)).status).toBe(401);
    expect(await readCalendar(app.client(), url)).toHaveLength(1);
    app.clock.advance(CALENDAR_LINK_MS);
    expect((await app.client().get(url)).status).toBe(404);
  });

  test('is for one event, which the asker may see, and ends when that is hidden', async () => {
    const [{ event, url }, other] = [await linkedEvent(), await linkedEvent()];
    expect((await app.client().get(url.replace(event.id, other.event.id))).status).toBe(404);
    const outsider = await app.resident({ home: UTRECHT });
    expect((await outsider.post(`/events/${event.id}/calendar-link`)).status).toBe(404);
    await setEventVisibility(app.ctx, event.seriesId, 'hidden');
    expect((await app.client().get(url)).status).toBe(404);
  });
});

describe('the subscription', () => {
  test('holds what I am going to, and follows cancellation and hiding', async () => {
    const anna = await app.resident();
    const event = await createEvent(anna, { title: 'Buurtborrel' });
    const [hidden] = await createEvents(app, [{}, {}]);
    const bram = await attendee(app, event);
    await bram.put(`/events/${hidden.id}/attendance`);
    const { url } = (await bram.post('/me/calendar-feed')).body;
    expect(await readCalendar(app.client(), url)).toHaveLength(2);
    await anna.post(`/events/${event.id}/cancel`);
    await setEventVisibility(app.ctx, hidden.seriesId, 'hidden');
    expect(await readCalendar(app.client(), url)).toMatchObject([
      { summary: 'Buurtborrel', status: 'CANCELLED' },
    ]);
  });

  test('is off at first, and its address can be replaced and revoked', async () => {
    const anna = await app.resident();
    const status = async ({ url }) => (await app.client().get(url)).status;
    expect((await anna.get('/me/calendar-feed')).body).toEqual({ url: null });
    const first = (await anna.post('/me/calendar-feed')).body;
    const second = (await anna.post('/me/calendar-feed')).body;
    expect((await anna.get('/me/calendar-feed')).body).toEqual(second);
    expect([await status(first), await status(second)]).toEqual([404, 200]);
    expect(await status({ url: second.url.replace('/events.ics', 'x/events.ics') })).toBe(404);
    await anna.delete('/me/calendar-feed');
    expect(await status(second)).toBe(404);
  });
});
