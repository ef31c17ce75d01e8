import {
  getLearnBatchSize,
  getLearnIntroduction,
  hasMetWord,
  selectFamilyWords,
  selectNewWords,
  type LearnIntroduction,
} from '@rootling/domain';
import { useState } from 'react';
import { useContent } from '../../hooks/useContent';
import { useStudy, useStudyStore } from '../../hooks/useStudy';
import { learnWord } from '../../services/study/cards';

interface LearnBatch {
  /** Undefined when the batch is finished. */
  wordId: string | undefined;
  introduction: LearnIntroduction;
  remainingWordIds: string[];
  learnedWordIds: string[];
  position: number;
  total: number;
  hasAllowance: boolean;
  goForward: () => void;
}

/** The current word derives from the study data, so marking it as known, or undoing that, needs no further step. */
export function useLearnBatch(morphemeId: string | undefined): LearnBatch {
  const { catalogue } = useContent();
  const store = useStudyStore();
  const { data, settings, todayLog } = useStudy();
  const allowedCount = getLearnBatchSize(settings.dailyNew, todayLog);
  const [batch] = useState(() =>
    morphemeId
      ? selectFamilyWords(catalogue, data, settings, morphemeId, allowedCount)
      : selectNewWords(catalogue, data, settings, allowedCount),
  );
  const [introducedWordId, setIntroducedWordId] = useState<string>();

  const metWordIds = batch.filter((id) => hasMetWord(data, id));
  const remainingWordIds = batch.filter((id) => !hasMetWord(data, id)).slice(0, allowedCount);
  const [wordId] = remainingWordIds;
  const word = wordId && wordId !== introducedWordId ? catalogue.getWord(wordId) : undefined;
  const introduction: LearnIntroduction = word ? getLearnIntroduction(catalogue, data, word) : { type: 'none' };

  function goForward(): void {
    if (introduction.type !== 'none') setIntroducedWordId(wordId);
    else if (wordId) learnWord(store, wordId);
  }

  return {
    wordId,
    introduction,
    remainingWordIds,
    learnedWordIds: metWordIds.filter((id) => !data.knownWords.has(id)),
    position: metWordIds.length + 1,
    total: metWordIds.length + remainingWordIds.length,
    hasAllowance: allowedCount > 0,
    goForward,
  };
}
