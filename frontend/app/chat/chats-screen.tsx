import type { ReactNode } from 'react';
import { ConversationCard } from '@/components/chat/conversation-card';
import { Screen } from '@/components/frame/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useConversations } from '@/hooks/use-conversations';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';

export function ChatsScreen(): ReactNode {
  const t = useT();
  const query = useConversations();
  // Someone who opened a conversation and thought better of it should not show up here.
  const written = itemsOf(query.data).filter(({ lastMessage }) => lastMessage !== null);
  return (
    <Screen title={t('chat.title')} scroll={false}>
      <PagedList
        query={query}
        items={written}
        keyOf={({ id }) => id}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={
          <EmptyState icon="message-circle" text={t('chat.empty')} hint={t('chat.emptyHint')} />
        }
      />
    </Screen>
  );
}
