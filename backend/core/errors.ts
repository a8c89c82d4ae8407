import { ERROR_STATUS, fieldErrors } from '@buurtbaken/schemas/errors';
import type { ErrorBody, ErrorCode, FieldError } from '@buurtbaken/schemas/errors';
import type * as z from 'zod';

interface RefusalDetails {
  fields?: Record<string, FieldError>;
  retryAt?: Date;
  cause?: unknown;
}

/** An expected "no", safe to show to the caller. Any other error is a bug and answers 500. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, message: string, details: RefusalDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    const { fields, retryAt } = this.details;
    return { code: this.code, message: this.message, fields, retryAt: retryAt?.toISOString() };
  }
}

/** A problem that the operator can fix. The command line prints its message and nothing more. */
export class OperatorError extends Error {}

/** Also the answer for what the caller may not see, so that its existence stays private. */
export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `This ${thing} does not exist or is not visible to you.`);
}

/** For a create whose client-made id belongs to something else. */
export function idInUse(): Refusal {
  return new Refusal('conflict', 'This id is already in use. Send a new random UUID.');
}

export function invalidField(
  field: string,
  code: string,
  message: string,
  limit?: number,
): Refusal {
  return new Refusal('invalid_input', message, { fields: { [field]: { code, limit } } });
}

export function tooManyRequests(retryAt: Date, code: ErrorCode = 'rate_limit'): Refusal {
  return new Refusal(code, `Too many requests. Try again after ${retryAt.toISOString()}.`, {
    retryAt,
  });
}

export function unavailable(service: string, cause: unknown): Refusal {
  return new Refusal('unavailable', `The ${service} is unavailable. Try again shortly.`, { cause });
}

export function invalidInput({ issues }: z.ZodError): Refusal {
  const causes = issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`);
  return new Refusal('invalid_input', causes.join('; '), {
    fields: fieldErrors(issues.slice(0, 50)),
  });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}

/** PostgreSQL ends a deadlock by undoing the work of one side, which can then be done again. */
export function isDeadlock(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === '40P01';
}
