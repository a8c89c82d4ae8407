import { MESSAGES_PER_MINUTE, newMessage, receipt } from '@buurtbaken/schemas/chat';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { markDelivered } from '../services/chat/receipts.ts';
import { sendMessage } from '../services/chat/sending.ts';
import type { Rate } from './route.ts';
import { socketEvent } from './socket-event.ts';
import type { SocketEvent } from './socket-event.ts';

const rate: Rate = { max: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS };

export const chatSocketEvents: readonly SocketEvent[] = [
  socketEvent({ name: 'message:send', access: 'poster', rate, schema: newMessage }, sendMessage),
  socketEvent(
    { name: 'message:delivered', access: 'resident', rate, schema: receipt },
    markDelivered,
  ),
];
