import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { AlertsListener } from '@/components/alerts/alerts-listener';

export const alerts: Feature = {
  screens: {
    Alerts: {
      path: 'alerts',
      screen: lazyScreen(() => import('./alerts-screen').then((module) => module.AlertsScreen)),
    },
    NotificationSettings: {
      path: 'profile/notifications',
      screen: lazyScreen(() =>
        import('./notification-settings-screen').then(
          (module) => module.NotificationSettingsScreen,
        ),
      ),
    },
  },
  Listener: AlertsListener,
};
