import type { Target } from '@buurtbaken/schemas/moderation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { FlagSheet } from './flag-sheet';

/** For content of others. Nobody can flag their own. */
export function FlagButton({ targetType, targetId }: Target): ReactNode {
  const t = useT();
  const { canWrite, attempt } = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="flag"
        variant="ghost"
        label={t('moderation.flag')}
        dimmed={!canWrite}
        onPress={() => attempt(() => setIsOpen(true))}
      />
      {isOpen && (
        <FlagSheet targetType={targetType} targetId={targetId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
