import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { ChatListener } from '@/components/chat/chat-listener';

export const chat: Feature = {
  screens: {
    Chats: {
      path: 'chats',
      screen: lazyScreen(() => import('./chats-screen').then((m) => m.ChatsScreen)),
    },
    Chat: {
      path: 'chats/:id',
      screen: lazyScreen(() => import('./chat-screen').then((m) => m.ChatScreen)),
    },
    BlockedUsers: {
      path: 'blocked',
      screen: lazyScreen(() => import('./blocked-users-screen').then((m) => m.BlockedUsersScreen)),
    },
  },
  Listener: ChatListener,
};
