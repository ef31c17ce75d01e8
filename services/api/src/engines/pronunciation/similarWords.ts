import type { Decoder } from 'soundswallower';
import { ENGLISH_DICTIONARY } from '../englishDictionary';

const PHONES_PER_EDIT = 3;
const MAX_SIMILAR_WORD_COUNT = 60;

export interface LexiconEntry {
  word: string;
  phones: string[];
}

/** Leaves out the decoder's many surnames, which would mean nothing to a learner as the word heard. */
export function buildLexicon(decoder: Decoder): LexiconEntry[] {
  return [...ENGLISH_DICTIONARY].flatMap((word) => {
    const pronunciation = decoder.lookup_word(word);
    return pronunciation ? [{ word, phones: pronunciation.split(' ') }] : [];
  });
}

/** Returns the words that differ from `phones` by a few edits, nearest first. Homophones are not included. */
export function findSimilarWords(lexicon: readonly LexiconEntry[], phones: readonly string[]): string[] {
  const maxDistance = Math.max(1, Math.floor(phones.length / PHONES_PER_EDIT));
  return lexicon
    .filter((entry) => Math.abs(entry.phones.length - phones.length) <= maxDistance)
    .map((entry) => ({ word: entry.word, distance: measureEditDistance(entry.phones, phones) }))
    .filter(({ distance }) => distance > 0 && distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SIMILAR_WORD_COUNT)
    .map(({ word }) => word);
}

/** Levenshtein distance over phones. */
function measureEditDistance(first: readonly string[], second: readonly string[]): number {
  let previousRow = [...second.keys(), second.length];
  first.forEach((firstPhone, rowIndex) => {
    const row = [rowIndex + 1];
    second.forEach((secondPhone, column) => {
      const substitutionCost = (previousRow[column] ?? 0) + (firstPhone === secondPhone ? 0 : 1);
      row.push(Math.min(substitutionCost, (previousRow[column + 1] ?? 0) + 1, (row[column] ?? 0) + 1));
    });
    previousRow = row;
  });
  return previousRow.at(-1) ?? 0;
}
