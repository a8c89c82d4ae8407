import type { Message, NewMessage, Receipt } from './chat.ts';
import type { Acknowledgement } from './realtime.ts';

/** Carries the sender's name, so that a notification needs no further request. */
export interface LiveMessage extends Message {
  senderName: string;
  /** Show no notification: it is the user's own, or it came during their quiet hours. */
  silent: boolean;
}

export interface ChatServerEvents {
  /** To both participants. It can come twice or not at all: `position` tells which. */
  'message:new': (message: LiveMessage) => void;
  /** The partner's app has received the conversation this far. */
  'message:delivered': (receipt: Receipt) => void;
  /** Its last message, unread count or block changed, or a moderator hid one of its messages. */
  'conversation:updated': (update: { id: string; historyChanged: boolean }) => void;
}

export interface ChatClientEvents {
  /** Acknowledged once stored. Sending the same `id` again gives the stored message. */
  'message:send': (message: NewMessage, reply: (answer: Acknowledgement<Message>) => void) => void;
  'message:delivered': (receipt: Receipt, reply: (answer: Acknowledgement<void>) => void) => void;
}
