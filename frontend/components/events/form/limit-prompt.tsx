import { ACTIVE_EVENT_LIMIT } from '@buurtbaken/schemas/limits';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useT } from '@/hooks/use-t';
import { ArtCard } from '../art-card';

/** The upgrade prompt. `onLeave` closes the sheet that it may be in. */
export function LimitPrompt({ onLeave }: { onLeave?(): void }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isSubscriber = useIsSubscriber();

  function leave(go: () => void): void {
    onLeave?.();
    go();
  }

  return (
    <ArtCard
      scene="market"
      title={t('events.limit.title')}
      text={t(isSubscriber ? 'events.limit.subscriber' : 'events.limit.free', ACTIVE_EVENT_LIMIT)}
    >
      {!isSubscriber && (
        <Button
          icon="star"
          label={t('events.limit.upgrade')}
          onPress={() => leave(() => navigation.push('Subscription'))}
        />
      )}
      <Button
        variant="secondary"
        label={t('events.limit.manage')}
        onPress={() => leave(() => navigation.push('MyEvents', { view: 'organizing' }))}
      />
    </ArtCard>
  );
}
