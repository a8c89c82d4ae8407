import type { Person } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useUnblock } from '@/hooks/use-blocks';
import { useT } from '@/hooks/use-t';

export function UnblockButton({ person }: { person: Person }): ReactNode {
  const t = useT();
  const unblock = useUnblock();
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('blocks.unblock')}
      aria-label={t('blocks.unblockName', { name: person.displayName })}
      loading={unblock.isPending}
      onPress={() => unblock.mutate(person)}
    />
  );
}
