import type { Receipt } from '@buurtbaken/schemas/chat';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { publish, room } from '../../core/realtime.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { announceConversation, partnerOrRefuse } from './participants.ts';

/** A mark only moves forward, and never past the last message. Returns where it now stands. */
async function advance(
  ctx: Context,
  viewer: Viewer,
  mark: 'deliveredPosition' | 'readPosition',
  { conversationId, position }: Receipt,
): Promise<number> {
  const last = sql`(select last_position from conversations where id = ${conversationId})`;
  const marks = await ctx.db
    .updateTable('participants')
    .set(mark, sql<number>`greatest(${sql.ref(mark)}, least(${position}::int, ${last}))`)
    .where((eb) => eb.and({ conversationId, userId: viewer.id }))
    .returning(['deliveredPosition', 'readPosition'])
    .executeTakeFirstOrThrow();
  return marks[mark];
}

export async function markDelivered(ctx: Context, viewer: Viewer, receipt: Receipt): Promise<void> {
  const partnerId = await partnerOrRefuse(ctx, viewer.id, receipt.conversationId);
  const position = await advance(ctx, viewer, 'deliveredPosition', receipt);
  if (partnerId === null || viewer.blockedIds.includes(partnerId)) return;
  publish(ctx, { to: [room.user(partnerId)] }, 'message:delivered', { ...receipt, position });
}

/** Clears the unread count. The partner learns only that the messages were delivered. */
export async function markRead(ctx: Context, viewer: Viewer, receipt: Receipt): Promise<void> {
  await markDelivered(ctx, viewer, receipt);
  await advance(ctx, viewer, 'readPosition', receipt);
  announceConversation(ctx, [viewer.id], receipt.conversationId);
}
