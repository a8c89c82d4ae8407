import { OfflineManager } from '@maplibre/maplibre-react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Share } from 'react-native';
import { userStorage } from '@/services/user-storage';
import { north, postReport } from '../../backend/tests/support/remote-reports.ts';
import { emptyTown, fill, press, renderApp, resident, restartApp, setOffline } from './support/app';

const OFFLINE = "You're offline; try again when connected.";
const loner = async () => resident({ home: await emptyTown() });
const myReports = async (author) => (await author.get('/reports/mine')).items;
const findPin = (name) => screen.findByRole('button', { name });

async function dropPinAt({ lat, lng }) {
  await fireEvent(await screen.findByLabelText('Chosen spot'), 'dragEnd', {
    nativeEvent: { lngLat: [lng, lat] },
  });
}

describe('the map', () => {
  test('starts empty, stores the tiles around home, and shows what a neighbour then posts', async () => {
    const anna = await loner();
    await renderApp(anna);
    await screen.findByText('No reports nearby in the last 24 hours.');
    await waitFor(() => expect(OfflineManager.createPack).toHaveBeenCalledTimes(1));
    const [west, south, east, top] = OfflineManager.createPack.mock.calls[0][0].bounds;
    expect((west + east) / 2).toBeCloseTo(anna.neighborhood.center.lng);
    expect((south + top) / 2).toBeCloseTo(anna.neighborhood.center.lat);

    await postReport(await resident({ displayName: 'Bram', home: anna.home }));

    await press('Nuisance, new: Loud music on the square');
    expect(await screen.findByText('Bram')).toBeOnTheScreen();
  });

  test('offline after a restart, it has its pins, its list and the reports that were opened', async () => {
    const anna = await loner();
    const { id } = await postReport(anna, { description: 'Since midnight.' });
    await renderApp(anna);
    await press(/^Nuisance, new: Loud/);
    await screen.findByText('Timeline');
    await waitFor(() => expect(userStorage.keys().join()).toContain(id));

    await setOffline(true);
    await restartApp();

    expect(await findPin(/^Nuisance, new/)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    await press('New report');
    expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
    await press('Show as a list');
    await press(/Since midnight/);
    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });

  test('a long press starts a report on that spot', async () => {
    const anna = await resident();
    const { lat, lng } = north(anna.home, 321);
    await renderApp(anna);

    await fireEvent(await screen.findByTestId('map'), 'longPress', {
      nativeEvent: { lngLat: [lng, lat] },
    });
    await press(/^Lost or found/);
    await press('Missing pet', 'checkbox');
    await fill('Title', 'Ginger cat missing');
    await press('Post report');

    await screen.findByText('Timeline');
    expect(await myReports(anna)).toMatchObject([{ lat, lng, kind: 'lost_pet' }]);
  });
});

describe('posting', () => {
  async function startReport(category, author?) {
    const anna = author ?? (await resident());
    await renderApp(anna, 'reports/new');
    await press(category);
    return anna;
  }

  test('five spaces are no title, and 79 letters with a firefighter are 80 characters', async () => {
    const anna = await startReport(/^Other/);
    await fill('Title', '     ');
    await press('Post report');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

    const title = `${'a'.repeat(79)}👩‍🚒`;
    await fill('Title', title);
    expect(await screen.findByText('80/80')).toBeOnTheScreen();
    await press('Post report');

    await screen.findByText('Timeline');
    expect(await myReports(anna)).toMatchObject([{ title }]);
  });

  test('fire offers the call before anything else', async () => {
    await startReport(/^Fire/);
    await screen.findByText('Call the emergency number first');
    expect(screen.queryByLabelText('Title')).toBeNull();

    await fireEvent.press(screen.getAllByRole('button', { name: 'Call 112' })[0]);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  test('suspicious asks for behaviour first, and takes an earlier moment', async () => {
    const anna = await startReport(/^Suspicious/);
    expect(await screen.findByText(/what someone did before how they looked/)).toBeOnTheScreen();
    await fill('Title', 'Someone is trying car doors');
    await press('Earlier', 'radio');
    await press('Post report');

    expect(await screen.findByText(/^Happened: /)).toBeOnTheScreen();
    const [{ id }] = await myReports(anna);
    const { happenedAt, createdAt } = await anna.get(`/reports/${id}`);
    expect(happenedAt < createdAt).toBe(true);
  });

  test('changing the category to burglary makes the spot approximate and keeps the title', async () => {
    await startReport(/^Nuisance/);
    await fill('Title', 'Back door forced open');
    await press('Nuisance, change category');
    await press(/^Burglary/);

    expect(await screen.findByRole('switch', { name: /^Approximate location/ })).toBeChecked();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Back door forced open');
  });

  test('a spot outside the area is refused with the reason', async () => {
    const anna = await startReport(/^Traffic/);
    await fill('Title', 'Van on the pavement');
    await dropPinAt({ lat: 52.0907, lng: 5.1214 });

    expect(await screen.findByText('Utrecht')).toBeOnTheScreen();
    expect(await screen.findByText(/outside your area/)).toBeOnTheScreen();
    await press('Post report');
    await waitFor(() => expect(screen.getAllByText(/outside your area/)).toHaveLength(2));
    expect(await myReports(anna)).toEqual([]);
  });

  test('without location permission there is no "Use current location"', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await startReport(/^Traffic/);
    await press('Use current location');

    await waitFor(() => expect(screen.queryByText('Use current location')).toBeNull());
  });

  test('a sixth report in the hour is refused with the time, even after deleting one', async () => {
    const anna = await resident();
    const posted = [];
    for (let count = 0; count < 5; count++) posted.push(await postReport(anna));
    await anna.delete(`/reports/${posted[0].id}`);
    await startReport(/^Traffic/, anna);
    await fill('Title', 'Van on the pavement');
    await press('Post report');

    expect(
      await screen.findByText(/at most 5 reports an hour.*again from .*\d\d:\d\d/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Van on the pavement');
  });

  test('a failed post stays a draft over a restart, is never sent by itself, and can be dropped', async () => {
    const anna = await startReport(/^Traffic/);
    await fill('Title', 'Van on the pavement');
    await setOffline(true);
    await press('Post report');
    await screen.findByText(OFFLINE);

    await setOffline(false);
    await restartApp('reports/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Van on the pavement');
    expect(await myReports(anna)).toEqual([]);
    await press('Start over');
    expect(await screen.findByText('What do you want to report?')).toBeOnTheScreen();
  });

  test('"Seen too" on a similar report takes the place of posting', async () => {
    const anna = await loner();
    await postReport(await resident({ home: anna.home }));
    await startReport(/^Nuisance/, anna);

    await press('Seen too');

    expect(await screen.findByText('1 neighbour saw this too')).toBeOnTheScreen();
    expect(await myReports(anna)).toEqual([]);
  });
});

describe('a report', () => {
  test('its author posts an update, resolves it with a note and deletes it', async () => {
    const anna = await resident();
    await renderApp(anna, `reports/${(await postReport(anna)).id}`);

    await press('Post an update');
    await fill("What's new?", 'The police have been by.');
    await press('Post');
    expect(await screen.findByText('The police have been by.')).toBeOnTheScreen();

    await press('Resolve');
    await fill('How did it end?', 'Quiet again.');
    await press('Mark as resolved');
    expect(await screen.findByText('Quiet again.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();

    await press('Delete');
    await screen.findByText('Delete this report?');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await screen.findByText('Your report has been deleted.');
    expect(await myReports(anna)).toEqual([]);
  });

  test('a reader can share, message and flag it, but not edit it', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { id } = await postReport(await resident());
    await renderApp(await resident(), `reports/${id}`);

    await press('Share');

    expect(JSON.stringify(share.mock.calls)).toContain(`/app/reports/${id}`);
    expect(screen.getByRole('button', { name: 'Message author' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Flag' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await restartApp(`reports/${id}/edit`);
    expect(await screen.findByText('Only the author can edit a report.')).toBeOnTheScreen();
  });

  test('it goes while it is being read once it is deleted', async () => {
    const anna = await resident();
    const { id } = await postReport(anna);
    await renderApp(await resident(), `reports/${id}`);
    await screen.findByText('Timeline');

    await anna.delete(`/reports/${id}`);

    await waitFor(() => expect(screen.getByText(/has been removed/)).toBeOnTheScreen());
  });

  test('from another town it cannot be read', async () => {
    const { id } = await postReport(await resident());
    await renderApp(await loner(), `reports/${id}`);

    await waitFor(() => expect(screen.getByText(/isn't visible to you/)).toBeOnTheScreen());
  });
});
