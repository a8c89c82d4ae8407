import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import { invalidField } from '../../core/errors.ts';
import type { PhotosTable } from '../../core/tables/platform.ts';
import type { PhotoRef } from './links.ts';
import { removePhotos } from './removal.ts';

export interface PhotoHolder {
  type: NonNullable<PhotosTable['holderType']>;
  id: string;
}

interface Attachment {
  ownerId: string;
  photoIds: readonly string[];
  /** The input field that a refusal names. */
  field: string;
}

/** Selects the photos, in order, of the holder whose id is in `column`, such as `reports.id`. */
export function selectPhotos(type: PhotoHolder['type'], column: string): RawBuilder<PhotoRef[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', photo.id, 'withheld', photo.withheld)
      order by photo.position), '[]')
    from photos photo
    where photo.holder_id = ${sql.ref(column)} and photo.holder_type = ${sql.lit(type)})`;
}

/** Makes these the holder's photos, and removes its others. Only the uploader can attach one. */
export async function attachPhotos(
  tx: Context,
  holder: PhotoHolder,
  { ownerId, photoIds, field }: Attachment,
): Promise<void> {
  const ids = sql<string>`${photoIds}::uuid[]`;
  const { numUpdatedRows } = await tx.db
    .updateTable('photos')
    .set({
      holderType: holder.type,
      holderId: holder.id,
      position: sql`array_position(${ids}, id)`,
    })
    .where(sql<boolean>`id = any(${ids})`)
    .where('ownerId', '=', ownerId)
    .where((eb) =>
      eb('holderId', 'is', null).or(eb.and({ holderType: holder.type, holderId: holder.id })),
    )
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== new Set(photoIds).size) {
    throw invalidField(
      field,
      'photo_unknown',
      'A photo is not yours, is in use or has expired. Upload it again.',
    );
  }
  await removePhotos(tx, (eb) =>
    eb.and({ holderType: holder.type, holderId: holder.id }).and(sql<boolean>`id <> all(${ids})`),
  );
}

export function removePhotosOf(ctx: Context, holder: PhotoHolder): Promise<void> {
  return removePhotos(ctx, (eb) => eb.and({ holderType: holder.type, holderId: holder.id }));
}

/** Withholding ends the links that others hold; call it whenever a post's visibility changes. */
export async function withholdPhotos(
  ctx: Context,
  holder: PhotoHolder,
  withheld: boolean,
): Promise<void> {
  await ctx.db
    .updateTable('photos')
    .set({ withheld })
    .where((eb) => eb.and({ holderType: holder.type, holderId: holder.id }))
    .execute();
}
