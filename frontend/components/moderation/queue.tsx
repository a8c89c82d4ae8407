import type { QueueItem } from '@buurtbaken/schemas/moderation';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { useDecide, useModerationQueue } from '@/hooks/use-moderation';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { newId } from '@/lib/uuid';
import { ActionButtons } from './action-buttons';
import { FlaggedCard } from './flagged-card';

function QueueCard({ item }: { item: QueueItem }): ReactNode {
  const t = useT();
  const decide = useDecide();
  const { targetType, targetId, author } = item;
  return (
    <FlaggedCard item={item}>
      {item.editedSince && <Notice text={t('moderation.editedSince')} />}
      <ActionButtons
        actions={author ? ['dismiss', 'hide', 'suspend'] : ['dismiss', 'hide']}
        author={author}
        pending={decide.isPending && decide.variables.action}
        onConfirmed={(action) => decide.mutate({ id: newId(), targetType, targetId, action })}
      />
    </FlaggedCard>
  );
}

export function Queue(): ReactNode {
  const t = useT();
  const query = useModerationQueue();
  return (
    <PagedList
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ targetType, targetId }) => `${targetType}:${targetId}`}
      renderItem={(item) => <QueueCard key={item.targetId} item={item} />}
      empty={<EmptyState icon="shield" tone="success" text={t('moderation.empty')} />}
    />
  );
}
