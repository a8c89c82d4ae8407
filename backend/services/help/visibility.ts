import type { ModerationState } from '@buurtbaken/schemas/common';
import type { Context } from '../../core/context.ts';
import { publish, room } from '../../core/realtime.ts';
import { blockersOf } from '../visibility.ts';
import { areaAround } from './posts.ts';

/** Hides or restores a post, and tells the open apps that may hold it. */
export async function setHelpVisibility(
  tx: Context,
  id: string,
  visibility: ModerationState,
): Promise<void> {
  const { neighborhoodId, authorId } = await tx.db
    .updateTable('helpPosts')
    .set({ visibility })
    .where('id', '=', id)
    .returning(['neighborhoodId', 'authorId'])
    .executeTakeFirstOrThrow();
  const to = neighborhoodId === null ? [] : areaAround(tx, neighborhoodId).map(room.neighborhood);
  const except = (await blockersOf(tx, authorId)).map(room.user);
  publish(tx, { to, except }, 'help:moderated', { id });
}
