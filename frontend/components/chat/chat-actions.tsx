import type { Message } from '@buurtbaken/schemas/chat';
import type { Person } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBlock } from '@/hooks/use-blocks';
import { useMessages } from '@/hooks/use-messages';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';

interface ChatActionsProps {
  conversationId: string;
  partner: Person;
  onFlag(message: Message): void;
}

/** Flag the partner's last message, or block them. */
export function ChatActions({ conversationId, partner, onFlag }: ChatActionsProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const block = useBlock(() => navigation.isFocused() && navigation.popTo('Chats'));
  const last = itemsOf(useMessages(conversationId).data).find(
    ({ senderId }) => senderId === partner.id,
  );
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
      {last && <IconButton icon="flag" label={t('chat.flagLast')} onPress={() => onFlag(last)} />}
      <IconButton
        icon="slash"
        label={t('blocks.blockName', { name })}
        loading={block.isPending}
        onPress={() => void confirmBlock()}
      />
    </>
  );
}
