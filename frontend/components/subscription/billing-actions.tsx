import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useBilling, useSubscriptionOffer } from '@/hooks/use-subscription';
import { useT } from '@/hooks/use-t';
import { LOCALES } from '@/lib/format';
import type { Price } from '@/services/billing';
import { askConfirmation } from '@/store/confirmation';
import { useLanguage } from '@/store/language';
import { showToast } from '@/store/toast';

function PriceTag({ amount, currency, days, isCharged }: Price): ReactNode {
  const t = useT();
  const price = amount.toLocaleString(LOCALES[useLanguage()], { style: 'currency', currency });
  return (
    <>
      <Text variant="subheading" className="text-center">
        {t('subscription.price', { price, days })}
      </Text>
      {!isCharged && (
        <Text variant="caption" className="-mt-2 text-center">
          {t('subscription.noCharge')}
        </Text>
      )}
    </>
  );
}

/** Buy and restore, or for a subscriber the way out. */
export function BillingActions(): ReactNode {
  const t = useT();
  const isSubscriber = useIsSubscriber();
  const offer = useSubscriptionOffer();
  const { mutate, isPending, variables } = useBilling();
  const running = isPending ? variables : undefined;

  function buy(): void {
    mutate('buy', { onSuccess: () => showToast(t('subscription.bought')) });
  }

  function restore(): void {
    mutate('restore', {
      onSuccess(restored) {
        if (restored.isSubscriber) showToast(t('subscription.restored'));
        else showToast(t('subscription.nothingToRestore'), 'warning');
      },
    });
  }

  async function cancel(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('subscription.endTitle'),
      message: t('subscription.endMessage'),
      confirmLabel: t('subscription.end'),
      cancelLabel: t('subscription.keep'),
      destructive: true,
    });
    if (isConfirmed) mutate('cancel', { onSuccess: () => showToast(t('subscription.ended')) });
  }

  if (isSubscriber) {
    return (
      <Button
        variant="outline"
        label={t('subscription.end')}
        loading={running === 'cancel'}
        onPress={cancel}
      />
    );
  }
  return (
    <QueryView query={offer} loading={<Spinner />}>
      {(price) => (
        <>
          {price ? <PriceTag {...price} /> : <Notice text={t('subscription.notOnSale')} />}
          {price && (
            <Button label={t('subscription.buy')} loading={running === 'buy'} onPress={buy} />
          )}
          <Button
            variant="ghost"
            size="small"
            label={t('subscription.restore')}
            loading={running === 'restore'}
            onPress={restore}
          />
        </>
      )}
    </QueryView>
  );
}
