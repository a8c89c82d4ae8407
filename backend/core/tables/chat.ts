import type { ContextType } from '@buurtbaken/schemas/chat';
import type { ModerationState } from '@buurtbaken/schemas/common';
import type { Generated } from 'kysely';

interface ConversationsTable {
  id: Generated<string>;
  contextType: ContextType;
  contextId: string;
  /** The other participant is the post's author, so this and the post name the pair. */
  starterId: string | null;
  lastPosition: Generated<number>;
  /** Until the first message, when the conversation was opened. */
  lastMessageAt: Date;
}

interface ParticipantsTable {
  conversationId: string;
  userId: string;
  deliveredPosition: Generated<number>;
  readPosition: Generated<number>;
}

export interface MessagesTable {
  id: Generated<string>;
  conversationId: string;
  authorId: string;
  position: number;
  text: string;
  visibility: Generated<ModerationState>;
  createdAt: Date;
}

export interface ChatTables {
  conversations: ConversationsTable;
  participants: ParticipantsTable;
  messages: MessagesTable;
}
