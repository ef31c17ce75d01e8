import type { Catalogue } from '../catalogue/Catalogue';
import { areLookalikes, areTwins } from '../catalogue/morphemes';
import type { Morpheme, Word } from '../catalogue/types';
import { localizeText, type Language, type LocalizedText } from '../languages';
import { splitGlosses, tokenizeLatinWords } from '../text';

export const DISTRACTOR_COUNT = 3;

/** Containment rather than equality, so that "look" conflicts with "look at" and 見る with 見ること. */
function haveOverlappingGloss(first: LocalizedText, second: LocalizedText, language: Language): boolean {
  const secondGlosses = splitGlosses(localizeText(second, language).toLowerCase());
  return splitGlosses(localizeText(first, language).toLowerCase()).some((gloss) =>
    secondGlosses.some((other) => other.includes(gloss) || gloss.includes(other)),
  );
}

/** True for synonyms, and for entries that have a synonym in common. */
function areNearSynonyms(first: Word | Morpheme, second: Word | Morpheme): boolean {
  const secondIds = [second.id, ...(second.synonymIds ?? [])];
  return [first.id, ...(first.synonymIds ?? [])].some((id) => secondIds.includes(id));
}

/** True when the English definition of `word` uses `other` or one of its synonyms. */
function isDefinedBy(word: Word, other: Word): boolean {
  return tokenizeLatinWords(word.definition.en).some(
    (token) => token === other.id || other.synonymIds?.includes(token),
  );
}

/** True when the meaning of either word could be taken for a right answer about the other. */
export function areWordsConfusable(catalogue: Catalogue, first: Word, second: Word, language: Language): boolean {
  return (
    areNearSynonyms(first, second) ||
    haveOverlappingGloss(first.definition, second.definition, language) ||
    isDefinedBy(first, second) ||
    isDefinedBy(second, first) ||
    catalogue.listRoots(first).some((root) => second.morphemeIds.includes(root.id))
  );
}

export function areMorphemesConfusable(first: Morpheme, second: Morpheme, language: Language): boolean {
  return (
    areNearSynonyms(first, second) ||
    haveOverlappingGloss(first.meaning, second.meaning, language) ||
    haveOverlappingGloss(first.meaning, second.meaning, 'en') ||
    areTwins(first, second) ||
    areLookalikes(first, second)
  );
}

/** Takes the first candidates that are confusable neither with `answer` nor with each other. */
export function selectDistractors<Entry>(
  answer: Entry,
  candidates: Iterable<Entry>,
  isEligible: (candidate: Entry) => boolean,
  areConfusable: (first: Entry, second: Entry) => boolean,
): Entry[] | undefined {
  const distractors: Entry[] = [];
  for (const candidate of candidates) {
    if (!isEligible(candidate) || [answer, ...distractors].some((chosen) => areConfusable(chosen, candidate))) continue;
    distractors.push(candidate);
    if (distractors.length === DISTRACTOR_COUNT) return distractors;
  }
  return undefined;
}
