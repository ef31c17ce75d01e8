import type { Catalogue } from './catalogue/Catalogue';
import type { GrammarItem, GrammarTopic, Word } from './catalogue/types';
import { removeDuplicates } from './collections';
import { shuffleItems, type Random } from './random';
import { findWordsByForm } from './search/findWords';
import type { QuizAttempt } from './study/log';
import { getWordStatus, type StudyData, type WordStatus } from './study/studyData';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_TUTOR_HISTORY = 3;
export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;
export const PHOTO_QUESTION_COUNT = 5;
export const MAX_RECORDING_MS = 5000;
export const MAX_SENTENCE_LENGTH = 300;
export const GRAMMAR_GAP = '___';
/** The grammar option that leaves the gap empty. */
export const EMPTY_OPTION = '—';

const GRAMMAR_QUIZ_LENGTH = 8;
const STATUS_PENALTIES: Record<WordStatus, number> = { unmet: 0, learning: 1, mastered: 20, known: 20 };

/** The catalogue words of which `forms` are spellings or inflections. */
export function findWordsInText(catalogue: Catalogue, forms: readonly string[]): Word[] {
  return removeDuplicates(forms.flatMap((form) => findWordsByForm(catalogue, form).slice(0, 1)));
}

/** Puts first the words that the learner has yet to master, at or just above their band. */
export function sortBySuitability(
  words: readonly Word[],
  data: Pick<StudyData, 'cards' | 'knownWords'>,
  startBand: number,
): Word[] {
  function getPenalty({ id, band }: Word): number {
    const bandPenalty = band >= startBand ? band - startBand : 3 * (startBand - band);
    return bandPenalty + STATUS_PENALTIES[getWordStatus(data, id)];
  }
  return [...words].sort(
    (first, second) => getPenalty(first) - getPenalty(second) || second.morphemeIds.length - first.morphemeIds.length,
  );
}

export function selectGrammarItems(items: readonly GrammarItem[], topic: GrammarTopic, random: Random): GrammarItem[] {
  return shuffleItems(
    items.filter((item) => item.topic === topic),
    random,
  ).slice(0, GRAMMAR_QUIZ_LENGTH);
}

export function findBestAttempt(attempts: Iterable<QuizAttempt>, topic: GrammarTopic): QuizAttempt | undefined {
  return [...attempts]
    .filter((attempt) => attempt.topic === topic)
    .sort((first, second) => second.correct - first.correct)[0];
}
