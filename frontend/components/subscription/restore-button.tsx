import type { Subscription } from '@buurtbaken/schemas/subscription';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useBilling } from '@/hooks/use-subscription';
import { useT } from '@/hooks/use-t';
import { showToast } from '@/store/toast';

export function RestoreButton(): ReactNode {
  const t = useT();
  const { mutate, isPending } = useBilling();

  function announce({ isSubscriber }: Subscription): void {
    if (isSubscriber) showToast(t('subscription.restored'));
    else showToast(t('subscription.nothingToRestore'), 'warning');
  }

  return (
    <Button
      variant="ghost"
      size="small"
      label={t('subscription.restore')}
      loading={isPending}
      onPress={() => mutate('restore', { onSuccess: announce })}
    />
  );
}
