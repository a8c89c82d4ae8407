import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** Code that runs in the page itself is filed under its address, which may hold coordinates. */
function placeInCode({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename: filename?.replace(/[?#].*/, ''), function: name, lineno, colno, in_app };
}

/** An error's message is left out: it may quote whatever the failing code was handling. */
function withoutMessage({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(placeInCode) },
  };
}

/** Lists what may leave the device, so that nothing a later SDK adds can slip through. */
export function toCrashEvent(event: ErrorEvent, userId: string | undefined): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk },
    exception: { values: event.exception?.values?.map(withoutMessage) },
    tags: { os: process.env.EXPO_OS },
    user: userId ? { id: userId } : undefined,
  };
}
