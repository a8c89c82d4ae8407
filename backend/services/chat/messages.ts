import { position } from '@buurtbaken/schemas/chat';
import type { Message, MessageQuery } from '@buurtbaken/schemas/chat';
import type { List } from '@buurtbaken/schemas/common';
import { sql } from 'kysely';
import type { RawBuilder, Selectable, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { readCursor, toPage } from '../../core/paging.ts';
import type { MessagesTable } from '../../core/tables/chat.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { partnerOrRefuse } from './participants.ts';

export type MessageRow = Selectable<MessagesTable>;

/** Which rows of `messages` a participant sees. A moderator sees no more than anyone else. */
export function messageIsShownTo(viewer: Viewer): RawBuilder<SqlBool> {
  return sql`(messages.author_id = ${viewer.id} or ${isListedFor(viewer, 'messages')})`;
}

export function presentMessage(
  row: Omit<MessageRow, 'createdAt'> & { createdAt: Date | string },
): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.authorId,
    position: row.position,
    text: row.text,
    moderation: row.visibility,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export async function listMessages(
  ctx: Context,
  viewer: Viewer,
  conversationId: string,
  { cursor, limit, after }: MessageQuery,
): Promise<List<Message>> {
  await partnerOrRefuse(ctx, viewer.id, conversationId);
  const isCatchingUp = after !== undefined;
  const from = readCursor(position, cursor) ?? after;
  const shown = ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where(messageIsShownTo(viewer));
  const rest = from === undefined ? shown : shown.where('position', isCatchingUp ? '>' : '<', from);
  const rows = await rest
    .orderBy('position', isCatchingUp ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position, presentMessage);
}

export async function openMessage(ctx: Context, viewer: Viewer, id: string): Promise<MessageRow> {
  const row = await ctx.db
    .selectFrom('messages')
    .innerJoin('participants', 'participants.conversationId', 'messages.conversationId')
    .selectAll('messages')
    .where('messages.id', '=', id)
    .where('participants.userId', '=', viewer.id)
    .where(messageIsShownTo(viewer))
    .executeTakeFirst();
  if (!row) throw notFound('message');
  return row;
}
