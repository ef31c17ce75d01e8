import { createCard, isDue, type Card, type Grade } from './scheduler';
import { listActiveCards, type StudyData } from './studyData';
import type { StudyMoment } from './studyDay';

const REVIEW_BATCH_SIZE = 20;

/** The active cards of `wordIds`, or of every word. A listed word with no card is taken as a new card due today. */
export function listCardsInScope(data: StudyData, now: StudyMoment, wordIds?: readonly string[]): Card[] {
  if (!wordIds) return listActiveCards(data);
  return wordIds
    .filter((wordId) => !data.knownWords.has(wordId))
    .map((wordId) => data.cards.get(wordId) ?? { ...createCard(wordId, now), due: now.at, dueDay: now.studyDay });
}

/** Sorts in place, the most overdue relative to its interval first. */
export function sortByUrgency(cards: Card[], studyDay: number): Card[] {
  const getOverdueRatio = (card: Card): number => (studyDay - card.dueDay) / card.intervalDays;
  return cards.sort((first, second) => getOverdueRatio(second) - getOverdueRatio(first) || first.due - second.due);
}

export function listDueCards(data: StudyData, now: StudyMoment, wordIds?: readonly string[]): Card[] {
  return listCardsInScope(data, now, wordIds).filter((card) => isDue(card, now.studyDay));
}

export function selectReviewBatch(data: StudyData, now: StudyMoment, wordIds?: readonly string[]): string[] {
  return sortByUrgency(listDueCards(data, now, wordIds), now.studyDay)
    .slice(0, REVIEW_BATCH_SIZE)
    .map((card) => card.wordId);
}

export function findNextDueDay(cards: readonly Card[]): number | undefined {
  return cards.length > 0 ? cards.reduce((earliest, card) => Math.min(earliest, card.dueDay), Infinity) : undefined;
}

export interface ReviewStep {
  wordId: string;
  /** A repeat shows a word rated Again once more, and is not graded. */
  isRepeat: boolean;
}

/** The steps of a review, given the grades of its first `grades.length` words. Undo is dropping the last grade. */
export function listReviewSteps(batch: readonly string[], grades: readonly Grade[]): ReviewStep[] {
  return [
    ...batch.map((wordId) => ({ wordId, isRepeat: false })),
    ...batch.filter((_wordId, index) => grades[index] === 'again').map((wordId) => ({ wordId, isRepeat: true })),
  ];
}
