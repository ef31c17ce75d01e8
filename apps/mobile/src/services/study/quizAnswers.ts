import { decideQuizGrade, groupByKeys, type QuizAttempt } from '@rootling/domain';
import type { OpenQuiz } from '../storage/format';
import { planAnswer } from './cards';
import type { Change, StudyStore } from './StudyStore';

export type QuizMode = Omit<OpenQuiz, 'answers'>;

export function saveQuizAnswer(store: StudyStore, mode: QuizMode, wordId: string, isCorrect: boolean): void {
  const earlierAnswers = store.records.state.openQuiz?.answers ?? [];
  store.applyChanges([], {
    openQuiz: { ...mode, answers: [...earlierAnswers, { wordId, isCorrect, moment: store.getNow() }] },
  });
}

function createAttemptChange(
  store: StudyStore,
  attempt: Omit<QuizAttempt, 'at'>,
  id = store.device.createId(),
): Change {
  return { kind: 'attempt', key: id, value: { ...attempt, at: store.getNow().at } };
}

export function saveAttempt(store: StudyStore, attempt: Omit<QuizAttempt, 'at'>, id?: string): void {
  store.applyChanges([createAttemptChange(store, attempt, id)]);
}

/** Applies the saved answers, one grade a word. The same transaction clears them, so they are applied exactly once. */
export function finishOpenQuiz(store: StudyStore): void {
  const quiz = store.records.state.openQuiz;
  if (!quiz) return;

  const correctCount = quiz.answers.filter((answer) => answer.isCorrect).length;
  const changes = [
    createAttemptChange(store, { kind: quiz.kind, topic: '', items: quiz.answers.length, correct: correctCount }),
  ];
  for (const [wordId, answers] of groupByKeys(quiz.answers, (answer) => [answer.wordId])) {
    const moment = answers.at(-1)?.moment ?? store.getNow();
    const isPassed = answers.every((answer) => answer.isCorrect);
    const dayLog = store.records.tables.listDayLog(moment.studyDay);
    const grade = quiz.isPractice
      ? undefined
      : decideQuizGrade(store.data.cards.get(wordId), isPassed, moment.studyDay, dayLog);
    changes.push(...planAnswer(store, wordId, grade, moment).changes);
  }
  store.applyChanges(changes, { openQuiz: null });
}
