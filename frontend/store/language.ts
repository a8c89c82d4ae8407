import type { Language } from '@buurtbaken/schemas/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguages } from '@/services/device-languages';

const SPOKEN: Record<string, Language> = { nl: 'nl', fy: 'nl', en: 'en' };

/** Someone who lists neither language is more likely to read English than Dutch. */
const deviceLanguage: Language =
  deviceLanguages()
    .map((code) => SPOKEN[code])
    .find(Boolean) ?? 'en';

/** The language picked in the profile; without one the app follows the device. */
export const useLanguageChoice = create<{ choice: Language | null }>()(
  persist((): { choice: Language | null } => ({ choice: null }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useLanguage(): Language {
  return useLanguageChoice(({ choice }) => choice ?? deviceLanguage);
}

export function currentLanguage(): Language {
  return useLanguageChoice.getState().choice ?? deviceLanguage;
}

/** Each in its own language, so that anyone finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { nl: 'Nederlands', en: 'English' };
