import { randomUUID } from 'node:crypto';
import type { Photo } from '@buurtbaken/schemas/photos';
import type { Context } from '../../core/context.ts';
import { idInUse } from '../../core/errors.ts';
import { reencode } from './images.ts';
import { fileKey, presentPhoto } from './links.ts';

/** Sending an id again completes an upload that failed, and never changes an attached photo. */
export async function storePhoto(
  ctx: Context,
  ownerId: string,
  upload: Buffer,
  id: string = randomUUID(),
): Promise<Photo> {
  const full = await reencode(upload, 'full');
  const thumbnail = await reencode(full, 'thumbnail');
  // The row comes first: should writing fail halfway, the sweep still finds the files.
  const photo = await ctx.db
    .insertInto('photos')
    .values({ id, ownerId, createdAt: ctx.clock.now() })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ ownerId }).where('photos.ownerId', '=', ownerId),
    )
    .returning(['id', 'withheld', 'holderId'])
    .executeTakeFirstOrThrow(idInUse);
  // The thumbnail is written last, so it tells that the upload is complete.
  if (photo.holderId === null && !(await ctx.files.get(fileKey(id, 'thumbnail')))) {
    await ctx.files.put(fileKey(id, 'full'), full);
    await ctx.files.put(fileKey(id, 'thumbnail'), thumbnail);
  }
  return presentPhoto(ctx, photo);
}

/** A copy that lives on whatever becomes of the original. Undefined if its file is gone. */
export async function copyPhoto(
  ctx: Context,
  ownerId: string,
  id: string,
): Promise<string | undefined> {
  const bytes = await ctx.files.get(fileKey(id, 'full'));
  return bytes && (await storePhoto(ctx, ownerId, bytes)).id;
}
