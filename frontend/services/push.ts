import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '@/lib/i18n';
import type { PushMessage, PushService } from './push-service';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function messageOf({ request: { identifier, content } }: Notifications.Notification): PushMessage {
  const path = content.data?.path;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    path: typeof path === 'string' ? path : '',
  };
}

/** Android shows neither its permission prompt nor a notification without a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translate('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushService: PushService = {
  async register() {
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android says "denied" before it has ever asked.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(messageOf(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(messageOf(response.notification));
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async notify({ id, title, body, path }) {
    if ((await pushService.permission()) !== 'granted') return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  dismiss: (id) =>
    id ? Notifications.dismissNotificationAsync(id) : Notifications.dismissAllNotificationsAsync(),
};
