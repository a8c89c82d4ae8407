import {
  BACKUP_CODE_DIGITS,
  codeVerification,
  SIGN_IN_CODE_MINUTES,
} from '@buurtbaken/schemas/users';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StepScreen } from '@/components/account/step-screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerInfo } from '@/hooks/use-server-info';
import { requestCode, signIn } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { hasCode } from '@/lib/api-error';
import { showError, showToast } from '@/store/toast';

export function CodeScreen({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const t = useT();
  const printsCodes = useServerInfo()?.printsCodes;
  const [isLocked, setLocked] = useState(false);
  const form = useSchemaForm({
    schema: codeVerification,
    defaultValues: { email, code: '' },
    onSubmit: (verification) =>
      signIn(verification).catch((error: unknown) => {
        if (hasCode(error, 'rate_limit')) setLocked(true);
        throw error;
      }),
  });
  const isLong = useWatch({ control: form.control, name: 'code' }).length > BACKUP_CODE_DIGITS / 2;
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => showToast(t('signIn.resent')),
    onError: showError,
  });

  return (
    <StepScreen
      title={t('signIn.title')}
      onBack={onBack}
      icon="mail"
      question={t('signIn.codeTitle')}
      explanation={t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_MINUTES })}
    >
      {printsCodes && <Notice icon="terminal" text={t('signIn.printed')} />}
      {isLocked && <Notice icon="mail" text={t('signIn.locked')} />}
      <Field
        control={form.control}
        name="code"
        label={t('signIn.code')}
        hint={printsCodes ? undefined : t('signIn.whereToLook')}
        autoFocus
        maxFontSizeMultiplier={1.4}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        inputClassName={`min-h-16 text-center font-bold ${isLong ? 'text-base' : 'text-3xl tracking-[8px]'}`}
      />
      <SubmitButton form={form} label={t('signIn.title')} />
      <Button
        variant="ghost"
        label={t('signIn.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </StepScreen>
  );
}
