import { defineTexts } from './define-texts';

export const moderation = defineTexts({
  nl: { moderation: {} },
  en: { moderation: {} },
});
