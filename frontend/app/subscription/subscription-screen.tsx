import type { ReactNode } from 'react';
import { ArtCard } from '@/components/events/art-card';
import { Screen } from '@/components/frame/screen';
import { Benefits } from '@/components/subscription/benefits';
import { BillingActions } from '@/components/subscription/billing-actions';
import { RestoreButton } from '@/components/subscription/restore-button';
import { useFormat } from '@/hooks/use-format';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';

export function SubscriptionScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const isSubscriber = useIsSubscriber();
  const { subscriptionExpiresAt: expiresAt } = useMe();
  const term = expiresAt && t('subscription.activeUntil', { date: format.date(expiresAt, 'full') });
  return (
    <Screen title={t('subscription.title')} footer={<BillingActions />}>
      <ArtCard
        scene="volunteering"
        title={t(isSubscriber ? 'subscription.active' : 'subscription.pitch')}
        text={isSubscriber ? term : t('subscription.pitchDetail')}
      />
      <Benefits />
      <RestoreButton />
    </Screen>
  );
}
