import type { DayTotals, LogEntry, QuizAttempt } from './log';
import type { SavedWord } from './savedWords';
import type { Card } from './scheduler';
import { isCustomWordId } from './wordIds';

export interface KnownWord {
  markedAt: number;
}

/** A learner's current records. */
export interface StudyData {
  /** By word id. */
  cards: ReadonlyMap<string, Card>;
  /** By word id. */
  knownWords: ReadonlyMap<string, KnownWord>;
  /** By word id. */
  savedWords: ReadonlyMap<string, SavedWord>;
  log: ReadonlyMap<string, LogEntry>;
  archivedTotals: ReadonlyMap<string, DayTotals>;
  attempts: ReadonlyMap<string, QuizAttempt>;
}

export type WordStatus = 'unmet' | 'learning' | 'mastered' | 'known';

export function getWordStatus(data: Pick<StudyData, 'cards' | 'knownWords'>, wordId: string): WordStatus {
  if (data.knownWords.has(wordId)) return 'known';
  const card = data.cards.get(wordId);
  if (!card) return 'unmet';
  return card.state === 'mastered' ? 'mastered' : 'learning';
}

export function hasMetWord(data: Pick<StudyData, 'cards' | 'knownWords'>, wordId: string): boolean {
  return data.cards.has(wordId) || data.knownWords.has(wordId);
}

/**
 * The cards that take part in Review and Quiz: all but those of known words, and of custom words
 * that one device deleted while another graded them.
 */
export function listActiveCards(data: StudyData): Card[] {
  return [...data.cards.values()].filter(
    ({ wordId }) => !data.knownWords.has(wordId) && (!isCustomWordId(wordId) || data.savedWords.has(wordId)),
  );
}
