import { useEffect } from 'react';
import { useMe } from '@/hooks/use-me';
import { chatTransport } from '@/services/chat/connection';
import { runLiveChat } from '@/services/chat/live-chat';

export function ChatListener(): null {
  const { id } = useMe();
  useEffect(() => runLiveChat(chatTransport, id), [id]);
  return null;
}
