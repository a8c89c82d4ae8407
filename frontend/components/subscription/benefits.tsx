import { ACTIVE_EVENT_LIMIT, ALERT_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { ReactNode } from 'react';
import { Fact } from '@/components/events/fact';
import { RowGroup } from '@/components/ui/rows';
import { useT } from '@/hooks/use-t';

export function Benefits(): ReactNode {
  const t = useT();
  return (
    <RowGroup>
      <Fact
        icon="calendar"
        tone="pink"
        text={t('subscription.events', { limit: ACTIVE_EVENT_LIMIT.subscriber })}
        detail={t('subscription.insteadOf', { free: ACTIVE_EVENT_LIMIT.free })}
      />
      <Fact
        icon="eye-off"
        tone="teal"
        text={t('subscription.noAds')}
        detail={t('subscription.noAdsDetail')}
      />
      <Fact
        icon="bell"
        tone="warning"
        text={t('subscription.radius', { kilometers: ALERT_RADIUS_METERS.subscriber / 1000 })}
        detail={t('subscription.insteadOf', { free: `${ALERT_RADIUS_METERS.free / 1000} km` })}
      />
      <Fact
        icon="star"
        tone="violet"
        text={t('subscription.badge')}
        detail={t('subscription.badgeDetail')}
      />
    </RowGroup>
  );
}
