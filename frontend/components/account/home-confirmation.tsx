import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useT } from '@/hooks/use-t';
import { errorText } from '@/lib/error-text';
import { NeighborhoodCard } from './neighborhood-card';
import { StepScreen, type StepFrame } from './step-screen';

interface HomeConfirmationProps extends StepFrame {
  place: Neighborhood;
  onConfirm(): Promise<void>;
  onEdit(): void;
}

export function HomeConfirmation({
  place,
  onConfirm,
  onEdit,
  ...frame
}: HomeConfirmationProps): ReactNode {
  const t = useT();
  const save = useMutation({ mutationFn: onConfirm });
  return (
    <StepScreen
      {...frame}
      question={t('home.steps.confirm.title')}
      explanation={t('home.steps.confirm.text')}
      footer={
        <>
          {save.error && <Notice tone="danger" text={errorText(save.error)} />}
          <Button
            icon="check"
            label={t('home.confirm')}
            loading={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      <NeighborhoodCard place={place} />
      <Button variant="outline" label={t('home.chooseAnother')} onPress={onEdit} />
    </StepScreen>
  );
}
