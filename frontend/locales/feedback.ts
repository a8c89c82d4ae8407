import { defineTexts } from './define-texts';

export const feedback = defineTexts({
  nl: { feedback: {} },
  en: { feedback: {} },
});
