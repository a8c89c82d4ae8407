import { defineTexts } from './define-texts';

export const news = defineTexts({
  nl: {
    news: {
      kind: 'Soort nieuws',
      local: 'Lokaal',
      police: 'Politie',
      province: 'Provincie',
      sample: 'Voorbeeld',
      partial: 'Het nieuws voor deze provincie wordt nog uitgebreid.',
      empty: 'Nog geen nieuws uit jouw omgeving.',
      emptyHint: 'Kijk later nog eens, of kies een andere provincie.',
    },
  },
  en: {
    news: {
      kind: 'Kind of news',
      local: 'Local',
      police: 'Police',
      province: 'Province',
      sample: 'Sample',
      partial: 'News for this province is still being expanded.',
      empty: 'No news yet for your area.',
      emptyHint: 'Check back later, or choose another province.',
    },
  },
});
