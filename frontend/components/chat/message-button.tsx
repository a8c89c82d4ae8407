import type { ContextType } from '@buurtbaken/schemas/chat';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStartConversation } from '@/hooks/use-conversations';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { useChatDrafts } from '@/store/chat';

interface MessageButtonProps extends Omit<ButtonProps, 'onPress'> {
  contextType: ContextType;
  contextId: string;
  /** A first line, ready to be changed or sent, for a conversation that is still empty. */
  opener?: string;
  onError?(error: Error): void;
}

/** Opens the user's conversation with the author of a post. */
export function MessageButton({
  contextType,
  contextId,
  opener,
  onError,
  ...button
}: MessageButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const { canWrite, attempt } = useWriteGuard();
  const start = useStartConversation();

  function open(): void {
    start.mutate(
      { contextType, contextId },
      {
        onSuccess({ id, lastMessage }) {
          if (opener && !lastMessage)
            useChatDrafts.setState((drafts) => ({ [id]: drafts[id] || opener }));
          navigation.navigate('Chat', { id });
        },
        onError,
      },
    );
  }

  return (
    <Button
      icon="message-circle"
      variant="secondary"
      dimmed={!canWrite}
      loading={start.isPending}
      onPress={() => attempt(open)}
      {...button}
    />
  );
}
