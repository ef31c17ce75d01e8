import Tesseract from 'tesseract.js';
import { decodePhoto } from './decodePhoto';
import { estimateSkewDegrees } from './estimateSkew';
import { recognizeText, startTesseract, type RecognizedText } from './recognizeText';
import { removeBackground } from './removeBackground';
import { selectEnglishWords } from './selectEnglishWords';

const PAGE_SIZE_PIXELS = 2000;
const PAGE_BACKGROUND_WINDOW_PIXELS = 88;
/** A sign's letters can fill the photo. At a page's size, layout analysis discards them as pictures. */
const SIGN_SIZE_PIXELS = 600;
const SIGN_BACKGROUND_WINDOW_PIXELS = 296;

/** Clockwise, upright first. 270 is last because layout analysis often reads that case unrotated, as vertical text. */
const ROTATIONS_DEGREES = [0, 90, 180, 270];
const MIN_PAGE_WORD_COUNT = 20;
/** At a wrong rotation, fewer than a quarter of the detected words are read with confidence. */
const MIN_CONFIDENT_SHARE = 0.4;

const tesseract = await startTesseract();

export default async function readEnglishWords(photo: Uint8Array): Promise<string[]> {
  const pageImage = await removeBackground(await decodePhoto(photo, PAGE_SIZE_PIXELS), PAGE_BACKGROUND_WINDOW_PIXELS);
  const signImage = await removeBackground(await decodePhoto(photo, SIGN_SIZE_PIXELS), SIGN_BACKGROUND_WINDOW_PIXELS);
  const skewDegrees = estimateSkewDegrees(pageImage);

  for (const rotationDegrees of ROTATIONS_DEGREES) {
    const page = await recognizeText(tesseract, pageImage, rotationDegrees - skewDegrees, Tesseract.PSM.AUTO);
    if (page.detectedWordCount >= MIN_PAGE_WORD_COUNT) {
      // A legible page settles the rotation, whichever language it is in.
      if (isLegible(page)) return selectEnglishWords(page.blocks);
    } else {
      const sign = await recognizeText(tesseract, signImage, rotationDegrees, Tesseract.PSM.SINGLE_BLOCK);
      const words = [page, sign].filter(isLegible).flatMap((text) => selectEnglishWords(text.blocks));
      if (words.length > 0) return [...new Set(words)];
    }
  }
  return [];
}

function isLegible({ blocks, detectedWordCount }: RecognizedText): boolean {
  return blocks.flatMap((block) => block.lines.flat()).length >= MIN_CONFIDENT_SHARE * detectedWordCount;
}
