import { ApiError } from '@rootling/domain';
import sharp, { type Sharp } from 'sharp';

/** Admits a 24-megapixel photo. A progressive JPEG or an interlaced PNG is held whole in memory while it decodes. */
const MAX_PIXEL_COUNT = 25_000_000;
/** Leaves out SVG, whose rendering time has no relation to its pixel count. */
const PHOTO_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];

// The operation cache would keep recent photos in memory.
sharp.cache(false);

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Decodes no pixels, so it is cheap enough to run before the photo is queued. */
export async function checkPhotoHeader(photo: Uint8Array): Promise<void> {
  if (photo.length === 0) throwInvalidImage();
  const { format, width, height } = await sharp(photo, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (!PHOTO_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('too_large', `The photo has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}.`);
  }
}

/** Applies the EXIF orientation, and scales the longer side to `size` pixels. */
export async function decodePhoto(photo: Uint8Array, size: number): Promise<GrayImage> {
  // Some cameras write JPEGs that raise harmless warnings, on which sharp fails by default.
  const image = sharp(photo, { autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .resize(size, size, { fit: 'inside' });
  return renderGrayImage(image).catch(throwInvalidImage);
}

export function openGrayImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export async function renderGrayImage(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function throwInvalidImage(): never {
  throw new ApiError('invalid_image', 'The photo is not a valid JPEG, PNG or WebP image.');
}
