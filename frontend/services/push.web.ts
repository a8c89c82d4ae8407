import { usePushBanner } from '@/store/push-banner';
import type { PushMessage, PushPermission, PushService } from './push-service';

type Listener = (message: PushMessage) => void;

const receivers = new Set<Listener>();
const openers = new Set<Listener>();
const shown = new Map<string, Notification>();

// Browsers on phones raise notifications only from a service worker; there the banner must do.
const canNotify = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

function permission(): PushPermission {
  if (!canNotify) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function subscribe(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function showInBrowser(message: PushMessage): void {
  const notification = new Notification(message.title, { body: message.body, tag: message.id });
  notification.onclick = () => {
    window.focus();
    openers.forEach((listener) => listener(message));
  };
  notification.onclose = () => shown.delete(message.id);
  shown.set(message.id, notification);
}

/** A banner in the app, and the browser's own notification while the tab is out of sight. */
export const pushService: PushService = {
  async register() {
    if (canNotify) await Notification.requestPermission();
    return permission();
  },
  permission: async () => permission(),
  onReceive: (listener) => subscribe(receivers, listener),
  onOpen: (listener) => subscribe(openers, listener),

  async notify(message) {
    usePushBanner.setState({ message });
    receivers.forEach((listener) => listener(message));
    if (document.hidden && permission() === 'granted') showInBrowser(message);
  },

  async dismiss(id) {
    const matches = (other?: string): boolean => id === undefined || id === other;
    if (matches(usePushBanner.getState().message?.id)) usePushBanner.setState({ message: null });
    for (const [key, notification] of shown) if (matches(key)) notification.close();
  },
};
