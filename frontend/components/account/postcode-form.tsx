import { postcode } from '@buurtbaken/schemas/neighborhoods';
import type { LookupResult } from '@buurtbaken/schemas/places';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { lookUpPlace } from '@/hooks/use-places';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';

const schema = z.object({ postcode });

interface PostcodeFormProps {
  initial: string;
  onFound(postcode: string, result: LookupResult): void;
}

export function PostcodeForm({ initial, onFound }: PostcodeFormProps): ReactNode {
  const t = useT();
  const form = useSchemaForm({
    schema,
    defaultValues: { postcode: initial },
    onSubmit: async (query) => onFound(query.postcode, await lookUpPlace(query)),
  });
  return (
    <>
      <Field
        control={form.control}
        name="postcode"
        label={t('home.postcode')}
        placeholder="1234 AB"
        autoFocus
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
}
