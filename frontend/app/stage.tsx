import type { ReactNode } from 'react';
import { isResident, useSession } from '@/store/session';
import { lazyScreen } from './navigation/lazy-screen';
import { usePreload } from './navigation/use-preload';

const Welcome = lazyScreen<object>(() =>
  import('./account/welcome-screen').then((module) => module.WelcomeScreen),
);

const Onboarding = lazyScreen<object>(() =>
  import('./account/onboarding-screen').then((module) => module.OnboardingScreen),
);

const DeletionOffer = lazyScreen(() =>
  import('@/components/privacy/deletion-offer').then((module) => module.DeletionOffer),
);

const Navigator = lazyScreen<object>(() =>
  import('./navigation/navigator').then((module) => module.Navigator),
);

const STAGES = [Navigator, Welcome, Onboarding, DeletionOffer];

export function preloadFirstStage(isSignedIn: boolean): Promise<unknown> {
  return (isSignedIn ? Navigator : Welcome).preload();
}

/** The part of the app that fits how far the user has come. */
export function Stage(): ReactNode {
  const user = useSession((session) => session.user);
  usePreload(STAGES);
  if (!user) return <Welcome />;
  if (user.deletionRequestedAt) return <DeletionOffer requestedAt={user.deletionRequestedAt} />;
  return isResident(user) ? <Navigator /> : <Onboarding />;
}
