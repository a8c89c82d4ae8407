import { defineTexts } from './define-texts';

export const help = defineTexts({
  nl: { help: {} },
  en: { help: {} },
});
