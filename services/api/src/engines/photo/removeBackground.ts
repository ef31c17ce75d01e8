import { openGrayImage, renderGrayImage, type GrayImage } from './decodePhoto';

const NOISE_WINDOW_PIXELS = 3;
const BACKGROUND_SHRINK_FACTOR = 8;
/** Added to both sides of the brightness ratio, so that noise on a near-black ground does not become ink. */
const BLACK_LEVEL_OFFSET = 32;

/**
 * Returns dark text on white, whether the text is darker or lighter than its ground, and in or out of shadow.
 * `windowPixels` must be several times the width of a stroke, or the letters come out hollow.
 */
export async function removeBackground(image: GrayImage, windowPixels: number): Promise<GrayImage> {
  // Tesseract takes each speck of sensor noise for a character, which makes it ten times slower.
  const denoised = await applyMedianFilter(image, NOISE_WINDOW_PIXELS);
  const background = await estimateBackground(denoised, windowPixels);
  const pixels = denoised.pixels.map((pixel, index) => {
    const level = pixel + BLACK_LEVEL_OFFSET;
    const backgroundLevel = (background.pixels[index] ?? pixel) + BLACK_LEVEL_OFFSET;
    return (255 * Math.min(level, backgroundLevel)) / Math.max(level, backgroundLevel);
  });
  return { ...image, pixels };
}

/** A median, unlike a blur, ignores the ink and keeps a shadow's edge. It runs on a small copy for speed. */
async function estimateBackground(image: GrayImage, windowPixels: number): Promise<GrayImage> {
  const shrinkLength = (length: number): number => Math.ceil(length / BACKGROUND_SHRINK_FACTOR);
  const smallCopy = await resizeImage(image, shrinkLength(image.width), shrinkLength(image.height));
  const background = await applyMedianFilter(smallCopy, shrinkLength(windowPixels));
  return resizeImage(background, image.width, image.height);
}

function applyMedianFilter(image: GrayImage, windowPixels: number): Promise<GrayImage> {
  return renderGrayImage(openGrayImage(image).median(Math.min(windowPixels, image.width, image.height)));
}

function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return renderGrayImage(openGrayImage(image).resize(width, height, { fit: 'fill' }));
}
