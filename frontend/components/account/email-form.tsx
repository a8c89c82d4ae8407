import { codeRequest } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerInfo } from '@/hooks/use-server-info';
import { requestCode } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';

const schema = codeRequest.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactNode {
  const t = useT();
  const demoEmail = useServerInfo()?.demoEmail;
  const form = useSchemaForm({
    schema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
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
