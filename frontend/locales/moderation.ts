import { defineTexts } from './define-texts';

export const moderation = defineTexts({
  nl: {
    moderation: {
      flag: 'Rapporteren',
      flagTitle: {
        report: 'Melding rapporteren',
        help: 'Oproep rapporteren',
        event: 'Evenement rapporteren',
        message: 'Bericht rapporteren',
      },
      why: 'Wat is er mis?',
      grounds: {
        offensive: 'Beledigend of bedreigend',
        misleading: 'Onwaar of misleidend',
        privacy: 'Schendt iemands privacy',
        spam: 'Spam of reclame',
        other: 'Iets anders',
      },
      note: 'Toelichting',
      noteHint: 'Alleen moderators zien dat dit van jou komt.',
      sendFlag: 'Naar moderator sturen',
      flagged: 'Bedankt. Een moderator kijkt ernaar.',
      notice: {
        under_review: {
          title: 'Wordt beoordeeld',
          text: 'Meerdere buren hebben dit gerapporteerd. Het is verborgen totdat een moderator ernaar heeft gekeken.',
        },
        hidden: { title: 'Verborgen door een moderator', text: 'Buren kunnen dit niet meer zien.' },
      },
      title: 'Moderatie',
      whichList: 'Welke lijst',
      lists: { waiting: 'Te beoordelen', decided: 'Beoordeeld' },
      empty: 'Er is niets te beoordelen.',
      noDecisions: 'De afgelopen %{days} dagen is er niets verborgen en niemand geschorst.',
      decidedBy: { hide: 'Verborgen door %{name}', suspend: 'Geschorst door %{name}' },
      targets: { report: 'Melding', help: 'Oproep', event: 'Evenement', message: 'Bericht' },
      state: {
        visible: 'Zichtbaar',
        under_review: 'Wordt beoordeeld',
        hidden: 'Verborgen',
        deleted: 'Verwijderd',
      },
      flagCount: { one: '1 klacht', other: '%{count} klachten' },
      editedSince: 'Dit is daarna bewerkt. Je ziet hoe het was toen het werd gerapporteerd.',
      actions: {
        dismiss: 'Laten staan',
        hide: 'Verbergen',
        suspend: '%{days} dagen schorsen',
        restore: 'Terugzetten',
        lift: 'Schorsing opheffen',
      },
      confirm: {
        dismiss: {
          title: 'Dit laten staan?',
          text: 'Je wijst de klachten af en buren zien dit gewoon. Nieuwe klachten verbergen het alleen als het wordt bewerkt.',
        },
        hide: {
          title: 'Dit verbergen?',
          text: 'Buren zien het dan niet meer. Wie het plaatste, ziet dat het is verborgen.',
        },
        suspend: {
          title: '%{name} %{days} dagen schorsen?',
          text: 'Deze buur kan dan meelezen, maar niets plaatsen en niet chatten. Wat is gerapporteerd, wordt verborgen.',
        },
        restore: {
          title: 'Dit terugzetten?',
          text: 'Buren zien het dan weer. Nieuwe klachten verbergen het alleen als het wordt bewerkt.',
        },
        lift: {
          title: 'Schorsing van %{name} opheffen?',
          text: 'Deze schorsing stopt meteen. Wat verborgen is, zet je apart terug.',
        },
      },
      done: {
        dismiss: 'De klachten zijn afgewezen.',
        hide: 'Het is verborgen.',
        suspend: 'Deze buur is geschorst.',
        restore: 'Het is teruggezet.',
        lift: 'De schorsing is opgeheven.',
      },
    },
    fields: { choose_one: 'Maak een keuze.' },
  },
  en: {
    moderation: {
      flag: 'Flag',
      flagTitle: {
        report: 'Flag this report',
        help: 'Flag this post',
        event: 'Flag this event',
        message: 'Report this message',
      },
      why: "What's wrong?",
      grounds: {
        offensive: 'Offensive or threatening',
        misleading: 'False or misleading',
        privacy: "Violates someone's privacy",
        spam: 'Spam or advertising',
        other: 'Something else',
      },
      note: 'Details',
      noteHint: 'Only moderators see that this came from you.',
      sendFlag: 'Send to a moderator',
      flagged: 'Thank you. A moderator will take a look.',
      notice: {
        under_review: {
          title: 'Under review',
          text: "Several neighbours flagged this. It's hidden until a moderator has looked at it.",
        },
        hidden: { title: 'Hidden by a moderator', text: 'Neighbours can no longer see this.' },
      },
      title: 'Moderation',
      whichList: 'Which list',
      lists: { waiting: 'To review', decided: 'Reviewed' },
      empty: 'Nothing is waiting for review.',
      noDecisions: 'Nothing was hidden and nobody was suspended in the last %{days} days.',
      decidedBy: { hide: 'Hidden by %{name}', suspend: 'Suspended by %{name}' },
      targets: { report: 'Report', help: 'Help post', event: 'Event', message: 'Message' },
      state: {
        visible: 'Visible',
        under_review: 'Under review',
        hidden: 'Hidden',
        deleted: 'Deleted',
      },
      flagCount: { one: '1 flag', other: '%{count} flags' },
      editedSince: "The author has edited this since. You're seeing it as it was when flagged.",
      actions: {
        dismiss: 'Dismiss flags',
        hide: 'Hide',
        suspend: 'Suspend for %{days} days',
        restore: 'Restore',
        lift: 'Lift suspension',
      },
      confirm: {
        dismiss: {
          title: 'Dismiss the flags?',
          text: "Neighbours will see it as before. New flags won't hide it unless it's edited.",
        },
        hide: {
          title: 'Hide this?',
          text: "Neighbours will no longer see it. The author sees that it's been hidden.",
        },
        suspend: {
          title: 'Suspend %{name} for %{days} days?',
          text: "They'll be able to read, but not post or chat. The flagged item will be hidden.",
        },
        restore: {
          title: 'Restore this?',
          text: "Neighbours will see it again. New flags won't hide it unless it's edited.",
        },
        lift: {
          title: "Lift %{name}'s suspension?",
          text: 'This suspension ends now. Anything hidden is restored separately.',
        },
      },
      done: {
        dismiss: 'The flags were dismissed.',
        hide: "It's now hidden.",
        suspend: 'The author is suspended.',
        restore: "It's been restored.",
        lift: 'The suspension is lifted.',
      },
    },
    fields: { choose_one: 'Choose one.' },
  },
});
