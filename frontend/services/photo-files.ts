import { PHOTO_MAX_PIXELS, PHOTO_SIDE } from '@buurtbaken/schemas/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ApiError } from '@/lib/api-error';

/** Some phones take 200 megapixels, which the device can still shrink. More is no photo. */
const DEVICE_MAX_PIXELS = 4 * PHOTO_MAX_PIXELS;
const JPEG_QUALITY = 0.85;

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
}

/** The system's own picker, which needs no permission. */
export async function pickFromLibrary(limit: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(() => {
    throw new ApiError('photo_not_image');
  });
  return assets ?? [];
}

/** Most browsers cannot decode HEIC, and call it a JPEG once it has been renamed. */
function isHeic(uri: string): Promise<boolean> {
  return fetch(uri)
    .then(async (file) => /^.{4}ftyp(hei[cx]|mif1)/s.test(await file.text()))
    .catch(() => false);
}

/** Shrinks and re-encodes a photo, which also drops its location and other metadata. */
export async function shrinkPhoto({ uri, width, height, mimeType }: LocalPhoto): Promise<string> {
  if (width * height > DEVICE_MAX_PIXELS) throw new ApiError('photo_too_many_pixels');
  const side = PHOTO_SIDE.full;
  // As a JPEG, what is transparent would turn black. The server makes it white.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  try {
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return saved.uri;
  } catch {
    throw new ApiError((await isHeic(uri)) ? 'photo_heic' : 'photo_not_image');
  } finally {
    context.release();
  }
}
