import type { HomeChoice, User } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { HomeChooser } from '@/components/account/home-chooser';
import { NameForm } from '@/components/account/name-form';
import { NotificationStep } from '@/components/account/notification-step';
import { StepScreen, type StepFrame } from '@/components/account/step-screen';
import { Button } from '@/components/ui/button';
import { saveProfile } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { updateUser, useSession } from '@/store/session';

const STEPS = 3;

export function OnboardingScreen(): ReactNode {
  const t = useT();
  const signOut = useSignOut();
  const [hasName, setHasName] = useState(() => Boolean(useSession.getState().user?.displayName));
  // Held back until the last step, since a user with a home goes on to the map.
  const [settled, setSettled] = useState<User>();

  function frame(step: number): StepFrame {
    const progress = { step, steps: STEPS };
    return { title: t('onboarding.step', progress), progress };
  }

  async function saveHome(home: HomeChoice): Promise<void> {
    setSettled(await saveProfile({ home }));
  }

  if (settled) return <NotificationStep {...frame(3)} onDone={() => updateUser(settled)} />;
  if (hasName)
    return <HomeChooser {...frame(2)} onBack={() => setHasName(false)} onChoose={saveHome} />;
  return (
    <StepScreen
      {...frame(1)}
      icon="smile"
      question={t('onboarding.nameTitle')}
      explanation={t('onboarding.nameText')}
    >
      <NameForm submitLabel={t('common.continue')} onSaved={() => setHasName(true)} />
      <Button
        variant="ghost"
        label={t('onboarding.otherAccount')}
        onPress={() => signOut.mutate('here')}
      />
    </StepScreen>
  );
}
