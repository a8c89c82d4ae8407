import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

/** A browser has no keychain; the content security policy keeps other scripts away from this. */
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
