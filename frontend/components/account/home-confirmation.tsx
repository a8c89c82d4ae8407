import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { errorText } from '@/lib/error-text';

interface HomeConfirmationProps {
  place: Neighborhood;
  onConfirm(): Promise<void>;
  onEdit(): void;
}

export function HomeConfirmation({ place, onConfirm, onEdit }: HomeConfirmationProps): ReactNode {
  const t = useT();
  const save = useMutation({ mutationFn: onConfirm });
  const facts = [
    [t('home.district'), place.districtName],
    [t('home.municipality'), place.municipality],
    [t('home.province'), place.province],
  ];
  return (
    <>
      <Card>
        <Text variant="heading">{place.name}</Text>
        {place.isSample && <Pill tone="warning" icon="info" label={t('home.sample')} />}
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row justify-between gap-4 border-t border-border pt-3">
            <Text>{label}</Text>
            <Text variant="label" className="shrink text-right">
              {value}
            </Text>
          </View>
        ))}
      </Card>
      {save.error && <Notice tone="danger" text={errorText(save.error)} />}
      <Button
        icon="check"
        label={t('home.confirm')}
        loading={save.isPending}
        onPress={() => save.mutate()}
      />
      <Button variant="outline" label={t('home.chooseAnother')} onPress={onEdit} />
    </>
  );
}
