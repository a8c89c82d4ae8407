import { getLocales } from 'expo-localization';

/** Codes such as `nl`, in the order of the user's preference. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
