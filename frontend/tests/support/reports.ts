import { fireEvent, screen } from '@testing-library/react-native';
import { emptyTown, press, resident } from './app';

export { north, postReport } from '../../../backend/tests/support/remote-reports.ts';

export const OFFLINE = "You're offline; try again when connected.";
export const loner = async () => resident({ home: await emptyTown() });
export const myReports = async (author) => (await author.get('/reports/mine')).items;

export async function deleteOpenReport() {
  await press('Delete');
  await screen.findByText('Delete this report?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('Your report has been deleted.');
}
