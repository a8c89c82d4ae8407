import type { Conversation, Message } from '@buurtbaken/schemas/chat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChatActions } from '@/components/chat/chat-actions';
import { Composer } from '@/components/chat/composer';
import { ContextHeader } from '@/components/chat/context-header';
import { MessageList } from '@/components/chat/message-list';
import { UnblockButton } from '@/components/chat/unblock-button';
import { Screen } from '@/components/frame/screen';
import { FlagSheet } from '@/components/moderation/flag-sheet';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useConversation } from '@/hooks/use-conversations';
import { useIsChatConnected } from '@/hooks/use-messages';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import type { ScreenProps } from '@/lib/routes';

type Flagged = Pick<Message, 'id' | 'text'>;

function Footer({
  conversation: { id, partner, blockedByMe },
}: {
  conversation: Conversation;
}): ReactNode {
  const t = useT();
  if (!partner) return <Text className="text-center">{t('chat.partnerLeft')}</Text>;
  if (!blockedByMe) return <Composer conversationId={id} />;
  return (
    <>
      <Text className="text-center">{t('blocks.blocked', { name: partner.displayName })}</Text>
      <UnblockButton person={partner} />
    </>
  );
}

function ReconnectingNotice(): ReactNode {
  const t = useT();
  if (useIsChatConnected()) return null;
  return <Notice pinned tone="warning" icon="refresh-cw" title={t('chat.reconnecting')} />;
}

function Chat({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useT();
  const { attempt } = useWriteGuard();
  // Held here, so that newer messages can neither close the open form nor take its place in it.
  const [flagged, setFlagged] = useState<Flagged>();
  const flag = (message: Flagged): void => attempt(() => setFlagged(message));
  const { id, partner, blockedByMe } = conversation;
  return (
    <Screen
      scroll={false}
      title={partner?.displayName ?? t('common.formerResident')}
      actions={
        partner &&
        !blockedByMe && <ChatActions conversationId={id} partner={partner} onFlag={flag} />
      }
      footer={<Footer conversation={conversation} />}
    >
      <View className="gap-2 px-3 pb-1 pt-2">
        <ContextHeader conversation={conversation} />
        <ReconnectingNotice />
      </View>
      <MessageList conversation={conversation} onFlag={flag} />
      {flagged && (
        <FlagSheet
          targetType="message"
          targetId={flagged.id}
          quote={flagged.text}
          onClose={() => setFlagged(undefined)}
        />
      )}
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const t = useT();
  const query = useConversation(route.params.id);
  if (query.data) return <Chat key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('chat.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
