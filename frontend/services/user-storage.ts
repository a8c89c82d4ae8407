import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';
const rows = new Map<string, string>();
let isOpen = false;

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

/** On a full disk the app goes on from memory; only the next start misses the row. */
const keepInMemoryOnly = (): void => undefined;

/**
 * What the device remembers for the signed-in user. It is read once at start-up, so that caches
 * and drafts are there on the first render, and it is wiped at every sign-in and sign-out.
 */
export const userStorage = {
  async open(): Promise<void> {
    for (const [key, value] of await AsyncStorage.multiGet(await storedKeys())) {
      if (value !== null) rows.set(key.slice(PREFIX.length), value);
    }
    isOpen = true;
  },

  /** Also ignores writes until the next `open`, so that a late reply leaves nothing behind. */
  async wipe(): Promise<void> {
    isOpen = false;
    rows.clear();
    await AsyncStorage.multiRemove(await storedKeys());
  },

  keys: (): string[] => [...rows.keys()],

  getItem: (key: string): string | null => rows.get(key) ?? null,

  setItem(key: string, value: string): void {
    if (!isOpen || rows.get(key) === value) return;
    rows.set(key, value);
    AsyncStorage.setItem(PREFIX + key, value).catch(keepInMemoryOnly);
  },

  removeItem(key: string): void {
    if (rows.delete(key)) AsyncStorage.removeItem(PREFIX + key).catch(keepInMemoryOnly);
  },
};
