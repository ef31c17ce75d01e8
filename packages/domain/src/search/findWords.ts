import type { Catalogue } from '../catalogue/Catalogue';
import { listPossibleLemmas, listWordForms } from '../catalogue/inflections';
import type { Word } from '../catalogue/types';
import { removeDuplicates } from '../collections';

/** Finds the words of which the normalised `form` is a spelling or an inflection, the closest match first. */
export function findWordsByForm(catalogue: Catalogue, form: string): Word[] {
  const inflectedWords = listPossibleLemmas(form)
    .flatMap((lemma) => catalogue.findWordBySpelling(lemma) ?? [])
    .filter((word) => listWordForms(word).includes(form));
  const exactWord = catalogue.findWordBySpelling(form);
  return removeDuplicates([
    ...(exactWord ? [exactWord] : []),
    ...catalogue.listWordsByIrregularForm(form),
    ...inflectedWords,
  ]);
}

/** Swapped neighbours ("recieve") are the commonest typo, but count as two edits in a fuzzy search. */
export function findWordsByTransposition(catalogue: Catalogue, text: string): Word[] {
  return Array.from(
    text.slice(1),
    (_letter, index) => text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2),
  ).flatMap((spelling) => catalogue.findWordBySpelling(spelling) ?? []);
}
