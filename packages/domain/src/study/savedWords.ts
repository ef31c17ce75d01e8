import { removeDuplicates } from '../collections';
import { normalizeText } from '../text';
import { getWordStatus, type StudyData } from './studyData';
import { getHeadword } from './wordIds';

export const MAX_CUSTOM_WORD_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PASTED_WORDS = 1000;
export const SAVED_WORD_SORTS = ['dateAdded', 'alphabetical', 'dueNext'] as const;
export const SAVED_WORD_FILTERS = ['all', 'learning', 'mastered'] as const;

export type SavedWordSort = (typeof SAVED_WORD_SORTS)[number];
export type SavedWordFilter = (typeof SAVED_WORD_FILTERS)[number];

export interface SavedWord {
  wordId: string;
  custom: boolean;
  note: string;
  addedAt: number;
}

/** Splits typed or pasted text into distinct normalised entries, without list numbers, bullets or quotation marks. */
export function parseWordList(text: string): string[] {
  const entries = text
    .normalize('NFKC')
    .split(/[\n\r\v\f\t,;、\u0085\u2028\u2029]/)
    .map((entry) =>
      normalizeText(entry)
        .replace(/^(\(?\d+([.):]|$|\s)|[-–—*•·◦▪]|["'“”„«「\s])+/, '')
        .replace(/["'“”»」.!?:。\s]{1,10}$/, ''),
    );
  return removeDuplicates(entries.filter(Boolean));
}

export function matchesSavedWordFilter(data: StudyData, wordId: string, filter: SavedWordFilter): boolean {
  if (filter === 'all') return true;
  const status = getWordStatus(data, wordId);
  return filter === 'mastered' ? status === 'mastered' : status === 'learning' || status === 'unmet';
}

export function sortSavedWords(data: StudyData, savedWords: readonly SavedWord[], sort: SavedWordSort): SavedWord[] {
  function getRank({ wordId, addedAt }: SavedWord): number {
    if (sort === 'alphabetical') return 0;
    if (sort === 'dateAdded') return -addedAt;
    const dueDay = data.knownWords.has(wordId) ? undefined : data.cards.get(wordId)?.dueDay;
    return dueDay ?? Number.MAX_SAFE_INTEGER;
  }

  return savedWords
    .map((savedWord) => ({
      savedWord,
      rank: getRank(savedWord),
      headword: getHeadword(savedWord.wordId).normalize('NFD'),
    }))
    .sort((first, second) => first.rank - second.rank || (first.headword < second.headword ? -1 : 1))
    .map(({ savedWord }) => savedWord);
}
