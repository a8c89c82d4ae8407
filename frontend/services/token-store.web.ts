import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

// Tabs share their storage, so two with different accounts would mix up tokens and saved lists.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === KEY && newValue !== null) window.location.reload();
});

/** A browser has no keychain; the content security policy keeps other scripts away from this. */
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
