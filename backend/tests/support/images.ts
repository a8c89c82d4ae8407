import sharp from 'sharp';

export function blankImage(width = 640, height = 480) {
  return sharp({
    create: { width, height, channels: 3, background: 'teal' },
    limitInputPixels: false,
  });
}

/** Uploads a small photo as this resident and returns `{ id, url, thumbnailUrl }`. */
export async function uploadPhoto(resident) {
  return (await resident.upload(await blankImage().jpeg().toBuffer())).body;
}
