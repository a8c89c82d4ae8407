import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/crash/crash-boundary';
import { FeedbackLayer } from '@/components/ui/feedback-layer';
import { watchConnection } from '@/services/connectivity';
import { loadFonts } from '@/services/fonts';
import { queryClient } from '@/services/query-client';
import { persistQueries } from '@/services/query-persistence';
import { restoreSession } from '@/services/session';
import { tokenStore } from '@/services/token-store';
import { useLanguage } from '@/store/language';
import { preloadFirstStage, Stage } from './stage';

async function prepare(): Promise<void> {
  // The first screen's script is asked for first, and arrives while the rest is done.
  const token = await tokenStore.read().catch(() => null);
  await Promise.allSettled([preloadFirstStage(token !== null), loadFonts(), restoreSession()]);
}

export function App(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const language = useLanguage();

  useEffect(() => watchConnection(), []);
  useEffect(() => persistQueries(), []);
  useEffect(() => {
    void prepare().then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    // Screen readers choose their voice by it.
    if (process.env.EXPO_OS === 'web') document.documentElement.lang = language;
  }, [language]);

  // Until then the splash screen stays, or the shell of public/index.html.
  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <View role="main" className="flex-1 bg-background">
          <CrashBoundary>
            <Stage />
          </CrashBoundary>
          <FeedbackLayer />
        </View>
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
