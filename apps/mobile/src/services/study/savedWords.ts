import { isCustomWordId } from '@rootling/domain';
import type { Change, StudyStore, Undo } from './StudyStore';

/** Saves the words that are not in the list yet, and returns how many those were. */
export function saveWords(store: StudyStore, wordIds: readonly string[]): number {
  const addedAt = store.getNow().at;
  const newWordIds = [...new Set(wordIds)].filter((wordId) => !store.data.savedWords.has(wordId));
  // Provisional, so that saving a word here never erases the note it has on another device.
  store.applyChanges(
    newWordIds.map((wordId) => ({
      kind: 'savedWord',
      key: wordId,
      value: { wordId, custom: isCustomWordId(wordId), note: '', addedAt },
      provisional: true,
    })),
  );
  return newWordIds.length;
}

/** Also saves the word if it is not in the list. */
export function saveNote(store: StudyStore, wordId: string, text: string): void {
  const addedAt = store.data.savedWords.get(wordId)?.addedAt ?? store.getNow().at;
  // The server cannot store a NUL, or the half of an emoji that a length limit has cut.
  const note = text.replace(/[\0\p{Cs}]/gu, '').trim();
  store.applyChanges([
    { kind: 'savedWord', key: wordId, value: { wordId, custom: isCustomWordId(wordId), note, addedAt } },
  ]);
}

/** A catalogue word keeps its card. A custom word's card goes with it, since the note was its back. */
export function deleteSavedWord(store: StudyStore, wordId: string): Undo {
  const changes: Change[] = [{ kind: 'savedWord', key: wordId, value: null }];
  if (isCustomWordId(wordId))
    changes.push({ kind: 'card', key: wordId, value: null }, { kind: 'knownWord', key: wordId, value: null });
  return store.applyChanges(changes);
}
