import type { Photo, PhotoSize } from '@buurtbaken/schemas/photos';
import { DAY_MS } from '@buurtbaken/schemas/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { isSameSecret, sign } from '../../core/secrets.ts';

export interface PhotoRef {
  id: string;
  withheld: boolean;
}

export interface PhotoLink {
  id: string;
  size: PhotoSize;
  expires: number;
  signature: string;
}

export function fileKey(id: string, size: PhotoSize): string {
  return `photos/${id.slice(0, 2)}/${id}-${size}.jpg`;
}

/**
 * The signature covers `withheld`, so hiding a post ends every link handed out before, while its
 * author and moderators, who can still open it, get new ones.
 */
function signatureOf(ctx: Context, { id, withheld }: PhotoRef, expires: number): string {
  return sign(ctx, 'photo', id, withheld, expires);
}

interface SignedPhoto {
  withheld: boolean;
  expires: number;
  signingKey: string;
  links: Readonly<Photo>;
}

/** A whole town asks for the same few links, and signing them is a sixth of a list's work. */
const signed = new LRUCache<string, SignedPhoto>({ max: 10_000 });

/** Links stay the same for a whole day, so that phones can cache the image. */
export function presentPhoto(ctx: Context, photo: PhotoRef): Readonly<Photo> {
  const { id, withheld } = photo;
  const { signingKey } = ctx;
  const expires = ((Math.floor(ctx.clock.now().getTime() / DAY_MS) + 2) * DAY_MS) / 1000;
  const known = signed.get(id);
  if (
    known?.expires === expires &&
    known.withheld === withheld &&
    known.signingKey === signingKey
  ) {
    return known.links;
  }
  const query = `expires=${expires}&signature=${signatureOf(ctx, photo, expires)}`;
  const link = (size: PhotoSize): string => `/photos/${id}/${size}?${query}`;
  const links = { id, url: link('full'), thumbnailUrl: link('thumbnail') };
  signed.set(id, { withheld, expires, signingKey, links });
  return links;
}

export async function readLinkedPhoto(ctx: Context, link: PhotoLink): Promise<Buffer> {
  const photo = await ctx.db
    .selectFrom('photos')
    .select(['id', 'withheld'])
    .where('id', '=', link.id)
    .executeTakeFirst();
  const isValid =
    photo &&
    link.expires * 1000 > ctx.clock.now().getTime() &&
    isSameSecret(link.signature, signatureOf(ctx, photo, link.expires));
  const bytes = isValid && (await ctx.files.get(fileKey(link.id, link.size)));
  if (!bytes) throw notFound('photo');
  return bytes;
}
