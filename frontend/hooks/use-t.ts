import { TRANSLATORS, type Translate } from '@/lib/i18n';
import { useLanguage } from '@/store/language';

export function useT(): Translate {
  return TRANSLATORS[useLanguage()];
}
