import { createCard, gradeCard, isExtra, type Card, type Grade, type StudyMoment } from '@rootling/domain';
import type { Change, StudyStore, Undo } from './StudyStore';

/** How an answer moved a word's card. `after` is `before` when the card stayed as it was. */
export interface CardMove {
  wordId: string;
  isPassed: boolean;
  before: Card | undefined;
  after: Card | undefined;
}

export function learnWord(store: StudyStore, wordId: string): void {
  if (store.data.cards.has(wordId) || store.data.knownWords.has(wordId)) return;
  const now = store.getNow();
  const card = createCard(wordId, now);
  store.applyChanges([
    { kind: 'card', key: wordId, value: card, provisional: true },
    store.createLogChange(wordId, 'learn', card.intervalDays, now),
  ]);
}

/** The changes that one answer makes. Without a `grade` it is only logged, as practice. */
export function planAnswer(
  store: StudyStore,
  wordId: string,
  grade: Grade | undefined,
  moment: StudyMoment,
): { changes: Change[]; before: Card | undefined; after: Card | undefined } {
  const before = store.data.cards.get(wordId);
  if (!grade) return { before, after: before, changes: [store.createLogChange(wordId, 'practice', 0, moment)] };
  const after = gradeCard(before ?? createCard(wordId, moment), grade, moment);
  return {
    before,
    after,
    changes: [
      { kind: 'card', key: wordId, value: after, at: moment.at },
      store.createLogChange(wordId, grade, after.intervalDays, moment),
    ],
  };
}

export function reviewWord(store: StudyStore, wordId: string, grade: Grade): CardMove & { undo: Undo } {
  const now = store.getNow();
  // A sync during the review can bring another device's pass for this card, which must not count twice.
  const isAlreadyPassed = grade !== 'again' && isExtra(store.data.cards.get(wordId), now.studyDay);
  const { changes, before, after } = planAnswer(store, wordId, isAlreadyPassed ? undefined : grade, now);
  return { wordId, isPassed: grade !== 'again', before, after, undo: store.applyChanges(changes) };
}

export function setWordKnown(store: StudyStore, wordId: string, isKnown: boolean): Undo {
  return store.applyChanges([
    { kind: 'knownWord', key: wordId, value: isKnown ? { markedAt: store.getNow().at } : null },
  ]);
}
