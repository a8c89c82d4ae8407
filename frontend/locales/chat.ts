import { defineTexts } from './define-texts';

export const chat = defineTexts({
  nl: { chat: {} },
  en: { chat: {} },
});
