import { defineTexts } from './define-texts';

export const feedback = defineTexts({
  nl: {
    feedback: {
      title: 'Feedback over de app',
      intro:
        'Werkt er iets niet, of heb je een idee? De beheerder leest je bericht en ziet daarbij je naam en e-mailadres.',
      text: 'Je feedback',
      screenshot: 'Schermafbeelding',
      screenshotHint: 'Alleen de beheerder kan deze zien.',
      screenshotBusy: 'Wacht tot de schermafbeelding is verstuurd, of haal die weg.',
      send: 'Versturen',
      thanks: 'Bedankt voor je feedback',
      received: 'Je bericht is goed aangekomen.',
    },
    crash: {
      title: 'Er ging iets mis',
      hint: 'De app is vastgelopen. Wat je al had geplaatst, is bewaard. Bel bij nood altijd 112.',
      restart: 'Opnieuw starten',
    },
  },
  en: {
    feedback: {
      title: 'App Feedback',
      intro:
        'Found a problem, or have an idea? The people who run the app will see your message with your name and e-mail address.',
      text: 'Your feedback',
      screenshot: 'Screenshot',
      screenshotHint: 'Only the people who run the app can see it.',
      screenshotBusy: 'Wait until the screenshot has uploaded, or remove it.',
      send: 'Send',
      thanks: 'Thanks for your feedback',
      received: "We've received your message.",
    },
    crash: {
      title: 'Something went wrong',
      hint: 'The app stopped working. Anything you already posted is safe. In an emergency, always call 112.',
      restart: 'Restart',
    },
  },
});
