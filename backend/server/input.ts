import multipart from '@fastify/multipart';
import type * as z from 'zod';
import type { Api } from '../api/route.ts';
import { invalidInput, Refusal } from '../core/errors.ts';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_NESTING = 8;

function isNestedBeyond(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((child) => isNestedBeyond(child, levels - 1));
}

export async function readInput(api: Api): Promise<void> {
  await api.register(multipart);

  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name the type even when they send nothing.
      if (text === '') return done(null, undefined);
      void parseJson(request, text, (error, body: unknown) =>
        isNestedBeyond(body, MAX_NESTING)
          ? done(
              new Refusal(
                'invalid_input',
                `The body is nested more than ${MAX_NESTING} levels deep.`,
              ),
            )
          : done(error, body),
      );
    },
  );

  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    return parsed.success ? { value: parsed.data } : { error: invalidInput(parsed.error) };
  });
}
