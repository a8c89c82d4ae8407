import { defineTexts } from './define-texts';

export const reports = defineTexts({
  nl: { reports: {} },
  en: { reports: {} },
});
