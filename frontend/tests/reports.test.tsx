import { OfflineManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { navigationRef } from '@/services/navigation';
import { userStorage } from '@/services/user-storage';
import { fill, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { deleteOpenReport, loner, myReports, north, OFFLINE, postReport } from './support/reports';

const findPin = (name) => screen.findByRole('button', { name });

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

  test('a fire near home is named on the map whatever the filter, until it has been opened', async () => {
    const anna = await loner();
    const bram = await resident({ displayName: 'Bram', home: anna.home });
    await postReport(bram, { category: 'fire', title: 'Bin on fire', ...north(anna.home, 300) });
    await postReport(bram);
    await renderApp(anna);
    await press('Nuisance, 1', 'checkbox');
    expect(await screen.findByText('1 of 2 reports')).toBeOnTheScreen();

    await press(/^Fire · 300.m/);
    expect(await screen.findByText(/^300.m from home/)).toBeOnTheScreen();
    await press('See on the full map');

    expect(
      await screen.findByRole('checkbox', { name: 'Fire, 1', checked: true }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Fire · 300.m/)).toBeNull();
  });

  test('offline, a report that was never opened still tells what its list row knows', async () => {
    const anna = await loner();
    await postReport(anna, { description: 'Since midnight.' });
    await renderApp(anna);
    await findPin(/^Nuisance, new: Loud/);
    await setOffline(true);

    await press(/^Nuisance, new: Loud/);

    expect(await screen.findByText('Since midnight.')).toBeOnTheScreen();
    expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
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

describe('a report', () => {
  test('its author posts an update, resolves it with a note and deletes it', async () => {
    const anna = await resident();
    await renderApp(anna, `reports/${(await postReport(anna)).id}`);

    await press('Post an update');
    await fill("What's new?", 'The police have been by.');
    // A browser's Back passes by the sheet.
    await act(() => navigationRef.goBack());
    await press('Keep editing');
    await press('Post');
    // The last word heads the report, and is in its timeline.
    await waitFor(() => expect(screen.getAllByText('The police have been by.')).toHaveLength(2));

    await press('Resolve');
    await fill('How did it end?', 'Quiet again.');
    await press('Mark as resolved');
    await waitFor(() => expect(screen.getAllByText('Quiet again.')).toHaveLength(2));
    expect(screen.getAllByText('The police have been by.')).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();

    await deleteOpenReport();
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
