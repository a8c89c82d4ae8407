import * as z from 'zod';
import { id, list, moderationState, pageQuery } from './common.ts';
import { MESSAGE_LENGTH } from './limits.ts';
import { paragraph } from './text.ts';
import { person } from './users.ts';

export const MESSAGES_PER_MINUTE = 300;
export const CONVERSATION_OPENINGS_PER_HOUR = 60;

/** A message's place in its conversation: 1 for the first, then one more for each. */
export const position = z.int32().min(0);

const contextType = z.enum(['report', 'help']);
export type ContextType = z.infer<typeof contextType>;

const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  position: z.number(),
  text: z.string(),
  moderation: moderationState,
  createdAt: z.string(),
});
export type Message = z.infer<typeof message>;

export const messages = list(message);

/** Newest first. With `after`, the messages past that position, oldest first. */
export const messageQuery = pageQuery.extend({
  after: z.coerce.number().pipe(position).optional(),
});
export type MessageQuery = z.infer<typeof messageQuery>;

export const newMessage = z.object({
  id: id.optional(),
  conversationId: id,
  text: paragraph(MESSAGE_LENGTH),
});
export type NewMessage = z.infer<typeof newMessage>;

/** Covers every message up to and including `position`. */
export const receipt = z.object({ conversationId: id, position });
export type Receipt = z.infer<typeof receipt>;

export const readMark = receipt.pick({ position: true });

export const conversation = z.object({
  id: z.string(),
  contextType,
  contextId: z.string(),
  /** Null once the post is deleted or hidden. The conversation goes on without it. */
  contextTitle: z.string().nullable(),
  participantIds: z.array(z.string()),
  /** The other participant. */
  partner: person.nullable(),
  blockedByMe: z.boolean(),
  /** How far the partner's app has received the conversation. */
  deliveredPosition: z.number(),
  unreadCount: z.number(),
  lastMessage: message.nullable(),
  lastMessageAt: z.string(),
});
export type Conversation = z.infer<typeof conversation>;

export const conversations = list(conversation);

export const newConversation = z.object({ id: id.optional(), contextType, contextId: id });
export type NewConversation = z.infer<typeof newConversation>;

export const unreadMessages = z.object({ count: z.number() });
