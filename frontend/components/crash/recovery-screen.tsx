import type { ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useT } from '@/hooks/use-t';
import { forgetOpeningLink } from '@/services/opening-link';
import { queryClient } from '@/services/query-client';

export function RecoveryScreen({ onRecovered }: { onRecovered(): void }): ReactNode {
  const t = useT();

  /** Leaves behind the two things that would crash it again: cached data and the open link. */
  function restart(): void {
    queryClient.clear();
    forgetOpeningLink();
    onRecovered();
  }

  return (
    <Screen
      title={t('common.appName')}
      footer={<Button icon="refresh-cw" label={t('crash.restart')} onPress={restart} />}
    >
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        text={t('crash.title')}
        hint={t('crash.hint')}
      />
    </Screen>
  );
}
