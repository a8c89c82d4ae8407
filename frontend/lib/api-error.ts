import type { ErrorBody, ErrorCode, FieldError } from '@buurtbaken/schemas/errors';

/** The server's codes, and the three ways in which no usable answer comes. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'bad_reply';

/** An expected failure, which is for the user to read and not for crash reports. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: Record<string, FieldError>;
  readonly retryAt: string | undefined;

  constructor(code: ApiErrorCode, { fields, retryAt }: Pick<ErrorBody, 'fields' | 'retryAt'> = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields ?? {};
    this.retryAt = retryAt;
  }
}

export function hasCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
