import { normalizeText } from '../text';

const CUSTOM_ID_PREFIX = 'custom:';

/** The id derives from the text, so the same word typed twice or on two devices is one row. */
export function createCustomWordId(text: string): string {
  return CUSTOM_ID_PREFIX + normalizeText(text);
}

export function isCustomWordId(wordId: string): boolean {
  return wordId.startsWith(CUSTOM_ID_PREFIX);
}

/** The headword in lower case, which every word id contains. */
export function getHeadword(wordId: string): string {
  return isCustomWordId(wordId) ? wordId.slice(CUSTOM_ID_PREFIX.length) : wordId;
}
