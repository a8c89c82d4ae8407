import { defineTexts } from './define-texts';

export const account = defineTexts({
  nl: { profile: { title: 'Profiel' } },
  en: { profile: { title: 'Profile' } },
});
