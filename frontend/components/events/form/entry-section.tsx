import { PRICE_LENGTH } from '@buurtbaken/schemas/event-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/rows';
import { useT } from '@/hooks/use-t';
import { FormSection, type SectionProps } from './form-section';

export function EntrySection({ control }: SectionProps): ReactNode {
  const t = useT();
  const { field: isPublic } = useController({ control, name: 'isPublic' });
  return (
    <FormSection title={t('events.form.entry')}>
      <Field
        optional
        control={control}
        name="price"
        label={t('events.form.price')}
        placeholder={t('events.form.priceExample')}
        hint={t('events.form.priceHint')}
        limit={PRICE_LENGTH.max}
      />
      <Field
        optional
        control={control}
        name="capacity"
        inputMode="numeric"
        label={t('events.form.capacity')}
        hint={t('events.form.capacityHint')}
      />
      <SwitchRow
        label={t('events.form.isPublic')}
        hint={t('events.form.isPublicHint')}
        value={isPublic.value}
        onChange={isPublic.onChange}
        className="py-0"
      />
    </FormSection>
  );
}
