import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useBilling, useSubscriptionOffer } from '@/hooks/use-subscription';
import { useT } from '@/hooks/use-t';
import { errorText } from '@/lib/error-text';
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

/** The usual error state is too tall for a bar that does not scroll. */
function PriceError({ error, onRetry }: { error: Error; onRetry(): unknown }): ReactNode {
  const t = useT();
  return (
    <>
      <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} className="text-center text-sm">
        {errorText(error)}
      </Text>
      <Button variant="secondary" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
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
  if (offer.data === undefined) {
    return offer.error ? <PriceError error={offer.error} onRetry={offer.refetch} /> : <Spinner />;
  }
  if (offer.data === null) return <Notice text={t('subscription.notOnSale')} />;
  return (
    <>
      <PriceTag {...offer.data} />
      <Button label={t('subscription.buy')} loading={isPending} onPress={buy} />
    </>
  );
}
