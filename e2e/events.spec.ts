import { addDays, instantAt, mondayOf } from '@buurtbaken/schemas/time';
import { dayIn, on, organize } from '../backend/tests/events/remote-events.ts';
import {
  button,
  choosePhotos,
  expectAccessible,
  photoFile,
  visibleText,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { theMap } from './support/reports.ts';

const card = (page, title) => page.getByRole('button', { name: title });
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const going = (page) => page.getByRole('switch', { name: "I'm going" });
const spoken = (day, style) =>
  new Date(day).toLocaleDateString('en-GB', { timeZone: 'UTC', ...style });
const longDay = (day) => spoken(day, { weekday: 'long', day: 'numeric', month: 'long' });

/** The calendar's next month has no past days, whatever today is. */
const nextMonth = (date) => `${addDays(`${dayIn(0).slice(0, 7)}-01`, 31).slice(0, 7)}-${date}`;

test('a resident finds an event by search, calendar and map', async ({ resident, open, town }) => {
  const organizer = await resident({ subscriber: true });
  await organize(organizer, { title: 'Rommelmarkt', ...on(nextMonth('12')), ...town });
  await organize(organizer, {
    title: 'Zomerkermis',
    ...on(nextMonth('14'), '12:00', '22:00', nextMonth('16')),
  });
  const page = await open(await resident(), 'events');
  await expect(card(page, 'Zomerkermis')).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Search events').click();
  await page.getByRole('searchbox').pressSequentially('romelmarkt');
  await expect(card(page, 'Zomerkermis')).toHaveCount(0);
  await expect(card(page, 'Rommelmarkt')).toBeVisible();
  await button(page, 'Stop searching').click();

  await button(page, 'Dates').click();
  await button(page, 'Next month').click();
  await expect(chip(page, `${longDay(nextMonth('15'))}, has events`)).toBeVisible();
  await expect(chip(page, longDay(nextMonth('13')))).toBeVisible();
  await expectAccessible(page);
  await chip(page, `${longDay(nextMonth('15'))}, has events`).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Show/ }).click();
  await expect(card(page, 'Rommelmarkt')).toHaveCount(0);
  await expect(card(page, 'Zomerkermis')).toContainText(/14 \w+ – .* 16 \w+/);

  await chip(page, 'Today').click();
  await button(page, 'Show all dates').click();
  await button(page, 'Show on the map').click();
  await button(page, 'Rommelmarkt').click();
  await card(page, /Rommelmarkt.*Marktplein/).click();
  await expect(page.getByRole('heading', { name: 'Rommelmarkt' })).toBeVisible();
});

test('an event at 00:30 on Saturday is under Saturday on a phone in New York', async ({
  resident,
  open,
}) => {
  const saturday = addDays(mondayOf(dayIn(7)), 5);
  const anna = await resident();
  await organize(anna, { title: 'Nachtwandeling', ...on(saturday, '00:30', '02:00') });
  const page = await open(anna, 'events', { timezoneId: 'America/New_York' });

  await expect(page.getByRole('heading', { name: longDay(saturday) })).toBeVisible();
  await expect(card(page, 'Nachtwandeling')).toContainText(/^Sat.*00:30–02:00/);
});

test('scrolling loads every date of a long series and keeps its place; another order shows it once', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const lastDay = dayIn(3 + 39 * 7);
  await organize(anna, { repeat: { every: 'week', until: lastDay } });
  const page = await open(anna, 'events');
  await expect(visibleText(page, '30+ events')).toBeVisible();

  await page.mouse.move(100, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('heading', { name: longDay(lastDay) })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
  await expect(visibleText(page, '40 events')).toBeVisible();

  await card(page, spoken(lastDay, { day: 'numeric', month: 'short' }))
    .last()
    .click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: longDay(lastDay) })).toBeInViewport();

  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, -20_000);
  await button(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await expect(card(page, 'Buurtborrel')).toHaveCount(1);
});

