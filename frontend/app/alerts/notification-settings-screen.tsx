import { REPORT_CATEGORIES } from '@buurtbaken/schemas/report-categories';
import type { ReactNode } from 'react';
import { PermissionNotice } from '@/components/alerts/permission-notice';
import { QuietHours } from '@/components/alerts/quiet-hours';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAlertRadiusKm } from '@/hooks/use-alert-radius';
import { useNotificationSettings, usePushPermission } from '@/hooks/use-notification-settings';
import { useT } from '@/hooks/use-t';
import { categoryLook } from '@/lib/report-looks';
import { pushService } from '@/services/push';
import { showToast } from '@/store/toast';

const isWeb = process.env.EXPO_OS === 'web';

export function NotificationSettingsScreen(): ReactNode {
  const t = useT();
  const km = useAlertRadiusKm();
  const { change, ...query } = useNotificationSettings();
  const { permission } = usePushPermission();

  async function sendTest(): Promise<void> {
    if (!isWeb && permission !== 'granted') return showToast(t('notifications.off'), 'warning');
    const [title, body] = [t('notifications.testTitle'), t('notifications.testBody')];
    await pushService.notify({ id: 'test', title, body, path: 'alerts' });
  }

  return (
    <Screen title={t('notifications.title')}>
      <PermissionNotice />
      <QueryView query={query}>
        {(settings) => (
          <>
            <Section title={t('notifications.categories', { km })}>
              <RowGroup>
                {REPORT_CATEGORIES.map((category) => {
                  const others = settings.categories.filter((chosen) => chosen !== category);
                  return (
                    <SwitchRow
                      key={category}
                      {...categoryLook(category)}
                      label={t(`categories.${category}.name`)}
                      value={settings.categories.includes(category)}
                      onChange={(isOn) =>
                        change({ categories: isOn ? [...others, category] : others })
                      }
                    />
                  );
                })}
              </RowGroup>
            </Section>
            <QuietHours settings={settings} onChange={change} />
          </>
        )}
      </QueryView>
      <Button variant="secondary" icon="bell" label={t('notifications.test')} onPress={sendTest} />
      <Text variant="caption" className="px-1">
        {t(isWeb ? 'notifications.closedPage' : 'notifications.closedApp')}
      </Text>
    </Screen>
  );
}
