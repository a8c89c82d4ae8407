import { erasureTime } from '@buurtbaken/schemas/privacy';
import type { ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCancelDeletion } from '@/hooks/use-cancel-deletion';
import { useFormat } from '@/hooks/use-format';
import { useSignOut } from '@/hooks/use-sign-in';
import { useT } from '@/hooks/use-t';

/** Stands in for the app when someone signs in whose data is about to be erased. */
export function DeletionOffer({ requestedAt }: { requestedAt: string }): ReactNode {
  const t = useT();
  const date = useFormat().date(erasureTime(requestedAt), 'full');
  const cancel = useCancelDeletion();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <Button
            label={t('privacy.offer.keep')}
            loading={cancel.isPending}
            onPress={() => cancel.mutate()}
          />
          <Button
            variant="outline"
            label={t('privacy.offer.leave')}
            onPress={() => signOut.mutate('here')}
          />
        </>
      }
    >
      <EmptyState
        icon="clock"
        tone="warning"
        text={t('privacy.offer.title', { date })}
        hint={t('privacy.offer.text')}
      />
    </Screen>
  );
}
