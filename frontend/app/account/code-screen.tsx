import { codeVerification, SIGN_IN_CODE_MINUTES } from '@buurtbaken/schemas/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StepIntro } from '@/components/account/step-intro';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerInfo } from '@/hooks/use-server-info';
import { requestCode, signIn } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { showError, showToast } from '@/store/toast';

export function CodeScreen({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const t = useT();
  const printsCodes = useServerInfo()?.printsCodes;
  const form = useSchemaForm({
    schema: codeVerification,
    defaultValues: { email, code: '' },
    onSubmit: signIn,
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => showToast(t('signIn.resent')),
    onError: showError,
  });

  return (
    <Screen title={t('signIn.title')} onBack={onBack} className="max-w-md">
      <StepIntro
        icon="mail"
        title={t('signIn.codeTitle')}
        text={t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      {printsCodes && <Notice icon="terminal" text={t('signIn.printed')} />}
      <Field
        control={form.control}
        name="code"
        label={t('signIn.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        inputClassName="min-h-16 text-center font-bold text-3xl tracking-[8px]"
      />
      <SubmitButton form={form} label={t('signIn.title')} />
      <Button
        variant="ghost"
        label={t('signIn.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
