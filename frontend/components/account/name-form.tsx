import { DISPLAY_NAME_LENGTH } from '@buurtbaken/schemas/limits';
import { displayName } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { useChangeProfile } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { useSession } from '@/store/session';

const schema = z.object({ displayName });

export function NameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved(): void;
}): ReactNode {
  const t = useT();
  const current = useSession(({ user }) => user?.displayName);
  const change = useChangeProfile();
  const form = useSchemaForm({
    schema,
    defaultValues: { displayName: current ?? '' },
    async onSubmit(values) {
      await change.mutateAsync(values);
      onSaved();
    },
  });
  return (
    <>
      <Field
        control={form.control}
        name="displayName"
        label={t('onboarding.name')}
        hint={t('onboarding.nameHint')}
        limit={DISPLAY_NAME_LENGTH.max}
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
