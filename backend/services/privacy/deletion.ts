import { erasureTime } from '@buurtbaken/schemas/privacy';
import type { DeletionRequest } from '@buurtbaken/schemas/privacy';
import type { User } from '@buurtbaken/schemas/users';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { announceAccountChange, presentUser } from '../accounts/profile.ts';
import { signOutEverywhere } from '../accounts/sessions.ts';
import type { Viewer } from '../accounts/viewer.ts';

/** Asking again keeps the first date, so that it cannot put the erasure off. */
export function requestDeletion(ctx: Context, viewer: Viewer): Promise<DeletionRequest> {
  const requestedAt = viewer.deletionRequestedAt ?? ctx.clock.now();
  return transaction(ctx, async (tx) => {
    await tx.db
      .updateTable('users')
      .set({ deletionRequestedAt: requestedAt })
      .where('id', '=', viewer.id)
      .execute();
    await signOutEverywhere(tx, viewer.id);
    return {
      requestedAt: requestedAt.toISOString(),
      erasesAt: erasureTime(requestedAt).toISOString(),
    };
  });
}

export async function cancelDeletion(ctx: Context, userId: string): Promise<User> {
  const user = await ctx.db
    .updateTable('users')
    .set({ deletionRequestedAt: null })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('account'));
  announceAccountChange(ctx, userId);
  return presentUser(ctx, user);
}
