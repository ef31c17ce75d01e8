import {
  createSilentQuestion,
  generateQuiz,
  groupByKeys,
  isResponseCorrect,
  QUIZ_LENGTH,
  selectPracticeWords,
  selectQuizWords,
  type Card,
  type Question,
  type QuestionContext,
  type QuestionResponse,
} from '@rootling/domain';
import { useEffect, useState } from 'react';
import type { StackRoutes } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useContent } from '../../hooks/useContent';
import { useStudyStore } from '../../hooks/useStudy';
import type { CardMove } from '../../services/study/cards';
import { finishOpenQuiz, saveQuizAnswer } from '../../services/study/quizAnswers';

export interface Answer {
  wordId: string;
  cardBefore: Card | undefined;
  response: QuestionResponse;
  isCorrect: boolean;
}

interface Quiz {
  question: Question | undefined;
  questionIndex: number;
  questionCount: number;
  /** The answer to the current question, once given. */
  answer: Answer | undefined;
  answers: Answer[];
  /** Set when the quiz is finished. */
  moves: CardMove[] | undefined;
  submitResponse: (response: QuestionResponse) => void;
  replaceSpellingQuestion: () => void;
  goForward: () => void;
}

export function useQuiz({ wordIds, isPractice = false, photoQuestions }: StackRoutes['Quiz']): Quiz {
  const store = useStudyStore();
  const { catalogue, language } = useContent();
  const { random, playHaptic } = useServices();
  const context: QuestionContext = {
    catalogue,
    language,
    random,
    getNote: (wordId) => store.data.savedWords.get(wordId)?.note,
  };

  const selectWords = isPractice ? selectPracticeWords : selectQuizWords;
  const [questions, setQuestions] = useState(
    () =>
      photoQuestions ?? generateQuiz(selectWords(store.data, store.getNow(), random, wordIds), QUIZ_LENGTH, context),
  );
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [moves, setMoves] = useState<CardMove[]>();
  const question = questions[questionIndex];
  const answer = answers[questionIndex];

  // Leaving applies the answers given so far. So does opening another quiz on top of an unfinished one.
  useEffect(() => {
    finishOpenQuiz(store);
    return () => void finishOpenQuiz(store);
  }, [store]);

  function submitResponse(response: QuestionResponse): void {
    if (!question || answer) return;
    const isCorrect = isResponseCorrect(question, response);
    saveQuizAnswer(store, { kind: photoQuestions ? 'photo' : 'vocab', isPractice }, question.wordId, isCorrect);
    playHaptic(isCorrect ? 'success' : 'error');
    setAnswers([
      ...answers,
      { wordId: question.wordId, cardBefore: store.data.cards.get(question.wordId), response, isCorrect },
    ]);
  }

  function finishQuiz(): void {
    finishOpenQuiz(store);
    setMoves(
      [...groupByKeys(answers, ({ wordId }) => [wordId])].map(([wordId, wordAnswers]) => ({
        wordId,
        isPassed: wordAnswers.every(({ isCorrect }) => isCorrect),
        before: wordAnswers[0]?.cardBefore,
        after: store.data.cards.get(wordId),
      })),
    );
  }

  function replaceSpellingQuestion(): void {
    if (!question) return;
    // A list of only custom words allows no other type, so the question is dropped.
    const replacement = createSilentQuestion(
      question.wordId,
      questions.map(({ wordId }) => wordId),
      context,
    );
    const newQuestions = questions.flatMap((other, index) => (index === questionIndex ? (replacement ?? []) : other));
    setQuestions(newQuestions);
    if (questionIndex === newQuestions.length) finishQuiz();
  }

  function goForward(): void {
    setQuestionIndex(questionIndex + 1);
    if (questionIndex + 1 === questions.length) finishQuiz();
  }

  return {
    question,
    questionIndex,
    questionCount: questions.length,
    answer,
    answers,
    moves,
    submitResponse,
    replaceSpellingQuestion,
    goForward,
  };
}
