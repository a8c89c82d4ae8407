import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePushPermission } from '@/hooks/use-notification-settings';
import { useT } from '@/hooks/use-t';

/** Says so when the device keeps notifications back, and leads to where that is changed. */
export function PermissionNotice(): ReactNode {
  const t = useT();
  const { permission, ask } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  if (permission === 'denied' && process.env.EXPO_OS === 'web') {
    return <Notice icon="bell-off" text={t('notifications.bannerOnly')} />;
  }
  return (
    <Notice tone="warning" icon="bell-off" text={t('notifications.off')}>
      {permission === 'denied' ? (
        <Button variant="outline" label={t('notifications.openSettings')} onPress={openSettings} />
      ) : (
        <Button variant="outline" label={t('onboarding.allow')} onPress={ask} />
      )}
    </Notice>
  );
}
