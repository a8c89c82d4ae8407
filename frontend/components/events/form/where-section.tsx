import { PLACE_LENGTH } from '@buurtbaken/schemas/event-rules';
import { eventScope } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LocationPicker } from '@/components/map/location-picker';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Segmented } from '@/components/ui/segmented';
import { useMe } from '@/hooks/use-me';
import { useNeighborhoodAt } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { CATEGORY_LOOKS } from '../category-looks';
import { FormSection, type SectionProps } from './form-section';

export function WhereSection({ control }: SectionProps): ReactNode {
  const t = useT();
  const { neighborhood } = useMe();
  const category = useWatch({ control, name: 'category' });
  const { field: pin } = useController({ control, name: 'pin' });
  const { field: scope } = useController({ control, name: 'scope' });
  const pinned = useNeighborhoodAt(pin.value).data;
  const { municipality, province } = (pin.value && pinned) ?? neighborhood;

  return (
    <FormSection title={t('events.form.where')}>
      <Field
        control={control}
        name="place"
        label={t('events.form.place')}
        placeholder={t('events.form.placeExample')}
        limit={PLACE_LENGTH.max}
      />
      <View>
        <FieldFrame
          optional
          label={t('events.form.pin')}
          hint={pin.value ? undefined : t('events.form.pinHint')}
        >
          <LocationPicker
            value={pin.value}
            onChange={pin.onChange}
            look={CATEGORY_LOOKS[category]}
          />
        </FieldFrame>
        {pin.value && (
          <Button
            variant="ghost"
            size="small"
            icon="x"
            label={t('events.form.removePin')}
            onPress={() => pin.onChange(null)}
          />
        )}
      </View>
      <FieldFrame
        label={t('events.scope')}
        hint={t(`events.form.scopeHints.${scope.value}`, { municipality, province })}
      >
        <Segmented
          label={t('events.scope')}
          options={eventScope.options.map((value) => ({
            value,
            label: t(`events.scopes.${value}`),
          }))}
          value={scope.value}
          onChange={scope.onChange}
        />
      </FieldFrame>
    </FormSection>
  );
}
