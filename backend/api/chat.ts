import {
  conversation,
  CONVERSATION_OPENINGS_PER_HOUR,
  conversations,
  messageQuery,
  messages,
  MESSAGES_PER_MINUTE,
  newConversation,
  readMark,
  unreadMessages,
} from '@buurtbaken/schemas/chat';
import { idParams, pageQuery } from '@buurtbaken/schemas/common';
import { HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import {
  countUnreadMessages,
  listConversations,
  readConversation,
} from '../services/chat/conversations.ts';
import { listMessages } from '../services/chat/messages.ts';
import { markRead } from '../services/chat/receipts.ts';
import { startConversation } from '../services/chat/starting.ts';
import type { Routes } from './route.ts';

export const chatRoutes: Routes = (api, ctx) => {
  api.get(
    '/conversations',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'My conversations, by their last message',
        querystring: pageQuery,
        response: { 200: conversations },
      },
    },
    ({ resident, query }) => listConversations(ctx, resident, query),
  );

  api.get(
    '/conversations/unread',
    {
      config: { access: 'resident' },
      schema: { summary: 'How many messages I have not read', response: { 200: unreadMessages } },
    },
    ({ resident }) => countUnreadMessages(ctx, resident),
  );

  api.post(
    '/conversations',
    {
      config: {
        access: 'poster',
        rate: { max: CONVERSATION_OPENINGS_PER_HOUR, windowMs: HOUR_MS },
      },
      schema: {
        summary: 'Open my conversation with the author of a post',
        body: newConversation,
        response: { 201: conversation },
      },
    },
    async ({ resident, body }, reply) =>
      reply.code(201).send(await startConversation(ctx, resident, body)),
  );

  api.get(
    '/conversations/:id',
    {
      config: { access: 'resident' },
      schema: { summary: 'A conversation', params: idParams, response: { 200: conversation } },
    },
    ({ resident, params }) => readConversation(ctx, resident, params.id),
  );

  api.get(
    '/conversations/:id/messages',
    {
      config: { access: 'resident' },
      schema: {
        summary: 'Its messages, newest first; with `after`, those past that position, oldest first',
        params: idParams,
        querystring: messageQuery,
        response: { 200: messages },
      },
    },
    ({ resident, params, query }) => listMessages(ctx, resident, params.id, query),
  );

  api.post(
    '/conversations/:id/read',
    {
      config: { access: 'resident', rate: { max: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS } },
      schema: { summary: 'Mark it read up to a position', params: idParams, body: readMark },
    },
    async ({ resident, params, body }, reply) =>
      reply.code(204).send(await markRead(ctx, resident, { conversationId: params.id, ...body })),
  );
};
