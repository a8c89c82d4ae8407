import { helpCategory, helpType, newHelpPost } from '@buurtbaken/schemas/help';
import { DESCRIPTION_LENGTH, TITLE_LENGTH } from '@buurtbaken/schemas/limits';
import { dayOf } from '@buurtbaken/schemas/time';
import { useState, type ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { Screen } from '@/components/frame/screen';
import { HELP_CATEGORY_LOOKS } from '@/components/help/help-looks';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { FieldFrame } from '@/components/ui/field-frame';
import { SubmitButton } from '@/components/ui/form';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useCreateHelpPost } from '@/hooks/use-help-posts';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';
import { newId } from '@/lib/uuid';
import { useHelpSegment } from '@/store/help';

export function NewHelpPostScreen({ navigation }: ScreenProps<'NewHelpPost'>): ReactNode {
  const t = useT();
  const now = useNow();
  const [id] = useState(newId);
  const segment = useHelpSegment();
  const create = useCreateHelpPost();
  const form = useSchemaForm({
    schema: newHelpPost,
    defaultValues: { id, type: segment.type, title: '', description: '', needBy: null },
    async onSubmit(draft) {
      const post = await create.mutateAsync(draft);
      useHelpSegment.setState({ type: post.type });
      allowLeave();
      if (navigation.isFocused()) navigation.replace('HelpDetail', { id: post.id });
    },
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const allowLeave = useLeaveGuard(Boolean(dirtyFields.title || dirtyFields.description));
  const type = useWatch({ control, name: 'type' });

  return (
    <Screen
      title={t('help.new')}
      footer={<SubmitButton form={form} label={t('help.form.submit')} summarize />}
    >
      <Segmented
        label={t('help.typeLabel')}
        options={helpType.options.map((value) => ({ value, label: t(`help.start.${value}`) }))}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      <Field
        control={control}
        name="title"
        label={t('help.form.title')}
        placeholder={t(`help.form.example.${type}`)}
        limit={TITLE_LENGTH.max}
      />
      <Field
        control={control}
        name="description"
        label={t('help.form.description')}
        limit={DESCRIPTION_LENGTH.max}
        multiline
        optional
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <FieldFrame
            label={t('help.form.category')}
            error={fieldState.error && t('fields.choose_one')}
          >
            <ChipRow wrap label={t('help.form.category')}>
              {helpCategory.options.map((category) => (
                <Chip
                  key={category}
                  role="radio"
                  {...HELP_CATEGORY_LOOKS[category]}
                  label={t(`help.category.${category}`)}
                  selected={field.value === category}
                  onPress={() => field.onChange(category)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
        )}
      />
      <Controller
        control={control}
        name="needBy"
        render={({ field, fieldState }) => (
          <DateField
            optional
            label={t(`help.needBy.${type}`)}
            hint={t('help.form.needByHint')}
            min={dayOf(now)}
            value={field.value ?? ''}
            onChange={(day) => field.onChange(day || null)}
            error={fieldState.error?.message}
          />
        )}
      />
      <Text variant="caption">{t('help.form.audience')}</Text>
    </Screen>
  );
}
