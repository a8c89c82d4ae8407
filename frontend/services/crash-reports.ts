import { ApiError } from '@/lib/api-error';
import { toCrashEvent } from '@/lib/crash-event';
import { useSession } from '@/store/session';

type Capture = (error: unknown) => unknown;

let capture: Promise<Capture | undefined> | undefined;

async function loadSentry(dsn: string): Promise<Capture> {
  const { init, captureException } = await import('@sentry/react-native');
  init({
    dsn,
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

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports(dsn: string | undefined): void {
  // Offline its script may not arrive, which must not keep the app from starting.
  if (dsn) capture = loadSentry(dsn).catch(() => undefined);
}

/** For an error that was caught, and that Sentry would therefore not see by itself. */
export async function reportCrash(error: unknown): Promise<void> {
  (await capture)?.(error);
}
