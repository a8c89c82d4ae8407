import type { ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { QueueCard } from '@/components/moderation/queue-card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useModerationQueue } from '@/hooks/use-moderation';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';

export function ModerationScreen(): ReactNode {
  const t = useT();
  const query = useModerationQueue();
  return (
    <Screen title={t('moderation.title')} scroll={false}>
      <PagedList
        query={query}
        items={itemsOf(query.data)}
        keyOf={({ targetType, targetId }) => `${targetType}:${targetId}`}
        renderItem={(item) => <QueueCard item={item} />}
        empty={<EmptyState icon="shield" tone="success" text={t('moderation.empty')} />}
      />
    </Screen>
  );
}
