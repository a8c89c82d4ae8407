import type { Person } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { FlagSheet } from '@/components/moderation/flag-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBlock } from '@/hooks/use-blocks';
import { useMessages } from '@/hooks/use-messages';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { askConfirmation } from '@/store/confirmation';

interface ChatActionsProps {
  conversationId: string;
  partner: Person;
}

/** Flag the partner's last message, or block them. */
export function ChatActions({ conversationId, partner }: ChatActionsProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const block = useBlock(() => navigation.isFocused() && navigation.popTo('Chats'));
  const { attempt } = useWriteGuard();
  const last = itemsOf(useMessages(conversationId).data).find(
    ({ senderId }) => senderId === partner.id,
  );
  // Held apart from `last`, so that a newer message cannot take its place in the open form.
  const [flagged, setFlagged] = useState<typeof last>();
  const name = partner.displayName;

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      destructive: true,
    });
    if (isConfirmed) block.mutate(partner);
  }

  return (
    <>
      {last && (
        <IconButton
          icon="flag"
          label={t('chat.flagLast')}
          onPress={() => attempt(() => setFlagged(last))}
        />
      )}
      <IconButton
        icon="slash"
        label={t('blocks.blockName', { name })}
        loading={block.isPending}
        onPress={() => void confirmBlock()}
      />
      {flagged && (
        <FlagSheet
          targetType="message"
          targetId={flagged.id}
          quote={flagged.text}
          onClose={() => setFlagged(undefined)}
        />
      )}
    </>
  );
}
