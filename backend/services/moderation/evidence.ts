import { EVIDENCE_DAYS } from '@buurtbaken/schemas/moderation';
import type { Target } from '@buurtbaken/schemas/moderation';
import { addMs, DAY_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { attachPhotos } from '../photos/attachments.ts';
import { removePhotos } from '../photos/removal.ts';
import { copyPhoto } from '../photos/uploads.ts';
import type { Content } from './targets.ts';

async function findEvidence(
  ctx: Context,
  target: Target,
  { revision }: Content,
): Promise<string | undefined> {
  const evidence = await ctx.db
    .selectFrom('evidence')
    .select('id')
    .where((eb) => eb.and({ ...target, revision }))
    .executeTakeFirst();
  return evidence?.id;
}

/**
 * Copies the photos unless this version has been flagged before. It is slow, so it comes before
 * the transaction; copies that end up unused are swept like any upload.
 */
export async function copyPhotos(
  ctx: Context,
  target: Target,
  content: Content,
): Promise<string[]> {
  const { authorId, photos } = content;
  if (authorId === null || photos.length === 0 || (await findEvidence(ctx, target, content)))
    return [];
  const copies: string[] = [];
  for (const { id } of photos) {
    const copy = await copyPhoto(ctx, authorId, id);
    if (copy) copies.push(copy);
  }
  return copies;
}

/** One copy serves every flag on the same version. Returns its id. */
export async function keepEvidence(
  tx: Context,
  target: Target,
  content: Content,
  photoIds: readonly string[],
): Promise<string> {
  const existing = await findEvidence(tx, target, content);
  if (existing) return existing;
  const { revision, authorId, title, text } = content;
  const { id } = await tx.db
    .insertInto('evidence')
    .values({ ...target, revision, authorId, title, text, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (authorId !== null)
    await attachPhotos(
      tx,
      { type: 'flag', id },
      { ownerId: authorId, photoIds, field: 'targetId' },
    );
  return id;
}

/** Removes the copies, with their flags, that were decided on long ago. The decisions stay. */
export function removeOldEvidence(ctx: Context): Promise<void> {
  const cutoff = addMs(ctx.clock.now(), -EVIDENCE_DAYS * DAY_MS);
  return transaction(ctx, async (tx) => {
    await tx.db
      .deleteFrom('evidence')
      .where(
        sql<boolean>`not exists (
          select from flags
          where evidence_id = evidence.id and (decided_at is null or decided_at > ${cutoff}))`,
      )
      .execute();
    await removePhotos(
      tx,
      sql<boolean>`holder_type = 'flag'
        and not exists (select from evidence where evidence.id = photos.holder_id)`,
    );
  });
}
