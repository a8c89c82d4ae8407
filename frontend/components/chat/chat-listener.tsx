import { useEffect } from 'react';
import { useMe } from '@/hooks/use-me';
import { useSocketEvent } from '@/hooks/use-socket';
import { applyBlockChange } from '@/services/blocking';
import { forgetContext } from '@/services/chat/cache';
import { chatTransport } from '@/services/chat/connection';
import { runLiveChat } from '@/services/chat/live-chat';

export function ChatListener(): null {
  const { id } = useMe();
  useEffect(() => runLiveChat(chatTransport, id), [id]);
  useSocketEvent('report:removed', forgetContext);
  useSocketEvent('help:changed', forgetContext);
  useSocketEvent('blocks:changed', applyBlockChange);
  return null;
}
