import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { unreadCountOf, useAlertInbox } from '@/hooks/use-alerts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';

export function AlertsButton(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const unread = unreadCountOf(useAlertInbox());
  return (
    <IconButton
      icon="bell"
      label={t('alerts.title')}
      unread={unread}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
