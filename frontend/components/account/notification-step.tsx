import { ALERT_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { pushService } from '@/services/push';
import { StepScreen, type StepFrame } from './step-screen';

const REASONS = [
  { key: 'reports', icon: 'alert-triangle', tone: 'danger' },
  { key: 'messages', icon: 'message-circle', tone: 'primary' },
  { key: 'events', icon: 'calendar', tone: 'teal' },
] as const;

/** Says what notifications are for, before the system asks for permission. */
export function NotificationStep({ onDone, ...frame }: StepFrame & { onDone(): void }): ReactNode {
  const t = useT();

  function allow(): void {
    // A browser's prompt may stay unanswered, so the app does not wait for it.
    void pushService.register();
    onDone();
  }

  return (
    <StepScreen
      {...frame}
      icon="bell"
      question={t('onboarding.notifyTitle')}
      explanation={t('onboarding.notifyText')}
      footer={
        <>
          <Button label={t('onboarding.allow')} onPress={allow} />
          <Button variant="ghost" label={t('onboarding.notNow')} onPress={onDone} />
        </>
      }
    >
      <RowGroup>
        {REASONS.map(({ key, icon, tone }) => (
          <View key={key} className="flex-row items-center gap-3 py-3">
            <IconTile icon={icon} tone={tone} size={40} />
            <Text variant="label" className="flex-1">
              {t(`onboarding.reasons.${key}`, { km: ALERT_RADIUS_METERS.free / 1000 })}
            </Text>
          </View>
        ))}
      </RowGroup>
    </StepScreen>
  );
}
