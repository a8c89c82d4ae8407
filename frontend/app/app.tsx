import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/crash/crash-boundary';
import { DeletionOffer } from '@/components/privacy/deletion-offer';
import { FeedbackLayer } from '@/components/ui/feedback-layer';
import { watchConnection } from '@/services/connectivity';
import { loadFonts } from '@/services/fonts';
import { queryClient } from '@/services/query-client';
import { persistQueries } from '@/services/query-persistence';
import { restoreSession } from '@/services/session';
import { useLanguage } from '@/store/language';
import { isResident, useSession } from '@/store/session';
import { WelcomeScreen } from './account/welcome-screen';
import { lazyScreen } from './navigation/lazy-screen';

const OnboardingScreen = lazyScreen<object>(() =>
  import('./account/onboarding-screen').then((module) => module.OnboardingScreen),
);

const Navigator = lazyScreen<object>(() =>
  import('./navigation/navigator').then((module) => module.Navigator),
);

function Stage(): ReactNode {
  const user = useSession((session) => session.user);
  if (!user) return <WelcomeScreen />;
  if (user.deletionRequestedAt) return <DeletionOffer requestedAt={user.deletionRequestedAt} />;
  return isResident(user) ? <Navigator /> : <OnboardingScreen />;
}

export function App(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const language = useLanguage();

  useEffect(() => watchConnection(), []);
  useEffect(() => persistQueries(), []);
  useEffect(() => {
    void Promise.allSettled([loadFonts(), restoreSession()]).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    // Screen readers choose their voice by it.
    if (process.env.EXPO_OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <View role="main" className="flex-1 bg-background">
          <CrashBoundary>{isReady && <Stage />}</CrashBoundary>
          <FeedbackLayer />
        </View>
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
