import { ALERT_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { HomeChoice, User } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { HomeChooser } from '@/components/account/home-chooser';
import { NameForm } from '@/components/account/name-form';
import { StepIntro } from '@/components/account/step-intro';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { saveProfile } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { pushService } from '@/services/push';
import { updateUser, useSession } from '@/store/session';

const STEPS = 3;
const REASONS = [
  { key: 'reports', icon: 'alert-triangle', tone: 'danger' },
  { key: 'messages', icon: 'message-circle', tone: 'primary' },
  { key: 'events', icon: 'calendar', tone: 'teal' },
] as const;

function NotificationStep({ title, onDone }: { title: string; onDone(): void }): ReactNode {
  const t = useT();
  const km = ALERT_RADIUS_METERS.free / 1000;
  return (
    <Screen title={title} className="max-w-md">
      <StepIntro
        icon="bell"
        title={t('onboarding.notifyTitle')}
        text={t('onboarding.notifyText')}
      />
      {REASONS.map(({ key, icon, tone }) => (
        <Card key={key} className="-mb-2 flex-row items-center p-3">
          <IconTile icon={icon} tone={tone} size={40} />
          <Text variant="label" className="flex-1">
            {t(`onboarding.reasons.${key}`, { km })}
          </Text>
        </Card>
      ))}
      <Button
        label={t('onboarding.allow')}
        className="mt-3"
        onPress={() => {
          // A browser's prompt may stay unanswered, so the app does not wait for it.
          void pushService.register();
          onDone();
        }}
      />
      <Button variant="ghost" label={t('onboarding.notNow')} onPress={onDone} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactNode {
  const t = useT();
  const signOut = useSignOut();
  const [hasName, setHasName] = useState(() => Boolean(useSession.getState().user?.displayName));
  // Held back until the last step, since a user with a home goes on to the map.
  const [settled, setSettled] = useState<User>();
  const title = (step: number): string => t('onboarding.step', { step, steps: STEPS });

  async function saveHome(home: HomeChoice): Promise<void> {
    setSettled(await saveProfile({ home }));
  }

  if (settled) return <NotificationStep title={title(3)} onDone={() => updateUser(settled)} />;
  if (hasName)
    return <HomeChooser title={title(2)} onBack={() => setHasName(false)} onChoose={saveHome} />;
  return (
    <Screen title={title(1)} className="max-w-md">
      <StepIntro icon="smile" title={t('onboarding.nameTitle')} text={t('onboarding.nameText')} />
      <NameForm submitLabel={t('common.continue')} onSaved={() => setHasName(true)} />
      <Button
        variant="ghost"
        label={t('onboarding.otherAccount')}
        onPress={() => signOut.mutate('here')}
      />
    </Screen>
  );
}
