import {
  getHeadword,
  listDueCards,
  localizeText,
  matchesSavedWordFilter,
  normalizeText,
  removeDiacritics,
  SAVED_WORD_FILTERS,
  sortSavedWords,
  type SavedWord,
  type SavedWordFilter,
  type SavedWordSort,
} from '@rootling/domain';
import { useMemo } from 'react';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';

interface SavedWordList {
  savedWords: SavedWord[];
  wordIds: string[];
  dueCount: number;
  countsByFilter: Map<SavedWordFilter, number>;
}

export function useSavedWordList(query: string, filter: SavedWordFilter, sort: SavedWordSort): SavedWordList {
  const { catalogue, language } = useContent();
  const { data, now } = useStudy();

  const selection = useMemo(() => {
    const searchText = removeDiacritics(normalizeText(query));
    function matchesQuery({ wordId, note }: SavedWord): boolean {
      const definition = catalogue.getWord(wordId)?.definition;
      const text = `${getHeadword(wordId)}\n${note}\n${definition ? localizeText(definition, language) : ''}`;
      return removeDiacritics(text.toLowerCase()).includes(searchText);
    }

    const found = [...data.savedWords.values()].filter((savedWord) => !searchText || matchesQuery(savedWord));
    const applyFilter = (candidate: SavedWordFilter): SavedWord[] =>
      found.filter(({ wordId }) => matchesSavedWordFilter(data, wordId, candidate));
    const savedWords = applyFilter(filter);
    const wordIds = savedWords.map(({ wordId }) => wordId);
    const countsByFilter = new Map(SAVED_WORD_FILTERS.map((candidate) => [candidate, applyFilter(candidate).length]));
    return { savedWords, wordIds, countsByFilter, dueCount: listDueCards(data, now, wordIds).length };
  }, [catalogue, language, data, now, query, filter]);

  return useMemo(
    () => ({ ...selection, savedWords: sortSavedWords(data, selection.savedWords, sort) }),
    [selection, data, sort],
  );
}