test('"I\'m going" answers at once, and fast taps collapse into one more request', async ({
  resident,
  open,
  page,
}) => {
  const anna = await resident();
  const event = await organize(await resident(), { capacity: 10 });
  const sent = [];
  const gate = Promise.withResolvers();
  await page.route('**/attendance', async (route) => {
    sent.push(route.request().method());
    await gate.promise;
    await route.continue();
  });
  await open(anna, 'events');
  await card(page, 'Buurtborrel').click();

  await going(page).click();
  await expect(going(page)).toBeChecked();
  await expect(visibleText(page, '9 places left')).toBeVisible();
  for (let tap = 0; tap < 5; tap++) await going(page).click();
  const left = page.waitForResponse((response) => response.request().method() === 'DELETE');
  gate.resolve();
  await left;
  await expect(going(page)).not.toBeChecked();
  expect(sent).toEqual(['PUT', 'DELETE']);

  await going(page).click();
  await expect
    .poll(() => anna.get(`/events/${event.id}`))
    .toMatchObject({ isGoing: true, goingCount: 1 });
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);

  await button(page, 'Back').click();
  await expect(card(page, /Buurtborrel.*You're going/)).toBeVisible();
  await button(page, 'My events').click();
  await expect(card(page, 'Buurtborrel')).toHaveCount(1);
});

test('an organiser creates, edits, skips a date of, duplicates and cancels a series', async ({
  resident,
  open,
}) => {
  const anna = await resident();
  const day = dayIn(5);
  const page = await open(anna, 'events');
  await button(page, 'Organise an event').click();
  await expect(visibleText(page, '0 of 2 upcoming events used')).toBeVisible();

  await page.getByLabel('Title').fill('Koffieochtend');
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await choosePhotos(page, [await photoFile()]);
  await page.getByLabel('Start date').fill(dayIn(-1));
  await page.getByLabel('Start time').fill('10:00');
  await expect(page.getByLabel('End time')).toHaveValue('12:00');
  await page.getByLabel('Place', { exact: true }).fill('Buurthuis');
  await theMap(page).click();
  await page.getByLabel('Entry price').fill('€ 2');
  await expectAccessible(page);
  await expect(page.getByLabel('Uploading photo')).toHaveCount(0);
  await button(page, 'Publish event').click();
  await expect(visibleText(page, 'Choose a time in the future.')).toBeInViewport();

  await page.getByLabel('Start date').fill(day);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByLabel('Repeat until').fill(addDays(day, 14));
  await button(page, 'Publish event').click();
  await expect(page.getByRole('heading', { name: 'Koffieochtend' })).toBeVisible();
  const dates = (await anna.get('/events')).items;
  expect(dates.map(({ startsAt }) => new Date(startsAt))).toEqual(
    [0, 7, 14].map((days) => instantAt(addDays(day, days), '10:00')),
  );
  expect(dates[0]).toMatchObject({
    category: 'meeting',
    price: '€ 2',
    lat: expect.any(Number),
    thumbnailUrl: expect.any(String),
  });

  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Koffie en taart');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Koffie en taart' })).toBeVisible();
  await page.getByRole('switch', { name: 'Public page' }).click();
  await expect.poll(() => anna.get(`/events/${dates[0].id}`)).toMatchObject({ isPublic: true });

  await button(page, longDay(addDays(day, 7))).click();
  await button(page, 'Skip this date').click();
  await button(page.getByRole('dialog'), 'Skip this date').click();
  await expect(button(page, 'Put this date back')).toBeVisible();
  expect((await anna.get('/events')).items).toHaveLength(2);

  await button(page, 'Cancel all dates').click();
  await button(page.getByRole('dialog'), 'Cancel all dates').click();
  await expect(button(page, 'Cancel all dates')).toHaveCount(0);
  await expect.poll(async () => (await anna.get('/events')).items).toEqual([]);

  await card(page, 'Duplicate').click();
  await expect(page.getByLabel('Title')).toHaveValue('Koffie en taart');
  await button(page, 'Publish event').click();
  await expect(going(page)).toBeVisible();
  expect((await anna.get('/events')).items).toMatchObject([
    { repeatEvery: null, thumbnailUrl: expect.any(String) },
  ]);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Koffie en taart')).toHaveCount(1);
});

test('on a small phone, a refused end or last date comes into view', async ({ resident, open }) => {
  const page = await open(await resident(), 'events/new', {
    viewport: { width: 320, height: 568 },
  });
  const problem = visibleText(page, 'This must be after the start.');
  await page.getByLabel('Title').fill('Koffieochtend');
  await page.getByLabel('End time').fill('10:00');
  await page.getByLabel('Place', { exact: true }).fill('Buurthuis');
  await page.getByLabel('Entry price').fill('€ 2');
  await button(page, 'Publish event').click();
  await expect(problem).toBeInViewport();

  await page.getByLabel('End time').fill('16:00');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByLabel('Repeat until').fill(dayIn(-1));
  await page.getByLabel('Title').fill('Koffie en taart');
  await button(page, 'Publish event').click();
  await expect(problem).toBeInViewport();
});
