import { removeDuplicates } from '../collections';
import { localizeText, type Language } from '../languages';
import { getFirstGloss } from '../text';
import type { Catalogue } from './Catalogue';
import type { Morpheme, MorphemeKind, Word } from './types';

/** True for a root that is an English word in itself, such as "friend". Its English meaning is that word. */
export function isOwnRoot(morpheme: Morpheme): boolean {
  return morpheme.id === morpheme.form;
}

/** Adds the hyphen that shows where an affix attaches: "re-", "-ion". */
export function hyphenateForm(form: string, kind: MorphemeKind): string {
  if (kind === 'root') return form;
  return kind === 'prefix' ? `${form}-` : `-${form}`;
}

export function formatMorpheme(morpheme: Morpheme): string {
  return hyphenateForm(morpheme.form, morpheme.kind);
}

export function getShortMeaning(morpheme: Morpheme, language: Language): string {
  return getFirstGloss(localizeText(morpheme.meaning, language));
}

/** The parts' meanings in order: "into + look + act of". */
export function getLiteralSense(catalogue: Catalogue, word: Word, language: Language): string {
  return catalogue
    .listParts(word)
    .map((morpheme) => getShortMeaning(morpheme, language))
    .join(' + ');
}

export function areLookalikes(first: Morpheme, second: Morpheme): boolean {
  if (first.id === second.id) return false;
  if (first.lookalikeIds?.includes(second.id) || second.lookalikeIds?.includes(first.id)) return true;
  const sharesSpelling =
    first.form === second.form || first.variants.includes(second.form) || second.variants.includes(first.form);
  return first.kind === second.kind && sharesSpelling;
}

export function areTwins(first: Morpheme, second: Morpheme): boolean {
  return Boolean(first.twinIds?.includes(second.id) || second.twinIds?.includes(first.id));
}

export function listLookalikes(catalogue: Catalogue, morpheme: Morpheme): Morpheme[] {
  return catalogue.morphemes.filter((other) => areLookalikes(morpheme, other) && !areTwins(morpheme, other));
}

export function listTwins(catalogue: Catalogue, morpheme: Morpheme): Morpheme[] {
  return catalogue.morphemes.filter((other) => areTwins(morpheme, other));
}

/** Up to `count` other words that share a root with `word`, easiest first. The families of two roots take turns. */
export function listRelatives(catalogue: Catalogue, word: Word, count: number): Word[] {
  const rankedRelatives = catalogue.listRoots(word).flatMap((root) =>
    catalogue
      .listFamily(root.id)
      .filter((other) => other.id !== word.id)
      .slice(0, count)
      .map((relative, rank) => ({ relative, rank })),
  );
  return removeDuplicates(
    rankedRelatives.sort((first, second) => first.rank - second.rank).map(({ relative }) => relative),
  ).slice(0, count);
}
