import { defineTexts } from './define-texts';

export const events = defineTexts({
  nl: { events: {} },
  en: { events: {} },
});
