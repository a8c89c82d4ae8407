import type { Conversation } from '@buurtbaken/schemas/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView, StaleNotice } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useMessages, useReadMark } from '@/hooks/use-messages';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { chatRows, type ChatRow } from '@/lib/chat-rows';
import { discard, post } from '@/services/chat/outbox';
import { useOutbox } from '@/store/chat';
import { OwnBubble, PartnerBubble } from './message-bubble';

const CONTENT_STYLE = { paddingHorizontal: 12, paddingVertical: 6 };
const KEEP_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  conversation: Conversation;
  onFlag(message: ChatRow): void;
}

export function MessageList({ conversation, onFlag }: MessageListProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id: myId } = useMe();
  const { attempt } = useWriteGuard();
  const { id: conversationId, deliveredPosition } = conversation;
  const query = useMessages(conversationId);
  const outgoing = useOutbox((outbox) => outbox.outgoing).filter(
    (message) => message.conversationId === conversationId,
  );
  const history = itemsOf(query.data);
  const rows = chatRows({ myId, history, outgoing, deliveredPosition });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useReadMark(conversation, history[0]?.position);

  // What the user sends comes into view, however far up they had scrolled.
  const list = useRef<FlashListRef<ChatRow>>(null);
  const lastOutgoingId = outgoing.at(-1)?.id;
  useEffect(() => {
    if (lastOutgoingId) list.current?.scrollToEnd({ animated: false });
  }, [lastOutgoingId]);

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    const { id, text, createdAt, delivery } = row;
    return (
      <View className="gap-2 py-1">
        {row.startsDay && createdAt && (
          <Text variant="meta" className="pt-2 text-center">
            {format.day(createdAt, 'long')}
          </Text>
        )}
        {delivery ? (
          <OwnBubble
            row={row}
            delivery={delivery}
            onRetry={() => attempt(() => post(useOutbox, { id, conversationId, text }))}
            onDiscard={() => discard(useOutbox, id)}
          />
        ) : (
          <PartnerBubble
            row={row}
            isSelected={selectedId === id}
            onPress={() => setSelectedId(selectedId === id ? null : id)}
            onFlag={() => onFlag(row)}
          />
        )}
      </View>
    );
  }

  if (rows.length === 0 || query.data === undefined) {
    return (
      <ScrollView contentContainerClassName="p-3">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="message-circle"
              text={t('chat.noMessages')}
              hint={t('chat.noMessagesHint')}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <>
      <StaleNotice query={query} className="mx-3 mt-2" />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        maintainVisibleContentPosition={KEEP_AT_BOTTOM}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          query.hasNextPage ? (
            <Button
              variant="ghost"
              label={t('chat.earlier')}
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage({ cancelRefetch: false })}
            />
          ) : null
        }
      />
    </>
  );
}
