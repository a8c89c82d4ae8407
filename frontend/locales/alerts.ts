import { defineTexts } from './define-texts';

export const alerts = defineTexts({
  nl: { alerts: { title: 'Alerts' } },
  en: { alerts: { title: 'Alerts' } },
});
