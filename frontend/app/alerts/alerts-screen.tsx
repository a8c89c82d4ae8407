import type { Alert } from '@buurtbaken/schemas/alerts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AlertCard } from '@/components/alerts/alert-card';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useAlertRadiusKm } from '@/hooks/use-alert-radius';
import { markAlertsRead, unreadCountOf, useAlertInbox } from '@/hooks/use-alerts';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';
import { showError } from '@/store/toast';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const t = useT();
  const km = useAlertRadiusKm();
  const inbox = useAlertInbox();
  const unreadCount = unreadCountOf(inbox);
  const read = useMutation({ mutationFn: markAlertsRead, onError: showError });
  const settings = {
    label: t('notifications.title'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  function open({ id, isRead, isRemoved, reportId, eventId }: Alert): void {
    if (reportId) navigation.navigate('ReportDetail', { id: reportId });
    else if (eventId && !isRemoved) navigation.navigate('EventDetail', { id: eventId });
    else if (!isRead) read.mutate([id]);
  }

  return (
    <Screen
      title={t('alerts.title')}
      scroll={false}
      actions={<IconButton icon="settings" {...settings} />}
    >
      <PagedList
        query={inbox}
        items={itemsOf(inbox.data)}
        keyOf={({ id }) => id}
        renderItem={(alert) => <AlertCard alert={alert} onPress={() => open(alert)} />}
        header={
          unreadCount > 0 && (
            <View className="flex-row flex-wrap items-center justify-between pl-1">
              <Text variant="label">{t('alerts.unreadCount', { count: unreadCount })}</Text>
              <Button
                variant="ghost"
                size="small"
                icon="check"
                label={t('alerts.readAll')}
                loading={read.isPending}
                onPress={() => read.mutate(undefined)}
              />
            </View>
          )
        }
        empty={
          <EmptyState icon="bell" text={t('alerts.empty')} hint={t('alerts.emptyHint', { km })} />
        }
      />
    </Screen>
  );
}
