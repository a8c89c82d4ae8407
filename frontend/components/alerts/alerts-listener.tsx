import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { AppState } from 'react-native';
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
  const openedAt = useRef(0);
  const open = ({ path }: PushMessage): void => linkTo(`/${APP_PATH}/${path}`);
  const onOpen = useEffectEvent(open);
  // After a failure, the next catch-up tries again.
  const checkNotifications = (): unknown =>
    catchUpOnNotifications(openedAt.current).catch(() => undefined);

  // What came in before the app was opened shows on the bell, and must not all ring at once.
  useEffect(() => {
    openedAt.current = Date.now();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') openedAt.current = Date.now();
    });
    return () => foreground.remove();
  }, []);

  useReadOnOpen();
  useSocketEvent('alert:new', (alert) => Promise.all([notifyOfAlert(alert), refreshAlerts()]));
  useSocketEvent('report:removed', ({ id }) => pushService.dismiss(reportPath(id)));
  useSocketEvent('event:removed', () => Promise.all([refreshAlerts(), checkNotifications()]));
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
