import type { ReactNode } from 'react';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';

interface FabProps {
  label: string;
  onPress(): void;
  className?: string;
}

/** The "+" of a tab. While offline or suspended it looks disabled, and a tap says why. */
export function Fab({ label, onPress, className }: FabProps): ReactNode {
  const { canWrite, attempt } = useWriteGuard();
  return (
    <Tap
      aria-label={label}
      onPress={() => attempt(onPress)}
      className={cn(
        'absolute bottom-4 right-4 h-[60px] w-[60px] items-center justify-center rounded-[20px] shadow-lg shadow-scrim/30',
        canWrite ? 'bg-primary' : 'bg-border',
        className,
      )}
    >
      <Icon icon="plus" size={28} tone={canWrite ? 'onPrimary' : 'muted'} />
    </Tap>
  );
}
