import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

interface LoggedError {
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Database errors carry the offending row in other properties, so only these are kept. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return {};
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
