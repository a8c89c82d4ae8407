import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { markAlertsReadFor, refreshAlerts, refreshAlertsAfterRemoval } from '@/hooks/use-alerts';
import { useCatchUp, useSocketEvent } from '@/hooks/use-socket';
import { reportPath } from '@/lib/alert-message';
import { notifyOfAlert } from '@/services/alert-notifications';
import { scheduleAlertChecks } from '@/services/background-alerts';
import { pushService } from '@/services/push';
import type { PushMessage } from '@/services/push-service';
import { APP_PATH } from '@/services/server-address';
import { useSession } from '@/store/session';
import { PushBanner } from './push-banner';

/** Turns live alerts into notifications, and opens the screen of any notification that is tapped. */
export function AlertsListener(): ReactNode {
  const linkTo = useLinkTo();

  function open({ path }: PushMessage): void {
    linkTo(`/${APP_PATH}/${path}`);
    // Offline, the alert simply stays unread.
    markAlertsReadFor(path).catch(() => undefined);
  }
  const onOpen = useEffectEvent(open);

  useSocketEvent('alert:new', (alert) => Promise.all([notifyOfAlert(alert), refreshAlerts()]));
  useSocketEvent('report:removed', ({ id }) =>
    Promise.all([pushService.dismiss(reportPath(id)), refreshAlertsAfterRemoval()]),
  );
  useSocketEvent('event:removed', refreshAlertsAfterRemoval);
  useCatchUp(refreshAlerts);

  useEffect(() => pushService.onOpen((message) => onOpen(message)), []);
  useEffect(() => {
    void scheduleAlertChecks();
    return () => {
      if (!useSession.getState().user) void pushService.dismiss();
    };
  }, []);

  return <PushBanner onOpen={open} />;
}
