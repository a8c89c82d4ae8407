import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useReadOnOpen } from '@/hooks/use-alerts';
import { useCatchUp, useSocketEvent } from '@/hooks/use-socket';
import { reportPath } from '@/lib/alert-message';
import { refreshAlerts } from '@/services/alert-cache';
import { catchUpOnNotifications, notifyOfAlert } from '@/services/alert-notifications';
import { scheduleAlertChecks } from '@/services/background-alerts';
import { pushService } from '@/services/push';
import type { PushMessage } from '@/services/push-service';
import { APP_PATH } from '@/services/server-address';
import { useSession } from '@/store/session';
import { PushBanner } from './push-banner';

/** Turns live alerts into notifications, and opens the screen of any notification that is tapped. */
export function AlertsListener(): ReactNode {
  const linkTo = useLinkTo();
  const [openedAt] = useState(Date.now);
  const open = ({ path }: PushMessage): void => linkTo(`/${APP_PATH}/${path}`);
  const onOpen = useEffectEvent(open);
  // After a failure, the next catch-up tries again.
  const checkNotifications = (): unknown => catchUpOnNotifications(openedAt).catch(() => undefined);

  useReadOnOpen();
  useSocketEvent('alert:new', (alert) => Promise.all([notifyOfAlert(alert), refreshAlerts()]));
  useSocketEvent('report:removed', ({ id }) => pushService.dismiss(reportPath(id)));
  useSocketEvent('event:removed', refreshAlerts);
  useSocketEvent('blocks:changed', checkNotifications);
  useCatchUp(refreshAlerts);
  useCatchUp(checkNotifications);

  useEffect(() => pushService.onOpen((message) => onOpen(message)), []);
  useEffect(() => {
    void scheduleAlertChecks();
    return () => {
      if (!useSession.getState().user) void pushService.dismiss();
    };
  }, []);

  return <PushBanner onOpen={open} />;
}
