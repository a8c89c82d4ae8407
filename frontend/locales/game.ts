import { defineTexts } from './define-texts';

export const game = defineTexts({
  nl: { game: {} },
  en: { game: {} },
});
