import { groupByKeys } from '../collections';
import type { Catalogue } from './Catalogue';
import type { Word } from './types';

export interface FamilyBranch {
  word: Word;
  /** Every word built on `word`, directly or through another, fewest parts first. */
  derivedWords: Word[];
}

function countSharedSegments(first: Word, second: Word): number {
  return first.segments.filter((segment) => second.lemma.includes(segment.text.replace(/e$/, ''))).length;
}

/** Groups a root's family into branches, easiest first. A word's base is the word made of its parts less an affix. */
export function buildFamilyTree(catalogue: Catalogue, rootId: string): FamilyBranch[] {
  const family = catalogue.listFamily(rootId);
  const wordsByParts = groupByKeys(family, (word) => [word.morphemeIds.join()]);

  function findBase(word: Word): Word | undefined {
    const parts = catalogue.listParts(word);
    // The bare root is the trunk, so a two-part word is always a branch of its own.
    if (parts.length <= 2) return undefined;
    const withoutSuffix = parts.at(-1)?.kind === 'suffix' && wordsByParts.get(word.morphemeIds.slice(0, -1).join());
    const withoutPrefix = parts[0]?.kind === 'prefix' && wordsByParts.get(word.morphemeIds.slice(1).join());
    const candidates = withoutSuffix || (withoutPrefix || []).filter((base) => word.lemma.endsWith(base.lemma));
    return [...candidates].sort(
      (first, second) => countSharedSegments(second, word) - countSharedSegments(first, word),
    )[0];
  }

  function findBranchWord(word: Word): Word {
    const base = findBase(word);
    return base ? findBranchWord(base) : word;
  }

  return [...groupByKeys(family, (word) => [findBranchWord(word)])].map(([word, members]) => ({
    word,
    derivedWords: members
      .filter((member) => member !== word)
      .sort((first, second) => first.morphemeIds.length - second.morphemeIds.length),
  }));
}
