import {
  hasReachedLapseLimit,
  listDueCards,
  listReviewSteps,
  selectReviewBatch,
  type Grade,
  type ReviewStep,
} from '@rootling/domain';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStudyStore } from '../../hooks/useStudy';
import { reviewWord, type CardMove } from '../../services/study/cards';
import type { Undo } from '../../services/study/StudyStore';

type GradedMove = CardMove & { grade: Grade; undo: Undo };

export interface Review {
  /** Undefined when the batch is finished. */
  step: ReviewStep | undefined;
  stepIndex: number;
  stepCount: number;
  batchSize: number;
  /** All cards that were due at the start, of which the batch may be only a part. */
  dueCount: number;
  isRevealed: boolean;
  moves: GradedMove[];
  /** The word that has just reached its 8th lapse. */
  troubleWordId: string | undefined;
  revealAnswer: () => void;
  /** On a repeat, any grade only moves on. */
  gradeStep: (grade: Grade) => void;
  undoLastGrade: () => void;
  dismissTroubleWord: () => void;
}

export function useReview(wordIds: string[] | undefined): Review {
  const store = useStudyStore();
  const { playHaptic } = useServices();
  const [{ batch, dueCount }] = useState(() => ({
    batch: selectReviewBatch(store.data, store.getNow(), wordIds),
    dueCount: listDueCards(store.data, store.getNow(), wordIds).length,
  }));
  const [moves, setMoves] = useState<GradedMove[]>([]);
  const [stepIndex, setStepIndex] = useState(0);
  const [isRevealed, setIsRevealed] = useState(false);
  const [troubleWordId, setTroubleWordId] = useState<string>();

  const steps = listReviewSteps(
    batch,
    moves.map((move) => move.grade),
  );
  const step = steps[stepIndex];

  function gradeStep(grade: Grade): void {
    if (!step || !isRevealed) return;
    playHaptic('tap');
    if (!step.isRepeat) {
      const move = reviewWord(store, step.wordId, grade);
      setMoves([...moves, { ...move, grade }]);
      if (move.after && hasReachedLapseLimit(move.before, move.after)) setTroubleWordId(step.wordId);
    }
    setStepIndex(stepIndex + 1);
    setIsRevealed(false);
  }

  function undoLastGrade(): void {
    const lastMove = moves.at(-1);
    if (!lastMove) return;
    lastMove.undo();
    setMoves(moves.slice(0, -1));
    setStepIndex(moves.length - 1);
    setIsRevealed(true);
  }

  return {
    step,
    stepIndex,
    stepCount: steps.length,
    batchSize: batch.length,
    dueCount,
    isRevealed,
    moves,
    troubleWordId,
    revealAnswer: () => setIsRevealed(true),
    gradeStep,
    undoLastGrade,
    dismissTroubleWord: () => setTroubleWordId(undefined),
  };
}
