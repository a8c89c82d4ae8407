/** expo-localization would also load each language's number formats, which holds up the start. */
export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, '').toLowerCase());
}
