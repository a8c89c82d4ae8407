import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { useReportDraft } from '@/store/report-draft';
import { fill, press, renderApp, resident, restartApp, setOffline } from './support/app';
import { deleteOpenReport, loner, myReports, north, OFFLINE, postReport } from './support/reports';

async function dropPinAt({ lat, lng }) {
  await fireEvent(await screen.findByLabelText('Chosen spot'), 'dragEnd', {
    nativeEvent: { lngLat: [lng, lat] },
  });
}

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
  await press(/^Nuisance.*Change/);
  await press(/^Burglary/);

  expect(await screen.findByRole('switch', { name: /^Approximate location/ })).toBeChecked();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Back door forced open');
});

test('going back says that the typed text is kept', async () => {
  await startReport(/^Traffic/);
  await fill('Title', 'Van on the pavement');
  await press('Back');

  expect(await screen.findByText(/^Your draft has been kept/)).toBeOnTheScreen();
  await press('New report');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Van on the pavement');
});

test.each(['new', 'edit'])('the %s form asks before an unsent photo is left', async (form) => {
  const anna = await resident();
  if (form === 'new') await startReport(/^Traffic/, anna);
  else await renderApp(anna, `reports/${(await postReport(anna)).id}/edit`);
  await screen.findByLabelText('Title');
  await setOffline(true);
  await press('Take photo');
  await press('Take the photo');
  await screen.findByRole('button', { name: 'Upload photo again' });

  await press('Back');
  await press('Keep editing');

  expect(screen.getByRole('button', { name: 'Upload photo again' })).toBeOnTheScreen();
});

test('a pin that is only a guess says so until it has been moved', async () => {
  const anna = await startReport(/^Traffic/);
  await screen.findByText('Move the pin to the right spot');

  await dropPinAt(north(anna.home, 200));

  expect(screen.queryByText('Move the pin to the right spot')).toBeNull();
});

test('a draft whose reply was lost says that it is posted, and goes when that is deleted', async () => {
  const anna = await startReport(/^Traffic/);
  await fill('Title', 'Van on the pavement');
  await postReport(anna, { id: useReportDraft.getState().values.id, category: 'traffic' });
  await restartApp('reports/new');
  await screen.findByText(/^This report was posted after all/);

  await restartApp(`reports/${(await myReports(anna))[0].id}`);
  await deleteOpenReport();

  await press('New report');
  expect(await screen.findByText('What do you want to report?')).toBeOnTheScreen();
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

test('an author who has moved house is not told off for an old pin', async () => {
  const anna = await resident();
  const { id } = await postReport(anna);
  const user = await anna.patch('/me', { home: { lat: 52.09, lng: 5.12 } });
  await renderApp({ ...anna, user }, `reports/${id}/edit`);

  expect(await screen.findByText(anna.neighborhood.name, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText(/outside your area/)).toBeNull();
});

test('without location permission there is no "Use current location"', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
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

test('"Seen too" on a similar report takes the place of posting, after a question about typed text', async () => {
  const anna = await loner();
  await postReport(await resident({ home: anna.home }));
  await startReport(/^Nuisance/, anna);
  await fill('Title', 'Music next door');

  await press('Seen too');
  await press('Discard');

  expect(await screen.findByText('1 neighbour saw this too')).toBeOnTheScreen();
  expect(await myReports(anna)).toEqual([]);
});
