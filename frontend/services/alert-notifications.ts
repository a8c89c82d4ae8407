import { alertInbox, type Alert } from '@buurtbaken/schemas/alerts';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { alertMessage } from '@/lib/alert-message';
import { translate } from '@/lib/i18n';
import { createUserStore } from '@/store/create-user-store';
import { api } from './api';
import { pushService } from './push';

/** More than a page of the inbox, which is as far back as a check looks. */
const REMEMBERED = 100;

const notified = createUserStore('notified-alerts', { ids: [] as string[] });

/** Raises a notification once for each alert, whether it came live or from the inbox. */
export async function notifyOfAlert(alert: Alert): Promise<void> {
  const { ids } = notified.getState();
  if (alert.silent || alert.isRead || ids.includes(alert.id)) return;
  notified.setState({ ids: [alert.id, ...ids].slice(0, REMEMBERED) });
  await pushService.notify(alertMessage(alert, translate));
}

/** For alerts of the last day that came while the app was not connected. */
export async function notifyOfMissedAlerts(): Promise<void> {
  const { items } = await api.get('/alerts', alertInbox);
  const recent = items.filter(({ createdAt }) => Date.now() - Date.parse(createdAt) < DAY_MS);
  for (const alert of recent.reverse()) await notifyOfAlert(alert);
}
