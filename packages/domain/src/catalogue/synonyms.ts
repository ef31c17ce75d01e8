import { groupByKeys, removeDuplicates } from '../collections';
import type { LocalizedText } from '../languages';
import { splitGlosses } from '../text';
import { isOwnRoot } from './morphemes';
import type { CatalogueEntries } from './types';

function listGlossKeys(category: string, text: LocalizedText): string[] {
  return Object.entries(text).flatMap(([language, glosses]) =>
    splitGlosses(glosses).map((gloss) => `${category} ${language} ${gloss.toLowerCase()}`),
  );
}

function linkBySharedKey<Entry extends { id: string }>(
  entries: readonly Entry[],
  getKeys: (entry: Entry) => string[],
): Entry[] {
  const keysByEntry = new Map(entries.map((entry) => [entry, getKeys(entry)]));
  const entriesByKey = groupByKeys(entries, (entry) => keysByEntry.get(entry) ?? []);
  return [...keysByEntry].map(([entry, keys]) => {
    const linked = removeDuplicates(keys.flatMap((key) => entriesByKey.get(key) ?? []));
    const synonymIds = linked.filter((other) => other !== entry).map((other) => other.id);
    return { ...entry, synonymIds: synonymIds.length > 0 ? synonymIds : undefined };
  });
}

/**
 * Sets `synonymIds` to the entries of the same part of speech or kind that share a gloss in any language.
 * It must run where all 13 languages are present, because the app loads only two of them.
 */
export function attachSynonyms(entries: CatalogueEntries): CatalogueEntries {
  return {
    ...entries,
    words: linkBySharedKey(entries.words, (word) => listGlossKeys(word.pos, word.definition)),
    morphemes: linkBySharedKey(entries.morphemes, (morpheme) =>
      isOwnRoot(morpheme) ? [] : listGlossKeys(morpheme.kind, morpheme.meaning),
    ),
  };
}
