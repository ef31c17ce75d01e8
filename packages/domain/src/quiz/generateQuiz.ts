import { shuffleItems } from '../random';
import { createQuestion } from './createQuestion';
import { QUESTION_TYPES, type Question, type QuestionContext } from './types';

export const QUIZ_LENGTH = 10;

/**
 * Makes `count` questions about `wordIds`, which are in order of priority. Every type that the words allow appears,
 * and a short list repeats its words under other types.
 */
export function generateQuiz(wordIds: readonly string[], count: number, context: QuestionContext): Question[] {
  const candidates = wordIds.flatMap((wordId) =>
    QUESTION_TYPES.flatMap((type) => createQuestion(type, wordId, context) ?? []),
  );
  const questions: Question[] = [];

  const countSameWord = ({ wordId }: Question): number => questions.filter((asked) => asked.wordId === wordId).length;
  const countSameType = ({ type }: Question): number => questions.filter((asked) => asked.type === type).length;
  const countRepeats = ({ wordId, type }: Question): number =>
    questions.filter((asked) => asked.wordId === wordId && asked.type === type).length;

  function addLeastUsed(pool: readonly Question[]): void {
    const [best] = [...pool].sort(
      (first, second) =>
        countSameWord(first) - countSameWord(second) ||
        countRepeats(first) - countRepeats(second) ||
        countSameType(first) - countSameType(second),
    );
    // A repeated question is made again so that it gets other options.
    if (best) questions.push((countRepeats(best) > 0 && createQuestion(best.type, best.wordId, context)) || best);
  }

  for (const type of QUESTION_TYPES.slice(0, count))
    addLeastUsed(candidates.filter((candidate) => candidate.type === type));
  while (candidates.length > 0 && questions.length < count) addLeastUsed(candidates);
  return shuffleItems(questions, context.random);
}

/** Replaces a spelling question for a learner who cannot listen: about the same word if possible, else another. */
export function createSilentQuestion(
  wordId: string,
  otherWordIds: readonly string[],
  context: QuestionContext,
): Question | undefined {
  for (const candidateId of [wordId, ...otherWordIds]) {
    for (const type of ['build', 'meaning', 'morpheme'] as const) {
      const question = createQuestion(type, candidateId, context);
      if (question) return question;
    }
  }
  return undefined;
}
