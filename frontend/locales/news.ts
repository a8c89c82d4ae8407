import { defineTexts } from './define-texts';

export const news = defineTexts({
  nl: { news: {} },
  en: { news: {} },
});
