import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { EventsListener } from '@/components/events/events-listener';

export const events: Feature = {
  tabs: { Events: lazyScreen(() => import('./events-screen').then((file) => file.EventsScreen)) },
  screens: {
    NewEvent: {
      path: 'events/new',
      screen: lazyScreen(() => import('./new-event-screen').then((file) => file.NewEventScreen)),
    },
    MyEvents: {
      path: 'events/mine',
      screen: lazyScreen(() => import('./my-events-screen').then((file) => file.MyEventsScreen)),
    },
    EventDetail: {
      path: 'events/:id',
      screen: lazyScreen(() =>
        import('./event-detail-screen').then((file) => file.EventDetailScreen),
      ),
    },
    EditEvent: {
      path: 'events/:id/edit',
      screen: lazyScreen(() => import('./edit-event-screen').then((file) => file.EditEventScreen)),
    },
  },
  Listener: EventsListener,
};
