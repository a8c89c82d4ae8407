import Constants from 'expo-constants';
import { ApiError } from '@/lib/api-error';
import { toCrashEvent } from '@/lib/crash-event';
import { useSession } from '@/store/session';

type Capture = (error: unknown) => unknown;

/** On the web, Sentry's script is larger than a screen's, and should not hold up the first. */
const WEB_DELAY_MS = 5000;

let sentryDsn: string | undefined;
let capture: Promise<Capture | undefined> | undefined;

async function loadSentry(dsn: string): Promise<Capture> {
  const { init, captureException } = await import('@sentry/react-native');
  init({
    dsn,
    release: `buurtbaken@${Constants.expoConfig?.version}`,
    // The native SDKs send their own events, which would not pass through `beforeSend`.
    enableNative: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    maxBreadcrumbs: 0,
    beforeSend: (event, { originalException }) =>
      originalException instanceof ApiError
        ? null
        : toCrashEvent(event, useSession.getState().user?.id),
  });
  return captureException;
}

function startSentry(): typeof capture {
  // Offline its script may not arrive, which must not break the app.
  if (sentryDsn) capture ??= loadSentry(sentryDsn).catch(() => undefined);
  return capture;
}

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports(dsn: string | undefined): void {
  sentryDsn = dsn;
  if (process.env.EXPO_OS === 'web') setTimeout(startSentry, WEB_DELAY_MS);
  else void startSentry();
}

/** For an error that was caught, and that Sentry would therefore not see by itself. */
export async function reportCrash(error: unknown): Promise<void> {
  (await startSentry())?.(error);
}
