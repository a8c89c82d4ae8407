import { defineTexts } from './define-texts';

export const help = defineTexts({
  nl: {
    help: {
      typeLabel: 'Soort oproep',
      segment: { request: 'Gevraagd', offer: 'Aangeboden' },
      type: { request: 'Vraag', offer: 'Aanbod' },
      heading: { request: 'Hulp gevraagd', offer: 'Hulp aangeboden' },
      category: {
        groceries: 'Boodschappen',
        tools: 'Gereedschap',
        pets: 'Huisdieren',
        transport: 'Vervoer',
        other: 'Overig',
      },
      status: { open: 'Open', fulfilled: 'Geregeld', closed: 'Gesloten' },
      openCount: '%{total} open',
      until: 't/m %{day}',
      needBy: { request: 'Uiterlijk nodig op', offer: 'Beschikbaar tot en met' },
      empty: {
        request: 'Niemand in je buurt vraagt nu om hulp.',
        offer: 'Niemand in je buurt biedt nu hulp aan.',
      },
      noneOfMine: 'Je hebt nog geen hulp gevraagd of aangeboden.',
      new: 'Nieuwe oproep',
      start: { request: 'Hulp vragen', offer: 'Hulp aanbieden' },
      form: {
        title: 'Titel',
        example: {
          request: 'Bijv. Ladder te leen gezocht',
          offer: 'Bijv. Ik laat je hond uit',
        },
        description: 'Beschrijving',
        category: 'Categorie',
        needByHint: 'Na deze dag sluit je oproep vanzelf.',
        audience: 'Alleen mensen in jouw buurt en de buurten eromheen zien je oproep.',
        submit: 'Plaatsen',
      },
      message: 'Bericht',
      answer: { request: 'Ik kan helpen', offer: 'Ja, graag' },
      opener: {
        request: 'Hoi! Ik kan je hiermee helpen.',
        offer: 'Hoi! Ik maak graag gebruik van je aanbod.',
      },
      end: { fulfilled: 'Het is geregeld', closed: 'Sluiten' },
      confirmEnd: {
        fulfilled: 'Is het geregeld?',
        closed: 'Oproep sluiten?',
        text: 'Buren kunnen er daarna niet meer op reageren. Lopende gesprekken blijven bestaan.',
      },
    },
  },
  en: {
    help: {
      typeLabel: 'Type of post',
      segment: { request: 'Requests', offer: 'Offers' },
      type: { request: 'Request', offer: 'Offer' },
      heading: { request: 'Help wanted', offer: 'Help offered' },
      category: {
        groceries: 'Groceries',
        tools: 'Tools',
        pets: 'Pets',
        transport: 'Transport',
        other: 'Other',
      },
      status: { open: 'Open', fulfilled: 'Fulfilled', closed: 'Closed' },
      openCount: '%{total} open',
      until: 'until %{day}',
      needBy: { request: 'Needed by', offer: 'Available until' },
      empty: {
        request: 'Nobody nearby is asking for help right now.',
        offer: 'Nobody nearby is offering help right now.',
      },
      noneOfMine: "You haven't asked for or offered help yet.",
      new: 'New help post',
      start: { request: 'Ask for help', offer: 'Offer help' },
      form: {
        title: 'Title',
        example: {
          request: 'e.g. Ladder wanted for a day',
          offer: 'e.g. Happy to walk your dog',
        },
        description: 'Description',
        category: 'Category',
        needByHint: 'Your post closes by itself after this day.',
        audience: 'Only people in your neighbourhood and the ones next to it see your post.',
        submit: 'Post',
      },
      message: 'Message',
      answer: { request: 'I can help', offer: 'Yes, please' },
      opener: {
        request: 'Hi! I can help you with this.',
        offer: "Hi! I'd like to take you up on your offer.",
      },
      end: { fulfilled: 'Mark fulfilled', closed: 'Close post' },
      confirmEnd: {
        fulfilled: 'Mark this post fulfilled?',
        closed: 'Close this post?',
        text: "Neighbours won't be able to respond to it any more. Your existing chats stay.",
      },
    },
  },
});
