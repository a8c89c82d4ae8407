import type { Conversation, NewConversation } from '@buurtbaken/schemas/chat';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, Refusal } from '../../core/errors.ts';
import { lockUser } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isBlockBetween } from '../blocks/blocks.ts';
import { openHelpPost } from '../help/posts.ts';
import { openReport } from '../reports/access.ts';
import { readConversation } from './conversations.ts';
import { unreachable } from './sending.ts';

async function authorToAddress(
  tx: Context,
  resident: Resident,
  { contextType, contextId }: NewConversation,
): Promise<string> {
  const post = await (contextType === 'report' ? openReport : openHelpPost)(
    tx,
    resident,
    contextId,
  );
  const { authorId } = post;
  if (authorId === resident.id) throw new Refusal('forbidden', 'This post is your own.');
  if ('status' in post && post.status !== 'open')
    throw new Refusal('help_closed', 'This post is no longer open.');
  if (authorId === null || (await isBlockBetween(tx, resident.id, authorId))) throw unreachable();
  return authorId;
}

/** The resident's conversation with the author of a post: the existing one, or else a new one. */
export function startConversation(
  ctx: Context,
  resident: Resident,
  input: NewConversation,
): Promise<Conversation> {
  return transaction(ctx, async (tx) => {
    await lockUser(tx, resident.id);
    const { id, ...context } = input;
    const identity = { ...context, starterId: resident.id };
    const existing = await tx.db
      .selectFrom('conversations')
      .select('id')
      .where((eb) => eb.and(identity))
      .executeTakeFirst();
    if (existing) return readConversation(tx, resident, existing.id);

    const authorId = await authorToAddress(tx, resident, input);
    const created = await tx.db
      .insertInto('conversations')
      .values({ id, ...identity, lastMessageAt: tx.clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw idInUse();
    await tx.db
      .insertInto('participants')
      .values([resident.id, authorId].map((userId) => ({ conversationId: created.id, userId })))
      .execute();
    return readConversation(tx, resident, created.id);
  });
}
