import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeleteHelpPost } from '@/hooks/use-help-posts';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';

export function DeleteHelpButton({ id }: { id: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const deletion = useDeleteHelpPost(id, () => navigation.isFocused() && navigation.goBack());

  async function confirm(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('help.confirmDelete.title'),
      message: t('help.confirmDelete.text'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon="trash-2"
      label={t('help.delete')}
      loading={deletion.isPending}
      onPress={() => void confirm()}
    />
  );
}
