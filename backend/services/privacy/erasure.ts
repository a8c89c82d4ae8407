import { DELETION_GRACE_DAYS } from '@buurtbaken/schemas/privacy';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import type { SelectQueryBuilder } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import type { Tables } from '../../core/tables/index.ts';
import { signOutEverywhere } from '../accounts/sessions.ts';
import { neighborhoodOf } from '../accounts/viewer.ts';
import { releaseEventsOf } from '../events/erasure.ts';
import { searchTextOf } from '../events/search.ts';
import { removePhotos } from '../photos/removal.ts';

/**
 * A pin is often its author's front door, so it moves to the middle of its neighbourhood. A post
 * that has no neighbourhood keeps its author here, and so goes with the account.
 */
async function anonymize(
  tx: Context,
  table: 'reports' | 'helpPosts',
  userId: string,
): Promise<void> {
  const posts = await tx.db
    .selectFrom(table)
    .select(['id', 'neighborhoodId'])
    .where('authorId', '=', userId)
    .execute();
  for (const { id, neighborhoodId } of posts) {
    const center = neighborhoodOf(tx, neighborhoodId)?.center;
    if (!center) continue;
    await tx.db
      .updateTable(table)
      .set({ authorId: null, ...center })
      .where('id', '=', id)
      .execute();
  }
}

/** An event may have been held at home, so its place and its pin become the neighbourhood's. */
async function blurEventPlaces(tx: Context, userId: string): Promise<void> {
  const series = await tx.db
    .selectFrom('eventSeries')
    .select(['id', 'title', 'description', 'lat', 'lng', 'province'])
    .where('authorId', '=', userId)
    .where('visibility', '<>', 'deleted')
    .execute();
  for (const event of series) {
    const { name: place = event.province, center = { lat: 0, lng: 0 } } =
      tx.region.locate(event) ?? {};
    await tx.db
      .updateTable('eventSeries')
      .set({ place, ...center, hasPin: false, searchText: searchTextOf({ ...event, place }) })
      .where('id', '=', event.id)
      .execute();
  }
}

/** What is not released from the user here goes with their row, by its foreign key. */
async function erase(tx: Context, userId: string): Promise<void> {
  const { db } = tx;
  await db
    .updateTable('reports')
    .set({ approximate: true })
    .where('authorId', '=', userId)
    .execute();
  await anonymize(tx, 'reports', userId);
  await db
    .updateTable('helpPosts')
    .set({ status: 'closed' })
    .where((eb) => eb.and({ authorId: userId, status: 'open' }))
    .execute();
  await anonymize(tx, 'helpPosts', userId);
  await blurEventPlaces(tx, userId);
  await releaseEventsOf(tx, userId);
  // Their flags still count against what they flagged, without their words.
  await db.updateTable('flags').set({ reason: '' }).where('reporterId', '=', userId).execute();
  await removePhotos(tx, (eb) => eb('ownerId', '=', userId));
  await signOutEverywhere(tx, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

function dueAccounts(ctx: Context): SelectQueryBuilder<Tables, 'users', { id: string }> {
  const cutoff = addMs(ctx.clock.now(), -DELETION_GRACE_DAYS * DAY_MS);
  return ctx.db.selectFrom('users').select('id').where('deletionRequestedAt', '<=', cutoff);
}

/** Each account in a transaction of its own, so that one failure holds up no other. */
export async function eraseDueAccounts(ctx: Context): Promise<void> {
  for (const { id } of await dueAccounts(ctx).execute()) {
    await transaction(ctx, async (tx) => {
      // Checked again under a lock, since they may have cancelled just now.
      const isDue = await dueAccounts(tx).where('id', '=', id).forUpdate().executeTakeFirst();
      if (isDue) await erase(tx, id);
    }).catch((err: unknown) => ctx.log.error({ err, userId: id }, 'erasure failed'));
  }
}
