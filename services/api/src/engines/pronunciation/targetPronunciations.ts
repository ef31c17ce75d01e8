import type { Decoder } from 'soundswallower';
import { convertIpaToPhones } from './phones';
import type { TargetWord } from './types';

/** The decoder's dictionary lists further pronunciations as `word(2)`, `word(3)` and `word(4)`. */
const VARIANT_SUFFIXES = ['', '(2)', '(3)', '(4)'];

/** Returns the phones of the word's IPA, then those of the dictionary's variants, such as the two of "either". */
export function listPronunciations(decoder: Decoder, { lemma, ipa }: TargetWord): string[][] {
  const variants = VARIANT_SUFFIXES.map((suffix) => decoder.lookup_word(lemma.toLowerCase() + suffix));
  const pronunciations = [convertIpaToPhones(ipa).join(' '), ...variants].filter(Boolean);
  // Many Americans say "caught" as "cot".
  const mergedPronunciations = pronunciations.map((pronunciation) => pronunciation.replaceAll(/AO(?! R)/g, 'AA'));
  return [...new Set([...pronunciations, ...mergedPronunciations])].map((pronunciation) => pronunciation.split(' '));
}

/**
 * Returns the name of a dictionary entry with exactly these `phones`. An entry cannot be replaced, so it is named after
 * its phones and not its lemma, whose IPA an editor may correct.
 */
export function registerPronunciation(decoder: Decoder, phones: readonly string[]): string {
  const entryName = ['phones', ...phones].join('_');
  if (!decoder.lookup_word(entryName)) decoder.add_words([entryName, phones.join(' ')]);
  return entryName;
}
