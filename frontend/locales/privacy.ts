import { defineTexts } from './define-texts';

export const privacy = defineTexts({
  nl: {
    privacy: {
      title: 'Mijn gegevens',
      download: {
        title: 'Een kopie bewaren',
        text: 'Eén bestand met je profiel, wat je hebt geplaatst, je chatberichten en je scores. De links naar je foto’s werken een dag.',
        action: 'Mijn gegevens downloaden',
      },
      deletion: {
        title: 'Je account verwijderen',
        erased:
          'Na %{days} dagen wissen we je e-mailadres, naam, woonlocatie, chatberichten, foto’s, feedback, aanmeldingen en scores. Je komende evenementen worden dan afgelast.',
        kept: 'De tekst van je meldingen, oproepen en evenementen blijft staan, zonder je naam. Staat er iets persoonlijks in? Bewerk of verwijder het dan eerst zelf.',
        subscription: 'Je abonnement stopt niet vanzelf. Zeg het eerst op.',
        action: 'Verwijdering aanvragen',
        confirmTitle: 'Je gegevens verwijderen?',
        grace:
          'Je wordt meteen op al je apparaten uitgelogd. Bedenk je je? Log dan binnen %{days} dagen opnieuw in.',
        confirm: 'Ja, verwijderen',
        requested: 'Je bent uitgelogd. Op %{date} wissen we je gegevens.',
      },
      offer: {
        title: 'Op %{date} wissen we je gegevens',
        text: 'Daar heb je zelf om gevraagd. Wil je toch blijven? Dan staat alles er nog.',
        keep: 'Mijn account houden',
        leave: 'Toch verwijderen en uitloggen',
        cancelled: 'Je account blijft bestaan. Welkom terug!',
      },
    },
  },
  en: {
    privacy: {
      title: 'My data',
      download: {
        title: 'Keep a copy',
        text: 'One file with your profile, posts, chat messages and scores. The links to your photos work for a day.',
        action: 'Download my data',
      },
      deletion: {
        title: 'Delete your account',
        erased:
          'After %{days} days we erase your e-mail address, name, home location, chat messages, photos, feedback, attendance and scores. Your upcoming events are then cancelled.',
        kept: 'The text of your reports, help posts and events stays, without your name. If any of it is personal, edit or delete it first.',
        subscription: "Your subscription won't end by itself. Cancel it first.",
        action: 'Request data deletion',
        confirmTitle: 'Delete your data?',
        grace:
          "You'll be signed out on all your devices straight away. If you change your mind, sign in again within %{days} days.",
        confirm: 'Yes, delete',
        requested: "You're signed out. Your data will be erased on %{date}.",
      },
      offer: {
        title: 'Your data will be erased on %{date}',
        text: "You asked us to delete it. If you'd like to stay after all, everything is still here.",
        keep: 'Keep my account',
        leave: 'Delete anyway and sign out',
        cancelled: 'Your account is still here. Welcome back!',
      },
    },
  },
});
