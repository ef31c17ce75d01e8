import { fileURLToPath } from 'node:url';
import Tesseract from 'tesseract.js';
import { openGrayImage, type GrayImage } from './decodePhoto';

const MIN_WORD_CONFIDENCE = 70;
/** Two letters or more. The ending of a contraction or a possessive is not a word. */
const WORD_PATTERN = /(?<!\p{L}['’]?)\p{L}{2,}(?!\p{L}|['’]t)/gu;

/** A region of the page, such as a column. */
export interface TextBlock {
  /** The lower-case words that were read with confidence, line by line. */
  lines: string[][];
}

export interface RecognizedText {
  blocks: TextBlock[];
  /** Includes the words that were read without confidence. */
  detectedWordCount: number;
}

export async function startTesseract(): Promise<Tesseract.Worker> {
  const tesseract = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // Without these two, Tesseract downloads its model and writes it to the working directory.
    langPath: fileURLToPath(new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/eng'))),
    cacheMethod: 'none',
  });
  // Tesseract's diagnostics would otherwise go to the server's log.
  await tesseract.setParameters({ debug_file: '/dev/null' });
  return tesseract;
}

export async function recognizeText(
  tesseract: Tesseract.Worker,
  image: GrayImage,
  rotationDegrees: number,
  segmentationMode: Tesseract.PSM,
): Promise<RecognizedText> {
  const png = await openGrayImage(image)
    .rotate(rotationDegrees, { background: 'white' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  await tesseract.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const { data } = await tesseract.recognize(png, { rotateAuto: true }, { blocks: true });
  return {
    blocks: (data.blocks ?? []).map((block) => ({ lines: getConfidentText(block).split('\n').map(splitWords) })),
    detectedWordCount: splitWords(data.text).length,
  };
}

/** Drops the doubtful words, and rejoins a word that is hyphenated at the end of a line. */
function getConfidentText(block: Tesseract.Block): string {
  return block.paragraphs
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.map((word) => (word.confidence >= MIN_WORD_CONFIDENCE ? word.text : '')).join(' '))
    .join('\n')
    .replaceAll(/(?<=\p{L})-\n(?=\p{Ll})/gu, '');
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}
