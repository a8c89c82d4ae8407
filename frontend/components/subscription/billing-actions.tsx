import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Spinner } from '@/components/ui/spinner';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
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
      <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} variant="subheading" className="text-center">
        {t('subscription.price', { price, days })}
      </Text>
      {!isCharged && (
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          variant="caption"
          className="-mt-2 text-center"
        >
          {t('subscription.noCharge')}
        </Text>
      )}
    </>
  );
}

/** The price and the way to buy, or for a subscriber the way out. */
export function BillingActions(): ReactNode {
  const t = useT();
  const isSubscriber = useIsSubscriber();
  const navigation = useAppNavigation();
  const offer = useSubscriptionOffer();
  const { mutate, isPending, isSuccess } = useBilling();

  function buy(): void {
    mutate('buy', { onSuccess: () => showToast(t('subscription.bought')) });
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

  // Right after a purchase, the same spot must not offer to end it.
  if (isSubscriber && isSuccess) {
    return <Button label={t('common.continue')} onPress={() => navigation.goBack()} />;
  }
  if (isSubscriber) {
    return (
      <Button
        variant="outline"
        label={t('subscription.end')}
        loading={isPending}
        onPress={cancel}
      />
    );
  }
  return (
    <QueryView query={offer} loading={<Spinner />}>
      {(price) => (
        <>
          {price ? <PriceTag {...price} /> : <Notice text={t('subscription.notOnSale')} />}
          {price && <Button label={t('subscription.buy')} loading={isPending} onPress={buy} />}
        </>
      )}
    </QueryView>
  );
}
