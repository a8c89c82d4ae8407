import { openURL } from 'expo-linking';

/** The phone's browser hands the file to its calendar, so the app needs no calendar permission. */
export async function openCalendarFile(url: string): Promise<void> {
  await openURL(url);
}
