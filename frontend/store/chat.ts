import type { Outgoing } from '@/services/chat/outbox';
import { createUserStore } from './create-user-store';

export const useOutbox = createUserStore<{ outgoing: Outgoing[] }>('outbox', { outgoing: [] });

/** What was typed and not sent, by conversation. */
export const useChatDrafts = createUserStore<Record<string, string>>('chat-drafts', {});
