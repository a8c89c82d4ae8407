import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { publish, room } from '../../core/realtime.ts';
import type { Visibility } from '../../core/tables/platform.ts';
import type { Resident } from '../accounts/viewer.ts';
import { blockersOf } from '../visibility.ts';
import { areaAround, openOwnHelpPost } from './posts.ts';

/** The row stays, so that a late retry of its create cannot bring the post back. */
const EMPTIED = { title: '', description: '', needBy: null, lat: 0, lng: 0, neighborhoodId: null };

/** Also tells the open apps that may hold the post. */
export async function setHelpVisibility(
  tx: Context,
  id: string,
  visibility: Visibility,
): Promise<void> {
  const { neighborhoodId, authorId } = await tx.db
    .updateTable('helpPosts')
    .set({ visibility })
    .where('id', '=', id)
    .returning(['neighborhoodId', 'authorId'])
    .executeTakeFirstOrThrow();
  const to = neighborhoodId === null ? [] : areaAround(tx, neighborhoodId).map(room.neighborhood);
  const except = (await blockersOf(tx, authorId)).map(room.user);
  publish(tx, { to, except }, 'help:changed', { id });
}

export function deleteHelpPost(ctx: Context, resident: Resident, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await openOwnHelpPost(tx, resident, id);
    await setHelpVisibility(tx, id, 'deleted');
    await tx.db.updateTable('helpPosts').set(EMPTIED).where('id', '=', id).execute();
  });
}
