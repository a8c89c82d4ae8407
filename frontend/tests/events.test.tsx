import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Linking, Platform, Share } from 'react-native';
import { dayIn, on, organize } from '../../backend/tests/events/remote-events.ts';
import { emptyTown, fill, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { flagThrice } from './support/flags';
import { blankValues, eventForm } from '@/lib/events/form';
import { newId } from '@/lib/uuid';
import { userStorage } from '@/services/user-storage';
import { useEventDraft } from '@/store/events';

const going = () => screen.getByRole('switch', { name: "I'm going" });
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('finding an event', () => {
  let anna;
  beforeAll(async () => {
    const home = await emptyTown();
    const organizer = await resident({ home });
    anna = await resident({ home });
    await organize(organizer, { title: 'Rommelmarkt', category: 'market', ...on(dayIn(2)) });
    await organize(organizer, {
      title: 'Jazz in het café',
      category: 'music',
      price: '€ 5',
      ...home,
    });
  });

  it('narrows by category, free entry and search, and offers a way on', async () => {
    await renderApp(anna, 'events');
    await screen.findByText('Rommelmarkt');
    await press('Music', 'checkbox');
    await gone('Rommelmarkt');
    await press('Free entry', 'checkbox');
    await screen.findByText('No events found');

    await press('Clear filters');
    await screen.findByText('Rommelmarkt');
    await press('Search events');
    await fill('Search events', 'cafe');
    await gone('Rommelmarkt');
    expect(screen.getByText('Jazz in het café')).toBeOnTheScreen();
  });

  it('marks the days with events in the month calendar', async () => {
    await renderApp(anna, 'events');
    await press('Dates');
    await screen.findByRole('button', { name: 'Next month' });
    if (dayIn(2).slice(0, 7) !== dayIn(0).slice(0, 7)) await press('Next month');
    const [firstMarked] = await screen.findAllByRole('checkbox', { name: /has events/ });
    await fireEvent.press(firstMarked);
    await press(/^Show \d/);

    await gone('Jazz in het café');
    expect(screen.getByText('Rommelmarkt')).toBeOnTheScreen();
  });

  it('opens in the scope that was last chosen', async () => {
    await renderApp(anna, 'events');
    await press('Regional', 'radio');
    await restartApp('events');
    expect(await screen.findByRole('radio', { name: 'Regional' })).toBeChecked();
  });

  it('shows and filters the saved list after a restart offline, and refuses to join', async () => {
    await renderApp(anna, 'events');
    await screen.findByText('Rommelmarkt');
    await waitFor(() => expect(userStorage.keys().join()).toContain('"list"'));
    await setOffline(true);
    await restartApp('events');

    await press('Market', 'checkbox');
    await gone('Jazz in het café');
    await screen.findByText('1 event');
    await press(/Rommelmarkt/);
    await press("I'm going", 'switch');
    expect(screen.getByText('Marktplein')).toBeOnTheScreen();
    expect(screen.getAllByText("You're offline; try again when connected.")).not.toHaveLength(0);
    expect(going()).not.toBeChecked();
  });
});

describe('an event', () => {
  it('takes the last of several fast taps', async () => {
    const [anna, event] = [await resident(), await organize(await resident())];
    await renderApp(anna, `events/${event.id}`);
    await screen.findByText('Buurtborrel');
    for (let tap = 0; tap < 5; tap++) await fireEvent.press(going());

    expect(going()).toBeChecked();
    expect(screen.getByText('1 going')).toBeOnTheScreen();
    await waitFor(async () => expect((await anna.get(`/events/${event.id}`)).isGoing).toBe(true));
  });

  it('takes the tap back when someone else got the last place', async () => {
    const organizer = await resident();
    const event = await organize(organizer, { capacity: 1 });
    await renderApp(await resident(), `events/${event.id}`);
    await screen.findAllByText('1 place left');
    await organizer.put(`/events/${event.id}/attendance`);
    await press("I'm going", 'switch');

    await screen.findByText('This event is full.');
    expect(await screen.findByRole('switch', { name: 'Full' })).toBeDisabled();
  });

  it("is handed to the phone's maps, calendar and share sheet", async () => {
    const anna = await resident();
    const event = await organize(anna, { place: 'Café (boven)', ...anna.home });
    const openLink = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp(anna, `events/${event.id}`);

    await press('Open in maps');
    const point = `${event.lat},${event.lng}`;
    expect(openLink).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${point}&q=Caf%C3%A9%20boven`
        : `geo:0,0?q=${point}(Caf%C3%A9%20boven)`,
    );
    await press('Share');
    expect(JSON.stringify(share.mock.calls)).toContain(event.shareUrl);
    await press('Add to calendar');
    await waitFor(() => expect(openURL).toHaveBeenCalled());
    expect(await (await fetch(openURL.mock.calls[0][0])).text()).toContain('SUMMARY:Buurtborrel');
  });
});

describe('organising', () => {
  it('keeps what was typed when the limit is reached meanwhile', async () => {
    const anna = await resident();
    await organize(anna);
    await renderApp(anna, 'events/new');
    await screen.findByText('1 of 2 upcoming events used');
    await fill('Title', 'Straatfeest');
    await fill('Place', 'Dorpsstraat');
    await organize(anna);
    await press('Publish event');

    await screen.findByText("You've reached your event limit");
    await press('Close');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Straatfeest');
    expect(await anna.get('/events/quota')).toEqual({ used: 2, limit: 2 });
  });

  it('keeps a draft through a restart, until it is published', async () => {
    const anna = await resident();
    await renderApp(anna, 'events/new');
    await fill('Title', 'Straatfeest');
    await restartApp('events/new');
    await fill('Place', 'Dorpsstraat');
    await press('Publish event');
    await screen.findByRole('heading', { name: 'Straatfeest' });

    await restartApp('events/new');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('repeats a draft whose start was left half typed', async () => {
    await renderApp(await resident());
    const values = { ...blankValues(new Date()), startsAt: { day: '', time: '14:00' } };
    useEventDraft.setState({ draft: { id: newId(), values, wasSent: false } });
    await restartApp('events/new');
    await press('Weekly', 'radio');

    expect(screen.getByLabelText('Repeat until')).not.toHaveTextContent(/Choose/);
  });

  it('drops the complaint about a last date once the event no longer repeats', async () => {
    await renderApp(await resident());
    const repeat = { every: 'week', until: dayIn(-1) };
    const values = { ...blankValues(new Date()), title: 'Straatfeest', place: 'Plein', repeat };
    useEventDraft.setState({ draft: { id: newId(), values, wasSent: false } });
    await restartApp('events/new');
    await press('Publish event');
    await screen.findByText('Check the marked fields.');

    await press('Once', 'radio');

    await gone('Check the marked fields.');
  });

  it('saves one event, as last typed, when the first reply was lost', async () => {
    const anna = await resident();
    await renderApp(anna, 'events/new');
    await fill('Title', 'Straatfest');
    await fill('Place', 'Dorpsstraat');
    await setOffline(true);
    await press('Publish event');
    await waitFor(() => expect(useEventDraft.getState().draft.wasSent).toBe(true));
    const { id, values } = useEventDraft.getState().draft;
    await anna.post('/events', { ...eventForm.parse(values), id });

    await restartApp('events/new');
    await setOffline(false);
    expect(await screen.findByText(/was published after all/)).toBeOnTheScreen();
    await fill('Title', 'Straatfeest');
    await press('Publish event');
    await screen.findByRole('heading', { name: 'Straatfeest' });
    expect((await anna.get('/events/mine?view=organizing')).items).toHaveLength(1);
  });

  it('says so beside the image when that of an old draft is gone', async () => {
    await renderApp(await resident(), 'events');
    const values = { ...blankValues(new Date()), title: 'Straatfeest', place: 'Dorpsstraat' };
    const images = [{ id: newId(), url: '/gone', thumbnailUrl: '/gone' }];
    const draft = { id: newId(), values: { ...values, images, imageId: images[0].id } };
    useEventDraft.setState({ draft });
    await press('Create event');
    await press('Publish event');
    expect(await screen.findByText(/A photo has expired/)).toBeOnTheScreen();
  });

  it('refuses a capacity below the number going, beside its field', async () => {
    const anna = await resident();
    const event = await organize(anna);
    for (const guest of [anna, await resident()]) await guest.put(`/events/${event.id}/attendance`);
    await renderApp(anna, `events/${event.id}/edit`);
    await fill('Number of places', '1');
    await press('Save');
    expect(await screen.findByText(/2 people are already going/)).toBeOnTheScreen();
  });

  it('can cancel an event that is under review, which frees its place', async () => {
    const anna = await resident();
    const event = await organize(anna);
    await flagThrice('event', event, anna.home);
    await renderApp(anna, `events/${event.id}`);
    await press('Cancel event');
    await screen.findByText('Cancel event?');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel event' }).at(-1));
    await waitFor(async () => expect((await anna.get('/events/quota')).used).toBe(0));
  });

  it('takes down the public page of a cancelled event', async () => {
    const anna = await resident();
    const event = await organize(anna, { isPublic: true });
    await anna.post(`/events/${event.id}/cancel`);
    await renderApp(anna, `events/${event.id}`);
    await press(/Public page/, 'switch');

    await gone('Public page');
    expect((await fetch(event.shareUrl)).status).toBe(404);
  });

  it("does not open the form for someone else's event", async () => {
    const event = await organize(await resident());
    await renderApp(await resident(), `events/${event.id}/edit`);
    expect(await screen.findByText("You're not allowed to do that.")).toBeOnTheScreen();
  });
});

it('creates and revokes the calendar subscription', async () => {
  const anna = await resident();
  await renderApp(anna, 'events/mine');
  await press(/Sync with your calendar/);
  await press('Create my private link');
  await screen.findByText(/^http/);
  const { url } = await anna.get('/me/calendar-feed');
  expect(screen.getByText(url)).toBeOnTheScreen();

  await press('Revoke link');
  await screen.findByText('Revoke this link?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Revoke link' }).at(-1));
  await screen.findByText('Create my private link');
  expect((await fetch(url)).status).toBe(404);
});
