import { defineTexts } from './define-texts';

export const subscription = defineTexts({
  nl: { subscription: {} },
  en: { subscription: {} },
});
