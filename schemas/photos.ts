import * as z from 'zod';

/** Enough for a 50-megapixel camera; more is refused before it is decoded. */
export const PHOTO_MAX_PIXELS = 64_000_000;
/** The longest side, in pixels, of what is stored. */
export const PHOTO_SIDE = { full: 1600, thumbnail: 400 } as const;
export type PhotoSize = keyof typeof PHOTO_SIDE;

/** The addresses are paths on the server, signed, and valid for one to two days. */
export const photo = z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.infer<typeof photo>;
