import { PHOTO_MAX_PIXELS, PHOTO_SIDE } from '@buurtbaken/schemas/photos';
import type { PhotoSize } from '@buurtbaken/schemas/photos';
import sharp from 'sharp';
import { Refusal } from '../../core/errors.ts';

// Uploads are untrusted, so only these decoders exist. SVG in particular can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refusal(
    'photo_not_image',
    'This file is not a readable JPEG, PNG, WebP or AVIF image.',
  );
}

/** Decodes an untrusted image and writes it anew as an upright JPEG without any metadata. */
export async function reencode(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  const header = await (async () => sharp(bytes, { limitInputPixels: false }).metadata())().catch(
    refuseAsUnreadable,
  );
  if (header.compression === 'hevc') {
    throw new Refusal(
      'photo_heic',
      'This is a HEIC photo, which the server cannot read. Save it as JPEG.',
    );
  }
  if (header.width * header.height > PHOTO_MAX_PIXELS) {
    throw new Refusal(
      'photo_too_many_pixels',
      `This image has more than ${PHOTO_MAX_PIXELS / 1e6} megapixels.`,
    );
  }
  // Cameras write JPEGs with harmless warnings, so only real damage counts.
  return sharp(bytes, { failOn: 'error', limitInputPixels: PHOTO_MAX_PIXELS })
    .autoOrient()
    .resize(PHOTO_SIDE[size], PHOTO_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseAsUnreadable);
}
