import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnreadMessageCount } from '@/hooks/use-conversations';
import { useT } from '@/hooks/use-t';

export function ChatHeaderButton(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const unread = useUnreadMessageCount();
  return (
    <IconButton
      icon="message-circle"
      label={t('chat.title')}
      unread={unread}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
