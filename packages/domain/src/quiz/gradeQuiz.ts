import { diffChars } from 'diff';
import type { LogEntry } from '../study/log';
import { listCardsInScope, sortByUrgency } from '../study/reviewQueue';
import { isDue, type Card, type Grade } from '../study/scheduler';
import type { StudyData } from '../study/studyData';
import type { StudyMoment } from '../study/studyDay';
import { iterateShuffled, shuffleItems, type Random } from '../random';
import { normalizeText } from '../text';
import { QUIZ_LENGTH } from './generateQuiz';
import type { Question, QuestionResponse } from './types';
import type { TextRun } from '../catalogue/inflections';

/** An extra is a word in a quiz that is neither new nor due. */
export function isExtra(card: Card | undefined, studyDay: number): boolean {
  return card !== undefined && card.state !== 'new' && !isDue(card, studyDay);
}

/** Due and new cards by urgency, then extras at random. `wordIds` limits the quiz to a list. */
export function selectQuizWords(
  data: StudyData,
  now: StudyMoment,
  random: Random,
  wordIds?: readonly string[],
): string[] {
  const cards = listCardsInScope(data, now, wordIds);
  const selected = sortByUrgency(
    cards.filter((card) => !isExtra(card, now.studyDay)),
    now.studyDay,
  ).slice(0, QUIZ_LENGTH);
  for (const extra of iterateShuffled(
    cards.filter((card) => isExtra(card, now.studyDay)),
    random,
  )) {
    if (selected.length === QUIZ_LENGTH) break;
    selected.push(extra);
  }
  return selected.map((card) => card.wordId);
}

/** Practice changes no card, so choosing by urgency would ask the same words every time. */
export function selectPracticeWords(
  data: StudyData,
  now: StudyMoment,
  random: Random,
  wordIds?: readonly string[],
): string[] {
  return shuffleItems(listCardsInScope(data, now, wordIds), random)
    .slice(0, QUIZ_LENGTH)
    .map((card) => card.wordId);
}

/** Phone keyboards add a full stop after two spaces, which is not a spelling mistake. */
function normalizeSpelling(text: string): string {
  return normalizeText(text).replace(/ ?\.$/, '');
}

export function isResponseCorrect(question: Question, response: QuestionResponse): boolean {
  switch (question.type) {
    case 'meaning':
    case 'morpheme':
      return response === question.answerIndex;
    case 'build':
      return String(response).toLowerCase() === question.wordId;
    case 'spell':
      return question.acceptedSpellings.includes(normalizeSpelling(String(response)));
  }
}

/** Flags the letters that `typed` and `expected` have in common; the rest are wrong or missing. */
export function compareSpelling(typed: string, expected: string): { typed: TextRun[]; expected: TextRun[] } {
  const changes = diffChars(normalizeSpelling(typed), expected);
  return {
    typed: changes
      .filter((change) => !change.added)
      .map((change) => ({ text: change.value, isMatch: !change.removed })),
    expected: changes
      .filter((change) => !change.removed)
      .map((change) => ({ text: change.value, isMatch: !change.added })),
  };
}

/**
 * The one grade that a quiz gives a word, or undefined when its card stays as it is.
 * `dayLog` is the log of the study day on which the word was answered.
 */
export function decideQuizGrade(
  card: Card | undefined,
  isAllCorrect: boolean,
  studyDay: number,
  dayLog: readonly LogEntry[],
): Grade | undefined {
  if (!isExtra(card, studyDay)) return isAllCorrect ? 'good' : 'again';
  const hasFailedToday = dayLog.some((entry) => entry.wordId === card?.wordId && entry.action === 'again');
  return isAllCorrect || hasFailedToday ? undefined : 'again';
}
