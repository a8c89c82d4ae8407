import { defineTexts } from './define-texts';

export const privacy = defineTexts({
  nl: { privacy: {} },
  en: { privacy: {} },
});
