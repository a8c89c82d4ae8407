import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { publish, room } from '../../core/realtime.ts';

export async function participantsOf(ctx: Context, conversationId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('participants')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** The other participant, or null once erased. To anyone but the two, moderators too, a 404. */
export async function partnerOrRefuse(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<string | null> {
  const ids = await participantsOf(ctx, conversationId);
  if (!ids.includes(userId)) throw notFound('conversation');
  return ids.find((id) => id !== userId) ?? null;
}

/** Tells these users' open apps to read the conversation again. */
export function announceConversation(
  ctx: Context,
  userIds: readonly string[],
  id: string,
  { historyChanged = false } = {},
): void {
  publish(ctx, { to: userIds.map(room.user) }, 'conversation:updated', { id, historyChanged });
}
