import multipart from '@fastify/multipart';
import type * as z from 'zod';
import type { Api } from '../api/route.ts';
import { invalidInput, Refusal } from '../core/errors.ts';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING = 8;

function isNestedBeyond(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((child) => isNestedBeyond(child, levels - 1));
}

export async function readInput(api: Api): Promise<void> {
  await api.register(multipart);

  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    const refuse = (message: string): void => done(new Refusal('invalid_input', message));
    // Many clients name a type even when they send nothing.
    if (text === '') return done(null, undefined);
    if (request.mediaType !== 'application/json') {
      return refuse('Send the body as JSON, with Content-Type: application/json.');
    }
    void parseJson(request, text, (error, body: unknown) =>
      isNestedBeyond(body, MAX_NESTING)
        ? refuse(`The body is nested more than ${MAX_NESTING} levels deep.`)
        : done(error, body),
    );
  });

  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    return parsed.success ? { value: parsed.data } : { error: invalidInput(parsed.error) };
  });
}
