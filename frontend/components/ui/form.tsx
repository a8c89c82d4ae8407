import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { showToast } from '@/store/toast';
import { Button, type ButtonProps } from './button';
import { Notice } from './notice';

interface SubmitButtonProps<Input extends FieldValues, Output> extends ButtonProps {
  form: SchemaForm<Input, Output>;
  /** For a long form, whose marked fields may be out of sight. */
  summarize?: boolean;
  /** Why the form cannot be sent yet, such as a photo on its way. A tap says so. */
  obstacle?: string | false;
}

/** Sends the form, and shows above itself any failure that belongs to no field. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  summarize,
  obstacle,
  loading,
  ...button
}: SubmitButtonProps<Input, Output>): ReactNode {
  const t = useT();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const summary = summarize && Object.keys(errors).length > 0 && t('common.checkFields');
  const failure = errors.root?.message ?? summary;
  return (
    <View className="gap-3">
      {failure ? <Notice pinned tone="danger" text={failure} /> : null}
      <Button
        loading={isSubmitting || loading}
        dimmed={Boolean(obstacle)}
        onPress={obstacle ? () => showToast(obstacle, 'warning') : form.submit}
        {...button}
      />
    </View>
  );
}
