import { useMemo } from 'react';
import { createFormat, type Format } from '@/lib/format';
import { useLanguage } from '@/store/language';
import { useNow } from './use-now';

export function useFormat(): Format {
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => createFormat(language, now), [language, now]);
}
