import { BLOCKS_PER_USER } from '@buurtbaken/schemas/blocks';
import type { List } from '@buurtbaken/schemas/common';
import type { Person } from '@buurtbaken/schemas/users';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { invalidField, notFound, Refusal } from '../../core/errors.ts';
import { publish, room } from '../../core/realtime.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import { lockUser } from '../accounts/viewer.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { announceConversation } from '../chat/participants.ts';
import { leaveEventsOf } from '../events/attendance.ts';

/** True if either has blocked the other. */
export async function isBlockBetween(ctx: Context, one: string, other: string): Promise<boolean> {
  const block = await ctx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', [one, other])
    .where('blockedId', 'in', [one, other])
    .executeTakeFirst();
  return block !== undefined;
}

export async function listBlocked(ctx: Context, viewer: Viewer): Promise<List<Person>> {
  const rows = await ctx.db
    .selectFrom('blocks')
    .select(selectPerson(ctx, 'blocks.blockedId').as('person'))
    .where('blockerId', '=', viewer.id)
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId')
    .execute();
  return {
    items: rows.flatMap(({ person }) => presentPerson(ctx, person) ?? []),
    nextCursor: null,
  };
}

/** Only the blocker's own apps are told: the other person must not learn of it. */
async function announceBlockChange(
  ctx: Context,
  blockerId: string,
  otherId: string,
  change: { isBlocked: boolean },
): Promise<void> {
  publish(ctx, { to: [room.user(blockerId)] }, 'blocks:changed', change);
  const shared = await ctx.db
    .selectFrom('participants as blocker')
    .innerJoin('participants as other', 'other.conversationId', 'blocker.conversationId')
    .select('blocker.conversationId')
    .where('blocker.userId', '=', blockerId)
    .where('other.userId', '=', otherId)
    .execute();
  for (const { conversationId } of shared)
    announceConversation(ctx, [blockerId], conversationId, { historyChanged: true });
}

export function block(ctx: Context, { id: blockerId }: Viewer, blockedId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (blockedId === blockerId) throw new Refusal('forbidden', 'You cannot block yourself.');
    await lockUser(tx, blockerId);
    const person = await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('displayName', 'is not', null)
      .forKeyShare()
      .executeTakeFirst();
    if (!person) throw notFound('user');

    const { others } = await tx.db
      .selectFrom('blocks')
      .select((eb) => eb.fn.countAll<number>().as('others'))
      .where('blockerId', '=', blockerId)
      .where('blockedId', '<>', blockedId)
      .executeTakeFirstOrThrow();
    if (others >= BLOCKS_PER_USER) {
      const message = `You can block ${BLOCKS_PER_USER} people at most.`;
      throw invalidField('id', 'too_big', message, BLOCKS_PER_USER);
    }
    await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await leaveEventsOf(tx, blockerId, blockedId);
    await announceBlockChange(tx, blockerId, blockedId, { isBlocked: true });
  });
}

export async function unblock(ctx: Context, viewer: Viewer, blockedId: string): Promise<void> {
  const removed = await ctx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId: viewer.id, blockedId }))
    .returning('blockedId')
    .executeTakeFirst();
  if (removed) await announceBlockChange(ctx, viewer.id, blockedId, { isBlocked: false });
}
