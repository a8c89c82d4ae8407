import type { Conversation } from '@buurtbaken/schemas/chat';
import type { List, PageQuery } from '@buurtbaken/schemas/common';
import { sql } from 'kysely';
import type { InferResult, RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { newestFirst } from '../../core/paging.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { messageIsShownTo, presentMessage } from './messages.ts';
import type { MessageRow } from './messages.ts';

function titleIn(table: 'reports' | 'helpPosts', viewer: Viewer): RawBuilder<string | null> {
  return sql`(
    select post.title from ${sql.table(table)} post
    where post.id = conversations.context_id and (${isListedFor(viewer, 'post')}
      or (post.author_id = ${viewer.id} and post.visibility <> 'deleted')))`;
}

/** Which rows of `messages` the participant `me` has yet to read. */
function isUnread(viewer: Viewer): RawBuilder<SqlBool> {
  return sql`messages.conversation_id = me.conversation_id and messages.position > me.read_position
    and messages.author_id <> me.user_id and ${isListedFor(viewer, 'messages')}`;
}

function selectConversations(ctx: Context, viewer: Viewer) {
  return ctx.db
    .selectFrom('participants as me')
    .innerJoin('conversations', 'conversations.id', 'me.conversationId')
    .leftJoin('participants as other', (join) =>
      join
        .onRef('other.conversationId', '=', 'me.conversationId')
        .onRef('other.userId', '<>', 'me.userId'),
    )
    .where('me.userId', '=', viewer.id)
    .selectAll('conversations')
    .select([
      'other.deliveredPosition',
      selectPerson(ctx, 'other.userId').as('partner'),
      sql<string | null>`case conversations.context_type
        when 'report' then ${titleIn('reports', viewer)}
        else ${titleIn('helpPosts', viewer)} end`.as('contextTitle'),
      sql<number>`(select count(*) from messages where ${isUnread(viewer)})`.as('unreadCount'),
      sql<(Omit<MessageRow, 'createdAt'> & { createdAt: string }) | null>`(
        select json_build_object('id', id, 'conversationId', conversation_id, 'authorId', author_id,
          'position', position, 'text', text, 'visibility', visibility, 'createdAt', created_at)
        from messages
        where messages.conversation_id = conversations.id and ${messageIsShownTo(viewer)}
        order by position desc limit 1)`.as('lastMessage'),
    ]);
}

type ConversationRow = InferResult<ReturnType<typeof selectConversations>>[number];

function presentConversation(ctx: Context, viewer: Viewer, row: ConversationRow): Conversation {
  const { partner, lastMessage } = row;
  return {
    id: row.id,
    contextType: row.contextType,
    contextId: row.contextId,
    contextTitle: row.contextTitle,
    participantIds: partner ? [viewer.id, partner.id].sort() : [viewer.id],
    partner: presentPerson(ctx, partner),
    blockedByMe: partner !== null && viewer.blockedIds.includes(partner.id),
    deliveredPosition: row.deliveredPosition ?? row.lastPosition,
    unreadCount: row.unreadCount,
    lastMessage: lastMessage && presentMessage(lastMessage),
    lastMessageAt: row.lastMessageAt.toISOString(),
  };
}

export function listConversations(
  ctx: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<List<Conversation>> {
  const listed = selectConversations(ctx, viewer).where(
    sql<boolean>`(other.user_id = any(${viewer.blockedIds}::uuid[])) is not true`,
  );
  return newestFirst(listed, 'lastMessageAt', page, (row) => presentConversation(ctx, viewer, row));
}

export async function readConversation(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Conversation> {
  const row = await selectConversations(ctx, viewer).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('conversation');
  return presentConversation(ctx, viewer, row);
}

export function countUnreadMessages(ctx: Context, viewer: Viewer): Promise<{ count: number }> {
  return ctx.db
    .selectFrom('participants as me')
    .innerJoin('messages', (join) => join.on(isUnread(viewer)))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('me.userId', '=', viewer.id)
    .executeTakeFirstOrThrow();
}
