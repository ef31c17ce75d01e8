import {
  countLearnedWords,
  countRootsMet,
  countStreak,
  findNextDueDay,
  forecastDueCounts,
  getLearnBatchSize,
  listActiveCards,
  removeDuplicates,
  selectNewWords,
  sumDayTotals,
} from '@rootling/domain';
import { useMemo } from 'react';
import { useOptionalContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';

const MAX_PREVIEWED_ROOTS = 3;

export interface Today {
  studyDay: number;
  dueCount: number;
  nextDueDay: number | undefined;
  weekDueCounts: number[];
  streak: number;
  learnedCount: number;
  reviewCount: number;
  dailyNew: number;
  learnBatchSize: number;
  /** The roots of the next batch; empty until the catalogue has loaded. */
  nextRoots: string[];
  /** Undefined until the catalogue has loaded. */
  rootCount: number | undefined;
}

export function useToday(): Today {
  const snapshot = useStudy();
  const catalogue = useOptionalContent()?.catalogue;

  return useMemo(() => {
    const { data, settings, now, todayLog } = snapshot;
    const cards = listActiveCards(data);
    const weekDueCounts = forecastDueCounts(cards, now.studyDay, 7);
    const totalsByDay = sumDayTotals(data.log.values(), data.archivedTotals.values());
    const allowedCount = getLearnBatchSize(settings.dailyNew, todayLog);
    const nextWordIds = catalogue && selectNewWords(catalogue, data, settings, allowedCount);
    const nextRoots = (nextWordIds ?? [])
      .flatMap((wordId) => catalogue?.getWord(wordId) ?? [])
      .flatMap((word) => catalogue?.listRoots(word)[0]?.form ?? []);
    return {
      studyDay: now.studyDay,
      dueCount: weekDueCounts[0] ?? 0,
      nextDueDay: findNextDueDay(cards),
      weekDueCounts,
      streak: countStreak(totalsByDay, now),
      learnedCount: countLearnedWords(todayLog),
      reviewCount: totalsByDay.get(now.studyDay)?.reviewCount ?? 0,
      dailyNew: settings.dailyNew,
      learnBatchSize: nextWordIds?.length ?? allowedCount,
      nextRoots: removeDuplicates(nextRoots).slice(0, MAX_PREVIEWED_ROOTS),
      rootCount: catalogue && countRootsMet(catalogue, data),
    };
  }, [snapshot, catalogue]);
}
