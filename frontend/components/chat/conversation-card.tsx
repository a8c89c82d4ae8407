import type { Conversation } from '@buurtbaken/schemas/chat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Pill } from '@/components/ui/pill';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CONTEXT_ICONS } from './context-icons';

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, partner, contextType, contextTitle, lastMessage, unreadCount } = conversation;
  const text = lastMessage?.text ?? '';

  return (
    <Tap
      onPress={() => navigation.navigate('Chat', { id })}
      className={cn(CARD_CLASSES, 'flex-row items-start gap-3 p-3.5')}
    >
      <Avatar person={partner} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PersonName person={partner} variant="subheading" numberOfLines={2} />
          <Text variant="meta">{format.relative(conversation.lastMessageAt)}</Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={CONTEXT_ICONS[contextType]} size={14} tone="muted" />
          <Text variant="meta" numberOfLines={1} className="flex-1">
            {contextTitle ?? t(`chat.gone.${contextType}`)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            numberOfLines={2}
            className={cn(
              'grow basis-32 text-sm',
              unreadCount > 0 && 'font-semibold text-foreground',
            )}
          >
            {lastMessage?.senderId === partner?.id ? text : t('chat.fromMe', { text })}
          </Text>
          {unreadCount > 0 && (
            <Pill tone="primary" label={t('chat.unread', { count: unreadCount })} />
          )}
        </View>
      </View>
    </Tap>
  );
}
