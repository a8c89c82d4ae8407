import type { Language } from '@buurtbaken/schemas/users';
import { I18n } from 'i18n-js';
import { LOCALE_FILES, type TextKey } from '@/locales';
import { currentLanguage } from '@/store/language';

/** `%{name}` in a text takes `values.name`; `values.count` chooses between `one` and `other`. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n();
LOCALE_FILES.forEach((file) => i18n.store(file));

export const TRANSLATORS: Record<Language, Translate> = {
  nl: (key, values) => i18n.t(key, { ...values, locale: 'nl' }),
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
};

/** For code outside components. Components take `useT()`, which follows a change of language. */
export const translate: Translate = (key, values) => TRANSLATORS[currentLanguage()](key, values);

export function isTextKey(key: string): key is TextKey {
  return i18n.get(key) !== undefined;
}
