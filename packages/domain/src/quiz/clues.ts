import { listSpellings, listWordForms, markWordForms } from '../catalogue/inflections';
import type { Word } from '../catalogue/types';
import type { Language } from '../languages';
import { removeDiacritics, splitGlosses, tokenizeLatinWords } from '../text';

export function maskWordForms(text: string, forms: readonly string[]): string {
  return markWordForms(text, forms)
    .map((run) => (run.isMatch ? '…' : run.text))
    .join('');
}

/** Drops the glosses that contain one of `spellings`, as French "hôtel" does for "hotel". The result can be empty. */
export function removeRevealingGlosses(text: string, spellings: readonly string[]): string {
  const isRevealing = (gloss: string): boolean =>
    tokenizeLatinWords(removeDiacritics(gloss)).some((token) => spellings.includes(token));
  return isRevealing(text)
    ? splitGlosses(text)
        .filter((gloss) => !isRevealing(gloss))
        .join(', ')
    : text;
}

/** A definition of `word` that does not contain it: in `language` where one remains, otherwise in English. */
export function getClue(word: Word, language: Language): { text: string; language: Language } {
  const translation =
    language === 'en' ? '' : removeRevealingGlosses(word.definition[language] ?? '', listSpellings(word));
  if (translation) return { text: translation, language };
  return { text: maskWordForms(word.definition.en, listWordForms(word)), language: 'en' };
}
