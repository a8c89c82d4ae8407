import { DESCRIPTION_LENGTH, TITLE_LENGTH } from '@buurtbaken/schemas/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PhotoPicker } from '@/components/photos/photo-picker';
import { Field } from '@/components/ui/field';
import { useT } from '@/hooks/use-t';
import { CategoryPicker } from './category-picker';
import { FormSection, type SectionProps } from './form-section';

export function WhatSection({
  control,
  onUploadingChange,
}: SectionProps & { onUploadingChange(isUploading: boolean): void }): ReactNode {
  const t = useT();
  const { field: category } = useController({ control, name: 'category' });
  const { field: images } = useController({ control, name: 'images' });
  const imageId = useController({ control, name: 'imageId' });
  return (
    <FormSection title={t('events.form.what')}>
      <Field
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titleExample')}
        limit={TITLE_LENGTH.max}
      />
      <CategoryPicker value={category.value} onChange={category.onChange} />
      <Field
        multiline
        optional
        control={control}
        name="description"
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionExample')}
        limit={DESCRIPTION_LENGTH.max}
      />
      <PhotoPicker
        optional
        max={1}
        label={t('events.form.image')}
        hint={t('events.form.imageHint')}
        value={images.value}
        error={imageId.fieldState.error?.message}
        onChange={(photos) => {
          images.onChange(photos);
          imageId.field.onChange(photos[0]?.id ?? null);
        }}
        onPendingChange={onUploadingChange}
      />
    </FormSection>
  );
}
