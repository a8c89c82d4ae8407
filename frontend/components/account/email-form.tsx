import { codeRequest } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerInfo } from '@/hooks/use-server-info';
import { requestCode } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';
import { hasCode } from '@/lib/api-error';

const schema = codeRequest.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactNode {
  const t = useT();
  const demoEmail = useServerInfo()?.demoEmail;
  // An address that is refused another mail has a valid code in its last one.
  const [refusedEmail, setRefusedEmail] = useState<string>();
  const form = useSchemaForm({
    schema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email).catch((error: unknown) => {
        setRefusedEmail(hasCode(error, 'rate_limit') ? email : undefined);
        throw error;
      });
      onSent(email);
    },
  });

  return (
    <View className="gap-3">
      <Field
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
      {refusedEmail ? (
        <Button variant="ghost" label={t('signIn.haveCode')} onPress={() => onSent(refusedEmail)} />
      ) : null}
      {demoEmail ? (
        <Button
          variant="ghost"
          label={t('signIn.useDemo')}
          onPress={() => {
            form.setValue('email', demoEmail);
            return form.submit();
          }}
        />
      ) : null}
    </View>
  );
}
