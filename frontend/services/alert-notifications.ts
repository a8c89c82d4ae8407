import { alertInbox, type Alert } from '@buurtbaken/schemas/alerts';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { alertMessage, alertPath, alertPlace } from '@/lib/alert-message';
import { createFormat } from '@/lib/format';
import { translate } from '@/lib/i18n';
import { createUserStore } from '@/store/create-user-store';
import { currentLanguage } from '@/store/language';
import { useSession } from '@/store/session';
import { api } from './api';
import { pushService } from './push';

/** More than a page of the inbox, which is as far back as a check looks. */
const REMEMBERED = 100;

const notified = createUserStore('notified-alerts', {
  ids: [] as string[],
  /** The notifications that may still be in the device's tray. */
  paths: [] as string[],
});

/** Raises a notification once for each alert, whether it came live or from the inbox. */
export async function notifyOfAlert(alert: Alert): Promise<void> {
  const { ids, paths } = notified.getState();
  const home = useSession.getState().user?.home;
  const isOver = alert.type === 'report_new' && alert.isResolved;
  if (!home || alert.silent || alert.isRead || isOver || ids.includes(alert.id)) return;
  const place = alertPlace(alert, home, createFormat(currentLanguage(), new Date()));
  const message = alertMessage(alert, place, translate);
  notified.setState({
    ids: [alert.id, ...ids].slice(0, REMEMBERED),
    paths: [...new Set([message.path, ...paths])],
  });
  await pushService.notify(message);
}

/**
 * Makes up for a time without a connection. It takes back notifications that have been read or
 * whose post is gone, and raises those missed in the last day and after `since`.
 */
export async function catchUpOnNotifications(since = 0): Promise<void> {
  // Taken first, since the reply knows nothing of an alert that comes while it is under way.
  const raised = notified.getState().paths;
  const unread = (await api.get('/alerts', alertInbox)).items.filter(({ isRead }) => !isRead);

  const outdated = raised.filter((path) => !unread.some((alert) => alertPath(alert) === path));
  notified.setState(({ paths }) => ({ paths: paths.filter((path) => !outdated.includes(path)) }));
  for (const path of outdated) await pushService.dismiss(path);

  const oldest = Math.max(since, Date.now() - DAY_MS);
  const missed = unread.filter(({ createdAt }) => Date.parse(createdAt) > oldest);
  for (const alert of missed.reverse()) await notifyOfAlert(alert);
}
