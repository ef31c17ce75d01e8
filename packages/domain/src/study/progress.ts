import type { Catalogue } from '../catalogue/Catalogue';
import type { Morpheme, MorphemeKind } from '../catalogue/types';
import { groupByKeys } from '../collections';
import type { DayTotals } from './log';
import type { Card, CardState } from './scheduler';
import { hasMetWord, type StudyData } from './studyData';

const MIN_TROUBLE_LAPSES = 2;
const MAX_TROUBLE_WORDS = 10;

/** Cards due on each of `dayCount` days from `today`. Overdue cards count for today. */
export function forecastDueCounts(cards: readonly Card[], today: number, dayCount: number): number[] {
  const counts = new Array<number>(dayCount).fill(0);
  for (const card of cards) {
    const dayIndex = Math.max(0, card.dueDay - today);
    if (dayIndex < dayCount) counts[dayIndex] = (counts[dayIndex] ?? 0) + 1;
  }
  return counts;
}

export function countCardsByState(cards: readonly Card[]): Record<CardState, number> {
  const counts = { new: 0, learning: 0, review: 0, mastered: 0 };
  for (const card of cards) counts[card.state]++;
  return counts;
}

export function sumReviews(days: Iterable<DayTotals>, firstDay: number): { reviewCount: number; passCount: number } {
  const sum = { reviewCount: 0, passCount: 0 };
  for (const day of days) {
    if (day.studyDay < firstDay) continue;
    sum.reviewCount += day.reviewCount;
    sum.passCount += day.passCount;
  }
  return sum;
}

export function countRootsMet(catalogue: Catalogue, data: StudyData): number {
  return catalogue
    .listMorphemesByKind('root')
    .filter((root) => catalogue.listFamily(root.id).some((word) => hasMetWord(data, word.id))).length;
}

/** The cards forgotten most often that are not yet mastered. */
export function listTroubleCards(cards: readonly Card[]): Card[] {
  return cards
    .filter((card) => card.lapses >= MIN_TROUBLE_LAPSES && card.state !== 'mastered')
    .sort((first, second) => second.lapses - first.lapses)
    .slice(0, MAX_TROUBLE_WORDS);
}

/** The morphemes found in two or more of `wordIds`, the most shared first. */
export function listSharedParts(catalogue: Catalogue, wordIds: readonly string[]): Morpheme[] {
  const words = wordIds.flatMap((wordId) => catalogue.getWord(wordId) ?? []);
  return [...groupByKeys(words, (word) => catalogue.listParts(word))]
    .filter(([, sharingWords]) => sharingWords.length > 1)
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([morpheme]) => morpheme);
}

export interface MorphemeProgress {
  morpheme: Morpheme;
  wordCount: number;
  metCount: number;
  /** Unmet words from the learner's start band upward. */
  availableCount: number;
}

/** Morphemes of two or more words, those that open the most unmet words first. */
export function rankMorphemes(
  catalogue: Catalogue,
  data: StudyData,
  kind: MorphemeKind,
  startBand: number,
): MorphemeProgress[] {
  return catalogue
    .listMorphemesByKind(kind)
    .filter((morpheme) => catalogue.listFamily(morpheme.id).length > 1)
    .map((morpheme) => {
      const family = catalogue.listFamily(morpheme.id);
      const unmetWords = family.filter((word) => !hasMetWord(data, word.id));
      const availableCount = unmetWords.filter((word) => word.band >= startBand).length;
      return { morpheme, wordCount: family.length, metCount: family.length - unmetWords.length, availableCount };
    })
    .sort((first, second) => second.availableCount - first.availableCount || second.wordCount - first.wordCount);
}
