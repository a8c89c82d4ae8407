import { fieldErrors, type FieldError } from '@buurtbaken/schemas/errors';
import { useRef } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '@/lib/api-error';
import { errorText, fieldErrorText } from '@/lib/error-text';

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> & { submit: () => Promise<void> };

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** The schema that the server checks too. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** What it throws is shown beside its field, or else by `SubmitButton`. Typed text stays. */
  onSubmit(values: Output): unknown;
}

const toFormError = (error: FieldError): { type: string; message: string } => ({
  type: error.code,
  message: fieldErrorText(error),
});

function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Input> = {};
    for (const [path, error] of Object.entries(fieldErrors(result.error.issues))) {
      set(errors, path || 'form', toFormError(error));
    }
    return { values: {}, errors };
  };
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  // react-hook-form changes its object in place, which the compiler's memoising would hide.
  'use no memo';
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: resolverFor(schema) });
  const isBusy = useRef(false);

  function showFailure(error: unknown): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    fields.forEach(([path, problem], index) =>
      form.setError(path as Path<Input>, toFormError(problem), { shouldFocus: index === 0 }),
    );
    if (fields.length === 0) form.setError('root', { message: errorText(error) });
  }

  async function submit(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showFailure(error);
      }
    })();
    isBusy.current = false;
  }

  return { ...form, submit };
}
