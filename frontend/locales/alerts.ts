import { defineTexts } from './define-texts';

export const alerts = defineTexts({
  nl: { alerts: {} },
  en: { alerts: {} },
});
