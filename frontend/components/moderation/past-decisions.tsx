import { EVIDENCE_DAYS, type PastDecision } from '@buurtbaken/schemas/moderation';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePastDecisions, useUndoDecision } from '@/hooks/use-moderation';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { ActionButtons } from './action-buttons';
import { FlaggedCard } from './flagged-card';

function DecisionCard({ decision }: { decision: PastDecision }): ReactNode {
  const t = useT();
  const format = useFormat();
  const undo = useUndoDecision(decision.id);
  const name = decision.moderator?.displayName ?? t('common.formerResident');
  const verdict = t(`moderation.decidedBy.${decision.action}`, { name });
  return (
    <FlaggedCard item={{ ...decision, versions: [decision.version] }}>
      <Text variant="label" className="text-sm">
        {`${verdict} · ${format.relative(decision.createdAt)}`}
      </Text>
      <ActionButtons
        actions={decision.undoable}
        author={decision.author}
        pending={undo.isPending && undo.variables}
        onConfirmed={(action) => undo.mutate(action)}
      />
    </FlaggedCard>
  );
}

export function PastDecisions(): ReactNode {
  const t = useT();
  const query = usePastDecisions();
  return (
    <PagedList
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(decision) => <DecisionCard key={decision.id} decision={decision} />}
      empty={
        <EmptyState
          icon="shield"
          tone="neutral"
          text={t('moderation.noDecisions', { days: EVIDENCE_DAYS })}
        />
      }
    />
  );
}
