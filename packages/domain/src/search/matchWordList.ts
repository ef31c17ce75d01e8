import type { Catalogue } from '../catalogue/Catalogue';
import { removeDuplicates } from '../collections';
import { MAX_CUSTOM_WORD_LENGTH, MAX_PASTED_WORDS, parseWordList } from '../study/savedWords';

export type WordListMatch = { isTooLong: true } | { isTooLong: false; wordIds: string[]; unmatchedEntries: string[] };

/** Matches a pasted list against the catalogue. Only lemmas and British spellings match; nothing is guessed. */
export function matchWordList(catalogue: Catalogue, text: string): WordListMatch {
  // A one-line field turns pasted line breaks into spaces, which leaves one entry too long to be a phrase.
  const entries = parseWordList(text).flatMap((entry) =>
    entry.length > MAX_CUSTOM_WORD_LENGTH ? parseWordList(entry.replaceAll(' ', '\n')) : entry,
  );
  if (entries.length > MAX_PASTED_WORDS) return { isTooLong: true };
  return {
    isTooLong: false,
    wordIds: removeDuplicates(entries.flatMap((entry) => catalogue.findWordBySpelling(entry)?.id ?? [])),
    unmatchedEntries: removeDuplicates(entries.filter((entry) => !catalogue.findWordBySpelling(entry))),
  };
}
