import type { Photo } from '@buurtbaken/schemas/photos';
import type { Context } from '../../core/context.ts';
import { reencode } from './images.ts';
import { fileKey, presentPhoto } from './links.ts';

export async function storePhoto(ctx: Context, ownerId: string, upload: Buffer): Promise<Photo> {
  const full = await reencode(upload, 'full');
  const thumbnail = await reencode(full, 'thumbnail');
  // The row comes first: should writing fail halfway, the sweep still finds the files.
  const photo = await ctx.db
    .insertInto('photos')
    .values({ ownerId, createdAt: ctx.clock.now() })
    .returning(['id', 'withheld'])
    .executeTakeFirstOrThrow();
  await Promise.all([
    ctx.files.put(fileKey(photo.id, 'full'), full),
    ctx.files.put(fileKey(photo.id, 'thumbnail'), thumbnail),
  ]);
  return presentPhoto(ctx, photo);
}
