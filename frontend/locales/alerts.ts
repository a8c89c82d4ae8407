import { defineTexts } from './define-texts';

export const alerts = defineTexts({
  nl: {
    alerts: {
      title: 'Notificaties',
      empty: 'Nog geen notificaties',
      emptyHint:
        'Hier zie je meldingen binnen %{km}\u00a0km van je huis, en nieuws over evenementen waar je naartoe gaat.',
      unread: 'Ongelezen',
      unreadCount: '%{count} ongelezen',
      readAll: 'Alles gelezen',
      dismiss: 'Notificatie sluiten',
      types: {
        report_new: 'Nieuwe melding',
        report_update: 'Update',
        report_resolved: 'Opgelost',
        event_reminder: 'Herinnering',
        event_changed: 'Evenement gewijzigd',
        event_cancelled: 'Evenement afgelast',
      },
    },
    notifications: {
      title: 'Notificaties instellen',
      categories: 'Meldingen binnen %{km}\u00a0km',
      quietHours: 'Stille uren',
      quietHint: 'Meldingen en chatberichten komen dan binnen zonder geluid of banner.',
      from: 'Van',
      until: 'Tot',
      twoTimes: 'Kies twee verschillende tijden.',
      fireBreaksThrough: 'Bij brand altijd waarschuwen',
      off: 'Notificaties staan uit op dit apparaat.',
      bannerOnly: 'In deze browser zie je notificaties alleen als banner in de app.',
      openSettings: 'Instellingen openen',
      test: 'Stuur een testnotificatie',
      testTitle: 'Testnotificatie',
      testBody: 'Zo hoor je het als er iets speelt in je buurt.',
      closedApp:
        'Is de app dicht, dan kan een notificatie een kwartier of veel langer op zich laten wachten. Bel bij gevaar altijd 112.',
      closedPage:
        'Je krijgt alleen notificaties zolang deze pagina openstaat. Bel bij gevaar altijd 112.',
    },
  },
  en: {
    alerts: {
      title: 'Alerts',
      empty: 'No alerts yet',
      emptyHint:
        "Reports within %{km}\u00a0km of your home show up here, as does news about events you're going to.",
      unread: 'Unread',
      unreadCount: '%{count} unread',
      readAll: 'Mark all as read',
      dismiss: 'Dismiss notification',
      types: {
        report_new: 'New report',
        report_update: 'Update',
        report_resolved: 'Resolved',
        event_reminder: 'Reminder',
        event_changed: 'Event changed',
        event_cancelled: 'Event cancelled',
      },
    },
    notifications: {
      title: 'Notification settings',
      categories: 'Reports within %{km}\u00a0km',
      quietHours: 'Quiet hours',
      quietHint: 'Alerts and chat messages then arrive without a sound or a banner.',
      from: 'From',
      until: 'Until',
      twoTimes: 'Choose two different times.',
      fireBreaksThrough: 'Always alert me to fires',
      off: 'Notifications are switched off on this device.',
      bannerOnly: 'In this browser, notifications show only as a banner in the app.',
      openSettings: 'Open settings',
      test: 'Send a test notification',
      testTitle: 'Test notification',
      testBody: "This is how you'll hear when something happens nearby.",
      closedApp:
        'While the app is closed, an alert can take a quarter of an hour or much longer. In an emergency, always call 112.',
      closedPage:
        'You only get notifications while this page is open. In an emergency, always call 112.',
    },
  },
});
