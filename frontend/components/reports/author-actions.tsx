import type { Report } from '@buurtbaken/schemas/reports';
import { useState, type ReactNode } from 'react';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { deleteReport } from '@/services/report-actions';
import { askConfirmation } from '@/store/confirmation';
import { showError, showToast } from '@/store/toast';
import { FollowUpSheet, type FollowUp } from './follow-up-sheet';

export function AuthorActions({ report: { id, status } }: { report: Report }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { attempt } = useWriteGuard();
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);

  async function remove(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('report.deleteTitle'),
      message: t('report.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteReport(id);
    showToast(t('report.deleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <RowGroup>
        {status === 'active' && (
          <MenuRow
            icon="check-circle"
            tone="success"
            label={t('report.resolve')}
            onPress={() => attempt(() => setFollowUp('resolution'))}
          />
        )}
        {status === 'active' && (
          <MenuRow
            icon="message-square"
            tone="warning"
            label={t('report.update.title')}
            onPress={() => attempt(() => setFollowUp('update'))}
          />
        )}
        {status !== 'hidden' && (
          <MenuRow
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => attempt(() => navigation.navigate('EditReport', { id }))}
          />
        )}
        <MenuRow
          icon="trash-2"
          tone="danger"
          trailing={null}
          label={t('common.delete')}
          onPress={() => void remove().catch(showError)}
        />
      </RowGroup>
      {followUp && (
        <FollowUpSheet type={followUp} reportId={id} onClose={() => setFollowUp(null)} />
      )}
    </>
  );
}
