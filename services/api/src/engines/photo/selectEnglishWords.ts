import { ENGLISH_DICTIONARY } from '../englishDictionary';
import type { TextBlock } from './recognizeText';

/** Other languages share many spellings with English ("hospital", "table"), so a few matches prove nothing. */
const MIN_ENGLISH_SHARE = 0.6;
const MIN_GLOSSARY_ENTRY_COUNT = 5;
const MIN_ENGLISH_HEADWORD_SHARE = 0.85;
/** A texture is sometimes read as a shorter word. */
const MIN_LONGEST_WORD_LENGTH = 4;

/** Returns the distinct words of English text, the English words of a glossary, and [] for any other text. */
export function selectEnglishWords(blocks: readonly TextBlock[]): string[] {
  const lines = blocks.flatMap((block) => block.lines);
  const words = lines.flat();
  const englishWords = words.filter((word) => ENGLISH_DICTIONARY.has(word));
  if (!englishWords.some((word) => word.length >= MIN_LONGEST_WORD_LENGTH)) return [];
  if (getEnglishShare(words) >= MIN_ENGLISH_SHARE) return [...new Set(words)];
  const hasGlossary = isGlossary(lines) || blocks.some((block) => isGlossary(block.lines));
  return hasGlossary ? [...new Set(englishWords)] : [];
}

/** A vocabulary list with translations is only half English, but its lines start with English words. */
function isGlossary(lines: readonly string[][]): boolean {
  const headwords = [...new Set(lines.flatMap((line) => line.slice(0, 1)))];
  return headwords.length >= MIN_GLOSSARY_ENTRY_COUNT && getEnglishShare(headwords) >= MIN_ENGLISH_HEADWORD_SHARE;
}

function getEnglishShare(words: readonly string[]): number {
  return words.filter((word) => ENGLISH_DICTIONARY.has(word)).length / words.length;
}
