import { randomUUID } from 'node:crypto';
import { HELP_POSTS_PER_HOUR, isOverdue } from '@buurtbaken/schemas/help';
import type { HelpEnding, HelpPost, NewHelpPost } from '@buurtbaken/schemas/help';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, invalidField, Refusal } from '../../core/errors.ts';
import { spend } from '../../core/rate-limit.ts';
import type { RateLimit } from '../../core/rate-limit.ts';
import type { Resident } from '../accounts/viewer.ts';
import { openHelpPost, openOwnHelpPost } from './posts.ts';

const NEW_POSTS: RateLimit = { name: 'help-post', max: HELP_POSTS_PER_HOUR, windowMs: HOUR_MS };

export function createHelpPost(
  ctx: Context,
  resident: Resident,
  { id = randomUUID(), ...content }: NewHelpPost,
): Promise<HelpPost> {
  return transaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const isNew = await tx.db
      .insertInto('helpPosts')
      .values({
        id,
        ...content,
        ...resident.home,
        authorId: resident.id,
        neighborhoodId: resident.neighborhood.id,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    // Checked after the insert, which a refusal undoes, so that a retry is never refused.
    if (isNew) {
      if (isOverdue(content.needBy, now))
        throw invalidField('needBy', 'in_past', 'The need-by day has already passed.');
      await spend(tx, NEW_POSTS, resident.id);
    }
    const post = await openHelpPost(tx, resident, id);
    if (!post.isMine) throw idInUse();
    return post;
  });
}

export function endHelpPost(
  ctx: Context,
  resident: Resident,
  id: string,
  status: HelpEnding,
): Promise<HelpPost> {
  return transaction(ctx, async (tx) => {
    const post = await openOwnHelpPost(tx, resident, id);
    if (post.status === status) return post;
    if (post.status !== 'open') throw new Refusal('help_closed', 'This post is no longer open.');
    await tx.db.updateTable('helpPosts').set({ status }).where('id', '=', id).execute();
    return { ...post, status };
  });
}
