import * as z from 'zod';

/** Every error code with its HTTP status. The app turns a code into a sentence in one place. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  unauthorized: 401,
  forbidden: 403,
  suspended: 403,
  blocked: 403,
  onboarding_required: 403,
  own_report: 403,
  billing_unavailable: 403,
  not_found: 404,
  conflict: 409,
  report_closed: 409,
  event_full: 409,
  event_closed: 409,
  help_closed: 409,
  game_not_started: 409,
  game_over: 409,
  too_large: 413,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  photo_not_image: 415,
  photo_heic: 415,
  outside_country: 422,
  outside_area: 422,
  unknown_postcode: 422,
  unknown_word: 422,
  report_limit: 429,
  event_limit: 429,
  home_limit: 429,
  rate_limit: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** What is wrong with one field: a code that the app translates, and the limit it broke. */
const fieldError = z.object({ code: z.string(), limit: z.number().optional() });
export type FieldError = z.infer<typeof fieldError>;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), fieldError).optional(),
  /** When a refused action is possible again: the end of a limit or a suspension. */
  retryAt: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** Options for `.refine()` that carry a field error, as in `.refine(check, problem('in_past'))`. */
export function problem(code: string, limit?: number): { message: string; params: FieldError } {
  const words = code.replaceAll('_', ' ');
  const message = limit === undefined ? words : `${words} (the limit is ${limit})`;
  return { message, params: { code, limit } };
}

function describeIssue(issue: z.core.$ZodIssue): FieldError {
  if (issue.code === 'custom')
    return fieldError.safeParse(issue.params).data ?? { code: 'invalid' };
  if (issue.code === 'too_big') return { code: 'too_big', limit: Number(issue.maximum) };
  if (issue.code === 'too_small') return { code: 'too_small', limit: Number(issue.minimum) };
  return { code: 'invalid' };
}

/** The first problem of each field, keyed by its dotted path. Forms and the server share it. */
export function fieldErrors(issues: readonly z.core.$ZodIssue[]): Record<string, FieldError> {
  return Object.fromEntries(
    [...issues].reverse().map((issue) => [issue.path.join('.'), describeIssue(issue)]),
  );
}
